import { and, eq, inArray, lte, or } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HOLD_DURATION_MS } from '../../shared/bookingTimes.ts';
import { addMilliseconds } from '../../shared/time.ts';
import { matchAvailableSlots } from './availability.ts';
import { createBookingError } from './errors.ts';
import { lockUsers } from './locks.ts';
import { slots, type SlotRow } from './tables.ts';

const RELEASED_SLOT = { state: 'open', heldById: null, heldUntil: null } as const;

/** Locks the member, the slot's professional, the slot, and the slot that the member holds. */
export async function lockSlotForMember(
  transaction: Queryable,
  slotId: string,
  memberId: string,
): Promise<void> {
  const owners = await transaction
    .select({ id: slots.proId })
    .from(slots)
    .where(eq(slots.id, slotId));
  await lockUsers(transaction, [memberId, ...owners.map((owner) => owner.id)]);
  await transaction
    .select({ id: slots.id })
    .from(slots)
    .where(or(eq(slots.id, slotId), eq(slots.heldById, memberId)))
    .orderBy(slots.id)
    .for('no key update');
}

export async function getAvailableSlot(
  transaction: Queryable,
  slotId: string,
  memberId: string,
  now: Date,
): Promise<SlotRow> {
  const [slot] = await transaction
    .select()
    .from(slots)
    .where(and(eq(slots.id, slotId), matchAvailableSlots(memberId, now)));
  if (!slot) {
    throw createBookingError('slot_unavailable', `slot ${slotId} is held, booked, past or removed`);
  }
  return slot;
}

/** Releases the member's timed hold; with `slotId`, only if it is on that slot. */
export async function releaseHold(db: Queryable, memberId: string, slotId?: string): Promise<void> {
  await db
    .update(slots)
    .set(RELEASED_SLOT)
    .where(and(eq(slots.heldById, memberId), slotId ? eq(slots.id, slotId) : undefined));
}

/** Moves the member's only hold to this slot and returns its expiry. A retry does not extend it. */
export function holdSlot(
  db: Queryable,
  slotId: string,
  memberId: string,
  now: Date,
): Promise<Date> {
  return db.transaction(async (transaction) => {
    await lockSlotForMember(transaction, slotId, memberId);
    const slot = await getAvailableSlot(transaction, slotId, memberId, now);
    if (slot.heldUntil && slot.heldUntil > now) {
      return slot.heldUntil;
    }

    await releaseHold(transaction, memberId);
    const heldUntil = addMilliseconds(now, HOLD_DURATION_MS);
    await transaction
      .update(slots)
      .set({ state: 'held', heldById: memberId, heldUntil })
      .where(eq(slots.id, slotId));
    return heldUntil;
  });
}

export async function expireSlotHolds({ db, clock }: Dependencies): Promise<void> {
  const expiredSlotIds = db
    .select({ id: slots.id })
    .from(slots)
    .where(lte(slots.heldUntil, clock.now()))
    .for('no key update', { skipLocked: true });
  await db.update(slots).set(RELEASED_SLOT).where(inArray(slots.id, expiredSlotIds));
}
