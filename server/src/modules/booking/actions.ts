import type { Queryable } from '../../db/database.ts';
import { createHttpError } from '../../http/errors.ts';
import type { BookingAction } from '../../shared/booking.ts';
import { canCancelBooking, haveBothJoined } from '../../shared/bookingTimes.ts';
import type { Role } from '../../shared/profile.ts';
import { createBookingError } from './errors.ts';
import { runWithBookingLock } from './locks.ts';
import { getParticipantBooking, type ParticipantBooking } from './queries.ts';
import type { BookingRow } from './tables.ts';
import { isTransitionApplied, TRANSITIONS, type Transition } from './transitions.ts';
import { applyTransition } from './updates.ts';

const TRANSITIONS_BY_ROLE: Record<Role, Partial<Record<BookingAction, Transition>>> = {
  member: { cancel: TRANSITIONS.cancelByMember },
  pro: {
    accept: TRANSITIONS.accept,
    decline: TRANSITIONS.decline,
    cancel: TRANSITIONS.cancelByPro,
    done: TRANSITIONS.complete,
  },
};

function checkConfirmedBookingRules(booking: BookingRow, transition: Transition, now: Date): void {
  if (transition === TRANSITIONS.cancelByMember && !canCancelBooking(booking.start, now)) {
    throw createBookingError(
      'cancellation_too_late',
      `booking starts at ${booking.start.toISOString()}, less than 2 hours from now`,
    );
  }
  if (transition === TRANSITIONS.cancelByPro && haveBothJoined(booking)) {
    throw createBookingError(
      'consultation_started',
      'both participants have joined; use action "done"',
    );
  }
  if (transition === TRANSITIONS.complete && !haveBothJoined(booking)) {
    throw createBookingError(
      'consultation_not_started',
      'action "done" requires that both participants have joined',
    );
  }
}

/** Applies a participant's action. Repeating an action that succeeded changes nothing. */
export async function performBookingAction(
  db: Queryable,
  bookingId: string,
  userId: string,
  action: BookingAction,
  now: Date,
): Promise<ParticipantBooking> {
  const booking = await getParticipantBooking(db, bookingId, userId, now);
  const transition = TRANSITIONS_BY_ROLE[booking.role][action];
  if (!transition) {
    throw createHttpError('forbidden', `role "${booking.role}" cannot perform action "${action}"`);
  }

  await runWithBookingLock(db, booking, async (transaction, current) => {
    if (isTransitionApplied(current, transition)) {
      return;
    }
    if (current.state === 'confirmed') {
      checkConfirmedBookingRules(current, transition, now);
    }
    await applyTransition(transaction, current, transition, now);
  });
  return getParticipantBooking(db, bookingId, userId, now);
}
