import { buildSnapshot } from '@test/factories';

import { deriveContraceptionReminders } from './deriveContraceptionReminders';

const PILL = { method: 'pill', startDate: '2026-06-01', renewalDate: null };
const PILL_SCHEDULE = {
  purpose: 'pill',
  startDate: '2026-06-01',
  time: '20:00',
  isReminderEnabled: true,
};
const SUPPLEMENT_SCHEDULE = {
  purpose: 'supplement',
  startDate: '2027-03-01',
  time: '07:30',
  isReminderEnabled: true,
};
const PREGNANCY = { status: 'active', lmpDate: '2027-01-01', endedDate: null };

function deriveFrom(entitiesByType) {
  return deriveContraceptionReminders({
    records: buildSnapshot(entitiesByType),
    now: new Date('2027-03-22T09:00:00Z'),
  });
}

it('repeats the pill reminder daily at her time', () => {
  const reminders = deriveFrom({ contraception: [PILL], dailySchedule: [PILL_SCHEDULE] });

  expect(reminders).toMatchObject([
    { repeatsDaily: true, fireAt: new Date('2027-03-22T20:00:00Z') },
  ]);
});

it('is next due tomorrow once today is marked', () => {
  const reminders = deriveFrom({
    contraception: [PILL],
    dailySchedule: [PILL_SCHEDULE],
    dailyIntake: [{ purpose: 'pill', date: '2027-03-22' }],
  });

  expect(reminders).toMatchObject([{ fireAt: new Date('2027-03-23T20:00:00Z') }]);
});

it('reminds of the supplement instead of the pill during a pregnancy', () => {
  const reminders = deriveFrom({
    pregnancy: [PREGNANCY],
    contraception: [PILL],
    dailySchedule: [PILL_SCHEDULE, SUPPLEMENT_SCHEDULE],
  });

  expect(reminders).toMatchObject([{ titleKey: 'contraception.daily.supplement.title' }]);
});

it('has neither daily reminder after the pregnancy ended', () => {
  const pregnancy = { ...PREGNANCY, status: 'ended', endedDate: '2027-03-20' };

  expect(
    deriveFrom({
      pregnancy: [pregnancy],
      contraception: [PILL],
      dailySchedule: [PILL_SCHEDULE, SUPPLEMENT_SCHEDULE],
    }),
  ).toEqual([]);
});

it('drops the pill reminder when she changes method', () => {
  expect(
    deriveFrom({ contraception: [{ ...PILL, method: 'condom' }], dailySchedule: [PILL_SCHEDULE] }),
  ).toEqual([]);
});

it('reminds of a renewal 7 days and 1 day before, at 08:00', () => {
  const reminders = deriveFrom({
    contraception: [{ ...PILL, method: 'injection', renewalDate: '2027-05-10' }],
  });

  expect(reminders.map(({ fireAt }) => fireAt.toISOString())).toEqual([
    '2027-05-03T08:00:00.000Z',
    '2027-05-09T08:00:00.000Z',
  ]);
});

describe('with tracking off', () => {
  const records = {
    preferences: [{ isTrackingEnabled: false }],
    dailySchedule: [PILL_SCHEDULE, SUPPLEMENT_SCHEDULE],
  };

  it('keeps the pill reminder', () => {
    expect(deriveFrom({ ...records, contraception: [PILL] })).toHaveLength(1);
  });

  it('has no supplement reminder', () => {
    expect(deriveFrom({ ...records, pregnancy: [PREGNANCY] })).toEqual([]);
  });
});
