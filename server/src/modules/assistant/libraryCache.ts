import type { Dependencies } from '../../dependencies.ts';
import { listPublishedArticles } from '../content/articles.ts';
import { getContentRevision } from '../content/revision.ts';
import { createLibrarySearch, type LibrarySearch } from './librarySearch.ts';

const searchCache = new WeakMap<Dependencies, { revision: number; search: LibrarySearch }>();

/** Returns this instance's in-memory index, rebuilt when content has changed. */
export async function getLibrarySearch(dependencies: Dependencies): Promise<LibrarySearch> {
  const revision = await getContentRevision(dependencies);
  const cached = searchCache.get(dependencies);
  if (cached?.revision === revision) {
    return cached.search;
  }
  const search = createLibrarySearch(await listPublishedArticles(dependencies.db));
  searchCache.set(dependencies, { revision, search });
  return search;
}
