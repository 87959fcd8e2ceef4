import { SEARCH_OPTIONS, type SearchDocument } from '@shared/search/searchOptions';
import MiniSearch from 'minisearch';

import { getBodyText } from './contentText';
import { isEpisode, listArticles, type ContentItem } from './library';

const MAX_RESULT_COUNT = 12;

/** Indexes articles and episodes in memory. A query is neither sent nor stored. */
export function createLibrarySearch(items: ContentItem[]): (query: string) => ContentItem[] {
  const searchableItems = [...listArticles(items), ...items.filter(isEpisode)];
  const itemsById = new Map(searchableItems.map((item) => [item.id, item]));
  const index = new MiniSearch<SearchDocument>(SEARCH_OPTIONS);
  index.addAll(
    searchableItems.map((item) => ({
      id: item.id,
      title: item.title,
      keywords: item.keywords.join('\n'),
      body: getBodyText(item),
    })),
  );
  return (query) =>
    index
      .search(query)
      .slice(0, MAX_RESULT_COUNT)
      .flatMap((result) => itemsById.get(result.id) ?? []);
}
