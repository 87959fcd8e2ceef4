import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

interface ConnectionState {
  /** The phone has a network interface up. */
  isConnected: boolean;
  /** False from a request that got no answer until one that does, or until the network changes. */
  isServerReachable: boolean;
  isForeground: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore({
  network,
  lifecycle,
}: Pick<Services, 'network' | 'lifecycle'>): ConnectionStore {
  const store = createStore<ConnectionState>(() => ({
    isConnected: true,
    isServerReachable: true,
    isForeground: true,
  }));
  network.subscribe((isConnected) => {
    if (isConnected !== store.getState().isConnected) {
      store.setState({ isConnected, isServerReachable: true });
    }
  });
  lifecycle.subscribe((isForeground) => store.setState({ isForeground }));
  return store;
}

export function isOnline({ isConnected, isServerReachable }: ConnectionState): boolean {
  return isConnected && isServerReachable;
}
