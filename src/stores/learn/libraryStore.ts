import type { Country, Language } from '@shared/profile';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData } from '@/lib/api/client';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { applyContentPage, EMPTY_LIBRARY, parseLibrary, type Library } from '@/lib/learn/library';

import type { Runtime } from '../runtime';

export interface LibraryLocale {
  country: Country;
  language: Language;
}

export interface LibraryState {
  library: Library;
  /** False until the cached file has been read. */
  isLoaded: boolean;
  /** False while the library is only in memory, because its file could not be written. */
  isSaved: boolean;
  /** The error of the last refresh, or null if it succeeded. */
  error: unknown;
}

export interface LibraryStore extends StoreApi<LibraryState> {
  /** Fetches what changed, unless the library is at `serverRevision`. A failure goes to `error`. */
  refreshLibrary(serverRevision?: number): Promise<void>;
}

function createLibraryStore(
  { services: { files }, publicApi }: Runtime,
  { country, language }: LibraryLocale,
): LibraryStore {
  const fileName = `${country}-${language}.json`;
  const store = createStore<LibraryState>(() => ({
    library: EMPTY_LIBRARY,
    isLoaded: false,
    isSaved: true,
    error: null,
  }));
  const enqueueTask = createTaskQueue();

  async function loadLibrary(): Promise<void> {
    // A damaged file is replaced by the next refresh.
    const library = await files
      .readLibraryFile(fileName)
      .then(parseLibrary)
      .catch(() => EMPTY_LIBRARY);
    store.setState({ library, isLoaded: true });
  }

  async function saveLibrary(library: Library): Promise<void> {
    const [write] = await Promise.allSettled([
      files.writeLibraryFile(fileName, JSON.stringify(library)),
    ]);
    store.setState({ library, isSaved: write.status === 'fulfilled' });
  }

  /** Saves after each page, so that a dropped connection resumes where it stopped. */
  async function fetchChanges(): Promise<void> {
    do {
      const { library } = store.getState();
      const query = { country, language, cursor: library.cursor };
      const page = await readData(publicApi.GET('/content', { params: { query } }));
      if (page.cursor !== library.cursor || !library.isComplete) {
        await saveLibrary(applyContentPage(library, page));
      }
    } while (!store.getState().library.isComplete);
  }

  async function refreshLibrary(serverRevision?: number): Promise<void> {
    const { library, isSaved } = store.getState();
    if (!isSaved) {
      await saveLibrary(library);
    }
    try {
      if (serverRevision !== library.cursor) {
        await fetchChanges();
      } else if (!library.isComplete) {
        store.setState({ library: { ...library, isComplete: true } });
      }
      store.setState({ error: null });
    } catch (error) {
      store.setState({ error });
    }
  }

  void enqueueTask(loadLibrary);
  return {
    ...store,
    refreshLibrary: (serverRevision) => enqueueTask(() => refreshLibrary(serverRevision)),
  };
}

const storesByRuntime = new WeakMap<Runtime, Map<string, LibraryStore>>();

/** Screens and the background task share one store per locale, so each file has one writer. */
export function getLibraryStore(runtime: Runtime, locale: LibraryLocale): LibraryStore {
  const key = `${locale.country}-${locale.language}`;
  const stores = storesByRuntime.get(runtime) ?? new Map<string, LibraryStore>();
  const store = stores.get(key) ?? createLibraryStore(runtime, locale);
  storesByRuntime.set(runtime, stores.set(key, store));
  return store;
}
