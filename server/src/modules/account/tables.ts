import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { AGE_BANDS, COUNTRIES, LANGUAGES, ROLES } from '../../shared/profile.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text({ enum: ROLES }).notNull(),
    country: text({ enum: COUNTRIES }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    ageBand: text({ enum: AGE_BANDS }).notNull(),
    displayName: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    /** Always null: notifications are scheduled on the device, without a push vendor. */
    pushToken: text(),
    consentVersion: integer(),
    consentedAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
    deletionRequestedAt: timestamp(INSTANT),
    /** Set by "start again" after a forgotten PIN. A correct PIN or any authenticated request clears it. */
    deletionScheduledFor: timestamp(INSTANT),
    // Change counters. A sync returns them, so the app fetches only what changed.
    recordsRevision: integer().notNull().default(0),
    profileRevision: integer().notNull().default(0),
    bookingsRevision: integer().notNull().default(0),
  },
  (table) => [
    index('users_deletion_requested_at_index')
      .on(table.deletionRequestedAt)
      .where(isNotNull(table.deletionRequestedAt)),
    index('users_deletion_scheduled_for_index')
      .on(table.deletionScheduledFor)
      .where(isNotNull(table.deletionScheduledFor)),
  ],
);

export type UserRow = typeof users.$inferSelect;
