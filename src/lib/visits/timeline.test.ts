import { buildSnapshot } from '@test/factories';
import { buildPregnancy, buildVisit } from '@test/pregnancyFactories';

import { addDays } from '../dates';
import { getPrenatalPlan } from '../pregnancy/getPrenatalPlan';
import { buildTimeline, findNextVisit, selectSummaryEntries } from './timeline';
import { createVisitDraft, validateVisitDraft } from './visitDraft';

const pregnancy = buildPregnancy();

function getWeekDate(week) {
  return addDays(pregnancy.lmpDate, week * 7);
}

function buildPlan(visits = []) {
  const visit = visits.map(({ week, ...fields }) =>
    buildVisit({
      pregnancyId: pregnancy.id,
      dateTime: `${getWeekDate(week)}T09:00:00Z`,
      ...fields,
    }),
  );
  return getPrenatalPlan(buildSnapshot({ pregnancy: [pregnancy], visit }), pregnancy);
}

describe('buildTimeline', () => {
  it('dates the eight contacts from the LMP', () => {
    const entries = buildTimeline(buildPlan(), getWeekDate(6));

    expect(entries.map(({ date }) => date)).toEqual(
      [12, 20, 26, 30, 34, 36, 38, 40].map(getWeekDate),
    );
  });

  it.each([
    [6, ['due', 'upcoming', 'upcoming', 'upcoming']],
    [20, ['elapsed', 'due', 'upcoming', 'upcoming']],
    [28, ['elapsed', 'elapsed', 'due', 'upcoming']],
  ])('has one due contact for a start at week %i', (week, expectedStatuses) => {
    const entries = buildTimeline(buildPlan(), getWeekDate(week));

    expect(entries.slice(0, 4).map(({ status }) => status)).toEqual(expectedStatuses);
  });

  it.each([
    ['planned', { week: 10 }],
    ['unconfirmed', { week: 9 }],
    ['done', { week: 9, done: true }],
  ])('gives the status %s to the visit %j in week 10', (expectedStatus, visit) => {
    const [entry] = buildTimeline(buildPlan([{ contactNumber: 1, ...visit }]), getWeekDate(10));

    expect(entry.status).toBe(expectedStatus);
  });

  it('stops asking for a contact once a later one is done', () => {
    const entries = buildTimeline(
      buildPlan([{ contactNumber: 3, week: 25, done: true }]),
      getWeekDate(25),
    );

    expect(entries[1].status).toBe('elapsed');
  });

  it('inserts an additional visit by date', () => {
    const entries = buildTimeline(buildPlan([{ week: 22 }]), getWeekDate(21));

    expect(entries.findIndex(({ contact }) => !contact)).toBe(2);
  });

  it('shows both visits when two devices recorded the same contact', () => {
    const plan = buildPlan([
      { contactNumber: 2, week: 20 },
      { contactNumber: 2, week: 21, done: true },
    ]);

    expect(buildTimeline(plan, getWeekDate(22)).filter(({ visit }) => visit)).toHaveLength(2);
  });
});

it('summarizes the latest past visit and the next two', () => {
  const plan = buildPlan([
    { contactNumber: 1, week: 11, done: true },
    { contactNumber: 2, week: 20, done: true },
  ]);

  const entries = selectSummaryEntries(buildTimeline(plan, getWeekDate(24)));

  expect(entries.map(({ contact }) => contact.number)).toEqual([2, 3, 4]);
});

it('finds a due contact before a visit planned for later', () => {
  const nextVisit = findNextVisit([buildPlan([{ contactNumber: 4, week: 30 }])], getWeekDate(28));

  expect(nextVisit.entry.contact.number).toBe(3);
});

describe('a visit draft', () => {
  it("takes the previous visit's place", () => {
    const plan = buildPlan([{ week: 11, place: 'CHR de Kara' }]);

    expect(createVisitDraft(plan, undefined, getWeekDate(20)).place).toBe('CHR de Kara');
  });

  it.each([
    [-1, false, 'beforeStart'],
    [20, true, null],
    [21, true, 'doneInFuture'],
    [44, false, null],
    [45, false, 'tooFar'],
  ])('for week %i with done=%s validates as %s in week 20', (week, done, expectedError) => {
    expect(
      validateVisitDraft({ date: getWeekDate(week), done }, buildPlan(), getWeekDate(20)),
    ).toBe(expectedError);
  });
});
