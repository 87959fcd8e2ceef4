import { listEntities, type RecordSnapshot } from '../sync/records';
import { sortVisits, type Visit } from './visit';

/** Returns her latest completed visit. A child's vaccination is not a visit of her own. */
export function findLastVisit(snapshot: RecordSnapshot): Visit | undefined {
  return sortVisits(listEntities(snapshot, 'visit')).findLast(
    ({ kind, done }) => done && kind !== 'vaccination',
  );
}
