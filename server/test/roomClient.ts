import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket, type ClientOptions } from 'ws';

import { createBookingFactories } from './bookingFactories.ts';
import type { setUpTestServer } from './testServer.ts';

export function createRoomFactories(server: ReturnType<typeof setUpTestServer>) {
  const bookingFactories = createBookingFactories(server);

  function buildMessage(fields: object = {}) {
    return {
      id: randomUUID(),
      body: 'Bonjour',
      sentAt: server.clock.now().toISOString(),
      ...fields,
    };
  }

  async function openSocket(
    bookingId: string,
    { url = server.url, ...options }: ClientOptions & { url?: string } = {},
  ) {
    const socket = new WebSocket(`${url}/ws?bookingId=${bookingId}`, options);
    const events = [];
    const unreadEvents = [];
    socket.on('message', (frame) => {
      events.push(JSON.parse(frame.toString()));
      unreadEvents.push(events.at(-1));
    });
    const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
    await once(socket, 'open');

    function sendEvent(event: unknown) {
      socket.send(JSON.stringify(event));
    }

    /** Consumes the oldest unread event of this type. Rejects if the socket closes first. */
    async function waitForEvent(type: string) {
      for (;;) {
        const index = unreadEvents.findIndex((event) => event.type === type);
        if (index >= 0) {
          return unreadEvents.splice(index, 1)[0];
        }
        if (socket.readyState === WebSocket.CLOSED) {
          throw new Error(`socket closed with code ${await closeCode}, expected event "${type}"`);
        }
        await Promise.race([once(socket, 'message'), closeCode]);
      }
    }

    return {
      socket,
      closeCode,
      sendEvent,
      waitForEvent,
      listEvents: (type: string) => events.filter((event) => event.type === type),
      /** Resolves with the message's ack. */
      sendMessage(fields: object = {}) {
        sendEvent({ type: 'message', ...buildMessage(fields) });
        return waitForEvent('ack');
      },
    };
  }

  async function requestJoin({ token }, bookingId: string, { afterSequence = 0, ...options } = {}) {
    const client = await openSocket(bookingId, options);
    client.sendEvent({ type: 'join', token, afterSequence });
    return client;
  }

  async function joinRoom(user, bookingId: string, options = {}) {
    const client = await requestJoin(user, bookingId, options);
    await client.waitForEvent('presence');
    return client;
  }

  /** A running consultation whose two participants are connected to different instances. */
  async function createOpenRoom(bookingOptions = {}) {
    const room = await bookingFactories.createStartedBooking(bookingOptions);
    const proInstance = await server.startInstance();
    const memberClient = await joinRoom(room.member, room.booking.id);
    const proClient = await joinRoom(room.professional, room.booking.id, { url: proInstance.url });
    await memberClient.waitForEvent('presence');
    return { ...room, memberClient, proClient, proInstance };
  }

  return { ...bookingFactories, buildMessage, openSocket, requestJoin, joinRoom, createOpenRoom };
}
