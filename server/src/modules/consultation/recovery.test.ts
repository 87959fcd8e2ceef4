import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createRoomFactories } from '../../../test/roomClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HEARTBEAT_INTERVAL_MS } from '../../shared/consultation.ts';
import { addMilliseconds, MINUTE_MS } from '../../shared/time.ts';
import { sessions } from '../auth/tables.ts';
import { LISTENER_APPLICATION_NAME } from './listener.ts';
import { deleteExpiredConnections, registerConnection } from './presence.ts';

const server = setUpTestServer();
const rooms = createRoomFactories(server);

function terminateListenerConnections() {
  return server.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}`,
  );
}

describe("when PostgreSQL drops the listener's connection", () => {
  it('closes the sockets with code 1012, so that clients replay', async () => {
    const { memberClient } = await rooms.createOpenRoom();

    await terminateListenerConnections();

    expect(await memberClient.closeCode).toBe(1012);
  });

  it('delivers the message sent during the outage, then new ones', async () => {
    const { booking, member, professional, memberClient } = await rooms.createOpenRoom();
    const putMessage = (body: string) =>
      professional.client
        .put(`/consultations/${booking.id}/messages`)
        .send({ messages: [rooms.buildMessage({ body })] });

    await terminateListenerConnections();
    await putMessage('during');
    await memberClient.closeCode;
    const client = await rooms.joinRoom(member, booking.id);
    await putMessage('after');

    const messages = [await client.waitForEvent('message'), await client.waitForEvent('message')];
    expect(messages.map(({ body }) => body)).toEqual(['during', 'after']);
  });
});

describe('when an instance goes away', () => {
  it('closes its sockets with code 1012 on shutdown', async () => {
    const { proInstance, proClient } = await rooms.createOpenRoom();

    await proInstance.stop();

    expect(await proClient.closeCode).toBe(1012);
  });

  it('expires the presence that a crash left behind', async () => {
    const { booking, member } = await rooms.createStartedBooking();
    const [session] = await server.db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, booking.proId));
    await registerConnection(
      server.db,
      { id: randomUUID(), bookingId: booking.id, sessionId: session.id, role: 'pro' },
      addMilliseconds(server.clock.now(), -MINUTE_MS),
    );
    const client = await rooms.joinRoom(member, booking.id);

    await deleteExpiredConnections(server.dependencies);

    expect((await client.waitForEvent('presence')).isPeerOnline).toBe(false);
  });
});

describe('heartbeats', () => {
  afterEach(() => void vi.useRealTimers());

  async function createRoomWithManualHeartbeats() {
    const room = await rooms.createConfirmedBooking({ startsInMs: MINUTE_MS });
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    return { ...room, url: (await server.startInstance()).url };
  }

  it('keep a responsive socket open', async () => {
    const { booking, member, url } = await createRoomWithManualHeartbeats();
    const client = await rooms.joinRoom(member, booking.id, { url });

    for (let count = 0; count < 4; count += 1) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await client.waitForEvent('heartbeat');
      await client.sendMessage();
    }

    expect(client.listEvents('ack')).toHaveLength(4);
  });

  it('terminate a socket that stops answering', async () => {
    const { booking, member, url } = await createRoomWithManualHeartbeats();
    const client = await rooms.joinRoom(member, booking.id, { url, autoPong: false });

    vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('terminate a socket that never joins', async () => {
    const { booking, url } = await createRoomWithManualHeartbeats();
    const client = await rooms.openSocket(booking.id, { url });

    vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('end an overdue room without waiting for the periodic job', async () => {
    const { booking, member, url } = await createRoomWithManualHeartbeats();
    const client = await rooms.joinRoom(member, booking.id, { url });

    server.clock.advanceBy(16 * MINUTE_MS);
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect((await client.waitForEvent('session_end')).booking.reason).toBe('pro_absent');
  });
});
