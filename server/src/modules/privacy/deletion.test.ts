import { describe, expect, it } from 'vitest';

import { createAuthRequests, EMAIL } from '../../../test/authRequests.ts';
import { createBookingFactories } from '../../../test/bookingFactories.ts';
import {
  CARD_CODE,
  countUserDataRows,
  createUsersWithAllData,
} from '../../../test/privacyFactories.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/testServer.ts';
import { DAY_MS } from '../../shared/time.ts';
import { getUser } from '../account/service.ts';
import { purgeDeletedUsers } from './deletion.ts';

const server = setUpTestServer();
const { createUserWithPin, signIn } = createAuthRequests(server);
const { createConfirmedBooking, getBookingRow } = createBookingFactories(server);

async function deleteAndPurgeUsers(...users) {
  for (const { client } of users) {
    await client.post('/me/deletion').expect(204);
  }
  server.clock.advanceBy(7 * DAY_MS);
  await purgeDeletedUsers(server.dependencies);
}

async function countRemainingRows() {
  const rowCounts = Object.entries(await countUserDataRows(server.db));
  return Object.fromEntries(rowCounts.filter(([, rowCount]) => rowCount > 0));
}

describe('POST /me/deletion', () => {
  it('sets deletionRequestedAt', async () => {
    const member = await server.createUser();

    await member.client.post('/me/deletion');

    expect((await getUser(server.db, member.id)).deletionRequestedAt).toEqual(
      new Date(TEST_START_TIME),
    );
  });

  it('answers her other devices with 401 account_deleted', async () => {
    const member = await server.createUser({ email: EMAIL });
    const otherDevice = await server.createUser({ email: EMAIL });

    await member.client.post('/me/deletion');

    const { status, body } = await otherDevice.client.get('/records');
    expect([status, body.error.code]).toEqual([401, 'account_deleted']);
  });

  it('frees the identifier for a new account', async () => {
    const member = await createUserWithPin();

    await member.client.post('/me/deletion');

    expect((await signIn()).body.user.id).not.toBe(member.id);
  });

  it.each(['member', 'professional'])('cancels the open bookings of a %s', async (role) => {
    const { booking, ...participants } = await createConfirmedBooking();

    await participants[role].client.post('/me/deletion');

    expect((await getBookingRow(booking.id)).state).toBe('cancelled');
  });

  it('ends the sharing of her card', async () => {
    const { member, professional } = await createUsersWithAllData(server);

    await member.client.post('/me/deletion');

    expect(
      (await professional.client.post('/card-lookups').send({ cardCode: CARD_CODE })).status,
    ).toBe(404);
  });
});

describe('purge', () => {
  it('is tested with a row in every table of the schema', async () => {
    await createUsersWithAllData(server);

    expect(await countRemainingRows()).toEqual(await countUserDataRows(server.db));
  });

  it("leaves only the professional's own rows after a member's deletion", async () => {
    const { member } = await createUsersWithAllData(server);

    await deleteAndPurgeUsers(member);

    expect(await countRemainingRows()).toEqual({
      users: 1,
      sessions: 1,
      professionals: 1,
      slots: 1,
    });
  });

  it("leaves no row after both users' deletion", async () => {
    const { member, professional } = await createUsersWithAllData(server);

    await deleteAndPurgeUsers(professional, member);

    expect(await countRemainingRows()).toEqual({});
  });

  it('keeps answering account_deleted to a device that reconnects later', async () => {
    const member = await server.createUser();

    await deleteAndPurgeUsers(member);

    expect((await member.client.get('/records')).body.error.code).toBe('account_deleted');
  });
});

describe('deletions list', () => {
  it('prints each request with its purge time', async () => {
    const member = await server.createUser();
    await member.client.post('/me/deletion');

    expect(await server.runCli('deletions', 'list')).toBe(
      `${member.id}  member  requested ${TEST_START_TIME}, purge on 2027-03-29T09:00:00.000Z`,
    );
  });

  it('says when there is none', async () => {
    await server.createUser();

    expect(await server.runCli('deletions', 'list')).toBe('No pending deletions.');
  });
});
