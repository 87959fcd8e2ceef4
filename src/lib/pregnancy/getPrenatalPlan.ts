import { PRENATAL_SCHEDULE } from '@/constants/careSchedules';

import { listEntities, type RecordSnapshot } from '../sync/records';
import { resolveSchedule, type CarePlan } from '../visits/carePlan';
import { selectVisits } from '../visits/visit';
import { listActivePregnancies, listMergedPregnancyIds, type Pregnancy } from './pregnancyState';

/** Includes the visits of duplicates from other devices, merged or not, so none loses its reminders. */
export function getPrenatalPlan(records: RecordSnapshot, activePregnancy: Pregnancy): CarePlan {
  const pregnancies = listEntities(records, 'pregnancy');
  const pregnancyIds = listActivePregnancies(pregnancies).flatMap(({ id }) =>
    listMergedPregnancyIds(pregnancies, id),
  );
  return {
    ...resolveSchedule(PRENATAL_SCHEDULE, activePregnancy.lmpDate),
    scope: { kind: 'prenatal', ownerId: activePregnancy.id },
    visits: selectVisits(listEntities(records, 'visit'), 'prenatal', pregnancyIds),
  };
}
