import { expect, it } from 'vitest';

import { buildCardSummary } from './cardSummary.ts';

const ACTIVE = {
  id: 'a',
  status: 'active',
  lmpDate: '2026-10-02',
  dueDate: '2027-07-09',
  bloodGroup: 'O+',
};
const ENDED = {
  id: 'b',
  status: 'ended',
  lmpDate: '2024-01-01',
  dueDate: '2024-10-07',
  bloodGroup: 'A-',
};
const DONE_VISIT = { kind: 'prenatal', dateTime: '2027-02-19T09:00:00.000Z', done: true };

it('is empty without records', () => {
  expect(buildCardSummary([], [])).toEqual({ bloodGroup: null, dueDate: null, lastVisitAt: null });
});

it('describes the active pregnancy', () => {
  expect(buildCardSummary([ACTIVE, ENDED], [])).toMatchObject({
    bloodGroup: 'O+',
    dueDate: '2027-07-09',
  });
});

it('has no due date after the pregnancy ends', () => {
  expect(buildCardSummary([ENDED], []).dueDate).toBeNull();
});

it('keeps the blood group of the latest ended pregnancy', () => {
  expect(buildCardSummary([{ ...ACTIVE, status: 'ended' }, ENDED], []).bloodGroup).toBe('O+');
});

it('does not restore an earlier blood group that she cleared', () => {
  expect(buildCardSummary([{ ...ACTIVE, bloodGroup: null }, ENDED], []).bloodGroup).toBeNull();
});

it('ignores the blood group of a merged duplicate', () => {
  const duplicate = { ...ACTIVE, status: 'ended', mergedIntoId: ENDED.id };

  expect(buildCardSummary([ENDED, duplicate], []).bloodGroup).toBe('A-');
});

it.each([
  ['a planned visit', { dateTime: '2027-03-01T09:00:00Z', done: false }],
  ["a child's vaccination", { dateTime: '2027-03-01T09:00:00Z', kind: 'vaccination' }],
  ['an earlier visit with another UTC offset', { dateTime: '2027-02-19T09:30:00+01:00' }],
])('does not count %s as the last visit', (_name, fields) => {
  const visits = [DONE_VISIT, { ...DONE_VISIT, ...fields }];

  expect(buildCardSummary([], visits).lastVisitAt).toBe(DONE_VISIT.dateTime);
});

it.each(['B+', null])(
  "prefers the health profile's blood group %s to the pregnancy's",
  (bloodGroup) => {
    expect(buildCardSummary([ACTIVE], [], { bloodGroup }).bloodGroup).toBe(bloodGroup);
  },
);
