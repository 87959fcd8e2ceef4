import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { runWithBookingLock } from './locks.ts';
import { bookings, type BookingRow } from './tables.ts';
import { findDeadline } from './transitions.ts';
import { applyTransition } from './updates.ts';

const BATCH_SIZE = 500;

/** Ends a locked booking if its deadline has passed, and returns whether it did. */
export async function applyOverdueTransition(
  transaction: Queryable,
  booking: BookingRow,
  now: Date,
): Promise<boolean> {
  const deadline = findDeadline(booking);
  if (!deadline || deadline.dueAt > now) {
    return false;
  }
  // Dated at the deadline, so that the result does not depend on when this runs.
  await applyTransition(transaction, booking, deadline.transition, deadline.dueAt);
  return true;
}

/** Ends the bookings in `scope` whose deadline has passed. Reads call it too, as a job can be late. */
export async function applyDeadlines(db: Queryable, scope: SQL, now: Date): Promise<void> {
  const overdueBookings = await db
    .select()
    .from(bookings)
    .where(and(scope, lte(bookings.deadlineAt, now)))
    .orderBy(bookings.deadlineAt)
    .limit(BATCH_SIZE);

  for (const booking of overdueBookings) {
    await runWithBookingLock(db, booking, (transaction, current) =>
      applyOverdueTransition(transaction, current, now),
    );
  }
}

export function expireBookingRequests({ db, clock }: Dependencies): Promise<void> {
  return applyDeadlines(db, eq(bookings.state, 'requested'), clock.now());
}

export function endOverdueConsultations({ db, clock }: Dependencies): Promise<void> {
  return applyDeadlines(db, eq(bookings.state, 'confirmed'), clock.now());
}
