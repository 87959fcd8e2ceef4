import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStoredValue } from '@/hooks/useStoredValue';
import { useRuntime } from '@/providers/RuntimeProvider';
import { SERVER_REVISIONS } from '@/stores/account';

import { useLibraryStore } from './useLibrary';

/** Fetches content when a sync reports a change. Without a sync, as for a guest, it asks at each opening. */
export function useLibraryUpdates(): void {
  const store = useLibraryStore();
  // Each sync stores a new object, so a failed refresh is retried after the next one.
  const revisions = useStoredValue(SERVER_REVISIONS);
  const canFetch = useStore(
    useRuntime().connection,
    ({ isConnected, isForeground }) => isConnected && isForeground,
  );

  useEffect(() => {
    if (canFetch) {
      void store.refreshLibrary(revisions?.content);
    }
  }, [store, canFetch, revisions]);
}
