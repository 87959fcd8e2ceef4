import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { canJoinBooking } from '../../shared/bookingTimes.ts';
import { createBookingError } from './errors.ts';
import { lockBooking, runWithBookingLock } from './locks.ts';
import { getParticipantBooking, type ParticipantBooking } from './queries.ts';
import { bookings } from './tables.ts';
import { findDeadline } from './transitions.ts';
import { updateBooking } from './updates.ts';

/** Records the participant's first entry into the room. Throws `booking_not_joinable`. */
export async function recordJoin(
  db: Queryable,
  bookingId: string,
  userId: string,
  now: Date,
): Promise<ParticipantBooking> {
  const booking = await getParticipantBooking(db, bookingId, userId, now);
  const column = booking.role === 'member' ? 'memberJoinedAt' : 'proJoinedAt';

  await runWithBookingLock(db, booking, async (transaction, current) => {
    if (!canJoinBooking(current, now)) {
      throw createBookingError(
        'booking_not_joinable',
        `booking has state "${current.state}" and starts at ${current.start.toISOString()}, expected "confirmed" and at most 10 minutes ahead`,
      );
    }
    if (!current[column]) {
      await updateBooking(transaction, current, { [column]: now });
    }
  });
  return getParticipantBooking(db, bookingId, userId, now);
}

/** Postpones the idle timeout of a running consultation. No list shows it, so no revision changes. */
export function recordActivity(db: Queryable, bookingId: string, now: Date): Promise<void> {
  return db.transaction(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const isOverdue = booking.deadlineAt !== null && booking.deadlineAt <= now;
    if (booking.state !== 'confirmed' || isOverdue) {
      return;
    }
    const deadline = findDeadline({ ...booking, lastActivityAt: now });
    await transaction
      .update(bookings)
      .set({ lastActivityAt: now, deadlineAt: deadline?.dueAt })
      .where(eq(bookings.id, bookingId));
  });
}
