import { MINUTE_MS } from '@shared/time';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBackoffDelayMs } from '@/lib/backoff';
import { createTaskQueue } from '@/lib/createTaskQueue';

import type { ConnectionStore } from './connectionStore';

/** Lets a write and the reminders derived from it share one upload. */
const WRITE_DEBOUNCE_MS = 400;
const RETRY_BACKOFF = { initialMs: 2000, maxMs: 5 * MINUTE_MS };

interface SyncState {
  /** The error of the last sync, or null if it succeeded. */
  error: unknown;
}

export interface SyncScheduler extends StoreApi<SyncState> {
  /** Syncs after any running sync, and resolves with whether it succeeded. */
  syncNow(): Promise<boolean>;
  /** Syncs shortly, after a write. */
  requestSync(): void;
  start(): void;
  stop(): void;
}

/** Runs `runSync` on start, foreground, reconnect and request, and retries a failure. It never polls. */
export function createSyncScheduler(
  connection: ConnectionStore,
  runSync: () => Promise<void>,
): SyncScheduler {
  const store = createStore<SyncState>(() => ({ error: null }));
  const enqueueTask = createTaskQueue();
  let unsubscribe: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = unsubscribe && setTimeout(() => void syncNow(), delayMs);
  }

  function scheduleRetry(): void {
    if (connection.getState().isForeground) {
      scheduleSync(getBackoffDelayMs(failureCount, RETRY_BACKOFF));
    }
  }

  function syncNow(): Promise<boolean> {
    return enqueueTask(async () => {
      clearTimeout(timer);
      if (!unsubscribe || !connection.getState().isConnected) {
        return false;
      }
      try {
        await runSync();
        failureCount = 0;
        store.setState({ error: null });
        return true;
      } catch (error) {
        store.setState({ error });
        scheduleRetry();
        failureCount += 1;
        return false;
      }
    });
  }

  return {
    ...store,
    syncNow,
    requestSync: () => scheduleSync(WRITE_DEBOUNCE_MS),
    start() {
      unsubscribe = connection.subscribe((state, previous) => {
        const hasResumed =
          (state.isConnected && !previous.isConnected) ||
          (state.isForeground && !previous.isForeground);
        if (hasResumed) {
          failureCount = 0;
          void syncNow();
        } else if (previous.isServerReachable && !state.isServerReachable) {
          // Another request failed. The next successful sync clears the offline state.
          scheduleRetry();
        }
      });
      void syncNow();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      clearTimeout(timer);
    },
  };
}
