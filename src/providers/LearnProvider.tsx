import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAnnouncementScheduling } from '@/hooks/learn/useAnnouncementScheduling';
import { useDownloadPruning } from '@/hooks/learn/useDownloadPruning';
import { useLibraryUpdates } from '@/hooks/learn/useLibraryUpdates';
import { usePlayerLifecycle } from '@/hooks/learn/usePlayerLifecycle';
import { createDownloadStore, type DownloadStore } from '@/stores/learn/downloadStore';
import { createPlayerStore, type PlayerStore } from '@/stores/learn/playerStore';

import { useAccount } from './AccountProvider';
import { useRuntime } from './RuntimeProvider';

interface LearnStores {
  player: PlayerStore;
  downloads: DownloadStore;
}

const LearnContext = createContext<LearnStores | null>(null);

/** Owns the open account's player and downloads, and keeps its library and announcements current. */
export function LearnProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const account = useAccount();
  const [stores] = useState(() => ({
    player: createPlayerStore(runtime, account),
    downloads: createDownloadStore(runtime.services, account),
  }));

  useLibraryUpdates();
  useAnnouncementScheduling();
  useDownloadPruning(stores.downloads);
  usePlayerLifecycle(stores.player);
  useEffect(() => stores.downloads.cancelAllDownloads, [stores]);

  return <LearnContext value={stores}>{children}</LearnContext>;
}

export function useLearnStores(): LearnStores {
  const stores = use(LearnContext);
  if (!stores) {
    throw new Error('useLearnStores was called outside LearnProvider');
  }
  return stores;
}
