import { useStore } from 'zustand';

import { useIsOnline } from '@/hooks/useIsOnline';
import { isConnectionError } from '@/lib/api/RequestError';
import { listUserChanges } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';

interface SyncStatus {
  isConnected: boolean;
  isOnline: boolean;
  /** The last sync failed although the server answered. */
  hasFailed: boolean;
  pendingCount: number;
  rejectedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { records, sync } = useAccount();
  return {
    isConnected: useStore(useRuntime().connection, (state) => state.isConnected),
    isOnline: useIsOnline(),
    hasFailed: useStore(sync, ({ error }) => error !== null && !isConnectionError(error)),
    pendingCount: useStore(records, (snapshot) => listUserChanges(snapshot, 'pending').length),
    rejectedCount: useStore(records, (snapshot) => listUserChanges(snapshot, 'rejected').length),
  };
}
