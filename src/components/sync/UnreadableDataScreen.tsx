import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Padlock } from '@/components/illustrations/Padlock';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { StandaloneUrgentHelp } from '@/components/urgentHelp/StandaloneUrgentHelp';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';

/** Shown when an account's data cannot be opened. Only an explicit confirmation erases it. */
export function UnreadableDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { localAccounts } = useDeviceState();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const retry = useAction(session.restoreSession);
  const suspension = useAction(session.suspendSession);
  const erasure = useAction(session.signOut);

  if (isHelpOpen) {
    return <StandaloneUrgentHelp onClose={() => setIsHelpOpen(false)} />;
  }
  return (
    <Screen
      isCentered
      footer={
        <Button
          variant="text"
          accent="danger"
          icon="phone"
          label={t('common.needHelpNow')}
          onPress={() => setIsHelpOpen(true)}
        />
      }
    >
      <StatusView
        illustration={Padlock}
        title={t('sync.unreadable.title')}
        message={t('sync.unreadable.message')}
        action={{
          label: t('common.retry'),
          icon: 'refresh-cw',
          isLoading: retry.isPending,
          onPress: retry.run,
        }}
      >
        {localAccounts.length > 1 && (
          <Button variant="text" label={t('privacy.lock.otherPerson')} onPress={suspension.run} />
        )}
        <Button
          variant="text"
          accent="danger"
          label={t('sync.unreadable.erase')}
          onPress={() => setIsConfirming(true)}
        />
      </StatusView>
      {isConfirming && (
        <Dialog
          title={t('sync.unreadable.erase')}
          message={t('sync.unreadable.eraseWarning')}
          actions={[
            {
              label: t('sync.unreadable.confirmErase'),
              accent: 'danger',
              isLoading: erasure.isPending,
              onPress: erasure.run,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
