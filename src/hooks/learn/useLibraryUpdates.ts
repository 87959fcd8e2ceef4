import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useShowError } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { SERVER_REVISIONS } from '@/stores/account';
import type { DownloadStore } from '@/stores/learn/downloadStore';

import { useLibrary, useLibraryStore } from './useLibrary';

/** Fetches content when a sync reports a change. A guest has no sync, so asks at each opening. */
export function useLibraryUpdates(): void {
  const { isGuest } = useAccount();
  const store = useLibraryStore();
  // Each sync stores a new object, so a failed refresh is retried after the next one.
  const revisions = useStoredValue(SERVER_REVISIONS);
  const canFetch = useStore(
    useRuntime().connection,
    ({ isConnected, isForeground }) => isConnected && isForeground,
  );

  useEffect(() => {
    if (canFetch && (isGuest || revisions)) {
      void store.refreshLibrary(revisions?.content);
    }
  }, [store, canFetch, isGuest, revisions]);
}

export function useDownloadPruning(downloads: DownloadStore): void {
  const { library } = useLibrary();
  const { country, language } = useProfile();
  const showError = useShowError();
  useEffect(() => {
    downloads.pruneDownloads(library, { country, language }).catch(showError);
  }, [downloads, library, country, language, showError]);
}
