import { and, arrayContains, eq, gt, isNull, lte, or, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { ConsultationMode } from '../../shared/booking.ts';
import { users } from '../account/tables.ts';
import type { ListedProfessional, ProfessionalFilter, Slot } from './schemas.ts';
import { professionals, slots, type SlotRow } from './tables.ts';

const MAX_LISTED_PROFESSIONAL_COUNT = 50;
const MAX_LISTED_SLOT_COUNT = 200;

export function matchUpcomingSlots(now: Date): SQL | undefined {
  return and(isNull(slots.deletedAt), gt(slots.start, now));
}

/** Matches upcoming slots that are open, whose hold has expired, or that `userId` holds. */
export function matchAvailableSlots(userId: string, now: Date): SQL | undefined {
  return and(
    matchUpcomingSlots(now),
    or(eq(slots.state, 'open'), lte(slots.heldUntil, now), eq(slots.heldById, userId)),
  );
}

export function serializeSlot(row: SlotRow, now: Date): Slot {
  const { id, start, durationMin, mode, state, heldUntil } = row;
  const hasHoldExpired = heldUntil !== null && heldUntil <= now;
  return {
    id,
    start: start.toISOString(),
    durationMin,
    mode,
    state: hasHoldExpired ? 'open' : state,
  };
}

/** Verified professionals with an available slot, soonest first. */
export async function listAvailableProfessionals(
  db: Queryable,
  memberId: string,
  { topic, mode, country }: ProfessionalFilter,
  now: Date,
): Promise<ListedProfessional[]> {
  const nextSlot = db
    .select({ start: slots.start })
    .from(slots)
    .where(
      and(
        eq(slots.proId, professionals.id),
        matchAvailableSlots(memberId, now),
        mode && eq(slots.mode, mode),
      ),
    )
    .orderBy(slots.start)
    .limit(1)
    .as('next_slot');

  const rows = await db
    .select({
      id: professionals.id,
      displayName: users.displayName,
      specialty: professionals.specialty,
      languages: professionals.languages,
      nextSlotStart: nextSlot.start,
    })
    .from(professionals)
    .innerJoin(users, eq(users.id, professionals.id))
    .crossJoinLateral(nextSlot)
    .where(
      and(
        eq(professionals.verified, true),
        topic && arrayContains(professionals.topics, [topic]),
        country && arrayContains(professionals.countries, [country]),
      ),
    )
    .orderBy(nextSlot.start, users.displayName)
    .limit(MAX_LISTED_PROFESSIONAL_COUNT);
  return rows.map((row) => ({ ...row, nextSlotStart: row.nextSlotStart.toISOString() }));
}

/** Only a verified professional has upcoming slots, since a suspension deletes them. */
export async function listAvailableSlots(
  db: Queryable,
  memberId: string,
  { proId, mode }: { proId: string; mode?: ConsultationMode },
  now: Date,
): Promise<Slot[]> {
  const rows = await db
    .select()
    .from(slots)
    .where(
      and(eq(slots.proId, proId), matchAvailableSlots(memberId, now), mode && eq(slots.mode, mode)),
    )
    .orderBy(slots.start)
    .limit(MAX_LISTED_SLOT_COUNT);
  return rows.map((row) => serializeSlot(row, now));
}
