import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildMutation, uploadMutations } from '../../../../test/recordFactories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = setUpTestServer();
const OWNER_ID = randomUUID();
const OLD_PREGNANCY = {
  lmpDate: '2026-01-01',
  dueDate: '2026-10-08',
  status: 'active',
  endedReason: null,
  endedDate: null,
  bloodGroup: 'O+',
};
const VISIT = {
  contactNumber: 1,
  dateTime: '2027-04-02T09:00:00.000Z',
  place: '',
  done: false,
  note: null,
};
const VACCINATION = { ...VISIT, kind: 'vaccination', childId: OWNER_ID };
const CHILD = {
  birthId: OWNER_ID,
  birthOrder: 1,
  birthDate: '2027-03-19',
  country: 'TG',
  name: 'Akoélé',
};

async function uploadRecord(member, type, data) {
  const { results } = await uploadMutations(member, buildMutation({ type, data }));
  return results[0].status;
}

it.each([
  ['a pregnancy older than 44 weeks', 'pregnancy', OLD_PREGNANCY],
  ['a prenatal visit', 'visit', { ...VISIT, kind: 'prenatal', pregnancyId: OWNER_ID }],
  ['a postnatal visit', 'visit', { ...VISIT, kind: 'postnatal', birthId: OWNER_ID }],
  ['a vaccination', 'visit', VACCINATION],
  ['a child', 'child', CHILD],
])('applies %s', async (_description, type, data) => {
  expect(await uploadRecord(await server.createUser(), type, data)).toBe('applied');
});

it.each([
  ['an unknown blood group', 'pregnancy', { ...OLD_PREGNANCY, bloodGroup: 'C+' }],
  ['a visit without the owner of its kind', 'visit', { ...VACCINATION, kind: 'prenatal' }],
  ['a note of 501 characters', 'visit', { ...VACCINATION, note: 'a'.repeat(501) }],
  ['29 February of a common year', 'child', { ...CHILD, birthDate: '2027-02-29' }],
])('rejects %s', async (_description, type, data) => {
  expect(await uploadRecord(await server.createUser(), type, data)).toBe('rejected');
});

it('applies a second active pregnancy, so that the member can choose', async () => {
  const member = await server.createUser();
  await uploadRecord(member, 'pregnancy', OLD_PREGNANCY);

  expect(await uploadRecord(member, 'pregnancy', OLD_PREGNANCY)).toBe('applied');
});

it('includes a child in the data export', async () => {
  const member = await server.createUser();
  await uploadRecord(member, 'child', CHILD);

  const { body } = await member.client.get('/me/export');

  expect(body.records).toMatchObject([{ type: 'child', data: CHILD }]);
});
