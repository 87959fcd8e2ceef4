import { buildSnapshot } from '@test/factories';
import {
  buildChild,
  buildEndedPregnancy,
  buildPregnancy,
  buildVisit,
} from '@test/pregnancyFactories';

import { resizeBabyDrafts } from '../baby/childChanges';
import { listEntities, putRecords } from '../sync/records';
import { getPrenatalPlan } from './getPrenatalPlan';
import {
  planConflictResolution,
  planPregnancyDeletion,
  planPregnancyEnding,
  planPregnancyReopening,
} from './pregnancyChanges';
import { listActivePregnancies } from './pregnancyState';

const ENDING = { endedDate: '2027-03-20', country: 'TG', babies: resizeBabyDrafts([], 2) };

function listActive(records) {
  return listActivePregnancies(listEntities(records, 'pregnancy'));
}

describe('two active pregnancies', () => {
  const selected = buildPregnancy();
  const duplicate = buildPregnancy({ lmpDate: '2026-10-09', bloodGroup: 'O+' });
  const pregnancies = [selected, duplicate];
  const duplicateVisit = buildVisit({ pregnancyId: duplicate.id });
  const records = buildSnapshot({ pregnancy: pregnancies, visit: [duplicateVisit] });
  const resolvedRecords = putRecords(records, planConflictResolution(selected, pregnancies));

  it('share their visits before she answers', () => {
    expect(getPrenatalPlan(records, selected).visits).toEqual([duplicateVisit]);
  });

  it('leave only the selected one active after she answers', () => {
    expect(listActive(resolvedRecords)).toMatchObject([{ id: selected.id }]);
  });

  it("keep the duplicate's record", () => {
    expect(listEntities(resolvedRecords, 'pregnancy')).toHaveLength(2);
  });

  it("keep the duplicate's visits", () => {
    expect(getPrenatalPlan(resolvedRecords, selected).visits).toEqual([duplicateVisit]);
  });

  it('keep a blood group that only the duplicate has', () => {
    expect(listActive(resolvedRecords)).toMatchObject([{ bloodGroup: 'O+' }]);
  });

  it('follow the later answer when two devices answer differently', () => {
    const mergedRecords = putRecords(
      resolvedRecords,
      planConflictResolution(duplicate, pregnancies),
    );

    expect(listActive(mergedRecords)).toEqual([duplicate]);
  });

  it('both end when she ends one without answering', () => {
    const changes = planPregnancyEnding(records, selected, { ...ENDING, endedReason: 'loss' });

    expect(listActive(putRecords(records, changes))).toEqual([]);
  });

  it('are deleted together, with their visits, once merged', () => {
    expect(planPregnancyDeletion(resolvedRecords, selected.id).map(({ id }) => id)).toEqual([
      selected.id,
      duplicate.id,
      duplicateVisit.id,
    ]);
  });
});

describe('planPregnancyEnding', () => {
  const pregnancy = buildPregnancy();
  const records = buildSnapshot({ pregnancy: [pregnancy] });

  it.each([
    ['birth', 2],
    ['loss', 0],
    ['other', 0],
  ])('with reason %s creates %i children', (endedReason, expectedCount) => {
    const changes = planPregnancyEnding(records, pregnancy, { ...ENDING, endedReason });

    expect(listEntities(putRecords(records, changes), 'child')).toHaveLength(expectedCount);
  });

  it('creates the same children on two devices', () => {
    const ending = { ...ENDING, endedReason: 'birth' };

    expect(planPregnancyEnding(records, pregnancy, ending)).toEqual(
      planPregnancyEnding(records, pregnancy, ending),
    );
  });
});

it('deletes only the children of the reopened pregnancy', () => {
  const pregnancy = buildEndedPregnancy('birth');
  const olderChild = buildChild({ birthDate: '2025-01-10' });
  const records = buildSnapshot({
    pregnancy: [pregnancy],
    child: [olderChild, buildChild({ birthId: pregnancy.id })],
  });

  const changes = planPregnancyReopening(records, pregnancy);

  expect(listEntities(putRecords(records, changes), 'child')).toEqual([olderChild]);
});
