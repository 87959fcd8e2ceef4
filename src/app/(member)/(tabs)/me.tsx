import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { PhoneMessage } from '@/components/illustrations/PhoneMessage';
import { ListRow } from '@/components/ListRow';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { Screen } from '@/components/Screen';
import { SettingsMenu } from '@/components/settings/SettingsMenu';
import { useSettings } from '@/hooks/useRecords';
import { useAccount } from '@/providers/AccountProvider';

export default function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isGuest } = useAccount();
  const { isTrackingEnabled } = useSettings('preferences');
  return (
    <Screen header={<MemberTabHeader title={t('common.tabs.me')} />}>
      {isGuest && (
        <RowCard>
          <ListRow
            leading={<PhoneMessage size={64} />}
            title={t('onboarding.signIn.action')}
            titleColor="primary"
            subtitle={t('onboarding.signIn.message')}
            onPress={() => router.push('/sign-in')}
          />
        </RowCard>
      )}
      <RowCard>
        <ListRow
          leading={<IconCircle name="credit-card" />}
          title={t('home.me.card')}
          subtitle={t('home.me.cardHint')}
          onPress={() => router.push('/card')}
        />
        <ListRow
          leading={<IconCircle name="shield" accent="assistant" />}
          title={t('contraception.title')}
          onPress={() => router.push('/contraception')}
        />
        {isTrackingEnabled && (
          <ListRow
            leading={<IconCircle name="heart" accent="pregnancy" />}
            title={t('home.me.pregnancy')}
            onPress={() => router.navigate('/tracking?section=pregnancy')}
          />
        )}
        <ListRow
          leading={<IconCircle name="bell" accent="warning" />}
          title={t('reminders.title')}
          onPress={() => router.push('/reminders')}
        />
      </RowCard>
      <SettingsMenu />
    </Screen>
  );
}
