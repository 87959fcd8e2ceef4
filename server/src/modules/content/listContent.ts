import { and, asc, eq, gt, lte } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { ANNOUNCEMENT_LIFETIME_MS } from '../../shared/content.ts';
import type { Country } from '../../shared/profile.ts';
import { parseMarkdown } from './markdown.ts';
import { refreshContentRevision } from './revision.ts';
import type { ContentItem, ContentPage, ContentQuery } from './schemas.ts';
import { contentItems, type ContentRow } from './tables.ts';

const MAX_PAGE_ROW_COUNT = 50;
/** Uncompressed. About 10 KB compressed, which 2G transfers inside the app's timeout. */
const MAX_PAGE_BYTES = 32_000;

function isVisible(row: ContentRow, country: Country, now: Date): boolean {
  const ageMs = now.getTime() - row.publishedAt.getTime();
  const isExpired = row.kind === 'announcement' && ageMs >= ANNOUNCEMENT_LIFETIME_MS;
  return row.isPublished && !isExpired && (row.country === 'all' || row.country === country);
}

function serializeItem({ isPublished, revision, ...row }: ContentRow): ContentItem {
  return { ...row, body: parseMarkdown(row.body), publishedAt: row.publishedAt.toISOString() };
}

export async function listContent(
  dependencies: Dependencies,
  { country, language, cursor }: ContentQuery,
): Promise<ContentPage> {
  // Read first, so that the returned cursor never skips an import that commits meanwhile.
  const latestRevision = await refreshContentRevision(dependencies);
  const page: ContentPage = { items: [], removedIds: [], cursor: latestRevision, hasMore: false };
  if (cursor >= latestRevision) {
    return page;
  }
  const rows = await dependencies.db
    .select()
    .from(contentItems)
    .where(
      and(
        eq(contentItems.language, language),
        gt(contentItems.revision, cursor),
        lte(contentItems.revision, latestRevision),
      ),
    )
    .orderBy(asc(contentItems.revision))
    .limit(MAX_PAGE_ROW_COUNT + 1);

  let byteCount = 0;
  for (const [index, row] of rows.entries()) {
    const item = isVisible(row, country, dependencies.clock.now()) ? serializeItem(row) : null;
    byteCount += Buffer.byteLength(JSON.stringify(item ?? row.id));
    const isPageFull = index === MAX_PAGE_ROW_COUNT || (index > 0 && byteCount > MAX_PAGE_BYTES);
    if (isPageFull) {
      return { ...page, cursor: row.revision - 1, hasMore: true };
    }
    if (item) {
      page.items.push(item);
    } else if (cursor > 0) {
      // Includes items of other countries: the phone may hold one whose country was edited.
      page.removedIds.push(row.id);
    }
  }
  return page;
}
