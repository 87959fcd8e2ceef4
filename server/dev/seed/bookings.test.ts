import { expect, it } from 'vitest';

import { bookings, slots } from '../../src/modules/booking/tables.ts';
import { BOOKING_TOPICS } from '../../src/shared/booking.ts';
import { canJoinBooking } from '../../src/shared/bookingTimes.ts';
import { COUNTRIES } from '../../src/shared/profile.ts';
import { MINUTE_MS } from '../../src/shared/time.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { seedBookings } from './bookings.ts';

const server = setUpTestServer();

async function listJoinableBookings() {
  const { client } = await server.createUser({ email: 'member@karite.test' });
  const { body } = await client.get('/bookings');
  return body.bookings.filter((booking) => canJoinBooking(booking, server.clock.now()));
}

it.each(COUNTRIES)('offers every topic in %s', async (country) => {
  await seedBookings(server.dependencies);
  const { client } = await server.createUser();

  for (const topic of BOOKING_TOPICS) {
    const { body } = await client.get('/pros').query({ topic, country });
    expect(body.professionals, topic).not.toEqual([]);
  }
});

it('gives the test member a booking that can be joined at once', async () => {
  await seedBookings(server.dependencies);

  expect(await listJoinableBookings()).toHaveLength(1);
});

it('adds nothing on an immediate second run', async () => {
  await seedBookings(server.dependencies);
  const slotCount = await server.db.$count(slots);

  await seedBookings(server.dependencies);

  expect([await server.db.$count(slots), await server.db.$count(bookings)]).toEqual([slotCount, 1]);
});

it('replaces a joinable booking that was missed', async () => {
  await seedBookings(server.dependencies);
  server.clock.advanceBy(26 * MINUTE_MS);

  await seedBookings(server.dependencies);

  expect(await listJoinableBookings()).toHaveLength(1);
});
