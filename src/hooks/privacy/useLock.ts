import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/providers/RuntimeProvider';
import type { LockState } from '@/stores/privacy/lockStore';

export const IsConcealedContext = createContext(false);

export function useLockState(): LockState {
  return useStore(useRuntime().lock);
}

/** Screens stay mounted under the lock. One that plays or captures media stops while this is true. */
export function useIsLocked(): boolean {
  return useStore(useRuntime().lock, (state) => state.isLocked);
}

/** True while the calling screen is hidden. A native modal is drawn above the lock, so it must not render then. */
export function useIsConcealed(): boolean {
  return use(IsConcealedContext);
}
