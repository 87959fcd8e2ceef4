import { createEchoRoom, createUnreachableSocket } from '@dev/fakes/consultation/echoSocket';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBooking } from './bookingFactories';
import { createTestApp, START_TIME, tapControl, typeText } from './renderApp';

export const BOOKING_ID = '00000000-0000-4000-8000-0000000000b1';
export const ROOM_ROUTE = `/consultation/${BOOKING_ID}`;
export const DONE_FIELDS = { state: 'done', endedAt: START_TIME };

/** A running chat consultation that both participants have joined. */
export function buildRoomBooking(fields = {}) {
  return buildBooking({
    id: BOOKING_ID,
    start: START_TIME,
    memberJoinedAt: START_TIME,
    proJoinedAt: START_TIME,
    ...fields,
  });
}

export function buildRoomMessage(sequence: number, fields = {}) {
  return {
    id: `id-${sequence}`,
    sequence,
    senderRole: 'pro',
    body: `Message ${sequence}`,
    sentAt: START_TIME,
    ...fields,
  };
}

export function buildRoomMessages(count: number, fields = {}) {
  return Array.from({ length: count }, (_, index) => buildRoomMessage(index + 1, fields));
}

/** A signed-in app whose server has one room, behind an echo socket. Nothing is rendered. */
export async function createRoomApp({ role = 'member', booking = {}, messages = [] } = {}) {
  const echoRoom = Object.assign(createEchoRoom(buildRoomBooking(booking), role), { messages });
  const app = createTestApp({
    overrideServices: () => ({
      createSocket: (url) =>
        app.phone.getSwitch('network') === 'online'
          ? echoRoom.createSocket(url)
          : createUnreachableSocket(),
    }),
  });
  const { setHandler } = app.server;
  const updateBooking = (fields) => (echoRoom.booking = { ...echoRoom.booking, ...fields });

  setHandler('get', '/consultations/{bookingId}', ({ query }) => {
    const remainingMessages = echoRoom.messages.slice(Number(query.afterSequence));
    return {
      booking: echoRoom.booking,
      messages: remainingMessages.slice(0, 100),
      hasMore: remainingMessages.length > 100,
      serverTime: app.phone.clock.now().toISOString(),
    };
  });
  setHandler('put', '/consultations/{bookingId}/messages', ({ body }) => ({
    acks: body.messages.map(echoRoom.storeMessage),
  }));
  setHandler('put', '/consultations/{bookingId}/note', ({ body }) =>
    updateBooking({ note: body.text }),
  );
  setHandler('get', '/consultations/{bookingId}/ice-configuration', () => ({
    iceServers: [],
    iceTransportPolicy: 'all',
  }));
  setHandler('patch', '/bookings/{id}', () => updateBooking(DONE_FIELDS));
  await app.signIn({ role });

  return { app, echoRoom, receiveEvent: (event) => act(async () => echoRoom.sendEvent(event)) };
}

/** Renders the room, and resolves when its socket has joined. */
export async function renderRoom(options = {}) {
  const room = await createRoomApp(options);
  await room.app.renderRoute(ROOM_ROUTE);
  await waitFor(() => expect(room.echoRoom.receivedEvents).not.toEqual([]));
  return room;
}

export async function sendChatMessage(body: string) {
  await typeText('Votre message', body);
  await tapControl('Envoyer');
  await waitFor(() => expect(screen.getByLabelText('Votre message')).toHaveDisplayValue(''));
}
