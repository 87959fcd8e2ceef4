import { findBirth } from '../baby/births';
import { planChildDeletion, planChildWrites, type BirthDetails } from '../baby/childChanges';
import { listEntities, type RecordChange, type RecordSnapshot } from '../sync/records';
import { selectVisits } from '../visits/visit';
import {
  listActivePregnancies,
  listMergedPregnancyIds,
  type EndedPregnancy,
  type Pregnancy,
} from './pregnancyState';

/**
 * Merges the other active pregnancies into `selected`. They keep their records, and their visits show
 * under it. `selected` is written too, so that when two devices answer differently, the later
 * answer replaces the earlier one as a whole.
 */
export function planConflictResolution(
  selected: Pregnancy,
  activePregnancies: readonly Pregnancy[],
): RecordChange[] {
  const duplicates = activePregnancies.filter(({ id }) => id !== selected.id);
  const bloodGroup =
    [selected, ...duplicates].find((other) => other.bloodGroup)?.bloodGroup ?? null;
  return [
    { type: 'pregnancy', id: selected.id, data: { ...selected, bloodGroup } },
    ...duplicates.map((duplicate): RecordChange => ({
      type: 'pregnancy',
      id: duplicate.id,
      data: { ...duplicate, status: 'ended', endedReason: 'other', mergedIntoId: selected.id },
    })),
  ];
}

/** `country` and `babies` apply only when `endedReason` is `birth`. */
export type PregnancyEnding = Pick<EndedPregnancy, 'endedReason' | 'endedDate'> &
  Omit<BirthDetails, 'birthDate'>;

/** Also merges an unresolved duplicate, which would otherwise become the active pregnancy. */
export function planPregnancyEnding(
  records: RecordSnapshot,
  pregnancy: Pregnancy,
  { endedReason, endedDate, ...birth }: PregnancyEnding,
): RecordChange[] {
  const endedPregnancy: Pregnancy = { ...pregnancy, status: 'ended', endedReason, endedDate };
  const activePregnancies = listActivePregnancies(listEntities(records, 'pregnancy'));
  return [
    ...planConflictResolution(endedPregnancy, activePregnancies),
    ...(endedReason === 'birth'
      ? planChildWrites(pregnancy.id, { ...birth, birthDate: endedDate })
      : []),
  ];
}

/** Undoes an ending, and deletes the children that it created. */
export function planPregnancyReopening(
  records: RecordSnapshot,
  pregnancy: Pregnancy,
): RecordChange[] {
  const birth = findBirth(records, pregnancy.id);
  return [
    {
      type: 'pregnancy',
      id: pregnancy.id,
      data: { ...pregnancy, status: 'active', endedReason: null, endedDate: null },
    },
    ...(birth ? planChildDeletion(records, birth, birth.children) : []),
  ];
}

/** Deletes a pregnancy with its merged duplicates and their prenatal visits. */
export function planPregnancyDeletion(
  records: RecordSnapshot,
  pregnancyId: string,
): RecordChange[] {
  const pregnancyIds = listMergedPregnancyIds(listEntities(records, 'pregnancy'), pregnancyId);
  const visits = selectVisits(listEntities(records, 'visit'), 'prenatal', pregnancyIds);
  return [
    ...pregnancyIds.map((id): RecordChange => ({ type: 'pregnancy', id, data: null })),
    ...visits.map(({ id }): RecordChange => ({ type: 'visit', id, data: null })),
  ];
}
