import {
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { SPECIALTIES } from '../../shared/booking.ts';
import { users } from '../account/tables.ts';

/** Every code that an account has uploaded, replaced ones too: they may still be on a tag. */
export const cardCodes = pgTable(
  'card_codes',
  {
    cardCode: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.cardCode, table.userId] }),
    index('card_codes_user_id_index').on(table.userId),
  ],
);

/** A member's latest share window. */
export const cardShares = pgTable(
  'card_shares',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    cardCode: text().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('card_shares_card_code_index').on(table.cardCode)],
);

/** One row per professional and share window, so repeated lookups cannot fill the member's list. */
export const cardAccesses = pgTable(
  'card_accesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null after the professional's account is purged: the row is the member's data. */
    proId: uuid().references(() => users.id, { onDelete: 'set null' }),
    specialty: text({ enum: SPECIALTIES }).notNull(),
    shareExpiresAt: timestamp(INSTANT).notNull(),
    accessedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex('card_accesses_one_per_share').on(
      table.proId,
      table.memberId,
      table.shareExpiresAt,
    ),
    index('card_accesses_member_id_accessed_at_index').on(table.memberId, table.accessedAt),
  ],
);

export type CardShareRow = typeof cardShares.$inferSelect;
