import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { findGuideWeek } from './weeklyGuide';

const WEEKS = Array.from({ length: 39 }, (_, index) => index + 4);

it('compares each week from 4 to 42 with a food', () => {
  expect(WEEKS.filter((week) => !findGuideWeek(week))).toEqual([]);
});

it.each([
  ['fr', fr],
  ['en', en],
])('has three distinct texts for each week in %s', (_language, locale) => {
  const texts = WEEKS.flatMap((week) => Object.values(locale.pregnancy.weeks[`week${week}`]));

  expect(new Set(texts).size).toBe(WEEKS.length * 3);
});
