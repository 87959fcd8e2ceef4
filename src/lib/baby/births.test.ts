import { buildSnapshot } from '@test/factories';
import {
  buildChild,
  buildEndedPregnancy,
  buildPregnancy,
  buildTwins,
  buildVisit,
} from '@test/pregnancyFactories';

import { listEntities, putRecords } from '../sync/records';
import { planBirthSaving, validateBirthDate } from './birthEntry';
import { findFeaturedBirth, listBirths } from './births';
import { planChildDeletion, resizeBabyDrafts } from './childChanges';

const TODAY = '2027-03-22';

describe('findFeaturedBirth', () => {
  it.each([
    ['a child under two', '2025-03-23', [], true],
    ['a child of two', '2025-03-22', [], false],
    ['a child born before a loss', '2026-01-10', [buildEndedPregnancy('loss')], false],
    ['a twin who survived a loss', '2027-03-19', [buildEndedPregnancy('loss')], true],
  ])('evaluates %s', (_description, birthDate, pregnancy, isExpected) => {
    const records = buildSnapshot({ pregnancy, child: [buildChild({ birthDate })] });

    expect(findFeaturedBirth(records, TODAY) !== undefined).toBe(isExpected);
  });
});

describe('validateBirthDate', () => {
  const pregnancy = buildEndedPregnancy('birth');
  const olderChild = buildChild({ birthDate: '2021-01-01' });
  const records = buildSnapshot({ pregnancy: [pregnancy], child: [olderChild] });

  it.each([
    ['a future date', 'new', '2027-03-23', 'future'],
    ['a child of exactly five', 'new', '2022-03-22', null],
    ['an older child', 'new', '2022-03-21', 'tooOld'],
    ['a stored child who grew past five', olderChild.birthId, '2021-01-01', null],
    ['a date before its own pregnancy', pregnancy.id, '2026-10-01', 'beforePregnancy'],
  ])('validates %s', (_description, birthId, birthDate, expectedError) => {
    expect(validateBirthDate(records, { birthId, birthDate }, TODAY)).toBe(expectedError);
  });
});

describe('planBirthSaving', () => {
  function saveBirth(pregnancy, birthId, birthDate) {
    const records = buildSnapshot({ pregnancy: [pregnancy] });
    const details = { birthDate, country: 'TG', babies: resizeBabyDrafts([], 1) };
    return listEntities(
      putRecords(records, planBirthSaving(records, birthId, details)),
      'pregnancy',
    )[0];
  }

  it('ends the active pregnancy that the birth falls within', () => {
    expect(saveBirth(buildPregnancy(), 'new', TODAY)).toMatchObject({
      status: 'ended',
      endedReason: 'birth',
      endedDate: TODAY,
    });
  });

  it('leaves the pregnancy active when she adds an older child', () => {
    expect(saveBirth(buildPregnancy(), 'new', '2025-06-01').status).toBe('active');
  });

  it('moves the end of the pregnancy with a corrected birth date', () => {
    const pregnancy = buildEndedPregnancy('birth');

    expect(saveBirth(pregnancy, pregnancy.id, '2027-03-18').endedDate).toBe('2027-03-18');
  });
});

describe('planChildDeletion', () => {
  const twins = buildTwins();
  const postnatalVisit = buildVisit({ kind: 'postnatal', birthId: twins[0].birthId });
  const vaccinations = twins.map(({ id }) => buildVisit({ kind: 'vaccination', childId: id }));
  const records = buildSnapshot({ child: twins, visit: [postnatalVisit, ...vaccinations] });
  const [birth] = listBirths(records);

  it("keeps the other twin's visits and the mother's", () => {
    const changes = planChildDeletion(records, birth, [birth.children[0]]);

    expect(listEntities(putRecords(records, changes), 'visit')).toEqual([
      postnatalVisit,
      vaccinations[1],
    ]);
  });

  it('leaves no visit behind with the last child', () => {
    const changes = planChildDeletion(records, birth, birth.children);

    expect(listEntities(putRecords(records, changes), 'visit')).toEqual([]);
  });
});

it('numbers an added twin after the remaining one', () => {
  const babies = resizeBabyDrafts([{ birthOrder: 2, name: 'Akoélé' }], 2);

  expect(babies.map(({ birthOrder }) => birthOrder)).toEqual([2, 3]);
});
