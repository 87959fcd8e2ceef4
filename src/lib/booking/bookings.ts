import { isOpenBooking, type BookingReason, type BookingState } from '@shared/booking';
import { canJoinBooking, getSlotEnd, haveBothJoined, IDLE_TIMEOUT_MS } from '@shared/bookingTimes';
import { addMilliseconds } from '@shared/time';

import type { Schemas } from '@/types/models';

export type Booking = Schemas['Booking'];

const ANNOUNCED_STATES = ['confirmed', 'declined', 'cancelled'] as const;

export type AnnouncedBooking = Booking & { state: (typeof ANNOUNCED_STATES)[number] };

/** The most specific description of where the booking stands. */
export function getBookingOutcome({ state, reason }: Booking): BookingState | BookingReason {
  return reason ?? state;
}

/** The time check covers a list that stayed offline while the server ended the booking. */
export function isUpcomingBooking(booking: Booking, now: Date): boolean {
  const isLongPast = now >= addMilliseconds(getSlotEnd(booking), IDLE_TIMEOUT_MS);
  return isOpenBooking(booking) && (haveBothJoined(booking) || !isLongPast);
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
