import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../shared/time.ts';
import { roomMessages } from '../consultation/tables.ts';
import { PURGE_DELAY_MS, purgeDeletedUsers } from '../privacy/deletion.ts';
import { deleteUnusedSlots } from './slots.ts';
import { bookings, slots } from './tables.ts';

const server = setUpTestServer();
const {
  createSlot,
  createRequestedBooking,
  createStartedBooking,
  createDoneBooking,
  patchBooking,
} = createBookingFactories(server);

describe("a professional's purge", () => {
  async function purgeProfessionalAfterConsultation() {
    const { booking, member, professional } = await createStartedBooking();
    const roomPath = `/consultations/${booking.id}`;
    for (const { client } of [member, professional]) {
      const message = { id: randomUUID(), body: 'Bonjour', sentAt: booking.start };
      await client
        .put(`${roomPath}/messages`)
        .send({ messages: [message] })
        .expect(200);
    }
    await patchBooking(professional, booking.id, 'done');
    await professional.client.put(`${roomPath}/note`).send({ text: 'Repos' });
    await professional.client.post('/me/deletion');
    server.clock.advanceBy(PURGE_DELAY_MS);
    await purgeDeletedUsers(server.dependencies);
    return { member, professional, roomPath };
  }

  it("keeps the booking and its note in the member's history", async () => {
    const { member } = await purgeProfessionalAfterConsultation();

    expect((await member.client.get('/bookings')).body.bookings).toMatchObject([
      { state: 'done', note: 'Repos', professional: null },
    ]);
  });

  it('keeps both sides of the transcript', async () => {
    const { member, roomPath } = await purgeProfessionalAfterConsultation();

    expect((await member.client.get(roomPath)).body.messages).toMatchObject([
      { senderRole: 'member' },
      { senderRole: 'pro' },
    ]);
  });

  it("keeps the consultation in the member's export", async () => {
    const { member } = await purgeProfessionalAfterConsultation();

    expect((await member.client.get('/me/export')).body).toMatchObject({
      bookings: [{ note: 'Repos' }],
      consultationMessages: [{ body: 'Bonjour' }, { body: 'Bonjour' }],
    });
  });

  it('leaves her id in no booking or message', async () => {
    const { professional } = await purgeProfessionalAfterConsultation();

    const rows = [
      await server.db.select().from(bookings),
      await server.db.select().from(roomMessages),
    ];
    expect(JSON.stringify(rows)).not.toContain(professional.id);
  });
});

describe('deleteUnusedSlots', () => {
  it('keeps only booked and upcoming slots', async () => {
    const { booking, professional } = await createDoneBooking();
    await createSlot(professional, { startsInMs: DAY_MS });
    const upcomingSlot = await createSlot(professional, { startsInMs: 4 * DAY_MS });
    server.clock.advanceBy(3 * DAY_MS);

    await deleteUnusedSlots(server.dependencies);

    expect(await server.db.select().from(slots).orderBy(slots.start)).toMatchObject([
      { id: booking.slotId },
      { id: upcomingSlot.id },
    ]);
  });

  it('keeps the expired request of a deleted slot', async () => {
    const { member } = await createRequestedBooking();
    server.clock.advanceBy(3 * DAY_MS);

    await deleteUnusedSlots(server.dependencies);

    expect((await member.client.get('/bookings')).body.bookings).toMatchObject([
      { reason: 'expired', slotId: null },
    ]);
  });
});
