import { and, eq, isNull, notInArray, or, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Country } from '../../shared/profile.ts';
import { matchUpcomingSlots } from './availability.ts';
import { applyOverdueTransition } from './deadlines.ts';
import { releaseHold } from './holds.ts';
import { listParticipantIds, lockUsers } from './locks.ts';
import { markSlotsDeleted } from './slots.ts';
import { bookings, professionals } from './tables.ts';
import { TRANSITIONS } from './transitions.ts';
import { applyTransition, incrementBookingsRevision } from './updates.ts';

async function cancelOpenBookings(
  transaction: Queryable,
  userId: string,
  now: Date,
  condition?: SQL,
): Promise<void> {
  const isAffected = and(
    or(eq(bookings.memberId, userId), eq(bookings.proId, userId)),
    isNull(bookings.endedAt),
    condition,
  );
  const unlockedBookings = await transaction.select().from(bookings).where(isAffected);
  await lockUsers(transaction, [userId, ...unlockedBookings.flatMap(listParticipantIds)]);

  // Read again: a booking can have been added or ended while this waited for the locks.
  for (const booking of await transaction.select().from(bookings).where(isAffected)) {
    const transition =
      booking.memberId === userId ? TRANSITIONS.cancelByMember : TRANSITIONS.markProUnavailable;
    if (!(await applyOverdueTransition(transaction, booking, now))) {
      await applyTransition(transaction, booking, transition, now);
    }
  }
  await incrementBookingsRevision(transaction, [userId]);
}

/**
 * Withdraws a deleted or suspended user from booking: cancels the open bookings and releases the
 * hold. A professional also loses her verification and upcoming slots. It locks user rows in id
 * order, so call it before `transaction` writes to `users`.
 */
export async function cancelBookingsOfUser(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await cancelOpenBookings(transaction, userId, now);
  await releaseHold(transaction, userId);
  await markSlotsDeleted(transaction, userId, matchUpcomingSlots(now), now);
  await transaction
    .update(professionals)
    .set({ verified: false, suspendedAt: now })
    .where(eq(professionals.id, userId));
}

/** Cancels the open bookings that a professional with these `countries` can no longer read. */
export function cancelBookingsOutsideCountries(
  transaction: Queryable,
  proId: string,
  countries: Country[],
  now: Date,
): Promise<void> {
  return cancelOpenBookings(transaction, proId, now, notInArray(bookings.country, countries));
}
