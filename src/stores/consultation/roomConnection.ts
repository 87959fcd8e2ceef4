import { getJoinOpeningTime } from '@shared/bookingTimes';
import { canOpenRoomSocket, REFUSAL_CLOSE_CODE_OFFSET } from '@shared/consultation';
import { HOUR_MS, SECOND_MS } from '@shared/time';

import { readData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import { getBackoffDelayMs } from '@/lib/backoff';
import {
  openRoomSocket,
  type ClientEvent,
  type RoomSocket,
  type ServerEvent,
} from '@/lib/consultation/roomSocket';
import { sampleServerClock } from '@/lib/sync/serverClock';
import type { Services, Unsubscribe } from '@/services/Services';
import type { Schemas } from '@/types/models';

import { SERVER_CLOCK, type Account } from '../account';
import type { ConnectionStore } from '../connectionStore';

const RECONNECT_BACKOFF = { initialMs: SECOND_MS, maxMs: 20 * SECOND_MS };
const ROOM_CLOSED_CODE = REFUSAL_CLOSE_CODE_OFFSET + 409;

type Page = Schemas['ConsultationPage'];

export interface RoomContext {
  services: Services;
  connection: ConnectionStore;
  account: Account;
  bookingId: string;
}

interface RoomConnectionHandlers {
  getAfterSequence(): number;
  hasEnded(): boolean;
  onPage(page: Page): void;
  onEvent(event: ServerEvent): void;
  /** The booking allows no socket. A rejection is retried like a failed download. */
  onRoomClosed(): Promise<void>;
  /** `error` is null when a socket closed. */
  onDisconnect(error: unknown): void;
}

export interface RoomConnection {
  startConnection(): Unsubscribe;
  restartConnection(): void;
  downloadPage(afterSequence: number): Promise<Page>;
  sendEvent(event: ClientEvent): void;
}

export function isUnknownRoomError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'invalid_request');
}

/** Downloads the room, then keeps a socket open for as long as the booking allows one. */
export function createRoomConnection(
  { services, connection, account, bookingId }: RoomContext,
  handlers: RoomConnectionHandlers,
): RoomConnection {
  let socket: RoomSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attempt = new AbortController();
  let failureCount = 0;
  let isSocketAllowed = false;

  function closeConnection(): void {
    attempt.abort();
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
  }

  function handleFailure(error: unknown): void {
    closeConnection();
    handlers.onDisconnect(error);
    const { isConnected, isForeground } = connection.getState();
    if (isConnected && isForeground && !isUnknownRoomError(error)) {
      timer = setTimeout(restartConnection, getBackoffDelayMs(failureCount, RECONNECT_BACKOFF));
      failureCount += 1;
    }
  }

  function downloadPage(afterSequence: number): Promise<Page> {
    return readData(
      account.api.GET('/consultations/{bookingId}', {
        params: { path: { bookingId }, query: { afterSequence } },
      }),
    );
  }

  async function downloadRoom(afterSequence: number): Promise<Page> {
    const page = await downloadPage(afterSequence);
    const lastMessage = page.messages.at(-1);
    if (!page.hasMore || !lastMessage) {
      return page;
    }
    const rest = await downloadRoom(lastMessage.sequence);
    return { ...rest, messages: [...page.messages, ...rest.messages] };
  }

  function openSocket(): void {
    socket = openRoomSocket(services, {
      bookingId,
      token: account.token ?? '',
      afterSequence: handlers.getAfterSequence(),
      onEvent(event) {
        // `ready` does not reset the count, or a socket that fails just after it would never back off.
        if (event.type === 'ack' || event.type === 'message' || event.type === 'heartbeat') {
          failureCount = 0;
        }
        handlers.onEvent(event);
        // Waiting 24 hours for a note would cost data and battery. The foreground reconnects.
        if (
          event.type === 'heartbeat' &&
          handlers.hasEnded() &&
          !connection.getState().isForeground
        ) {
          closeConnection();
        }
      },
      onClose(code) {
        // After a refusal, the download finds the cause and handles a revoked token.
        isSocketAllowed = code < REFUSAL_CLOSE_CODE_OFFSET;
        if (code === ROOM_CLOSED_CODE && failureCount === 0) {
          // The consultation ended, which must not look like a network failure.
          failureCount += 1;
          restartConnection();
        } else {
          handleFailure(null);
        }
      },
    });
  }

  function scheduleOpening({ booking, serverTime }: Page): void {
    if (booking.state === 'confirmed') {
      const delayMs = getJoinOpeningTime(booking.start).getTime() - Date.parse(serverTime);
      timer = setTimeout(restartConnection, Math.min(delayMs + SECOND_MS, HOUR_MS));
    }
  }

  async function openConnection(signal: AbortSignal): Promise<void> {
    if (isSocketAllowed) {
      return openSocket();
    }
    const page = await downloadRoom(handlers.getAfterSequence());
    const clockSample = sampleServerClock(page.serverTime, services.clock.now());
    // A full disk must not keep her out of the room.
    await Promise.allSettled([account.values.setValue(SERVER_CLOCK, clockSample)]);
    if (signal.aborted) {
      return;
    }
    handlers.onPage(page);
    isSocketAllowed = canOpenRoomSocket(page.booking, new Date(page.serverTime));
    if (isSocketAllowed) {
      return openSocket();
    }
    scheduleOpening(page);
    await handlers.onRoomClosed();
  }

  function restartConnection(): void {
    closeConnection();
    attempt = new AbortController();
    const { signal } = attempt;
    openConnection(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        handleFailure(error);
      }
    });
  }

  function startConnection(): Unsubscribe {
    const unsubscribe = connection.subscribe((state, previous) => {
      const hasResumed =
        (state.isConnected && !previous.isConnected) ||
        (state.isForeground && !previous.isForeground && !socket);
      if (hasResumed) {
        failureCount = 0;
        restartConnection();
      } else if (socket && previous.isConnected && !state.isConnected) {
        handleFailure(null);
      }
    });
    restartConnection();
    return () => {
      unsubscribe();
      closeConnection();
    };
  }

  return {
    startConnection,
    restartConnection,
    downloadPage,
    sendEvent: (event) => socket?.sendEvent(event),
  };
}
