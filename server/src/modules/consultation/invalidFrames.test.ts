import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRoomFactories } from '../../../test/roomClient.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/testServer.ts';
import { MAX_MESSAGE_LENGTH } from '../../shared/message.ts';
import { FRAME_RATE_LIMIT } from './connection.ts';
import { MAX_FRAME_BYTES } from './events.ts';

const server = setUpTestServer();
const rooms = createRoomFactories(server);

const CALL_IDS = { senderCallId: randomUUID(), recipientCallId: randomUUID() };
const VALID_EVENTS = [
  { type: 'join', token: 'token', afterSequence: 0 },
  { type: 'message', id: randomUUID(), body: 'Bonjour', sentAt: TEST_START_TIME },
  { type: 'typing' },
  { type: 'ack', id: randomUUID() },
  { type: 'session_end' },
  { type: 'note', note: 'Repos' },
];
const VALID_SIGNALS = [
  {
    kind: 'state',
    callId: null,
    media: 'chat',
    reason: null,
    isMicrophoneEnabled: true,
    isCameraEnabled: true,
  },
  { kind: 'offer', ...CALL_IDS, sdp: 'v=0' },
  { kind: 'answer', ...CALL_IDS, sdp: 'v=0' },
  { kind: 'candidate', ...CALL_IDS, candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
];

const invalidValue = fc.oneof(
  fc.constantFrom(
    '\0',
    'a\0b',
    '\ud800',
    '',
    '0000-01-01T00:00:00Z',
    -1,
    2 ** 31,
    1e308,
    undefined,
  ),
  fc.constantFrom(MAX_MESSAGE_LENGTH + 1, MAX_FRAME_BYTES).map((length) => 'a'.repeat(length)),
  fc.string({ unit: 'binary' }).map((text) => `${text}\0`),
  fc.jsonValue(),
);

function corruptOneField(fields: object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(fields), 'extra\0'), invalidValue)
    .map(([name, value]) => ({ ...fields, [name]: value }));
}

const FRAME_GENERATORS = [
  ...VALID_EVENTS.map((event) => [
    event.type,
    corruptOneField(event).map((corrupted) => JSON.stringify(corrupted)),
  ]),
  ...VALID_SIGNALS.map((fields) => [
    `${fields.kind} signal`,
    corruptOneField(fields).map((signal) => JSON.stringify({ type: 'signal', signal })),
  ]),
  ['arbitrary', fc.oneof(fc.json(), fc.string({ unit: 'binary' }), fc.uint8Array())],
];

describe('invalid frames', () => {
  it.each(FRAME_GENERATORS)('cause no internal error: %s', async (_name, frames) => {
    const { booking, member } = await rooms.createStartedBooking({ mode: 'video' });
    const hasJoined = fc.constantFrom(true, true, true, false);

    const property = fc.asyncProperty(frames, hasJoined, async (frame, isJoined) => {
      const client = await (isJoined
        ? rooms.joinRoom(member, booking.id)
        : rooms.openSocket(booking.id));
      client.socket.send(frame);
      const outcome = await client.sendMessage().then(
        ({ result }) => result.status,
        () => client.closeCode,
      );
      client.socket.close();

      expect(outcome).toBeOneOf([isJoined ? 'accepted' : 4401, 1009]);
    });

    await fc.assert(property, { seed: 20270322, numRuns: 60 });
  });

  it.each([
    ['blank', '  '],
    ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['NUL', 'a\0b'],
  ])('get an error that names the field: %s body', async (_name, body) => {
    const { memberClient } = await rooms.createOpenRoom();

    memberClient.sendEvent({ type: 'message', ...rooms.buildMessage({ body }) });

    expect((await memberClient.waitForEvent('error')).message).toMatch(/^body: /);
  });

  it('close the socket with code 1009 above the size limit', async () => {
    const { memberClient } = await rooms.createOpenRoom();

    memberClient.socket.send('a'.repeat(MAX_FRAME_BYTES + 1));

    expect(await memberClient.closeCode).toBe(1009);
  });

  it('close the socket with code 4429 above the rate limit', async () => {
    const { memberClient } = await rooms.createOpenRoom();

    for (let count = 0; count <= 2 * FRAME_RATE_LIMIT.points; count += 1) {
      memberClient.sendEvent({ type: 'typing' });
    }

    expect(await memberClient.closeCode).toBe(4429);
  });
});
