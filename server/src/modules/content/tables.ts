import {
  bigint,
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { CONTENT_KINDS, CONTENT_TOPICS } from '../../shared/content.ts';
import { AGE_BANDS, COUNTRIES, LANGUAGES } from '../../shared/profile.ts';

export const contentItems = pgTable(
  'content_items',
  {
    /** The first part of the file name. Translations share it. */
    id: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    kind: text({ enum: CONTENT_KINDS }).notNull(),
    country: text({ enum: ['all', ...COUNTRIES] }).notNull(),
    topic: text({ enum: CONTENT_TOPICS }).notNull(),
    title: text().notNull(),
    keywords: text().array().notNull(),
    /** Markdown. */
    body: text().notNull(),
    ageBands: text({ enum: AGE_BANDS }).array().notNull(),
    pregnancyWeeks: jsonb().$type<{ from: number; to: number }>(),
    review: jsonb().$type<{ reviewer: string; date: string }>(),
    mediaUrl: text(),
    durationSec: integer(),
    sizeBytes: integer(),
    publishedAt: timestamp(INSTANT).notNull(),
    /** An unpublished row stays, so that phones learn of the removal. */
    isPublished: boolean().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.language] }),
    uniqueIndex('content_items_revision_index').on(table.revision),
  ],
);

export type ContentRow = typeof contentItems.$inferSelect;
