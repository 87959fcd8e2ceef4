import { describe, expect, it } from 'vitest';

import { createRoomFactories } from '../../../test/roomClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS, MINUTE_MS } from '../../shared/time.ts';
import { endOverdueConsultations } from '../booking/deadlines.ts';

const server = setUpTestServer();
const rooms = createRoomFactories(server);

describe('joining a room', () => {
  it('admits the member 10 minutes before the start and records her join', async () => {
    const { booking, member } = await rooms.createConfirmedBooking({ startsInMs: 10 * MINUTE_MS });

    const client = await rooms.requestJoin(member, booking.id);

    const ready = await client.waitForEvent('ready');
    expect(ready.booking.memberJoinedAt).toBe(server.clock.now().toISOString());
  });

  it('refuses a join more than 10 minutes before the start', async () => {
    const { booking, member } = await rooms.createConfirmedBooking({ startsInMs: 11 * MINUTE_MS });

    const client = await rooms.requestJoin(member, booking.id);

    expect(await client.closeCode).toBe(4409);
  });

  it('refuses a booking that is only requested', async () => {
    const { booking, member } = await rooms.createRequestedBooking({ startsInMs: 5 * MINUTE_MS });

    const client = await rooms.requestJoin(member, booking.id);

    expect(await client.closeCode).toBe(4409);
  });

  it('refuses a join 24 hours after the end', async () => {
    const { booking, member } = await rooms.createDoneBooking();
    server.clock.advanceBy(DAY_MS);

    const client = await rooms.requestJoin(member, booking.id);

    expect(await client.closeCode).toBe(4409);
  });

  it.each([
    ['another member', () => server.createUser(), 4404],
    ['another professional', () => rooms.createProfessional(), 4404],
    ['an unknown token', () => ({ token: 'unknown' }), 4401],
  ])('refuses %s', async (_name, createCaller, expectedCode) => {
    const { booking } = await rooms.createStartedBooking();

    const client = await rooms.requestJoin(await createCaller(), booking.id);

    expect(await client.closeCode).toBe(expectedCode);
  });

  it('refuses a bookingId that is not a UUID', async () => {
    const client = await rooms.openSocket('%00');

    expect(await client.closeCode).toBe(4400);
  });

  it('closes a socket whose first frame is not a join', async () => {
    const { booking } = await rooms.createStartedBooking();
    const client = await rooms.openSocket(booking.id);

    client.sendEvent({ type: 'typing' });

    expect(await client.closeCode).toBe(4401);
  });

  it('sends no message to a socket that has not joined', async () => {
    const { booking, memberClient, proClient } = await rooms.createOpenRoom();
    const anonymousClient = await rooms.openSocket(booking.id);

    await proClient.sendMessage();
    await memberClient.waitForEvent('message');
    anonymousClient.socket.close();
    await anonymousClient.closeCode;

    expect(anonymousClient.listEvents('message')).toEqual([]);
  });

  it('closes a socket on another instance when its token is revoked', async () => {
    const { professional, proClient } = await rooms.createOpenRoom();

    await professional.client.post('/auth/sign-out');

    expect(await proClient.closeCode).toBe(4401);
  });

  it("replaces a session's previous socket", async () => {
    const { booking, member, memberClient } = await rooms.createOpenRoom();

    await rooms.joinRoom(member, booking.id);

    expect(await memberClient.closeCode).toBe(4401);
  });

  it('logs no token, booking id or message', async () => {
    const { booking, member, memberClient } = await rooms.createOpenRoom();

    await memberClient.sendMessage({ body: 'saignements' });

    expect(server.logLines.join()).not.toMatch(
      new RegExp(`${member.token}|${booking.id}|saignements`),
    );
  });
});

describe('ending', () => {
  it('tells the member when the professional ends the consultation', async () => {
    const { booking, professional, memberClient } = await rooms.createOpenRoom();

    await rooms.patchBooking(professional, booking.id, 'done');

    expect((await memberClient.waitForEvent('session_end')).booking.state).toBe('done');
  });

  it('sends the member the note as soon as it is saved', async () => {
    const { booking, member, professional } = await rooms.createDoneBooking();
    const client = await rooms.joinRoom(member, booking.id);

    await professional.client.put(`/consultations/${booking.id}/note`).send({ text: 'Repos' });

    expect(await client.waitForEvent('note')).toEqual({ type: 'note', note: 'Repos' });
  });

  it.each([
    ['professional', { state: 'no_show', reason: null }],
    ['member', { state: 'cancelled', reason: 'pro_absent' }],
  ])(
    'ends the room when only the %s has joined after 15 minutes',
    async (participant, expected) => {
      const room = await rooms.createConfirmedBooking({ startsInMs: MINUTE_MS });
      const client = await rooms.joinRoom(room[participant], room.booking.id);

      server.clock.advanceBy(16 * MINUTE_MS);
      await endOverdueConsultations(server.dependencies);

      expect((await client.waitForEvent('session_end')).booking).toMatchObject(expected);
    },
  );

  it('postpones the idle timeout after a message', async () => {
    const { booking, memberClient } = await rooms.createOpenRoom();
    server.clock.advanceBy(55 * MINUTE_MS);

    await memberClient.sendMessage();
    server.clock.advanceBy(20 * MINUTE_MS);
    await endOverdueConsultations(server.dependencies);

    expect((await rooms.getBookingRow(booking.id)).state).toBe('confirmed');
  });
});
