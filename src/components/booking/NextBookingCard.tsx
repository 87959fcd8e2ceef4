import type { ReactElement } from 'react';

import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import { useServerNow } from '@/hooks/useNow';
import { isJoinableBooking, listUpcomingBookings } from '@/lib/booking/bookings';

import { AppointmentCard } from './AppointmentCard';

/** Home's next appointment. Once it can be joined, BookingAlerts shows it instead. */
export function NextBookingCard(): ReactElement | null {
  const now = useServerNow();
  const nextBooking = listUpcomingBookings(useOpenBookings(), now).find(
    (booking) => !isJoinableBooking(booking, now),
  );
  return nextBooking ? <AppointmentCard booking={nextBooking} /> : null;
}
