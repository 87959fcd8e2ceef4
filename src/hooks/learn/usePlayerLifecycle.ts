import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsLocked } from '@/hooks/privacy/useLock';
import { useRuntime } from '@/providers/RuntimeProvider';
import type { PlayerStore } from '@/stores/learn/playerStore';

/** Ends streams when the network drops, pauses behind the PIN lock, and stops with the account. */
export function usePlayerLifecycle(player: PlayerStore): void {
  const isConnected = useStore(useRuntime().connection, (state) => state.isConnected);
  const isLocked = useIsLocked();

  useEffect(() => player.handleConnectionChange(isConnected), [player, isConnected]);

  useEffect(() => {
    if (isLocked) {
      player.pausePlayback();
    }
  }, [player, isLocked]);

  useEffect(() => player.stopPlayback, [player]);
}
