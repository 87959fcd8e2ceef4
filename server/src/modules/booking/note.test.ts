import { expect, it } from 'vitest';

import { createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../shared/time.ts';
import { saveNote } from './note.ts';

const server = setUpTestServer();
const { createConfirmedBooking, createStartedBooking, createDoneBooking } =
  createBookingFactories(server);
const NOTE = 'Revenir dans trois mois.';

function writeNote(user, bookingId) {
  return saveNote(server.db, bookingId, user.id, NOTE, server.clock.now());
}

it.each([
  ['hides the note from the member during the consultation', createStartedBooking, null],
  ['shows the note to the member afterwards', createDoneBooking, NOTE],
])('%s', async (_description, createFixture, expectedNote) => {
  const { booking, member, professional } = await createFixture();

  await writeNote(professional, booking.id);

  expect((await member.client.get(`/bookings/${booking.id}`)).body.note).toBe(expectedNote);
});

it('accepts an amendment 1 ms before 24 hours have passed', async () => {
  const { booking, professional } = await createDoneBooking();
  server.clock.advanceBy(DAY_MS - 1);

  expect((await writeNote(professional, booking.id)).note).toBe(NOTE);
});

it('refuses an amendment after 24 hours', async () => {
  const { booking, professional } = await createDoneBooking();
  server.clock.advanceBy(DAY_MS);

  await expect(writeNote(professional, booking.id)).rejects.toMatchObject({ code: 'note_locked' });
});

it('refuses a note before the room opens', async () => {
  const { booking, professional } = await createConfirmedBooking();

  await expect(writeNote(professional, booking.id)).rejects.toMatchObject({ code: 'note_locked' });
});

it('refuses a note from the member', async () => {
  const { booking, member } = await createStartedBooking();

  await expect(writeNote(member, booking.id)).rejects.toMatchObject({ code: 'forbidden' });
});
