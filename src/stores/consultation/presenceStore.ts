import type { Clock } from '@shared/time';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClientEvent, ServerEvent } from '@/lib/consultation/roomSocket';

const TYPING_INTERVAL_MS = 3000;
export const TYPING_TIMEOUT_MS = 6000;

interface PresenceState {
  isPeerOnline: boolean;
  isPeerTyping: boolean;
}

export interface PresenceStore extends StoreApi<PresenceState> {
  /** Call it on each keystroke: it is throttled. */
  reportTyping(): void;
  handleEvent(event: ServerEvent): void;
  reset(): void;
}

export function createPresenceStore(
  clock: Clock,
  sendEvent: (event: ClientEvent) => void,
): PresenceStore {
  const store = createStore<PresenceState>(() => ({ isPeerOnline: false, isPeerTyping: false }));
  let typingTimeout: ReturnType<typeof setTimeout> | undefined;
  let lastReportMs = 0;

  function setPeerTyping(isPeerTyping: boolean): void {
    clearTimeout(typingTimeout);
    store.setState({ isPeerTyping });
    if (isPeerTyping) {
      typingTimeout = setTimeout(() => setPeerTyping(false), TYPING_TIMEOUT_MS);
    }
  }

  function setPeerOnline(isPeerOnline: boolean): void {
    store.setState({ isPeerOnline });
    setPeerTyping(false);
  }

  return {
    ...store,
    reportTyping() {
      const nowMs = clock.now().getTime();
      if (Math.abs(nowMs - lastReportMs) >= TYPING_INTERVAL_MS) {
        lastReportMs = nowMs;
        sendEvent({ type: 'typing' });
      }
    },
    handleEvent(event) {
      if (event.type === 'presence') {
        setPeerOnline(event.isPeerOnline);
      } else if (event.type === 'typing' || event.type === 'message') {
        setPeerTyping(event.type === 'typing');
      }
    },
    reset: () => setPeerOnline(false),
  };
}
