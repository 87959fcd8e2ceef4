// Lock order, which prevents deadlocks: user rows by id, then a booking row, then slot rows by id.
import { eq, inArray } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import { users } from '../account/tables.ts';
import { bookings, type BookingRow } from './tables.ts';

export function listParticipantIds({ memberId, proId }: BookingRow): string[] {
  return proId ? [memberId, proId] : [memberId];
}

/** Serializes changes to these users' slots and bookings until `transaction` ends. */
export async function lockUsers(transaction: Queryable, userIds: string[]): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Runs `change` in a transaction, on the booking's current row, with both participants locked. */
export function runWithBookingLock<Result>(
  db: Queryable,
  booking: BookingRow,
  change: (transaction: Queryable, current: BookingRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await lockUsers(transaction, listParticipantIds(booking));
    return change(transaction, await lockBooking(transaction, booking.id));
  });
}

export async function lockBooking(transaction: Queryable, bookingId: string): Promise<BookingRow> {
  return getOnlyRow(
    await transaction
      .select()
      .from(bookings)
      .where(eq(bookings.id, bookingId))
      .for('no key update'),
  );
}
