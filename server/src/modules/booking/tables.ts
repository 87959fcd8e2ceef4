// Drizzle cannot declare exclusion constraints. The migration `bookings_constraints` adds the two
// that forbid overlapping slots of a professional and overlapping open bookings of a member.
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import {
  BOOKING_REASONS,
  BOOKING_STATES,
  BOOKING_TOPICS,
  CONSULTATION_MODES,
  SLOT_STATES,
  SPECIALTIES,
  type SlotDurationMin,
} from '../../shared/booking.ts';
import { COUNTRIES, LANGUAGES } from '../../shared/profile.ts';
import { users } from '../account/tables.ts';

export const professionals = pgTable('professionals', {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  specialty: text({ enum: SPECIALTIES }).notNull(),
  topics: text({ enum: BOOKING_TOPICS }).array().notNull(),
  countries: text({ enum: COUNTRIES }).array().notNull(),
  languages: text({ enum: LANGUAGES }).array().notNull(),
  /** False before the first verification and during a suspension. */
  verified: boolean().notNull().default(false),
  suspendedAt: timestamp(INSTANT),
});

export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    proId: uuid()
      .notNull()
      .references(() => professionals.id, { onDelete: 'cascade' }),
    start: timestamp(INSTANT).notNull(),
    /** Stored because a constraint cannot add an interval to a timestamp with time zone. */
    end: timestamp(INSTANT).notNull(),
    durationMin: integer().$type<SlotDurationMin>().notNull(),
    mode: text({ enum: CONSULTATION_MODES }).notNull(),
    state: text({ enum: SLOT_STATES }).notNull().default('open'),
    /** Both are set during a member's timed hold, and null while a request holds the slot. */
    heldById: uuid().references(() => users.id, { onDelete: 'set null' }),
    heldUntil: timestamp(INSTANT),
    deletedAt: timestamp(INSTANT),
  },
  (table) => [
    index('slots_pro_id_start_index').on(table.proId, table.start),
    uniqueIndex('slots_one_hold_per_member')
      .on(table.heldById)
      .where(sql`held_by_id is not null`),
    index('slots_held_until_index')
      .on(table.heldUntil)
      .where(sql`held_until is not null`),
    index('slots_unbooked_end_index')
      .on(table.end)
      .where(sql`state <> 'booked'`),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    /** Chosen by the app, so that a retried request finds the first result. */
    id: uuid().primaryKey(),
    slotId: uuid().references(() => slots.id, { onDelete: 'set null' }),
    memberId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null after the professional's purge, since the booking is also the member's history. */
    proId: uuid().references(() => professionals.id, { onDelete: 'set null' }),
    topic: text({ enum: BOOKING_TOPICS }).notNull(),
    country: text({ enum: COUNTRIES }).notNull(),
    // Copied from the slot, where they never change.
    start: timestamp(INSTANT).notNull(),
    end: timestamp(INSTANT).notNull(),
    durationMin: integer().$type<SlotDurationMin>().notNull(),
    mode: text({ enum: CONSULTATION_MODES }).notNull(),
    state: text({ enum: BOOKING_STATES }).notNull(),
    reason: text({ enum: BOOKING_REASONS }),
    note: text(),
    createdAt: timestamp(INSTANT).notNull(),
    memberJoinedAt: timestamp(INSTANT),
    proJoinedAt: timestamp(INSTANT),
    lastActivityAt: timestamp(INSTANT),
    /** When the booking reached a final state. Null exactly while it is requested or confirmed. */
    endedAt: timestamp(INSTANT),
    /** When a time rule ends the booking unless someone acts first. See `findDeadline`. */
    deadlineAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('bookings_one_open_per_slot')
      .on(table.slotId)
      .where(sql`state in ('requested', 'confirmed')`),
    index('bookings_slot_id_index').on(table.slotId),
    index('bookings_member_id_ended_at_index').on(table.memberId, table.endedAt, table.id),
    index('bookings_pro_id_ended_at_index').on(table.proId, table.endedAt, table.id),
    index('bookings_deadline_at_index')
      .on(table.deadlineAt)
      .where(sql`deadline_at is not null`),
  ],
);

export type ProfessionalRow = typeof professionals.$inferSelect;
export type SlotRow = typeof slots.$inferSelect;
export type BookingRow = typeof bookings.$inferSelect;
