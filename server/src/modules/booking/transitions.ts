import type { BookingReason, BookingState, SlotState } from '../../shared/booking.ts';
import { getRequestDeadline, IDLE_TIMEOUT_MS, JOIN_TIMEOUT_MS } from '../../shared/bookingTimes.ts';
import { addMilliseconds } from '../../shared/time.ts';
import type { BookingRow } from './tables.ts';

export interface Transition {
  from: BookingState[];
  to: BookingState;
  reason?: BookingReason;
  slot: SlotState | 'deleted';
}

const REQUESTED: BookingState[] = ['requested'];
const CONFIRMED: BookingState[] = ['confirmed'];
const OPEN: BookingState[] = ['requested', 'confirmed'];

/** Every change of a booking's state, and what it does to the slot. */
export const TRANSITIONS = {
  accept: { from: REQUESTED, to: 'confirmed', slot: 'booked' },
  decline: { from: REQUESTED, to: 'declined', slot: 'open' },
  expire: { from: REQUESTED, to: 'declined', reason: 'expired', slot: 'open' },
  cancelByMember: { from: OPEN, to: 'cancelled', reason: 'member_cancelled', slot: 'open' },
  cancelByPro: { from: OPEN, to: 'cancelled', reason: 'pro_cancelled', slot: 'deleted' },
  markProUnavailable: { from: OPEN, to: 'cancelled', reason: 'pro_unavailable', slot: 'deleted' },
  markMemberAbsent: { from: CONFIRMED, to: 'no_show', slot: 'booked' },
  markProAbsent: { from: CONFIRMED, to: 'cancelled', reason: 'pro_absent', slot: 'booked' },
  complete: { from: CONFIRMED, to: 'done', slot: 'booked' },
} satisfies Record<string, Transition>;

interface Deadline {
  dueAt: Date;
  transition: Transition;
}

/** The transition that time alone will cause, or null in a final state. */
export function findDeadline(booking: BookingRow): Deadline | null {
  const { state, start, end, lastActivityAt } = booking;
  if (state === 'requested') {
    return { dueAt: getRequestDeadline(start, booking.createdAt), transition: TRANSITIONS.expire };
  }
  if (state !== 'confirmed') {
    return null;
  }
  const joinDeadline = addMilliseconds(start, JOIN_TIMEOUT_MS);
  if (!booking.memberJoinedAt) {
    return { dueAt: joinDeadline, transition: TRANSITIONS.markMemberAbsent };
  }
  if (!booking.proJoinedAt) {
    return { dueAt: joinDeadline, transition: TRANSITIONS.markProAbsent };
  }
  const idleSince = lastActivityAt && lastActivityAt > end ? lastActivityAt : end;
  return { dueAt: addMilliseconds(idleSince, IDLE_TIMEOUT_MS), transition: TRANSITIONS.complete };
}

/** True when `booking` is already in the state that `transition` produces, as after a retry. */
export function isTransitionApplied(booking: BookingRow, transition: Transition): boolean {
  return booking.state === transition.to && booking.reason === (transition.reason ?? null);
}
