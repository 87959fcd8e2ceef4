import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { SharedPhone } from '@/components/illustrations/privacy/SharedPhone';
import { SheaBranch } from '@/components/illustrations/SheaBranch';
import { ListRow } from '@/components/ListRow';
import { DeletionNotice } from '@/components/privacy/DeletionNotice';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { UrgentHelpButton } from '@/components/urgentHelp/UrgentHelpButton';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';

/** Lets someone who reads little recognize her entry. */
const SYMBOLS = [
  { name: 'sun', accent: 'warning' },
  { name: 'moon', accent: 'assistant' },
  { name: 'star', accent: 'primary' },
] as const;

/** Lists this phone's accounts by number only: a name would tell relatives who uses the app. */
export default function LocalAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { session } = useRuntime();
  const { localAccounts } = useDeviceState();
  const isSignedOut = useStore(session, (state) => state.status === 'signedOut');
  const resumption = useAction(session.resumeSession);

  if (!isSignedOut || localAccounts.length === 0) {
    return <Redirect href="/" />;
  }
  return (
    <Screen
      header={
        <Header
          title={t('common.appName')}
          leading={<SheaBranch size={40} />}
          actions={<UrgentHelpButton />}
        />
      }
      footer={
        <Button
          variant="tonal"
          icon="user-plus"
          label={t('onboarding.accounts.add')}
          onPress={() => router.push('/welcome')}
        />
      }
    >
      <DeletionNotice />
      <StatusView
        illustration={SharedPhone}
        title={t('onboarding.accounts.title')}
        message={t('onboarding.accounts.message')}
      />
      <RowCard>
        {localAccounts.map(({ id, number }) => (
          <ListRow
            key={id}
            leading={<IconCircle {...(SYMBOLS[number - 1] ?? { name: 'user' })} />}
            title={t('onboarding.accounts.name', { number })}
            onPress={() => resumption.run(id)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
