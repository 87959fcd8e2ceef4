import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/providers/RuntimeProvider';
import type { PlayerStore } from '@/stores/learn/playerStore';

/** Ends streams when the network drops, and stops with the account. */
export function usePlayerLifecycle(player: PlayerStore): void {
  const isConnected = useStore(useRuntime().connection, (state) => state.isConnected);

  useEffect(() => player.handleConnectionChange(isConnected), [player, isConnected]);

  useEffect(() => player.stopPlayback, [player]);
}
