import { eq, inArray, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { isOpenBooking } from '../../shared/booking.ts';
import { users } from '../account/tables.ts';
import { createBookingError } from './errors.ts';
import { listParticipantIds } from './locks.ts';
import { bookings, slots, type BookingRow } from './tables.ts';
import { findDeadline, type Transition } from './transitions.ts';

/** PostgreSQL channel that receives a booking's id when its state, note or join times change. */
export const BOOKING_CHANGE_CHANNEL = 'booking_changed';

/** Makes the next sync of these users' devices report changed bookings. */
export async function incrementBookingsRevision(
  transaction: Queryable,
  userIds: string[],
): Promise<void> {
  await transaction
    .update(users)
    .set({ bookingsRevision: sql`${users.bookingsRevision} + 1` })
    .where(inArray(users.id, userIds));
}

/** Both participants must be locked in `transaction`. */
export async function updateBooking(
  transaction: Queryable,
  booking: BookingRow,
  changes: Partial<BookingRow>,
): Promise<void> {
  const deadlineAt = findDeadline({ ...booking, ...changes })?.dueAt ?? null;
  await transaction
    .update(bookings)
    .set({ ...changes, deadlineAt })
    .where(eq(bookings.id, booking.id));
  await incrementBookingsRevision(transaction, listParticipantIds(booking));
  await transaction.execute(sql`select pg_notify(${BOOKING_CHANGE_CHANNEL}, ${booking.id})`);
}

/** Both participants must be locked in `transaction`. */
export async function applyTransition(
  transaction: Queryable,
  booking: BookingRow,
  { from, to, reason, slot }: Transition,
  now: Date,
): Promise<void> {
  if (!from.includes(booking.state)) {
    throw createBookingError(
      'invalid_transition',
      `booking has state "${booking.state}", expected "${from.join('" or "')}"`,
    );
  }
  await updateBooking(transaction, booking, {
    state: to,
    reason: reason ?? null,
    endedAt: isOpenBooking({ state: to }) ? null : now,
  });
  if (booking.slotId) {
    await transaction
      .update(slots)
      .set(slot === 'deleted' ? { deletedAt: now } : { state: slot })
      .where(eq(slots.id, booking.slotId));
  }
}
