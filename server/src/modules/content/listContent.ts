import { and, asc, eq, gt, inArray, lte, ne, or, type SQL } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { ANNOUNCEMENT_LIFETIME_MS } from '../../shared/content.ts';
import { addMilliseconds } from '../../shared/time.ts';
import { parseMarkdown } from './markdown.ts';
import { refreshContentRevision } from './revision.ts';
import type { ContentItem, ContentPage, ContentQuery } from './schemas.ts';
import { contentItems, type ContentRow } from './tables.ts';

const MAX_PAGE_ROW_COUNT = 50;
/** Uncompressed. About 10 KB compressed, which 2G transfers inside the app's timeout. */
const MAX_PAGE_BYTES = 32_000;

function buildVisibilityCondition({ country, language }: ContentQuery, now: Date): SQL | undefined {
  return and(
    eq(contentItems.isPublished, true),
    eq(contentItems.language, language),
    inArray(contentItems.country, ['all', country]),
    or(
      ne(contentItems.kind, 'announcement'),
      gt(contentItems.publishedAt, addMilliseconds(now, -ANNOUNCEMENT_LIFETIME_MS)),
    ),
  );
}

function serializeItem({ isPublished, revision, ...row }: ContentRow): ContentItem {
  return { ...row, body: parseMarkdown(row.body), publishedAt: row.publishedAt.toISOString() };
}

export async function listContent(
  dependencies: Dependencies,
  query: ContentQuery,
): Promise<ContentPage> {
  const { db, clock } = dependencies;
  // Read first, so that the returned cursor never skips an import that commits meanwhile.
  const latestRevision = await refreshContentRevision(dependencies);
  if (query.cursor > 0 && query.cursor >= latestRevision) {
    return { items: [], cursor: latestRevision, hasMore: false };
  }
  const isVisible = buildVisibilityCondition(query, clock.now());
  const { id, revision } = contentItems;
  const rows = await db
    .select()
    .from(contentItems)
    .where(and(isVisible, gt(revision, query.cursor), lte(revision, latestRevision)))
    .orderBy(asc(revision))
    .limit(MAX_PAGE_ROW_COUNT + 1);

  const items: ContentItem[] = [];
  let byteCount = 0;
  for (const [index, row] of rows.entries()) {
    const item = serializeItem(row);
    byteCount += Buffer.byteLength(JSON.stringify(item));
    const isPageFull = index === MAX_PAGE_ROW_COUNT || (index > 0 && byteCount > MAX_PAGE_BYTES);
    if (isPageFull) {
      return { items, cursor: row.revision - 1, hasMore: true };
    }
    items.push(item);
  }

  // A list of removals would miss expired announcements, and items that a restore erased.
  const idRows = await db.select({ id }).from(contentItems).where(isVisible).orderBy(asc(id));
  return {
    items,
    cursor: latestRevision,
    hasMore: false,
    publishedIds: idRows.map((row) => row.id),
  };
}
