import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { CARD_CODE, createCardFactories, OTHER_CARD_CODE } from '../../../test/cardFactories.ts';
import { buildMutation, uploadMutations } from '../../../test/recordFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { SINGLETON_RECORD_ID } from '../../shared/records.ts';
import { LOOKUPS_PER_PROFESSIONAL } from './routes.ts';

const server = setUpTestServer();
const { createProfessional, createSharedCard, lookUpCard, replaceCode, shareCard, uploadCard } =
  createCardFactories(server);

const PREGNANCY = {
  lmpDate: '2026-10-02',
  dueDate: '2027-07-09',
  status: 'active',
  endedReason: null,
  endedDate: null,
  bloodGroup: 'O+',
};

const VISIT = {
  kind: 'prenatal',
  pregnancyId: randomUUID(),
  contactNumber: 2,
  dateTime: '2027-02-19T09:00:00.000Z',
  place: 'CMS de Bè',
  done: true,
  note: 'Private note',
};

describe('summary', () => {
  it('contains the blood group, due date and last visit, and nothing else', async () => {
    const { member, professional } = await createSharedCard();
    await uploadMutations(
      member,
      buildMutation({ type: 'pregnancy', data: PREGNANCY }),
      buildMutation({ type: 'visit', data: VISIT }),
    );

    expect((await lookUpCard(professional)).body).toEqual({
      bloodGroup: 'O+',
      dueDate: '2027-07-09',
      lastVisitAt: '2027-02-19T09:00:00.000Z',
    });
  });

  it('contains the blood group of a member without a pregnancy', async () => {
    const { member, professional } = await createSharedCard();
    await uploadMutations(
      member,
      buildMutation({ type: 'healthProfile', id: SINGLETON_RECORD_ID, data: { bloodGroup: 'B-' } }),
    );

    expect((await lookUpCard(professional)).body.bloodGroup).toBe('B-');
  });

  it("ignores another member's records", async () => {
    const { professional } = await createSharedCard();
    const mutation = buildMutation({ type: 'pregnancy', data: PREGNANCY });
    await uploadMutations(await server.createUser(), mutation);

    expect((await lookUpCard(professional)).body.dueDate).toBeNull();
  });

  it('ignores deleted records', async () => {
    const { member, professional } = await createSharedCard();
    await uploadMutations(member, buildMutation({ type: 'pregnancy', data: null }));

    expect((await lookUpCard(professional)).body.dueDate).toBeNull();
  });
});

describe('share window', () => {
  it.each([
    ['2027-03-22T09:29:59.999Z', 200],
    ['2027-03-22T09:30:00.000Z', 404],
  ])('answers a lookup at %s with status %i', async (time, expectedStatus) => {
    const { professional } = await createSharedCard();

    server.clock.setTime(time);

    expect((await lookUpCard(professional)).status).toBe(expectedStatus);
  });

  it('ends when she stops it', async () => {
    const { member, professional } = await createSharedCard();

    await member.client.delete('/me/card-share');

    expect((await lookUpCard(professional)).status).toBe(404);
  });

  it('ends when she requests deletion', async () => {
    const { member, professional } = await createSharedCard();

    await member.client.post('/me/deletion').send({});

    expect((await lookUpCard(professional)).status).toBe(404);
  });

  it.each([
    ['old', CARD_CODE],
    ['new', OTHER_CARD_CODE],
  ])('does not cover the %s code after a replacement', async (_name, cardCode) => {
    const { member, professional } = await createSharedCard();

    await replaceCode(member);

    expect((await lookUpCard(professional, cardCode)).status).toBe(404);
  });

  it('covers the new code once she shares again', async () => {
    const { member, professional } = await createSharedCard();
    await replaceCode(member);

    await shareCard(member, OTHER_CARD_CODE);

    expect((await lookUpCard(professional, OTHER_CARD_CODE)).status).toBe(200);
  });
});

describe('caller', () => {
  it('is refused without a token', async () => {
    const request = server.createClient().post('/card-lookups').send({ cardCode: CARD_CODE });

    expect((await request).status).toBe(401);
  });

  it('is refused as a member', async () => {
    await createSharedCard();

    expect((await lookUpCard(await server.createUser())).status).toBe(403);
  });

  it.each([
    ['unverified', { verified: false }],
    ['suspended', { verified: false, suspendedAt: new Date('2027-03-01') }],
  ])('is refused while %s', async (_status, fields) => {
    await createSharedCard();

    const response = await lookUpCard(await createProfessional(fields));

    expect(response.body.error.code).toBe('professional_not_verified');
  });

  it('is refused past the rate limit, even with a shared code', async () => {
    const { professional } = await createSharedCard();
    for (let index = 0; index < LOOKUPS_PER_PROFESSIONAL.maxCount; index += 1) {
      await lookUpCard(professional, OTHER_CARD_CODE).expect(404);
    }

    expect((await lookUpCard(professional)).status).toBe(429);
  });
});

it('gives the same answer for an unshared code and an unknown code', async () => {
  await uploadCard(await server.createUser());
  const professional = await createProfessional();

  const unshared = await lookUpCard(professional, CARD_CODE).expect(404);
  const unknown = await lookUpCard(professional, OTHER_CARD_CODE).expect(404);

  expect(unshared.text).toBe(unknown.text);
});

it.each(['', 'K7MP', 'K7MP4XTA9HR\0', 42, null])('rejects the cardCode %j', async (cardCode) => {
  expect((await lookUpCard(await createProfessional(), cardCode)).status).toBe(400);
});

it('keeps the code out of the log', async () => {
  const { professional } = await createSharedCard();

  await lookUpCard(professional);

  expect(server.logLines.join('')).not.toContain(CARD_CODE);
});
