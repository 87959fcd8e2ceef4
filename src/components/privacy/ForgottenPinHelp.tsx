import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { LostKey } from '@/components/illustrations/privacy/LostKey';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getActiveAccount } from '@/stores/sessionStore';

import { StepHeader } from './StepHeader';

/** Anyone can reach this screen. It opens no data, and erases only a guest, who has no other way back in. */
export function ForgottenPinHelp({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const account = useStore(session, getActiveAccount);
  const variant = account?.isGuest ? 'guest' : (account?.getProfile().role ?? 'member');
  const [isConfirming, setIsConfirming] = useState(false);
  const restart = useAction(variant === 'guest' ? session.signOut : session.revokeSession);

  return (
    <Screen
      header={<StepHeader title={t('privacy.forgotten.header')} onBack={onBack} />}
      footer={
        <>
          <Button label={t('privacy.forgotten.retry')} onPress={onBack} />
          <Button
            variant="tonal"
            accent="danger"
            label={t(`privacy.forgotten.${variant}.action`)}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <StatusView
        illustration={LostKey}
        title={t('privacy.forgotten.title')}
        message={t(`privacy.forgotten.${variant}.message`)}
      />
      <Notice
        icon="alert-triangle"
        title={t('privacy.forgotten.lossTitle')}
        text={t(`privacy.forgotten.${variant}.loss`)}
      />
      {isConfirming && (
        <Dialog
          title={t(`privacy.forgotten.${variant}.action`)}
          message={t(`privacy.forgotten.${variant}.warning`)}
          actions={[
            {
              label: t('privacy.forgotten.confirm'),
              accent: 'danger',
              isLoading: restart.isPending,
              onPress: restart.run,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
