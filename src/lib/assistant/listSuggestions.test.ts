import { buildPregnancy } from '@test/pregnancyFactories';

import { listSuggestions } from './listSuggestions';

const TODAY = '2027-03-22';

function buildEndedPregnancy(endedReason, endedDate = '2027-03-01') {
  return buildPregnancy({ status: 'ended', endedReason, endedDate });
}

it('suggests nothing about pregnancy to a member under 15', () => {
  expect(listSuggestions('<15', [], TODAY)).toEqual([
    'firstPeriod',
    'puberty',
    'periodPain',
    'consent',
  ]);
});

it('suggests nothing about pregnancy or babies after a loss', () => {
  expect(listSuggestions('25+', [buildEndedPregnancy('loss')], TODAY)).toEqual([
    'grief',
    'help',
    'contraception',
  ]);
});

it.each([
  ['an active pregnancy', buildPregnancy(), 'prenatalVisits'],
  ['a recent birth', buildEndedPregnancy('birth'), 'breastfeeding'],
  ['a birth a year ago', buildEndedPregnancy('birth', '2026-03-01'), 'contraception'],
])('fits %s', (_description, pregnancy, expected) => {
  expect(listSuggestions('25+', [pregnancy], TODAY)).toContain(expected);
});
