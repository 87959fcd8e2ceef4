import { HEARTBEAT_INTERVAL_MS } from '@shared/consultation';

import type { Services } from '@/services/Services';
import type { Schemas } from '@/types/models';

import { REQUEST_TIMEOUT_MS } from '../api/client';

export const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const ABNORMAL_CLOSE_CODE = 1006;

export type ClientEvent = Schemas['RoomClientEvent'];
export type ServerEvent = Schemas['RoomServerEvent'];

export interface RoomSocket {
  /** Drops the event while the socket is not open. */
  sendEvent(event: ClientEvent): void;
  /** Closes the socket without calling `onClose`. */
  close(): void;
}

interface RoomSocketOptions {
  bookingId: string;
  token: string;
  afterSequence: number;
  onEvent(event: ServerEvent): void;
  onClose(code: number): void;
}

/** Opens one socket and joins the room. A socket that goes silent is reported as closed. */
export function openRoomSocket(
  { apiUrl, createSocket }: Pick<Services, 'apiUrl' | 'createSocket'>,
  { bookingId, token, afterSequence, onEvent, onClose }: RoomSocketOptions,
): RoomSocket {
  const socket = createSocket(
    `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws?bookingId=${bookingId}`,
  );
  let state: 'connecting' | 'open' | 'closed' = 'connecting';
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function sendEvent(event: ClientEvent): void {
    if (state === 'open') {
      socket.send(JSON.stringify(event));
    }
  }

  function closeSocket(): void {
    state = 'closed';
    clearTimeout(timeout);
    socket.close();
  }

  function handleClose(code: number): void {
    if (state !== 'closed') {
      closeSocket();
      onClose(code);
    }
  }

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => handleClose(ABNORMAL_CLOSE_CODE), timeoutMs);
  }

  socket.addEventListener('open', () => {
    if (state === 'closed') {
      // Android ignores `close` during the handshake.
      socket.close();
      return;
    }
    state = 'open';
    restartTimeout(IDLE_TIMEOUT_MS);
    sendEvent({ type: 'join', token, afterSequence });
  });
  socket.addEventListener('message', ({ data }) => {
    if (state === 'open') {
      restartTimeout(IDLE_TIMEOUT_MS);
      onEvent(JSON.parse(String(data)));
    }
  });
  socket.addEventListener('close', ({ code }) => handleClose(code));
  restartTimeout(REQUEST_TIMEOUT_MS);

  return { sendEvent, close: closeSocket };
}
