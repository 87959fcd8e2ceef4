import { expect, it } from 'vitest';

import { createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MINUTE_MS } from '../../shared/time.ts';

const server = setUpTestServer();
const { createRequestedBooking, createConfirmedBooking, createStartedBooking, joinBooking } =
  createBookingFactories(server);
const NOT_JOINABLE = { code: 'booking_not_joinable' };

it('records a join exactly 10 minutes before the start', async () => {
  const { booking, member } = await createConfirmedBooking({ startsInMs: 10 * MINUTE_MS });

  expect((await joinBooking(member, booking.id)).memberJoinedAt).toEqual(server.clock.now());
});

it('refuses a join 1 ms earlier', async () => {
  const { booking, member } = await createConfirmedBooking({ startsInMs: 10 * MINUTE_MS + 1 });

  await expect(joinBooking(member, booking.id)).rejects.toMatchObject(NOT_JOINABLE);
});

it('refuses a first join 15 minutes after the start', async () => {
  const { booking, member } = await createConfirmedBooking({ startsInMs: MINUTE_MS });
  server.clock.advanceBy(16 * MINUTE_MS);

  await expect(joinBooking(member, booking.id)).rejects.toMatchObject(NOT_JOINABLE);
});

it('refuses to join a request', async () => {
  const { booking, member } = await createRequestedBooking({ startsInMs: MINUTE_MS });

  await expect(joinBooking(member, booking.id)).rejects.toMatchObject(NOT_JOINABLE);
});

it('keeps the time of the first join', async () => {
  const { booking, member } = await createStartedBooking();
  server.clock.advanceBy(20 * MINUTE_MS);

  expect((await joinBooking(member, booking.id)).memberJoinedAt).toEqual(booking.start);
});
