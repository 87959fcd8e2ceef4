import { CONTENT_TOPICS } from '@shared/content';

import type { Schemas } from '@/types/models';

export type ContentItem = Schemas['ContentItem'];
export type ContentBlock = Schemas['ContentBlock'];
export type MediaItem = ContentItem & { mediaUrl: string };
export type Episode = MediaItem & { durationSec: number; sizeBytes: number };

/** A file of another version is fetched again, since it only copies public data. */
const FORMAT_VERSION = 1;
const RELATED_ARTICLE_COUNT = 2;

/** The content of one country and language. */
export interface Library {
  formatVersion: number;
  items: ContentItem[];
  cursor: number;
  /** False until the last page has arrived. */
  isComplete: boolean;
}

export const EMPTY_LIBRARY: Library = {
  formatVersion: FORMAT_VERSION,
  items: [],
  cursor: 0,
  isComplete: false,
};

/** Throws when `text` is not JSON. */
export function parseLibrary(text: string | null): Library {
  const library: Library | null = JSON.parse(text ?? 'null');
  return library?.formatVersion === FORMAT_VERSION ? library : EMPTY_LIBRARY;
}

/** A topic from a newer server has no label or picture in this version. */
function replaceUnknownTopic(item: ContentItem): ContentItem {
  return CONTENT_TOPICS.includes(item.topic) ? item : { ...item, topic: 'help' };
}

export function applyContentPage(library: Library, page: Schemas['ContentPage']): Library {
  const wasServerRestored = page.cursor < library.cursor;
  if (wasServerRestored) {
    // The items stay readable while they are fetched again, since the connection may drop.
    return { ...library, cursor: 0, isComplete: false };
  }
  const replacedIds = new Set(page.items.map((item) => item.id));
  const publishedIds = page.publishedIds && new Set(page.publishedIds);
  const keptItems = library.items.filter(
    ({ id }) => !replacedIds.has(id) && (!publishedIds || publishedIds.has(id)),
  );
  return {
    ...library,
    items: [...keptItems, ...page.items.map(replaceUnknownTopic)],
    cursor: page.cursor,
    isComplete: !page.hasMore,
  };
}

/** Unlike `id`, it tells translations apart. */
export function getItemKey({ id, language }: ContentItem): string {
  return `${id}_${language}`;
}

export function isEpisode(item: ContentItem): item is Episode {
  return item.kind === 'audio';
}

export function listStations(items: ContentItem[], kind: 'radio' | 'tv'): MediaItem[] {
  return items.filter((item): item is MediaItem => item.kind === kind);
}

export function listArticles(items: ContentItem[]): ContentItem[] {
  return items.filter((item) => item.kind === 'article');
}

/** Returns the next articles of the same topic, wrapping around, so that she can read them all. */
export function listRelatedArticles(articles: ContentItem[], article: ContentItem): ContentItem[] {
  const sameTopic = articles.filter((other) => other.topic === article.topic);
  const index = sameTopic.indexOf(article);
  const others = [...sameTopic.slice(index + 1), ...sameTopic.slice(0, index)];
  return others.slice(0, RELATED_ARTICLE_COUNT);
}
