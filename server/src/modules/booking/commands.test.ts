import { describe, expect, it } from 'vitest';

import { createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HOUR_MS } from '../../shared/time.ts';

const server = setUpTestServer();
const {
  createProfessional,
  createSlot,
  createRequestedBooking,
  createConfirmedBooking,
  createStartedBooking,
  getBookingRow,
} = createBookingFactories(server);

const EMAIL = 'essi@example.org';
const FIELD_OPTIONS = [
  '--display-name=Dr Essi',
  '--specialty=doctor',
  '--topics=sti,advice',
  '--countries=tg, BJ',
  '--languages=fr',
];

function runPros(...cliArguments) {
  return server.runCli('pros', ...cliArguments);
}

describe('pros add', () => {
  it('creates an unverified professional under the normalized identifier', async () => {
    await runPros('add', '+228 90 12 34 56', ...FIELD_OPTIONS);

    expect(await runPros('list')).toContain(
      '+22890123456\tDr Essi\tunverified\tdoctor\tTG,BJ\tsti,advice\tfr',
    );
  });

  it('makes the account sign in as a professional', async () => {
    await runPros('add', EMAIL, ...FIELD_OPTIONS);

    expect((await server.createUser({ email: EMAIL })).role).toBe('pro');
  });

  it("refuses a member's identifier, and says how to free it", async () => {
    await server.createUser({ email: EMAIL });

    await expect(runPros('add', EMAIL, ...FIELD_OPTIONS)).rejects.toThrow('Me > Delete my account');
  });

  it('accepts the identifier once she has deleted her member account', async () => {
    const { client } = await server.createUser({ email: EMAIL });
    await client.post('/me/deletion');

    await runPros('add', EMAIL, ...FIELD_OPTIONS);

    expect((await server.createUser({ email: EMAIL })).role).toBe('pro');
  });

  it.each([
    [['90123456', ...FIELD_OPTIONS], 'starts with +'],
    [[EMAIL, ...FIELD_OPTIONS, '--countries=FR'], '"FR" is not one of'],
    [[EMAIL, ...FIELD_OPTIONS, '--display-name= '], '1 to 40 characters'],
    [[EMAIL], 'required option'],
  ])('refuses invalid arguments, case %#', async (cliArguments, expectedMessage) => {
    await expect(runPros('add', ...cliArguments)).rejects.toThrow(expectedMessage);
  });
});

describe('pros verify', () => {
  it('verifies a new professional', async () => {
    await runPros('add', EMAIL, ...FIELD_OPTIONS);

    await runPros('verify', EMAIL);

    expect(await runPros('list')).toContain('\tverified\t');
  });

  it('ends a suspension', async () => {
    const { email, client } = await createProfessional();
    await runPros('suspend', email);

    await runPros('verify', email);

    expect((await client.get('/me/professional')).body.profile.status).toBe('verified');
  });

  it("refuses a member's identifier", async () => {
    await server.createUser({ email: EMAIL });

    await expect(runPros('verify', EMAIL)).rejects.toThrow('no professional has identifier');
  });
});

describe('pros suspend', () => {
  it.each([
    ['requested', createRequestedBooking],
    ['confirmed', createConfirmedBooking],
  ])('cancels a %s booking, with the reason', async (_state, createFixture) => {
    const { booking, professional } = await createFixture();

    await runPros('suspend', professional.email);

    expect(await getBookingRow(booking.id)).toMatchObject({
      state: 'cancelled',
      reason: 'pro_unavailable',
    });
  });

  it('does not cancel a consultation whose idle timeout has already passed', async () => {
    const { booking, professional } = await createStartedBooking();
    server.clock.advanceBy(HOUR_MS);

    await runPros('suspend', professional.email);

    expect((await getBookingRow(booking.id)).state).toBe('done');
  });

  it('hides booked and free slots', async () => {
    const { professional } = await createConfirmedBooking();
    await createSlot(professional, { startsInMs: HOUR_MS });

    await runPros('suspend', professional.email);

    expect((await professional.client.get('/slots')).body.slots).toEqual([]);
  });

  it('removes the professional from the search', async () => {
    const professional = await createProfessional();
    await createSlot(professional);
    const { client } = await server.createUser();

    await runPros('suspend', professional.email);

    expect((await client.get('/pros')).body.professionals).toEqual([]);
  });
});

describe('pros update', () => {
  it('changes only the given fields', async () => {
    await runPros('add', EMAIL, ...FIELD_OPTIONS);

    await runPros('update', EMAIL, '--display-name=Dr Lawson');

    expect(await runPros('list')).toContain('Dr Lawson\tunverified\tdoctor\tTG,BJ');
  });

  it.each([
    ['BJ', 'cancelled'],
    ['BJ,TG', 'confirmed'],
  ])('with countries %s leaves a booking in Togo %s', async (countries, expectedState) => {
    const { booking, professional } = await createConfirmedBooking();

    await runPros('update', professional.email, `--countries=${countries}`);

    expect((await getBookingRow(booking.id)).state).toBe(expectedState);
  });

  it('refuses a call without options', async () => {
    await expect(runPros('update', EMAIL)).rejects.toThrow('no option given');
  });
});
