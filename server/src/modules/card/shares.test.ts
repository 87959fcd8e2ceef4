import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { CARD_CODE, createCardFactories, OTHER_CARD_CODE } from '../../../test/cardFactories.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/testServer.ts';
import { users } from '../account/tables.ts';
import { exportCard } from './export.ts';
import { SHARES_PER_MEMBER } from './routes.ts';
import { MAX_LISTED_ACCESS_COUNT } from './shares.ts';
import { cardAccesses } from './tables.ts';

const server = setUpTestServer();
const { createProfessional, createSharedCard, getSharing, lookUpCard, replaceCode, shareCard } =
  createCardFactories(server);

async function insertAccesses(memberId, rowCount) {
  const now = server.clock.now();
  const row = { memberId, specialty: 'doctor', shareExpiresAt: now, accessedAt: now };
  await server.db.insert(cardAccesses).values(Array(rowCount).fill(row));
}

describe('sharing', () => {
  it('lasts 30 minutes', async () => {
    const { member } = await createSharedCard();

    expect((await getSharing(member)).sharedUntil).toBe('2027-03-22T09:30:00.000Z');
  });

  it('is reported as ended after a replacement', async () => {
    const { member } = await createSharedCard();

    await replaceCode(member);

    expect((await getSharing(member)).sharedUntil).toBeNull();
  });

  it('is refused for a code that is not her current one', async () => {
    const { member } = await createSharedCard();

    expect((await shareCard(member, OTHER_CARD_CODE)).body.error.code).toBe('card_code_outdated');
  });

  it('is not ended by another member', async () => {
    const { member } = await createSharedCard();
    const otherMember = await server.createUser();

    await otherMember.client.delete('/me/card-share');

    expect((await getSharing(member)).sharedUntil).not.toBeNull();
  });

  it('is refused past the rate limit', async () => {
    const member = await server.createUser();
    for (let index = 0; index < SHARES_PER_MEMBER.maxCount; index += 1) {
      await shareCard(member);
    }

    expect((await shareCard(member)).status).toBe(429);
  });
});

describe('access list', () => {
  it('names each professional who looked, newest first', async () => {
    const { member, professional } = await createSharedCard();
    await lookUpCard(professional);
    server.clock.setTime('2027-03-22T09:05:00.000Z');
    await lookUpCard(await createProfessional({ displayName: 'Dr Koffi', specialty: 'doctor' }));

    expect((await getSharing(member)).accesses).toMatchObject([
      { professionalName: 'Dr Koffi', specialty: 'doctor', accessedAt: '2027-03-22T09:05:00.000Z' },
      { professionalName: 'Akossiwa Mensah', specialty: 'midwife', accessedAt: TEST_START_TIME },
    ]);
  });

  it('has one entry for repeated lookups in one window', async () => {
    const { member, professional } = await createSharedCard();

    await Promise.all([lookUpCard(professional), lookUpCard(professional)]);

    expect((await getSharing(member)).accesses).toHaveLength(1);
  });

  it('has another entry for a later window', async () => {
    const { member, professional } = await createSharedCard();
    await lookUpCard(professional);
    server.clock.setTime('2027-03-23T09:00:00.000Z');
    await shareCard(member);

    await lookUpCard(professional);

    expect((await getSharing(member)).accesses).toHaveLength(2);
  });

  it("omits the lookups of another member's card", async () => {
    const { professional } = await createSharedCard();

    await lookUpCard(professional);

    expect((await getSharing(await server.createUser())).accesses).toEqual([]);
  });

  it("keeps the entry, without the name, after the professional's account is purged", async () => {
    const { member, professional } = await createSharedCard();
    await lookUpCard(professional);

    await server.db.delete(users).where(eq(users.id, professional.id));

    expect((await getSharing(member)).accesses).toMatchObject([{ professionalName: null }]);
  });

  it('is bounded', async () => {
    const member = await server.createUser();

    await insertAccesses(member.id, MAX_LISTED_ACCESS_COUNT + 1);

    expect((await getSharing(member)).accesses).toHaveLength(MAX_LISTED_ACCESS_COUNT);
  });
});

describe('export', () => {
  it('includes replaced codes', async () => {
    const { member } = await createSharedCard();

    await replaceCode(member);

    const { codes } = await exportCard(server.db, member.id);
    expect(new Set(codes)).toEqual(new Set([CARD_CODE, OTHER_CARD_CODE]));
  });

  it('includes every access', async () => {
    const member = await server.createUser();

    await insertAccesses(member.id, MAX_LISTED_ACCESS_COUNT + 1);

    const { accesses } = await exportCard(server.db, member.id);
    expect(accesses).toHaveLength(MAX_LISTED_ACCESS_COUNT + 1);
  });
});
