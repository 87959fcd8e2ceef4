import { useQuery } from '@tanstack/react-query';

import { useStoredValue } from '@/hooks/useStoredValue';
import { readData } from '@/lib/api/client';
import type { Booking } from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';
import { BOOKING_CACHE } from '@/stores/booking/bookingCache';

interface BookingResult {
  booking: Booking | undefined;
  error: unknown;
  retry(): void;
}

/** The stored booking, offline too. One that is older than the stored list is fetched. */
export function useBooking(bookingId: string): BookingResult {
  const { api, isGuest } = useAccount();
  const { bookings, revision } = useStoredValue(BOOKING_CACHE);
  const storedBooking = bookings.find(({ id }) => id === bookingId);
  const { data, error, refetch } = useQuery({
    queryKey: ['booking', bookingId, revision],
    queryFn: () => readData(api.GET('/bookings/{id}', { params: { path: { id: bookingId } } })),
    enabled: !storedBooking && !isGuest,
    gcTime: 0,
  });
  return { booking: storedBooking ?? data, error, retry: () => void refetch() };
}
