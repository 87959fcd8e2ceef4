import type { BookingState } from './booking.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from './time.ts';

export const HOLD_DURATION_MS = 5 * MINUTE_MS;
export const REQUEST_TIMEOUT_MS = 48 * HOUR_MS;
const CANCELLATION_CUTOFF_MS = 2 * HOUR_MS;
export const JOIN_LEAD_TIME_MS = 10 * MINUTE_MS;
export const JOIN_TIMEOUT_MS = 15 * MINUTE_MS;
export const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
export const NOTE_AMENDMENT_WINDOW_MS = 24 * HOUR_MS;
/** How far ahead a professional can publish slots. */
export const SLOT_HORIZON_DAYS = 90;

/** A database row holds a Date, an API response an ISO 8601 string. */
type Instant = Date | string;

export function getSlotEnd({ start, durationMin }: { start: Instant; durationMin: number }): Date {
  return addMilliseconds(new Date(start), durationMin * MINUTE_MS);
}

/** When an unanswered request expires. */
export function getRequestDeadline(slotStart: Instant, createdAt: Instant): Date {
  const timeoutAt = addMilliseconds(new Date(createdAt), REQUEST_TIMEOUT_MS);
  return timeoutAt < new Date(slotStart) ? timeoutAt : new Date(slotStart);
}

/** The last instant at which a member can cancel a confirmed booking. */
export function getCancellationCutoff(slotStart: Instant): Date {
  return addMilliseconds(new Date(slotStart), -CANCELLATION_CUTOFF_MS);
}

export function canCancelBooking(slotStart: Instant, now: Date): boolean {
  return now <= getCancellationCutoff(slotStart);
}

export function getJoinOpeningTime(slotStart: Instant): Date {
  return addMilliseconds(new Date(slotStart), -JOIN_LEAD_TIME_MS);
}

/** The window has no fixed end: it closes when the booking leaves the state "confirmed". */
export function canJoinBooking(
  { state, start }: { state: BookingState; start: Instant },
  now: Date,
): boolean {
  return state === 'confirmed' && now >= getJoinOpeningTime(start);
}

export function canEditNote(
  booking: { state: BookingState; start: Instant; endedAt: Instant | null },
  now: Date,
): boolean {
  if (booking.state === 'done' && booking.endedAt) {
    return now < addMilliseconds(new Date(booking.endedAt), NOTE_AMENDMENT_WINDOW_MS);
  }
  return canJoinBooking(booking, now);
}

interface JoinTimes {
  memberJoinedAt: Instant | null;
  proJoinedAt: Instant | null;
}

export function hasAnyoneJoined(booking: JoinTimes): boolean {
  return booking.memberJoinedAt !== null || booking.proJoinedAt !== null;
}

export function haveBothJoined(booking: JoinTimes): boolean {
  return booking.memberJoinedAt !== null && booking.proJoinedAt !== null;
}
