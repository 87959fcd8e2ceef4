import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(useRuntime().session.signOut);
  const variant = isGuest ? 'guest' : 'member';
  const unsyncedCount = isGuest ? 0 : pendingCount + rejectedCount;

  return (
    <>
      <ListRow
        leading={<IconCircle name="log-out" accent="danger" />}
        title={t(`settings.signOut.${variant}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t(`settings.signOut.${variant}.title`)}
          message={t(`settings.signOut.${variant}.message`)}
          actions={[
            {
              label: t(`settings.signOut.${variant}.confirm`),
              accent: 'danger',
              isLoading: signOut.isPending,
              onPress: signOut.run,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        >
          {unsyncedCount > 0 && (
            <Notice
              accent="danger"
              icon="alert-triangle"
              text={t('settings.signOut.unsynced', { count: unsyncedCount })}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
