import { useEffect } from 'react';

import { useShowError } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import type { DownloadStore } from '@/stores/learn/downloadStore';

import { useLibrary } from './useLibrary';

export function useDownloadPruning(downloads: DownloadStore): void {
  const { library } = useLibrary();
  const { country, language } = useProfile();
  const showError = useShowError();
  useEffect(() => {
    downloads.pruneDownloads(library, { country, language }).catch(showError);
  }, [downloads, library, country, language, showError]);
}
