import { isDeepStrictEqual } from 'node:util';

import { and, eq, inArray, sql } from 'drizzle-orm';

import { CliError } from '../../cli/context.ts';
import type { Database, Queryable } from '../../db/database.ts';
import type { Language } from '../../shared/profile.ts';
import type { ContentDraft } from './parseContentFile.ts';
import { readLatestRevision } from './revision.ts';
import { contentItems, type ContentRow } from './tables.ts';

type ContentValues = Omit<ContentRow, 'revision'>;

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** How many of the imported items are not published. */
  unpublishedCount: number;
}

/** Serializes writers, so that revisions commit in ascending order. Readers are not blocked. */
async function lockContent(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`lock table ${contentItems} in exclusive mode`);
}

async function writeItems(
  transaction: Queryable,
  items: ContentValues[],
  now: Date,
): Promise<void> {
  // Revisions start from the time, so those written after a backup is restored still exceed the
  // cursors that phones hold.
  const baseRevision = Math.max(await readLatestRevision(transaction), now.getTime());
  for (const [index, item] of items.entries()) {
    const row = { ...item, revision: baseRevision + index + 1 };
    await transaction
      .insert(contentItems)
      .values(row)
      .onConflictDoUpdate({ target: [contentItems.id, contentItems.language], set: row });
  }
}

/** Stores all drafts or none. An unchanged item keeps its revision, so no phone downloads it again. */
export function importContent(
  db: Database,
  drafts: ContentDraft[],
  now: Date,
): Promise<ImportSummary> {
  return db.transaction(async (transaction) => {
    await lockContent(transaction);
    const ids = drafts.map((draft) => draft.id);
    const rows = await transaction.select().from(contentItems).where(inArray(contentItems.id, ids));
    const storedItems = new Map(
      rows.map(({ revision, ...item }) => [`${item.id}.${item.language}`, item]),
    );

    const imports = drafts.map((draft) => {
      const stored = storedItems.get(`${draft.id}.${draft.language}`);
      const item: ContentValues = {
        ...draft,
        publishedAt: draft.publishedAt ?? stored?.publishedAt ?? now,
        isPublished: draft.isPublished ?? stored?.isPublished ?? true,
      };
      return { item, stored };
    });
    const changedItems = imports
      .filter(({ item, stored }) => !isDeepStrictEqual(item, stored))
      .map(({ item }) => item);
    await writeItems(transaction, changedItems, now);

    const createdCount = imports.filter(({ stored }) => !stored).length;
    return {
      createdCount,
      updatedCount: changedItems.length - createdCount,
      unchangedCount: drafts.length - changedItems.length,
      unpublishedCount: imports.filter(({ item }) => !item.isPublished).length,
    };
  });
}

/** Unpublishes every listed id or none, and returns how many items were still published. */
export function unpublishContent(
  db: Database,
  { ids, language }: { ids: string[]; language?: Language },
  now: Date,
): Promise<number> {
  return db.transaction(async (transaction) => {
    await lockContent(transaction);
    const rows = await transaction
      .select()
      .from(contentItems)
      .where(and(inArray(contentItems.id, ids), language && eq(contentItems.language, language)));
    const unknownIds = ids.filter((id) => !rows.some((row) => row.id === id));
    if (unknownIds.length > 0) {
      throw new CliError(`nothing was unpublished: unknown id ${unknownIds.join(', ')}`);
    }
    const items = rows
      .filter((row) => row.isPublished)
      .map((row) => ({ ...row, isPublished: false }));
    await writeItems(transaction, items, now);
    return items.length;
  });
}
