import { describe, expect, it } from 'vitest';

import {
  createAuthRequests,
  EMAIL,
  getIncorrectCode,
  OTHER_PIN,
  PIN,
} from '../../../test/authRequests.ts';
import { buildMutation, uploadMutations } from '../../../test/recordFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../shared/time.ts';
import { getUser } from '../account/service.ts';
import { applyDueResets } from './accountReset.ts';

const server = setUpTestServer();
const { createUserWithPin, requestProof, signIn } = createAuthRequests(server);
const EXPECTED_DELETION_TIME = '2027-04-21T09:00:00.000Z';

function postReset(proof) {
  return server.createClient().post('/auth/account-reset').send(proof);
}

async function createUserWithScheduledReset() {
  const member = await createUserWithPin();
  await uploadMutations(member, buildMutation());
  await postReset(await requestProof()).expect(200);
  return member;
}

describe('POST /auth/account-reset', () => {
  it('schedules the deletion 30 days ahead', async () => {
    await createUserWithPin();

    const response = await postReset(await requestProof());

    expect(response.body).toEqual({ deletionScheduledFor: EXPECTED_DELETION_TIME });
  });

  it('keeps the first date when it is repeated', async () => {
    await createUserWithScheduledReset();
    server.clock.advanceBy(DAY_MS);

    const response = await postReset(await requestProof());

    expect(response.body).toEqual({ deletionScheduledFor: EXPECTED_DELETION_TIME });
  });

  it('refuses an incorrect code', async () => {
    await createUserWithPin();
    const proof = await requestProof();

    const response = await postReset({ ...proof, code: getIncorrectCode(proof.code) });

    expect(response.body.error.code).toBe('code_incorrect');
  });

  it("refuses a professional's account", async () => {
    await createUserWithPin({ role: 'pro' });

    expect((await postReset(await requestProof())).body.error.code).toBe(
      'pin_reset_needs_operator',
    );
  });

  it('refuses an account without a PIN', async () => {
    await server.createUser({ email: EMAIL });

    expect((await postReset(await requestProof())).status).toBe(404);
  });
});

describe('a scheduled reset', () => {
  it('still asks for the PIN just before the 30 days end', async () => {
    await createUserWithScheduledReset();
    server.clock.advanceBy(30 * DAY_MS - 1);

    expect((await signIn()).body.error.code).toBe('pin_required');
  });

  it('gives the identifier an account without history after 30 days', async () => {
    await createUserWithScheduledReset();
    server.clock.advanceBy(30 * DAY_MS);

    const { token } = (await signIn()).body;

    expect((await server.createClient(token).get('/records')).body.records).toEqual([]);
  });

  it('is applied by the periodic job', async () => {
    const member = await createUserWithScheduledReset();
    server.clock.advanceBy(30 * DAY_MS);

    await applyDueResets(server.dependencies);

    expect((await member.client.get('/me')).body.error.code).toBe('account_deleted');
  });

  it.each([
    ['the correct PIN', () => signIn({ pin: PIN })],
    ['a sync from a signed-in device', (member) => member.client.get('/records')],
  ])('is cancelled by %s', async (_description, sendRequest) => {
    const member = await createUserWithScheduledReset();

    await sendRequest(member);

    expect((await getUser(server.db, member.id)).deletionScheduledFor).toBeNull();
  });

  it('is not cancelled by an incorrect PIN', async () => {
    const member = await createUserWithScheduledReset();

    await signIn({ pin: OTHER_PIN });

    expect((await getUser(server.db, member.id)).deletionScheduledFor).not.toBeNull();
  });

  it('is listed by `deletions list`', async () => {
    const member = await createUserWithScheduledReset();

    expect(await server.runCli('deletions', 'list')).toBe(
      `${member.id}  member  forgotten PIN, deletion on ${EXPECTED_DELETION_TIME} unless cancelled`,
    );
  });
});
