import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import type { Booking } from '@/lib/booking/bookings';

/** The bookings that await the professional's answer, soonest first. */
export function useRequests(): Booking[] {
  return useOpenBookings().filter(({ state }) => state === 'requested');
}
