import { SECOND_MS } from '@shared/time';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { SERVER_CLOCK } from '@/stores/account';
import { isOnline } from '@/stores/connectionStore';

export const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** While this screen is visible and `isAwaiting`, repeats the sync, whose small answer reports changes. */
export function useBookingPolling(isAwaiting: boolean): void {
  const account = useAccount();
  const isActive = useIsFocused() && isAwaiting;
  const canReachServer = useStore(
    useRuntime().connection,
    (state) => state.isForeground && isOnline(state),
  );

  useEffect(() => {
    if (!isActive || !canReachServer) {
      return undefined;
    }
    // Checking more often than the interval gives a screen that was just opened a prompt update.
    const interval = setInterval(() => {
      const lastSyncMs = account.values.getValue(SERVER_CLOCK).serverTimeMs;
      const isDue = account.getServerTime().getTime() - lastSyncMs >= POLL_INTERVAL_MS;
      if (isDue && !account.sync.getState().error) {
        account.sync.requestSync();
      }
    }, POLL_INTERVAL_MS / 6);
    return () => clearInterval(interval);
  }, [isActive, canReachServer, account]);
}
