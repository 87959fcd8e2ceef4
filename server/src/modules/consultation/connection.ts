import { randomUUID } from 'node:crypto';

import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { WebSocket } from 'ws';

import type { Dependencies } from '../../dependencies.ts';
import { createHttpError, HttpError } from '../../http/errors.ts';
import { REFUSAL_CLOSE_CODE_OFFSET } from '../../shared/consultation.ts';
import { SECOND_MS } from '../../shared/time.ts';
import { parseClientFrame, type ServerEvent } from './events.ts';
import type { RoomNotification } from './notifications.ts';
import { joinRoom, type Participant } from './participant.ts';
import { deleteConnection } from './presence.ts';

const INTERNAL_ERROR_CLOSE_CODE = 1011;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
const MAX_MISSED_HEARTBEAT_COUNT = 2;
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
/** A frame costs one point per started KiB. `duration` is in seconds. */
export const FRAME_RATE_LIMIT = { points: 300, duration: 5 };

export interface RoomConnection {
  id: string;
  /** Resolves when the socket has closed and its database work has finished. */
  finished: Promise<void>;
  handleNotification(notification: RoomNotification): void;
  sendHeartbeat(): void;
  close(code: number, reason: string): void;
}

/** Handles the frames and notifications of one socket, one at a time and in arrival order. */
export function createRoomConnection(
  dependencies: Dependencies,
  socket: WebSocket,
  bookingId: string,
): RoomConnection {
  const { db, logger } = dependencies;
  const connectionId = randomUUID();
  const rateLimiter = new RateLimiterMemory(FRAME_RATE_LIMIT);
  let participant: Participant | undefined;
  let lastTask = Promise.resolve();
  let missedHeartbeatCount = 0;
  let isClosedByServer = false;

  function sendEvent(event: ServerEvent): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(JSON.stringify(event));
    }
  }

  function closeSocket(code: number, reason: string): void {
    if (!isClosedByServer) {
      isClosedByServer = true;
      socket.close(code, reason);
      setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
    }
  }

  function closeWithError(error: unknown): void {
    if (error instanceof HttpError) {
      closeSocket(REFUSAL_CLOSE_CODE_OFFSET + error.status, error.code);
    } else {
      logger.error({ error }, 'room socket failed');
      closeSocket(INTERNAL_ERROR_CLOSE_CODE, 'internal_error');
    }
  }

  // Frames that the client sent just before it closed the socket are still handled.
  function enqueueTask(task: () => Promise<void> | undefined): void {
    lastTask = lastTask.then(() => (isClosedByServer ? undefined : task())).catch(closeWithError);
  }

  async function handleFrame(text: string): Promise<void> {
    const event = parseClientFrame(text);
    if (participant) {
      return event.type === 'error' ? sendEvent(event) : participant.handleEvent(event);
    }
    if (event.type !== 'join') {
      throw createHttpError('unauthorized', 'first frame is not a valid join event');
    }
    participant = await joinRoom(dependencies, { connectionId, bookingId, sendEvent }, event);
  }

  socket.on('message', (frame: Buffer) => {
    rateLimiter
      .consume(connectionId, Math.floor(frame.byteLength / 1024) + 1)
      .catch(() => closeWithError(createHttpError('rate_limited', 'frame rate limit exceeded')));
    enqueueTask(() => handleFrame(frame.toString()));
  });
  // A socket that never joins is not pinged, so it times out like a dead one.
  socket.on('pong', () => {
    if (participant) {
      missedHeartbeatCount = 0;
    }
  });

  return {
    id: connectionId,
    finished: new Promise((resolve) => socket.once('close', resolve))
      .then(() => lastTask)
      .then(() => participant && deleteConnection(db, connectionId))
      .catch((error: unknown) => logger.error({ error }, 'room connection was not deleted')),
    handleNotification: (notification) =>
      enqueueTask(() => participant?.handleNotification(notification)),
    sendHeartbeat() {
      missedHeartbeatCount += 1;
      if (missedHeartbeatCount > MAX_MISSED_HEARTBEAT_COUNT) {
        socket.terminate();
      } else if (participant) {
        socket.ping();
        // JavaScript on the phone cannot observe a ping.
        sendEvent({ type: 'heartbeat' });
        enqueueTask(participant.applyTimeRules);
      }
    },
    close: closeSocket,
  };
}
