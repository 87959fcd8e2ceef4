import { useStore } from 'zustand';

import { useAction, type Action } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getLibraryStore, type LibraryState, type LibraryStore } from '@/stores/learn/libraryStore';

export function useLibraryStore(): LibraryStore {
  return getLibraryStore(useRuntime(), useProfile());
}

/** The cached content of her country and language. Reading it makes no request. */
export function useLibrary(): LibraryState {
  return useStore(useLibraryStore());
}

/** A refresh that she asked for, whose failure is shown. */
export function useLibraryRefresh(): Action {
  const store = useLibraryStore();
  return useAction(async () => {
    await store.refreshLibrary();
    const { error } = store.getState();
    if (error) {
      throw error;
    }
  });
}
