import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Strip } from '@/components/Strip';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/providers/AccountProvider';

/** Says what has not reached the server, and why. Shows nothing when all is well. */
export function SyncStrip(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const status = useSyncStatus();
  const retry = useAction(async () => {
    await account.records.requeueRejectedRecords();
    await account.sync.syncNow();
  });
  const retryAction = {
    icon: 'refresh-cw',
    label: t('common.retry'),
    isDisabled: retry.isPending,
    onPress: retry.run,
  } as const;

  if (account.isGuest) {
    return null;
  }
  if (!status.isOnline || status.hasFailed) {
    const cause = status.isOnline ? t('sync.failed') : t('sync.offline');
    const text =
      status.pendingCount > 0
        ? `${cause} ${t('sync.pending', { count: status.pendingCount })}`
        : cause;
    return (
      <Strip
        icon={status.isOnline ? 'cloud-off' : 'wifi-off'}
        text={text}
        action={status.isConnected ? retryAction : undefined}
      />
    );
  }
  if (status.rejectedCount > 0) {
    return (
      <Strip
        icon="alert-circle"
        text={t('sync.rejected', { count: status.rejectedCount })}
        action={retryAction}
      />
    );
  }
  return null;
}
