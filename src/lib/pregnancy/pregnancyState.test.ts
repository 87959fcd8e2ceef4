import { buildEndedPregnancy, buildPregnancy } from '@test/pregnancyFactories';

import {
  findActivePregnancy,
  getGestationalAge,
  hasRecentLoss,
  listMergedPregnancyIds,
} from './pregnancyState';

describe('getGestationalAge', () => {
  it.each([
    ['completed weeks plus days', '2026-10-02', '2027-03-22', { weeks: 24, days: 3 }],
    ['a leap day', '2028-02-01', '2028-03-01', { weeks: 4, days: 1 }],
    ['zero before the LMP', '2027-03-22', '2027-03-01', { weeks: 0, days: 0 }],
  ])('counts %s', (_description, lmpDate, today, expectedAge) => {
    expect(getGestationalAge(lmpDate, today)).toEqual(expectedAge);
  });
});

describe('findActivePregnancy', () => {
  it('ignores an ended pregnancy', () => {
    expect(findActivePregnancy([buildEndedPregnancy('birth')])).toBeUndefined();
  });

  it('selects the same one of two with equal dates, in either order', () => {
    const [first, second] = [buildPregnancy(), buildPregnancy()];

    expect(findActivePregnancy([first, second])).toBe(findActivePregnancy([second, first]));
  });
});

describe('hasRecentLoss', () => {
  const loss = buildEndedPregnancy('loss', { lmpDate: '2025-01-01', endedDate: '2025-03-01' });

  it.each([
    ['a loss alone', [loss], true],
    [
      'a loss and its merged duplicate',
      [loss, buildEndedPregnancy('other', { endedDate: null, mergedIntoId: loss.id })],
      true,
    ],
    ['a loss followed by an active pregnancy', [loss, buildPregnancy()], false],
    ['a loss followed by a birth', [buildEndedPregnancy('birth'), loss], false],
    ['no pregnancy', [], false],
  ])('evaluates %s', (_description, pregnancies, expectedResult) => {
    expect(hasRecentLoss(pregnancies)).toBe(expectedResult);
  });
});

it('follows a chain of merged duplicates', () => {
  const pregnancies = [
    buildPregnancy({ id: 'first', mergedIntoId: 'second' }),
    buildPregnancy({ id: 'second', mergedIntoId: 'third' }),
    buildPregnancy({ id: 'third' }),
  ];

  expect(listMergedPregnancyIds(pregnancies, 'third')).toEqual(['third', 'second', 'first']);
});
