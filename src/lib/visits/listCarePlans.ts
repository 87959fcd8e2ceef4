import { listBirthPlans } from '../baby/babyPlans';
import { listBirths } from '../baby/births';
import { getPrenatalPlan } from '../pregnancy/getPrenatalPlan';
import { findActivePregnancy } from '../pregnancy/pregnancyState';
import { listEntities, type RecordSnapshot } from '../sync/records';
import type { CarePlan } from './carePlan';

/** Returns the series of visits of the active pregnancy and of each birth. */
export function listCarePlans(records: RecordSnapshot): CarePlan[] {
  const pregnancy = findActivePregnancy(listEntities(records, 'pregnancy'));
  return [
    ...(pregnancy ? [getPrenatalPlan(records, pregnancy)] : []),
    ...listBirths(records).flatMap((birth) => listBirthPlans(records, birth)),
  ];
}
