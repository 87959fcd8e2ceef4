import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Dialog } from '@/components/Dialog';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useUnsentCount } from '@/hooks/consultation/useUnsentCount';
import { useLockState } from '@/hooks/privacy/useLock';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getThreadStore } from '@/stores/assistant/threadStore';

function SignOutDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  const { hasPin } = useLockState();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const signOut = useAction(useRuntime().session.signOut);
  const thread = useStore(getThreadStore(useAccount()));
  const unsyncedCount =
    pendingCount + rejectedCount + useUnsentCount() + Number(thread.isDeletionPending);

  return (
    <Dialog
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      actions={[
        {
          label: t('settings.signOut.confirm'),
          accent: 'danger',
          isLoading: signOut.isPending,
          onPress: signOut.run,
        },
      ]}
      onDismiss={onDismiss}
    >
      {unsyncedCount > 0 && (
        <Notice
          accent="danger"
          icon="alert-triangle"
          text={t('settings.signOut.unsynced', { count: unsyncedCount })}
        />
      )}
      {!hasPin && <Notice icon="unlock" text={t('settings.signOut.noPin')} />}
    </Dialog>
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconCircle name="log-out" />}
        title={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
