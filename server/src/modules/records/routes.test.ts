import { describe, expect, it } from 'vitest';

import { buildMutation, CYCLE_ENTRY, uploadMutations } from '../../../test/recordFactories.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/testServer.ts';
import { HOUR_MS } from '../../shared/time.ts';

const server = setUpTestServer();
const LATER_TIME = '2027-03-11T08:00:00.000Z';
const HEAVY_ENTRY = { ...CYCLE_ENTRY, flow: 'heavy' };

async function downloadChanges(user, cursor = 0) {
  return (await user.client.get('/records').query({ cursor })).body;
}

describe('PUT /records', () => {
  it('acknowledges an applied record without sending it back', async () => {
    const mutation = buildMutation();

    const result = await uploadMutations(await server.createUser(), mutation);

    expect(result).toEqual({
      results: [{ mutationId: mutation.mutationId, status: 'applied' }],
      previousCursor: 0,
      cursor: 1,
    });
  });

  it.each([
    ['an unknown type', { type: 'constructor' }],
    ['an impossible date', { data: { ...CYCLE_ENTRY, startDate: '2027-02-30' } }],
    ['an end before the start', { data: { ...CYCLE_ENTRY, endDate: '2027-02-01' } }],
    ['a singleton with its own id', { type: 'cycleSettings', data: null }],
  ])('rejects %s without blocking the batch', async (_description, fields) => {
    const { results } = await uploadMutations(
      await server.createUser(),
      buildMutation(fields),
      buildMutation(),
    );

    expect(results.map((result) => result.status)).toEqual(['rejected', 'applied']);
  });

  it('answers an older version with the stored one', async () => {
    const member = await server.createUser();
    const newer = buildMutation({ updatedAt: LATER_TIME, data: HEAVY_ENTRY });
    await uploadMutations(member, newer);

    const { results } = await uploadMutations(member, buildMutation({ id: newer.id }));

    expect(results).toMatchObject([{ status: 'superseded', current: { data: HEAVY_ENTRY } }]);
  });

  it('keeps the later of two versions in one batch', async () => {
    const member = await server.createUser();
    const older = buildMutation();

    await uploadMutations(
      member,
      older,
      buildMutation({ id: older.id, updatedAt: LATER_TIME, data: HEAVY_ENTRY }),
    );

    expect((await downloadChanges(member)).records).toMatchObject([{ data: HEAVY_ENTRY }]);
  });

  it('clamps a future updatedAt to the server time', async () => {
    const { results } = await uploadMutations(
      await server.createUser(),
      buildMutation({ updatedAt: '2028-03-22T09:00:00.000Z' }),
    );

    expect(results[0].current.updatedAt).toBe(TEST_START_TIME);
  });

  it('answers a retry with the first result and does not apply it over a later edit', async () => {
    const member = await server.createUser();
    const retried = buildMutation({ updatedAt: '2028-03-22T09:00:00.000Z' });
    await uploadMutations(member, retried);
    server.clock.advanceBy(HOUR_MS);
    await uploadMutations(
      member,
      buildMutation({ id: retried.id, updatedAt: '2027-03-22T09:30:00.000Z', data: HEAVY_ENTRY }),
    );

    const { results } = await uploadMutations(member, retried);

    expect(results).toMatchObject([{ status: 'applied', current: { data: HEAVY_ENTRY } }]);
  });

  it('stores a deletion as a tombstone without content', async () => {
    const member = await server.createUser();
    const created = buildMutation();
    await uploadMutations(member, created);

    await uploadMutations(
      member,
      buildMutation({ id: created.id, updatedAt: LATER_TIME, data: null }),
    );

    expect((await downloadChanges(member)).records).toEqual([
      { type: 'cycleEntry', id: created.id, updatedAt: LATER_TIME, data: null },
    ]);
  });

  it('keeps a symptom that this version does not know', async () => {
    const member = await server.createUser();

    await uploadMutations(
      member,
      buildMutation({ data: { ...CYCLE_ENTRY, symptoms: ['futureSymptom'] } }),
    );

    expect((await downloadChanges(member)).records[0].data.symptoms).toEqual(['futureSymptom']);
  });

  it('gives simultaneous uploads distinct revisions', async () => {
    const member = await server.createUser();

    const uploads = await Promise.all(
      Array.from({ length: 8 }, () => uploadMutations(member, buildMutation())),
    );

    expect(uploads.map((upload) => upload.cursor).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it("does not overwrite another user's record with the same id", async () => {
    const owner = await server.createUser();
    const mutation = buildMutation();
    await uploadMutations(owner, mutation);

    await uploadMutations(await server.createUser(), {
      ...mutation,
      updatedAt: LATER_TIME,
      data: null,
    });

    expect((await downloadChanges(owner)).records).toMatchObject([{ data: CYCLE_ENTRY }]);
  });

  it('refuses a batch of more than 50 records', async () => {
    const body = await uploadMutations(
      await server.createUser(),
      ...Array.from({ length: 51 }, () => buildMutation()),
    );

    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'mutations' });
  });
});

describe('GET /records', () => {
  it('returns only the changes after the cursor', async () => {
    const member = await server.createUser();
    const { cursor } = await uploadMutations(member, buildMutation());
    const second = buildMutation();
    await uploadMutations(member, second);

    expect((await downloadChanges(member, cursor)).records).toMatchObject([{ id: second.id }]);
  });

  it('splits a long history into pages', async () => {
    const member = await server.createUser();
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
      await uploadMutations(member, ...Array.from({ length: 50 }, () => buildMutation()));
    }

    const firstPage = await downloadChanges(member);
    const secondPage = await downloadChanges(member, firstPage.cursor);

    expect([firstPage, secondPage].map((page) => [page.records.length, page.hasMore])).toEqual([
      [200, true],
      [50, false],
    ]);
  });

  it("returns none of another user's records", async () => {
    await uploadMutations(await server.createUser(), buildMutation());
    const member = await server.createUser();
    const own = buildMutation();
    await uploadMutations(member, own);

    expect((await downloadChanges(member)).records).toMatchObject([{ id: own.id }]);
  });
});
