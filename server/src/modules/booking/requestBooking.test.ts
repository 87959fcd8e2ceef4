import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { buildBookingRequest, createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { runQueuedJobs } from '../../jobs/worker.ts';
import { DAY_MS, MINUTE_MS } from '../../shared/time.ts';
import { users } from '../account/tables.ts';
import { bookings } from './tables.ts';

const server = setUpTestServer();
const {
  createProfessional,
  createSlot,
  createRequestedBooking,
  postBooking,
  patchBooking,
  getBookingRow,
} = createBookingFactories(server);

async function createMemberWithThreeBookings() {
  const { member, booking } = await createRequestedBooking();
  await createRequestedBooking({ member, startsInMs: 2 * DAY_MS });
  await createRequestedBooking({ member, startsInMs: 3 * DAY_MS });
  const freeSlot = await createSlot(await createProfessional(), { startsInMs: 4 * DAY_MS });
  return { member, booking, freeSlot };
}

describe('POST /bookings', () => {
  it('creates a requested booking for the chosen country', async () => {
    const slot = await createSlot(await createProfessional({ countries: ['BJ'] }));

    const { body } = await postBooking(await server.createUser({ country: 'TG' }), slot.id, {
      country: 'BJ',
    });

    expect(body).toMatchObject({
      state: 'requested',
      country: 'BJ',
      start: slot.start.toISOString(),
    });
  });

  it('returns the first booking on a retry', async () => {
    const { booking, member } = await createRequestedBooking();

    const response = await postBooking(member, booking.slotId, { id: booking.id });

    expect([response.status, response.body.id]).toEqual([200, booking.id]);
  });

  it("refuses the id of another member's booking", async () => {
    const { booking } = await createRequestedBooking();

    const response = await postBooking(await server.createUser(), booking.slotId, {
      id: booking.id,
    });

    expect(response.status).toBe(400);
  });

  it.each([{ topic: 'sti' }, { country: 'CI' }])(
    'refuses %o, which the professional does not offer',
    async (fields) => {
      const slot = await createSlot(await createProfessional({ topics: ['contraception'] }));

      const response = await postBooking(await server.createUser(), slot.id, fields);

      expect(response.body.error.code).toBe('service_not_offered');
    },
  );

  it.each([{ id: 'x' }, { slotId: null }, { topic: 'other' }, { state: 'confirmed' }])(
    'answers 400 to %o',
    async (fields) => {
      expect((await postBooking(await server.createUser(), randomUUID(), fields)).status).toBe(400);
    },
  );

  it('refuses a fourth open booking', async () => {
    const { member, freeSlot } = await createMemberWithThreeBookings();

    expect((await postBooking(member, freeSlot.id)).body.error.code).toBe('booking_limit_reached');
  });

  it('does not count a cancelled booking toward the limit', async () => {
    const { member, booking, freeSlot } = await createMemberWithThreeBookings();
    await patchBooking(member, booking.id, 'cancel');

    expect((await postBooking(member, freeSlot.id)).status).toBe(200);
  });

  it.each([
    ['refuses a slot that overlaps her booking by a minute', 29, 'booking_overlap'],
    ['accepts a slot that starts as her booking ends', 30, undefined],
  ])('%s', async (_description, offsetMin, expectedCode) => {
    const { member } = await createRequestedBooking();
    const slot = await createSlot(await createProfessional(), {
      startsInMs: DAY_MS + offsetMin * MINUTE_MS,
    });

    expect((await postBooking(member, slot.id)).body.error?.code).toBe(expectedCode);
  });
});

describe('concurrency', () => {
  it('stores one booking for 50 simultaneous requests through two instances', async () => {
    const urls = [server.url, (await server.startInstance()).url];
    const slot = await createSlot(await createProfessional());
    const members = await Promise.all(Array.from({ length: 50 }, () => server.createUser()));

    const responses = await Promise.all(
      members.map(({ token }, index) =>
        server
          .createClient(token, urls[index % 2])
          .post('/bookings')
          .send(buildBookingRequest(slot.id)),
      ),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, ...Array(49).fill(409)]);
    expect(await server.db.$count(bookings)).toBe(1);
  });

  it('keeps the limit of three under simultaneous requests from one member', async () => {
    const member = await server.createUser();
    const slots = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(async (dayCount) =>
        createSlot(await createProfessional(), { startsInMs: dayCount * DAY_MS }),
      ),
    );

    await Promise.all(slots.map((slot) => postBooking(member, slot.id)));

    expect(await server.db.$count(bookings)).toBe(3);
  });
});

describe('constraints', () => {
  it('rejects a second open booking on a slot', async () => {
    const { booking } = await createRequestedBooking();
    const row = {
      ...(await getBookingRow(booking.id)),
      id: randomUUID(),
      memberId: (await server.createUser()).id,
    };

    await expect(server.db.insert(bookings).values(row)).rejects.toMatchObject({
      cause: { constraint: 'bookings_one_open_per_slot' },
    });
  });

  it('rejects overlapping open bookings of a member', async () => {
    const { booking } = await createRequestedBooking();
    const slot = await createSlot(await createProfessional());
    const row = {
      ...(await getBookingRow(booking.id)),
      id: randomUUID(),
      slotId: slot.id,
      proId: slot.proId,
    };

    await expect(server.db.insert(bookings).values(row)).rejects.toMatchObject({
      cause: { constraint: 'bookings_no_member_overlap' },
    });
  });
});

describe('request alert', () => {
  const ALERT_TEXT = 'Une nouvelle demande vous attend dans Karite.';

  it('sends one content-free e-mail, also when the request is retried', async () => {
    const { booking, member, professional } = await createRequestedBooking();
    await postBooking(member, booking.slotId, { id: booking.id });

    await runQueuedJobs(server.dependencies);

    expect(server.sentMessages).toEqual([
      { to: professional.email, subject: 'Nouvelle demande', text: ALERT_TEXT },
    ]);
  });

  it('sends an SMS to a professional without an e-mail address', async () => {
    const { professional } = await createRequestedBooking();
    await server.db
      .update(users)
      .set({ email: null, phone: '+22890123456' })
      .where(eq(users.id, professional.id));

    await runQueuedJobs(server.dependencies);

    expect(server.sentMessages).toEqual([{ to: '+22890123456', text: ALERT_TEXT }]);
  });

  it('sends nothing for a request that was withdrawn first', async () => {
    const { booking, member } = await createRequestedBooking();
    await patchBooking(member, booking.id, 'cancel');

    await runQueuedJobs(server.dependencies);

    expect(server.sentMessages).toEqual([]);
  });
});
