import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { COUNTRIES } from '../../shared/profile.ts';
import { users } from '../account/tables.ts';
import type { AiReply } from './schemas.ts';

export const aiThreads = pgTable('ai_threads', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .unique()
    .references(() => users.id, { onDelete: 'cascade' }),
  country: text({ enum: COUNTRIES }).notNull(),
  createdAt: timestamp(INSTANT).notNull(),
});

/** One row holds a member's message and its reply, so neither is stored without the other. */
export const aiTurns = pgTable(
  'ai_turns',
  {
    aiThreadId: uuid()
      .notNull()
      .references(() => aiThreads.id, { onDelete: 'cascade' }),
    /** Chosen by the app, which sends it again in a retry. */
    id: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    body: text().notNull(),
    sentAt: timestamp(INSTANT).notNull(),
    reply: jsonb().$type<AiReply>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.aiThreadId, table.id] }),
    index('ai_turns_ai_thread_id_sequence_index').on(table.aiThreadId, table.sequence),
  ],
);

export type AiTurnRow = typeof aiTurns.$inferSelect;
