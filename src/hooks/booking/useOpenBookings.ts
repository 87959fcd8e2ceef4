import { isOpenBooking } from '@shared/booking';
import { useMemo } from 'react';

import { useStoredValue } from '@/hooks/useStoredValue';
import { sortByStart, type Booking } from '@/lib/booking/bookings';
import { BOOKING_CACHE } from '@/stores/booking/bookingCache';

/** The stored requested and confirmed bookings, soonest first. */
export function useOpenBookings(): Booking[] {
  const { bookings } = useStoredValue(BOOKING_CACHE);
  return useMemo(() => sortByStart(bookings.filter(isOpenBooking)), [bookings]);
}
