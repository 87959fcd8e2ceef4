import { POSTNATAL_SCHEDULE, VACCINATION_SCHEDULES } from '@/constants/careSchedules';

import { listEntities, type RecordSnapshot } from '../sync/records';
import { resolveSchedule, type CarePlan } from '../visits/carePlan';
import { selectVisits } from '../visits/visit';
import type { Birth } from './births';

export function getPostnatalPlan(records: RecordSnapshot, birth: Birth): CarePlan {
  return {
    ...resolveSchedule(POSTNATAL_SCHEDULE, birth.date),
    scope: { kind: 'postnatal', ownerId: birth.id },
    visits: selectVisits(listEntities(records, 'visit'), 'postnatal', [birth.id]),
  };
}

export function listVaccinationPlans(records: RecordSnapshot, birth: Birth): CarePlan[] {
  return birth.children.map((child) => ({
    ...resolveSchedule(VACCINATION_SCHEDULES[child.country], child.birthDate),
    scope: { kind: 'vaccination', ownerId: child.id },
    visits: selectVisits(listEntities(records, 'visit'), 'vaccination', [child.id]),
    child,
  }));
}

export function listBirthPlans(records: RecordSnapshot, birth: Birth): CarePlan[] {
  return [getPostnatalPlan(records, birth), ...listVaccinationPlans(records, birth)];
}
