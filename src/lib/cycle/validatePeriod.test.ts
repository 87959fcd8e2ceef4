import { validatePeriod } from './validatePeriod';

const TODAY = '2027-03-22';
const OTHER_PERIODS = [{ startDate: '2027-02-01', endDate: '2027-02-05' }];

it.each([
  ['2027-03-23', null, 'startDate', 'futureStart'],
  ['2027-03-10', '2027-03-09', 'endDate', 'endBeforeStart'],
  ['2027-03-01', '2027-03-21', 'endDate', 'tooLong'],
  ['2027-02-05', null, 'startDate', 'overlap'],
  ['2027-01-28', '2027-02-01', 'endDate', 'overlap'],
])('rejects %s to %s on %s with %s', (startDate, endDate, field, code) => {
  expect(validatePeriod({ startDate, endDate }, OTHER_PERIODS, TODAY)).toEqual({ field, code });
});

it.each([
  ['2027-03-22', null],
  ['2027-03-22', '2027-03-26'],
  ['2027-03-01', '2027-03-20'],
  ['2027-02-06', '2027-02-06'],
])('accepts %s to %s', (startDate, endDate) => {
  expect(validatePeriod({ startDate, endDate }, OTHER_PERIODS, TODAY)).toBeNull();
});
