import { useStore } from 'zustand';

import { useAction } from '@/hooks/useAction';
import { getItemKey, type Episode, type MediaItem } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { getItemStatus, isActiveStatus, type PlayerStatus } from '@/stores/learn/playerStore';

interface Playback {
  /** `idle` while the player holds another item. */
  status: PlayerStatus;
  isActive: boolean;
  togglePlayback(): void;
}

export function usePlayback(item: MediaItem): Playback {
  const { player } = useLearnStores();
  const status = useStore(player, (state) => getItemStatus(state, item));
  const isActive = isActiveStatus(status);
  const toggling = useAction(async () =>
    isActive ? player.pausePlayback() : player.playItem(item),
  );
  return { status, isActive, togglePlayback: toggling.run };
}

/** In whole seconds. */
export function usePlaybackPosition(episode: Episode): number {
  return useStore(useLearnStores().player, ({ positions }) =>
    Math.min(episode.durationSec, Math.floor(positions[getItemKey(episode)] ?? 0)),
  );
}
