import { isOpenBooking, type BookingReason, type BookingState } from '@shared/booking';
import { canJoinBooking, getSlotEnd, haveBothJoined, IDLE_TIMEOUT_MS } from '@shared/bookingTimes';
import { addMilliseconds, HOUR_MS } from '@shared/time';

import type { Schemas } from '@/types/models';

export type Booking = Schemas['Booking'];

/** How long after its slot a started consultation is assumed to be still running. */
const MAX_OVERRUN_MS = 12 * HOUR_MS;
const ANNOUNCED_STATES = ['confirmed', 'declined', 'cancelled'] as const;

export type AnnouncedBooking = Booking & { state: (typeof ANNOUNCED_STATES)[number] };

/** The most specific description of where the booking stands. */
export function getBookingOutcome({ state, reason }: Booking): BookingState | BookingReason {
  return reason ?? state;
}

/** True for a booking that is stored as open, but that the server must have ended by `now`. */
export function isOutdatedBooking(booking: Booking, now: Date): boolean {
  const timeoutMs = haveBothJoined(booking) ? MAX_OVERRUN_MS : IDLE_TIMEOUT_MS;
  return isOpenBooking(booking) && now >= addMilliseconds(getSlotEnd(booking), timeoutMs);
}

export function isUpcomingBooking(booking: Booking, now: Date): boolean {
  return isOpenBooking(booking) && !isOutdatedBooking(booking, now);
}

export function isJoinableBooking(booking: Booking, now: Date): boolean {
  return canJoinBooking(booking, now) && isUpcomingBooking(booking, now);
}

export function sortByStart(bookings: Booking[]): Booking[] {
  return [...bookings].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

export function listUpcomingBookings(bookings: Booking[], now: Date): Booking[] {
  return sortByStart(bookings.filter((booking) => isUpcomingBooking(booking, now)));
}

/** True for an answer or a cancellation that the member did not cause. */
export function isAnnouncedBooking(booking: Booking): booking is AnnouncedBooking {
  return (
    ANNOUNCED_STATES.some((state) => state === booking.state) &&
    booking.reason !== 'member_cancelled'
  );
}
