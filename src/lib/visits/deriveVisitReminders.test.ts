import { buildSnapshot } from '@test/factories';
import {
  buildChild,
  buildEndedPregnancy,
  buildPregnancy,
  buildTwins,
  buildVisit,
} from '@test/pregnancyFactories';

import { deriveVisitReminders } from './deriveVisitReminders';

function listFireTimes(entitiesByType) {
  const sources = { records: buildSnapshot(entitiesByType), now: new Date('2027-03-22T09:00:00Z') };
  return deriveVisitReminders(sources).map(({ fireAt }) => fireAt.toISOString().slice(0, 16));
}

describe('a prenatal visit', () => {
  function listVisitFireTimes(pregnancy, fields = {}) {
    return listFireTimes({
      pregnancy: [pregnancy],
      visit: [buildVisit({ pregnancyId: pregnancy.id, ...fields })],
    });
  }

  it('has reminders 24 h and 2 h before', () => {
    expect(listVisitFireTimes(buildPregnancy())).toEqual(['2027-04-01T09:00', '2027-04-02T07:00']);
  });

  it('has none once it is done', () => {
    expect(listVisitFireTimes(buildPregnancy(), { done: true })).toEqual([]);
  });

  it.each(['birth', 'loss', 'other'])('has none after the pregnancy ended by %s', (reason) => {
    expect(listVisitFireTimes(buildEndedPregnancy(reason))).toEqual([]);
  });
});

describe('the last vaccination in Benin, suggested for 1 April', () => {
  const birth = { birthDate: '2026-07-01', country: 'BJ' };
  const child = buildChild(birth);

  function listUpcomingFireTimes(entitiesByType) {
    return listFireTimes(entitiesByType).filter((time) => time > '2027-03-22');
  }

  function buildVaccination({ id }, fields) {
    return buildVisit({ kind: 'vaccination', childId: id, contactNumber: 5, ...fields });
  }

  it('has reminders the day before, on the day and a week later', () => {
    expect(listUpcomingFireTimes({ child: [child] })).toEqual([
      '2027-03-31T08:00',
      '2027-04-01T08:00',
      '2027-04-08T08:00',
    ]);
  });

  it('follows the date that she enters instead', () => {
    const visit = buildVaccination(child, { dateTime: '2027-04-06T10:00:00Z' });

    expect(listUpcomingFireTimes({ child: [child], visit: [visit] })).toEqual([
      '2027-04-05T10:00',
      '2027-04-06T08:00',
    ]);
  });

  it('has no reminder once it is done', () => {
    expect(
      listUpcomingFireTimes({ child: [child], visit: [buildVaccination(child, { done: true })] }),
    ).toEqual([]);
  });

  it('has one set of reminders for twins', () => {
    expect(listUpcomingFireTimes({ child: buildTwins(birth) })).toHaveLength(3);
  });

  it('keeps its reminders while one twin has not been', () => {
    const twins = buildTwins(birth);

    expect(
      listUpcomingFireTimes({ child: twins, visit: [buildVaccination(twins[0], { done: true })] }),
    ).toHaveLength(3);
  });
});

it('reminds her of the postnatal contacts that follow the day of birth', () => {
  const fireTimes = listFireTimes({ child: [buildChild({ birthDate: '2027-03-22' })] });

  expect(fireTimes.filter((time) => time < '2027-04')).toEqual([
    '2027-03-23T08:00',
    '2027-03-24T08:00',
    '2027-03-28T08:00',
    '2027-03-29T08:00',
  ]);
});
