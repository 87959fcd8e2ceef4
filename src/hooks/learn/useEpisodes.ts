import { useMemo } from 'react';

import { useStoredValue } from '@/hooks/useStoredValue';
import { getItemKey, isEpisode, type Episode } from '@/lib/learn/library';
import { DOWNLOADS } from '@/stores/learn/downloadStore';

import { useLibrary } from './useLibrary';

/** The library's episodes, plus those that she downloaded in another language or country. */
export function useEpisodes(): Episode[] {
  const { items } = useLibrary().library;
  const downloads = useStoredValue(DOWNLOADS);
  return useMemo(() => {
    const episodes = [...downloads.map((download) => download.episode), ...items.filter(isEpisode)];
    return [...new Map(episodes.map((episode) => [getItemKey(episode), episode])).values()];
  }, [items, downloads]);
}
