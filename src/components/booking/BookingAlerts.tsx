import type { ReactElement } from 'react';

import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import { useServerNow } from '@/hooks/useNow';
import { isJoinableBooking } from '@/lib/booking/bookings';

import { AppointmentCard } from './AppointmentCard';
import { BookingNotices } from './BookingNotices';

/** What cannot wait below the fold of Home: a consultation that is open, and unread answers. */
export function BookingAlerts(): ReactElement {
  const now = useServerNow();
  const joinableBookings = useOpenBookings().filter((booking) => isJoinableBooking(booking, now));
  return (
    <>
      {joinableBookings.map((booking) => (
        <AppointmentCard key={booking.id} booking={booking} />
      ))}
      <BookingNotices />
    </>
  );
}
