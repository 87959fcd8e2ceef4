import { getPrenatalPlan } from '../pregnancy/getPrenatalPlan';
import { findActivePregnancy } from '../pregnancy/pregnancyState';
import { listEntities, type RecordSnapshot } from '../sync/records';
import type { CarePlan } from './carePlan';

/** Returns the series of visits that she follows now. An ended pregnancy has none. */
export function listCarePlans(records: RecordSnapshot): CarePlan[] {
  const pregnancy = findActivePregnancy(listEntities(records, 'pregnancy'));
  return pregnancy ? [getPrenatalPlan(records, pregnancy)] : [];
}
