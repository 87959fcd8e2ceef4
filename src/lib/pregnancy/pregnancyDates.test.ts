import { addDays } from '../dates';
import {
  getDueDate,
  getLmpDate,
  getTrimester,
  getTrimesterProgress,
  validateEndedDate,
  validateLmpDate,
} from './pregnancyDates';

const TODAY = '2027-03-22';

describe.each([
  ['in a common year', '2026-01-01', '2026-10-08'],
  ['across a new year', '2018-03-29', '2019-01-03'],
  ['across a leap day', '2028-01-01', '2028-10-07'],
  ['from a leap day', '2028-02-29', '2028-12-05'],
  ['to a leap day', '2027-05-25', '2028-02-29'],
])('%s', (_description, lmpDate, dueDate) => {
  it('derives the due date from the LMP', () => {
    expect(getDueDate(lmpDate)).toBe(dueDate);
  });

  it('derives the LMP from the due date', () => {
    expect(getLmpDate(dueDate)).toBe(lmpDate);
  });
});

describe('validateLmpDate', () => {
  it.each([
    ['tomorrow', 1, 'future'],
    ['today', 0, null],
    ['exactly 44 weeks back', -308, null],
    ['44 weeks and one day back', -309, 'tooOld'],
  ])('for %s (offset %i) returns %s', (_description, offsetDays, expectedError) => {
    expect(validateLmpDate(addDays(TODAY, offsetDays), TODAY)).toBe(expectedError);
  });

  it.each([
    ['2026-05-18', '2027-03-22', null],
    ['2027-05-18', '2028-03-22', 'tooOld'],
  ])(
    'counts a leap day toward the 44 weeks: %s on %s returns %s',
    (lmpDate, today, expectedError) => {
      expect(validateLmpDate(lmpDate, today)).toBe(expectedError);
    },
  );
});

it.each([
  ['2027-03-23', 'future'],
  [TODAY, null],
  ['2026-10-01', 'beforeStart'],
])('validates the end date %s as %s', (endedDate, expectedError) => {
  expect(validateEndedDate(endedDate, '2026-10-02', TODAY)).toBe(expectedError);
});

it.each([
  [13, 'first'],
  [14, 'second'],
  [27, 'second'],
  [28, 'third'],
  [43, 'third'],
])('puts week %i in the %s trimester', (weeks, expectedTrimester) => {
  expect(getTrimester({ weeks, days: 6 })).toBe(expectedTrimester);
});

it('fills past trimesters and part of the current one', () => {
  expect(getTrimesterProgress({ weeks: 21, days: 0 })).toEqual([1, 0.5, 0]);
});
