// A professional's management of her own slots.
import { and, eq, gte, inArray, isNotNull, isNull, lt, ne, or, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createHttpError } from '../../http/errors.ts';
import { MAX_UPCOMING_SLOT_COUNT } from '../../shared/booking.ts';
import { getSlotEnd, SLOT_HORIZON_DAYS } from '../../shared/bookingTimes.ts';
import { addMilliseconds, DAY_MS } from '../../shared/time.ts';
import { matchAvailableSlots, matchUpcomingSlots, serializeSlot } from './availability.ts';
import { createBookingError } from './errors.ts';
import { lockUsers } from './locks.ts';
import { isVerifiedProfessional } from './professionals.ts';
import type { Slot, SlotBatch, SlotBatchResult } from './schemas.ts';
import { slots } from './tables.ts';

/** A timed hold is not yet a booking. */
const HAS_NO_BOOKING = or(eq(slots.state, 'open'), isNotNull(slots.heldUntil));

function matchOwnUpcomingSlots(proId: string, now: Date): SQL | undefined {
  return and(eq(slots.proId, proId), matchUpcomingSlots(now));
}

export async function listOwnSlots(db: Queryable, proId: string, now: Date): Promise<Slot[]> {
  const rows = await db
    .select()
    .from(slots)
    .where(matchOwnUpcomingSlots(proId, now))
    .orderBy(slots.start);
  return rows.map((row) => serializeSlot(row, now));
}

export function countFreeSlots(db: Queryable, proId: string, now: Date): Promise<number> {
  return db.$count(slots, and(eq(slots.proId, proId), matchAvailableSlots(proId, now)));
}

function checkSlotStart(start: Date, now: Date): void {
  if (start <= now) {
    throw createBookingError('slot_in_past', `start ${start.toISOString()} is not in the future`);
  }
  if (start > addMilliseconds(now, SLOT_HORIZON_DAYS * DAY_MS)) {
    throw createBookingError(
      'slot_too_far_ahead',
      `start ${start.toISOString()} is more than ${SLOT_HORIZON_DAYS} days ahead`,
    );
  }
}

/** Skips each slot that overlaps another, and throws `slot_overlap` if that leaves none. */
export async function publishSlots(
  db: Queryable,
  proId: string,
  { starts, durationMin, mode }: SlotBatch,
  now: Date,
): Promise<SlotBatchResult> {
  const uniqueStarts = [...new Set(starts.map(Date.parse))].map((time) => new Date(time));
  uniqueStarts.forEach((start) => checkSlotStart(start, now));
  const rows = uniqueStarts.map((start) => ({
    proId,
    start,
    end: getSlotEnd({ start, durationMin }),
    durationMin,
    mode,
  }));

  return db.transaction(async (transaction) => {
    await lockUsers(transaction, [proId]);
    if (!(await isVerifiedProfessional(transaction, proId))) {
      throw createBookingError('professional_not_verified', 'caller is unverified or suspended');
    }
    await transaction.insert(slots).values(rows).onConflictDoNothing();

    const isUpcoming = matchOwnUpcomingSlots(proId, now);
    if ((await transaction.$count(slots, isUpcoming)) > MAX_UPCOMING_SLOT_COUNT) {
      throw createBookingError(
        'slot_limit_reached',
        `a professional has at most ${MAX_UPCOMING_SLOT_COUNT} upcoming slots`,
      );
    }
    const publishedCount = await transaction.$count(
      slots,
      and(
        isUpcoming,
        inArray(slots.start, uniqueStarts),
        eq(slots.durationMin, durationMin),
        eq(slots.mode, mode),
      ),
    );
    if (publishedCount === 0) {
      throw createBookingError('slot_overlap', 'every slot in starts overlaps an existing slot');
    }
    return { publishedCount, skippedCount: rows.length - publishedCount };
  });
}

/** Hides the matching slots and ends their timed holds. The professional must be locked. */
export async function markSlotsDeleted(
  transaction: Queryable,
  proId: string,
  condition: SQL | undefined,
  now: Date,
): Promise<void> {
  await transaction
    .update(slots)
    .set({ deletedAt: now, heldById: null, heldUntil: null })
    .where(and(eq(slots.proId, proId), isNull(slots.deletedAt), condition));
}

export function removeSlot(db: Queryable, proId: string, slotId: string, now: Date): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUsers(transaction, [proId]);
    await markSlotsDeleted(transaction, proId, and(eq(slots.id, slotId), HAS_NO_BOOKING), now);
    const [slot] = await transaction
      .select()
      .from(slots)
      .where(and(eq(slots.id, slotId), eq(slots.proId, proId)));
    if (!slot) {
      throw createHttpError('not_found', `caller has no slot with id ${slotId}`);
    }
    if (!slot.deletedAt) {
      throw createBookingError(
        'slot_has_booking',
        `slot ${slotId} has a booking; decline or cancel it instead`,
      );
    }
  });
}

/** Removes the slots that start in `[from, to)` and have no booking. */
export function removeFreeSlots(
  db: Queryable,
  proId: string,
  { from, to }: { from: Date; to: Date },
  now: Date,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUsers(transaction, [proId]);
    const condition = and(gte(slots.start, from), lt(slots.start, to), HAS_NO_BOOKING);
    await markSlotsDeleted(transaction, proId, condition, now);
  });
}

/** The delay of one day lets an unanswered request expire first. */
export async function deleteUnusedSlots({ db, clock }: Dependencies): Promise<void> {
  await db
    .delete(slots)
    .where(and(ne(slots.state, 'booked'), lt(slots.end, addMilliseconds(clock.now(), -DAY_MS))));
}
