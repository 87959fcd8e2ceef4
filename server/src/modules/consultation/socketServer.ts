import type { IncomingMessage, Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/schemas.ts';
import { HEARTBEAT_INTERVAL_MS, REFUSAL_CLOSE_CODE_OFFSET } from '../../shared/consultation.ts';
import { createRoomConnection, type RoomConnection } from './connection.ts';
import { MAX_FRAME_BYTES } from './events.ts';
import { startListener } from './listener.ts';
import { renewConnections } from './presence.ts';

const SERVICE_RESTART_CLOSE_CODE = 1012;

export async function attachSocketServer(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<{ stop(): Promise<void> }> {
  const { db, clock, logger } = dependencies;
  const connectionsByBookingId = new Map<string, Set<RoomConnection>>();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
  });

  function listOpenConnections(): RoomConnection[] {
    return [...connectionsByBookingId.values()].flatMap((connections) => [...connections]);
  }

  /** The clients reconnect, and receive what they missed. */
  function restartConnections(): void {
    for (const connection of listOpenConnections()) {
      connection.close(SERVICE_RESTART_CLOSE_CODE, 'service_restart');
    }
  }

  async function serveSocket(socket: WebSocket, request: IncomingMessage): Promise<void> {
    // `ws` closes the socket after a protocol error, such as an oversized frame.
    socket.on('error', (error) => logger.debug({ error }, 'room socket protocol error'));
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const { data: bookingId } = idSchema.safeParse(query.get('bookingId'));
    if (!bookingId) {
      socket.close(REFUSAL_CLOSE_CODE_OFFSET + 400, 'invalid_request');
      return;
    }

    const connection = createRoomConnection(dependencies, socket, bookingId);
    const connections = connectionsByBookingId.get(bookingId) ?? new Set();
    connectionsByBookingId.set(bookingId, connections.add(connection));
    await connection.finished;
    connections.delete(connection);
    if (connections.size === 0) {
      connectionsByBookingId.delete(bookingId);
    }
  }

  function sendHeartbeats(): void {
    const connections = listOpenConnections();
    if (connections.length > 0) {
      connections.forEach((connection) => connection.sendHeartbeat());
      const connectionIds = connections.map(({ id }) => id);
      renewConnections(db, connectionIds, clock.now()).catch((error: unknown) =>
        logger.error({ error }, 'room connections were not renewed'),
      );
    }
  }

  const listener = await startListener(dependencies, {
    onNotification: (notification) =>
      connectionsByBookingId
        .get(notification.bookingId)
        ?.forEach((connection) => connection.handleNotification(notification)),
    onReconnect: restartConnections,
  });
  const heartbeatInterval = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);
  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, serveSocket),
  );

  return {
    async stop() {
      socketServer.close();
      clearInterval(heartbeatInterval);
      restartConnections();
      await Promise.all(listOpenConnections().map(({ finished }) => finished));
      socketServer.clients.forEach((socket) => socket.terminate());
      await listener.stop();
    },
  };
}
