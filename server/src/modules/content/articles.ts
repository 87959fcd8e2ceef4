import { and, asc, eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { contentItems, type ContentRow } from './tables.ts';

export type PublishedArticle = Pick<
  ContentRow,
  'id' | 'language' | 'country' | 'topic' | 'title' | 'keywords' | 'body'
>;

export async function listPublishedArticles(db: Queryable): Promise<PublishedArticle[]> {
  const { id, language, country, topic, title, keywords, body } = contentItems;
  return db
    .select({ id, language, country, topic, title, keywords, body })
    .from(contentItems)
    .where(and(eq(contentItems.kind, 'article'), eq(contentItems.isPublished, true)))
    .orderBy(asc(id), asc(language));
}
