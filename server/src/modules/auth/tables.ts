import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { users } from '../account/tables.ts';

export const oneTimeCodes = pgTable('one_time_codes', {
  identifierHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(INSTANT).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull().default(''),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('sessions_user_id_index').on(table.userId),
    index('sessions_last_used_at_index').on(table.lastUsedAt),
  ],
);

export const pins = pgTable('pins', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  pinHash: text().notNull(),
  failureCount: integer().notNull().default(0),
  throttledUntil: timestamp(INSTANT),
});

/** Outlives the purge, with no link to a user, so that a device that reconnects late still wipes itself. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
});
