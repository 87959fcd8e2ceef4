import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createRoomFactories } from '../../../test/roomClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MESSAGE_PAGE_SIZE } from '../../shared/consultation.ts';
import { MINUTE_MS } from '../../shared/time.ts';
import { MAX_ROOM_MESSAGE_COUNT } from './messages.ts';
import { deleteExpiredSignals } from './signals.ts';
import { roomMessages, roomSignals } from './tables.ts';

const server = setUpTestServer();
const rooms = createRoomFactories(server);

const OFFER = {
  kind: 'offer',
  senderCallId: randomUUID(),
  recipientCallId: randomUUID(),
  sdp: 'a=rtpmap:111 opus/48000/2\r\n'.repeat(400),
};

function insertMessages(booking, sequences: number[]) {
  const fields = { bookingId: booking.id, senderId: booking.proId, sentAt: booking.start };
  return server.db
    .insert(roomMessages)
    .values(sequences.map((sequence) => rooms.buildMessage({ ...fields, sequence })));
}

describe('messages', () => {
  it('reach the participant on another instance', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom();
    const message = rooms.buildMessage({ body: 'J’ai mal 😟' });

    await memberClient.sendMessage(message);

    expect(await proClient.waitForEvent('message')).toEqual({
      type: 'message',
      sequence: 1,
      senderRole: 'member',
      ...message,
    });
  });

  it('are committed before they are acknowledged', async () => {
    const { memberClient } = await rooms.createOpenRoom();

    const ack = await memberClient.sendMessage();

    expect(await server.db.select().from(roomMessages)).toMatchObject([{ id: ack.id }]);
  });

  it('get the first ack again when they are resent', async () => {
    const { memberClient } = await rooms.createOpenRoom();
    const message = rooms.buildMessage();
    const firstAck = await memberClient.sendMessage(message);

    expect(await memberClient.sendMessage(message)).toEqual(firstAck);
  });

  it("are rejected when they reuse the id of the peer's message", async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom();
    const { id } = await memberClient.sendMessage();

    const { result } = await proClient.sendMessage({ id });

    expect(result).toEqual({ status: 'rejected', reason: 'id_conflict' });
  });

  it('are not sent back to their sender', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom();

    await memberClient.sendMessage();
    await proClient.sendMessage({ body: 'Réponse' });

    expect((await memberClient.waitForEvent('message')).body).toBe('Réponse');
  });

  it('are replayed after the sequence that the client has, across pages', async () => {
    const { booking, member } = await rooms.createStartedBooking();
    const sequences = Array.from({ length: 2.5 * MESSAGE_PAGE_SIZE }, (_, index) => index + 1);
    await insertMessages(booking, sequences);

    const client = await rooms.joinRoom(member, booking.id, { afterSequence: 7 });

    expect(client.listEvents('message').map(({ sequence }) => sequence)).toEqual(
      sequences.slice(7),
    );
  });

  it('are never dated in the future', async () => {
    const { memberClient } = await rooms.createOpenRoom();

    const { result } = await memberClient.sendMessage({ sentAt: '2099-01-01T00:00:00.000Z' });

    expect(result.sentAt).toBe(server.clock.now().toISOString());
  });

  it('are rejected when the room is full', async () => {
    const { booking, memberClient } = await rooms.createOpenRoom();
    await insertMessages(booking, [MAX_ROOM_MESSAGE_COUNT]);

    const { result } = await memberClient.sendMessage();

    expect(result).toEqual({ status: 'rejected', reason: 'room_full' });
  });
});

describe('presence', () => {
  it('reports the peer as absent, then present, then absent', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom();

    proClient.socket.terminate();
    await memberClient.waitForEvent('presence');

    const states = memberClient.listEvents('presence').map(({ isPeerOnline }) => isPeerOnline);
    expect(states).toEqual([false, true, false]);
  });

  it('relays typing', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom();

    memberClient.sendEvent({ type: 'typing' });

    expect(await proClient.waitForEvent('typing')).toEqual({ type: 'typing' });
  });
});

describe('call signals', () => {
  it('reach the peer unchanged, even above the size limit of NOTIFY', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom({ mode: 'video' });

    proClient.sendEvent({ type: 'signal', signal: OFFER });

    expect((await memberClient.waitForEvent('signal')).signal).toEqual(OFFER);
  });

  it('reach the peer when the sender closes her socket right after', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom({ mode: 'video' });

    proClient.sendEvent({ type: 'signal', signal: OFFER });
    proClient.socket.close();

    expect((await memberClient.waitForEvent('signal')).signal).toEqual(OFFER);
  });

  it('are refused in a chat consultation', async () => {
    const { proClient } = await rooms.createOpenRoom({ mode: 'chat' });

    proClient.sendEvent({ type: 'signal', signal: OFFER });

    expect((await proClient.waitForEvent('error')).message).toMatch(/video consultation/);
  });

  it('are deleted after a minute', async () => {
    const { memberClient, proClient } = await rooms.createOpenRoom({ mode: 'video' });
    proClient.sendEvent({ type: 'signal', signal: OFFER });
    await memberClient.waitForEvent('signal');

    server.clock.advanceBy(MINUTE_MS);
    await deleteExpiredSignals(server.dependencies);

    expect(await server.db.select().from(roomSignals)).toEqual([]);
  });
});
