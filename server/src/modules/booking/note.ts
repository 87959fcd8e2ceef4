import type { Queryable } from '../../db/database.ts';
import { createHttpError } from '../../http/errors.ts';
import { canEditNote } from '../../shared/bookingTimes.ts';
import { createBookingError } from './errors.ts';
import { runWithBookingLock } from './locks.ts';
import { getParticipantBooking, type ParticipantBooking } from './queries.ts';
import { updateBooking } from './updates.ts';

/** Replaces the professional's note. An empty `text` removes it. */
export async function saveNote(
  db: Queryable,
  bookingId: string,
  userId: string,
  text: string,
  now: Date,
): Promise<ParticipantBooking> {
  const booking = await getParticipantBooking(db, bookingId, userId, now);
  if (booking.role !== 'pro') {
    throw createHttpError('forbidden', `caller has role "${booking.role}", expected "pro"`);
  }
  const note = text || null;

  await runWithBookingLock(db, booking, async (transaction, current) => {
    if (current.note === note) {
      return;
    }
    if (!canEditNote(current, now)) {
      throw createBookingError(
        'note_locked',
        'note is editable only during the consultation and for 24 hours after it is done',
      );
    }
    await updateBooking(transaction, current, { note });
  });
  return getParticipantBooking(db, bookingId, userId, now);
}
