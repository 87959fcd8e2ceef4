import { SECOND_MS } from '@shared/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { isOnline } from '@/stores/connectionStore';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** While this screen is visible and `isAwaiting`, repeats the sync, whose small answer reports changes. */
export function useBookingPolling(isAwaiting: boolean): void {
  const { sync } = useAccount();
  const isFocused = useIsFocused();
  const canReachServer = useStore(
    useRuntime().connection,
    (state) => state.isForeground && isOnline(state),
  );
  useQuery({
    queryKey: ['bookingPolling'],
    queryFn: sync.syncNow,
    enabled: isAwaiting && isFocused && canReachServer,
    // The sync on start counts as the first poll.
    initialData: true,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
