import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { BackHeader } from '@/components/Header';
import { Broom } from '@/components/illustrations/privacy/Broom';
import { Notice } from '@/components/Notice';
import { FactList, type Fact } from '@/components/privacy/FactList';
import { PinGate } from '@/components/privacy/PinGate';
import { Screen } from '@/components/Screen';
import { LinkRow } from '@/components/settings/LinkRow';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';

function DeletionForm({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { isGuest, getProfile } = useAccount();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(useRuntime().session.deleteAccount);
  const variant = isGuest ? 'guest' : 'account';
  const texts = t('settings.deletion.facts', { returnObjects: true });
  const deviceFact: Fact = { icon: 'smartphone', accent: 'danger', ...texts.device };
  const serverText = getProfile().role === 'pro' ? texts.proServerText : texts.server.text;
  const accountFacts: Fact[] = [
    { icon: 'calendar', accent: 'danger', ...texts.bookings },
    { icon: 'cloud', accent: 'danger', title: texts.server.title, text: serverText },
  ];

  return (
    <Screen
      header={header}
      footer={
        <Button
          accent="danger"
          icon="trash-2"
          label={t(`settings.deletion.${variant}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {!isGuest && !isOnline && <Notice icon="wifi-off" text={t('settings.deletion.offline')} />}
      <StatusView
        illustration={Broom}
        title={t('settings.deletion.title')}
        message={t(`settings.deletion.${variant}.message`)}
      />
      <FactList facts={isGuest ? [deviceFact] : [deviceFact, ...accountFacts]} />
      <RowCard>
        <LinkRow
          icon="download"
          title={t('settings.deletion.exportFirst')}
          href="/settings/export"
        />
      </RowCard>
      {isConfirming && (
        <Dialog
          title={t(`settings.deletion.${variant}.confirmTitle`)}
          message={t('settings.deletion.confirmMessage')}
          actions={[
            {
              label: t('settings.deletion.confirm'),
              accent: 'danger',
              isLoading: deletion.isPending,
              onPress: deletion.run,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export default function DeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('settings.deletion.header')} />;
  return <PinGate header={header}>{() => <DeletionForm header={header} />}</PinGate>;
}
