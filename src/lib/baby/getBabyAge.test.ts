import { getBabyAge } from './getBabyAge';

it.each([
  ['2027-03-22', '2027-03-21', 0, 'days', 0],
  ['2027-03-09', '2027-03-22', 13, 'days', 0],
  ['2027-03-08', '2027-03-22', 2, 'weeks', 0],
  ['2028-02-15', '2028-03-01', 2, 'weeks', 1],
  ['2026-11-22', '2027-03-22', 4, 'months', 0],
  ['2025-03-23', '2027-03-22', 23, 'months', 0],
  ['2024-02-29', '2026-02-28', 2, 'years', 0],
])(
  'gives a baby born on %s, on %s, the age of %i %s',
  (birthDate, today, count, unit, remainingDays) => {
    expect(getBabyAge(birthDate, today)).toEqual({ count, unit, remainingDays });
  },
);
