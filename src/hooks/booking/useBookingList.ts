import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAction, type Action } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStoredValue } from '@/hooks/useStoredValue';
import { RequestError } from '@/lib/api/RequestError';
import { useAccount } from '@/providers/AccountProvider';
import { SERVER_REVISIONS } from '@/stores/account';
import {
  BOOKING_CACHE,
  BOOKING_LIST_QUERY_KEY,
  downloadBookings,
  type BookingCache,
} from '@/stores/booking/bookingCache';

const NO_NETWORK_ERROR = new RequestError('offline', 'device has no connection to the server');

export interface BookingList extends BookingCache {
  /** False until this device has a list, or knows that there is none. */
  isLoaded: boolean;
  /** Why the list is not loaded. */
  error: unknown;
  refresh: Action;
}

/** The stored bookings. They are downloaded only when a sync reports another revision, or on `refresh`. */
export function useBookingList(): BookingList {
  const account = useAccount();
  const cache = useStoredValue(BOOKING_CACHE);
  const serverRevision = useStore(
    account.values,
    () => account.values.getValue(SERVER_REVISIONS)?.bookings,
  );
  const syncError = useStore(account.sync, (state) => state.error);
  const connectionError = useIsOnline() ? null : NO_NETWORK_ERROR;
  const isOutdated = serverRevision !== undefined && serverRevision !== cache.revision;

  const { error, refetch } = useQuery({
    queryKey: [BOOKING_LIST_QUERY_KEY, serverRevision],
    queryFn: ({ signal }) => downloadBookings(account, signal),
    enabled: isOutdated,
    staleTime: Infinity,
    gcTime: 0,
  });
  const refresh = useAction(() => refetch({ throwOnError: true }));

  const isKnownEmpty = account.isGuest || serverRevision === 0;
  return {
    ...cache,
    isLoaded: isKnownEmpty || cache.revision > 0 || cache.bookings.length > 0,
    error: error ?? syncError ?? connectionError,
    refresh,
  };
}
