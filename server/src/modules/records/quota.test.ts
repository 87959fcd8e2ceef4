import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createCardFactories } from '../../../test/cardFactories.ts';
import { buildMutation, uploadMutations } from '../../../test/recordFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MAX_ROWS_PER_USER } from './quota.ts';

const server = setUpTestServer();
const { replaceCode, uploadCard } = createCardFactories(server);

/** Negative revisions cannot collide with those of uploads. */
async function insertTombstones(member, count = MAX_ROWS_PER_USER) {
  await server.db.execute(sql`
    insert into records (user_id, type, id, updated_at, mutation_id, revision)
    select ${member.id}, 'reminder', gen_random_uuid(), now(), gen_random_uuid(), -row_index
    from generate_series(1, ${count}::int) as row_index`);
}

async function uploadAndGetStatus(member, fields = {}) {
  return (await uploadMutations(member, buildMutation(fields))).results[0].status;
}

it.each([
  [MAX_ROWS_PER_USER - 1, 'applied'],
  [MAX_ROWS_PER_USER, 'rejected'],
])('with %i stored rows, a new record is %s', async (rowCount, expectedStatus) => {
  const member = await server.createUser();
  await insertTombstones(member, rowCount);

  expect(await uploadAndGetStatus(member)).toBe(expectedStatus);
});

it('lets a full account delete a record', async () => {
  const member = await server.createUser();
  const stored = buildMutation();
  await uploadMutations(member, stored);
  await insertTombstones(member);

  const deletion = { id: stored.id, data: null, updatedAt: '2027-03-11T08:00:00.000Z' };

  expect(await uploadAndGetStatus(member, deletion)).toBe('applied');
});

it('rejects a new card code from a full account', async () => {
  const member = await server.createUser();
  await uploadCard(member);
  await insertTombstones(member);

  expect(await replaceCode(member)).toMatchObject({ status: 'rejected' });
});

it("does not count another account's rows", async () => {
  await insertTombstones(await server.createUser());

  expect(await uploadAndGetStatus(await server.createUser())).toBe('applied');
});
