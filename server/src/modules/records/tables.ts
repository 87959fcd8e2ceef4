import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { users } from '../account/tables.ts';

export const records = pgTable(
  'records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().notNull(),
    id: uuid().notNull(),
    /** Null in a tombstone. */
    data: jsonb().$type<Record<string, unknown>>(),
    updatedAt: timestamp(INSTANT).notNull(),
    mutationId: uuid().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    uniqueIndex('records_user_id_revision_index').on(table.userId, table.revision),
  ],
);

/** The first result of each upload, returned again when the client retries it. */
export const recordMutations = pgTable(
  'record_mutations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid().notNull(),
    status: text({ enum: ['applied', 'superseded'] }).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.mutationId] }),
    index('record_mutations_created_at_index').on(table.createdAt),
  ],
);

export type RecordRow = typeof records.$inferSelect;
export type RecordMutationRow = typeof recordMutations.$inferSelect;
