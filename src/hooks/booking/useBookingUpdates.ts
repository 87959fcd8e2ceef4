import { useEffect } from 'react';

import { useAccount } from '@/providers/AccountProvider';
import { BOOKING_LIST_QUERY_KEY } from '@/stores/booking/bookingCache';

import { useBookingList } from './useBookingList';

/** Keeps the stored bookings in step with the syncs, on every screen. Mount it once. */
export function useBookingUpdates(): void {
  const { sync, queryClient } = useAccount();
  useBookingList();

  // A successful sync shows that the server is reachable again, so a failed download is retried.
  useEffect(
    () =>
      sync.subscribe(({ error }) => {
        if (!error) {
          void queryClient.refetchQueries(
            {
              queryKey: [BOOKING_LIST_QUERY_KEY],
              predicate: ({ state }) => state.status === 'error',
            },
            { cancelRefetch: false },
          );
        }
      }),
    [sync, queryClient],
  );
}
