import { buildSnapshot } from '@test/factories';
import { buildChild, buildTwins } from '@test/pregnancyFactories';

import { listBirthPlans } from './babyPlans';
import { listBirths } from './births';

function listPlans(children) {
  const records = buildSnapshot({ child: children });
  return listBirthPlans(records, listBirths(records)[0]);
}

function listTargetDates(kind, childFields) {
  const plans = listPlans([buildChild({ birthDate: '2027-01-01', ...childFields })]);
  return plans
    .find(({ scope }) => scope.kind === kind)
    .contacts.map(({ targetDate }) => targetDate);
}

it('dates the four postnatal contacts from the birth', () => {
  expect(listTargetDates('postnatal')).toEqual([
    '2027-01-01',
    '2027-01-03',
    '2027-01-08',
    '2027-02-12',
  ]);
});

it.each([
  ['BJ', ['2027-01-01', '2027-02-12', '2027-03-12', '2027-04-09', '2027-10-01']],
  ['BF', ['2027-01-01', '2027-03-01', '2027-04-01', '2027-05-01', '2027-10-01', '2028-04-01']],
  ['CI', ['2027-01-01', '2027-02-12', '2027-03-12', '2027-04-09', '2027-10-01', '2028-04-01']],
  ['TG', ['2027-01-01', '2027-02-12', '2027-03-12', '2027-04-09', '2027-10-01', '2028-04-01']],
])('suggests the vaccination dates of %s', (country, expectedDates) => {
  expect(listTargetDates('vaccination', { country })).toEqual(expectedDates);
});

it('moves a target to the last day of a shorter month', () => {
  expect(listTargetDates('vaccination', { country: 'BF', birthDate: '2027-12-31' })[1]).toBe(
    '2028-02-29',
  );
});

it('gives twins one postnatal plan and a vaccination plan each', () => {
  expect(listPlans(buildTwins()).map(({ scope }) => scope.kind)).toEqual([
    'postnatal',
    'vaccination',
    'vaccination',
  ]);
});
