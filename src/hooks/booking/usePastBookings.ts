import { useInfiniteQuery } from '@tanstack/react-query';

import { useAction, type Action } from '@/hooks/useAction';
import { useServerNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { readData } from '@/lib/api/client';
import { isUpcomingBooking, type Booking } from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';
import { BOOKING_CACHE } from '@/stores/booking/bookingCache';

interface PastBookings {
  bookings: Booking[];
  /** Undefined once the oldest booking is loaded. */
  loadOlder: Action | undefined;
}

/** The stored past bookings, followed by the older pages that were asked for. */
export function usePastBookings(): PastBookings {
  const { api } = useAccount();
  const now = useServerNow();
  const { bookings, historyCursor } = useStoredValue(BOOKING_CACHE);
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['bookingHistory', historyCursor],
    queryFn: ({ pageParam }) =>
      readData(api.GET('/bookings/history', { params: { query: { cursor: pageParam } } })),
    initialPageParam: historyCursor ?? undefined,
    getNextPageParam: (page) => page.historyCursor,
    enabled: false,
    gcTime: 0,
  });
  const loadOlder = useAction(() => fetchNextPage({ throwOnError: true }));
  const hasOlder = data ? hasNextPage : historyCursor !== null;

  return {
    bookings: [
      ...bookings.filter((booking) => !isUpcomingBooking(booking, now)),
      ...(data?.pages.flatMap((page) => page.bookings) ?? []),
    ],
    loadOlder: hasOlder ? loadOlder : undefined,
  };
}
