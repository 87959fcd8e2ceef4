import { useStore } from 'zustand';

import { useRuntime } from '@/providers/RuntimeProvider';
import { isOnline } from '@/stores/connectionStore';

/** False without a network, or when the last request got no answer. A retry is always allowed. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connection, isOnline);
}
