import { createHmac } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createRoomFactories } from '../../../test/roomClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../shared/time.ts';
import { exportConsultationMessages } from './export.ts';

const server = setUpTestServer();
const rooms = createRoomFactories(server);

async function deliverMessage(user, bookingId: string, message = rooms.buildMessage()) {
  const response = await user.client
    .put(`/consultations/${bookingId}/messages`)
    .send({ messages: [message] });
  return response.body.acks[0].result;
}

it.each([
  ['get', '', undefined],
  ['get', '/ice-configuration', undefined],
  ['put', '/note', { text: 'Repos' }],
  ['put', '/messages', { messages: [rooms.buildMessage()] }],
])('answers 404 to a non-participant: %s /consultations/:id%s', async (method, suffix, body) => {
  const { booking } = await rooms.createStartedBooking({ mode: 'video' });
  const { client } = await rooms.createProfessional();

  const response = await client[method](`/consultations/${booking.id}${suffix}`).send(body);

  expect(response.status).toBe(404);
});

describe('GET /consultations/:bookingId', () => {
  it('returns the transcript after a sequence, long after the end', async () => {
    const { booking, member, professional } = await rooms.createStartedBooking();
    await deliverMessage(member, booking.id);
    await deliverMessage(professional, booking.id);
    server.clock.advanceBy(30 * DAY_MS);

    const response = await member.client.get(`/consultations/${booking.id}?afterSequence=1`);

    expect(response.body.messages).toMatchObject([{ sequence: 2, senderRole: 'pro' }]);
  });

  it('does not count as a join', async () => {
    const { booking, member } = await rooms.createConfirmedBooking({ startsInMs: MINUTE_MS });

    await member.client.get(`/consultations/${booking.id}`).expect(200);

    expect((await rooms.getBookingRow(booking.id)).memberJoinedAt).toBeNull();
  });
});

describe('PUT /consultations/:bookingId/messages', () => {
  it.each([
    ['accepted', DAY_MS - SECOND_MS],
    ['rejected', DAY_MS],
  ])(
    'has %s a message queued before the end and delivered %i ms after it',
    async (status, delayMs) => {
      const { booking, member } = await rooms.createDoneBooking();
      const message = rooms.buildMessage();
      server.clock.advanceBy(delayMs);

      expect(await deliverMessage(member, booking.id, message)).toMatchObject({ status });
    },
  );

  it('rejects a message written after the end', async () => {
    const { booking, member } = await rooms.createDoneBooking();
    server.clock.advanceBy(SECOND_MS);

    expect(await deliverMessage(member, booking.id)).toMatchObject({ reason: 'room_closed' });
  });

  it('rejects a message before the room opens', async () => {
    const { booking, member } = await rooms.createConfirmedBooking();

    expect(await deliverMessage(member, booking.id)).toMatchObject({ reason: 'room_closed' });
  });

  it('still acknowledges a stored message whose ack was lost days ago', async () => {
    const { booking, member } = await rooms.createStartedBooking();
    const message = rooms.buildMessage();
    const firstResult = await deliverMessage(member, booking.id, message);
    server.clock.advanceBy(3 * DAY_MS);

    expect(await deliverMessage(member, booking.id, message)).toEqual(firstResult);
  });
});

describe('PUT /consultations/:bookingId/note', () => {
  it.each([
    ['professional', DAY_MS - SECOND_MS, 200],
    ['professional', DAY_MS, 409],
    ['member', 0, 403],
  ])(
    'answers the %s, %i ms after the end, with %i',
    async (participant, delayMs, expectedStatus) => {
      const room = await rooms.createDoneBooking();
      server.clock.advanceBy(delayMs);

      const response = await room[participant].client
        .put(`/consultations/${room.booking.id}/note`)
        .send({ text: 'Repos' });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('GET /consultations/:bookingId/ice-configuration', () => {
  const TURN_CONFIG = { TURN_URLS: ['turn:turn.karite.test:3478'], TURN_SECRET: 'turn-secret' };

  async function requestConfiguration(config: object, mode = 'video') {
    Object.assign(server.dependencies.config, config);
    const { booking, member } = await rooms.createStartedBooking({ mode });
    return (await member.client.get(`/consultations/${booking.id}/ice-configuration`)).body;
  }

  it('names no server unless the operator configured one', async () => {
    expect(await requestConfiguration({})).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
  });

  it('signs the username with the shared secret', async () => {
    const [{ username, credential }] = (await requestConfiguration(TURN_CONFIG)).iceServers;

    expect(credential).toBe(createHmac('sha1', 'turn-secret').update(username).digest('base64'));
  });

  it('issues credentials that expire in an hour', async () => {
    const [{ username }] = (await requestConfiguration(TURN_CONFIG)).iceServers;

    expect(parseInt(username) * SECOND_MS).toBe(server.clock.now().getTime() + HOUR_MS);
  });

  it('forces the relay, which hides each IP address from the peer', async () => {
    expect((await requestConfiguration(TURN_CONFIG)).iceTransportPolicy).toBe('relay');
  });

  it('refuses a chat consultation', async () => {
    const { error } = await requestConfiguration(TURN_CONFIG, 'chat');

    expect(error.code).toBe('booking_not_joinable');
  });
});

describe('exportConsultationMessages', () => {
  it.each([
    ['member', ['member', 'pro']],
    ['professional', ['pro']],
  ])('gives the %s the messages written by %j', async (participant, expectedRoles) => {
    const room = await rooms.createStartedBooking();
    await deliverMessage(room.member, room.booking.id);
    await deliverMessage(room.professional, room.booking.id);

    const messages = await exportConsultationMessages(server.db, room[participant].id);

    expect(messages.map(({ senderRole }) => senderRole)).toEqual(expectedRoles);
  });
});
