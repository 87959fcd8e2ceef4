import type { BloodGroup } from '@shared/pregnancy';
import { SINGLETON_RECORD_ID } from '@shared/records';

import { findActivePregnancy } from '../pregnancy/pregnancyState';
import { listEntities, type RecordChange, type RecordSnapshot } from '../sync/records';

export function createHealthProfileChange(bloodGroup: BloodGroup | null): RecordChange {
  return { type: 'healthProfile', id: SINGLETON_RECORD_ID, data: { bloodGroup } };
}

/** Also updates the active pregnancy's copy. */
export function planBloodGroupChange(
  records: RecordSnapshot,
  bloodGroup: BloodGroup | null,
): RecordChange[] {
  const changes = [createHealthProfileChange(bloodGroup)];
  const pregnancy = findActivePregnancy(listEntities(records, 'pregnancy'));
  if (pregnancy && pregnancy.bloodGroup !== bloodGroup) {
    changes.push({ type: 'pregnancy', id: pregnancy.id, data: { ...pregnancy, bloodGroup } });
  }
  return changes;
}
