import type { Entity, RecordData } from '../sync/records';

export type Visit = Entity<'visit'>;
export type VisitKind = Visit['kind'];
type VisitDetails = Omit<RecordData<'visit'>, 'kind'>;

/** Identifies a series of visits. `ownerId` is the id of a pregnancy, a birth or a child, by `kind`. */
export type VisitScope = { kind: VisitKind; ownerId: string };

function getOwnerId(visit: Visit): string {
  switch (visit.kind) {
    case 'prenatal':
      return visit.pregnancyId;
    case 'postnatal':
      return visit.birthId;
    case 'vaccination':
      return visit.childId;
  }
}

export function createVisitData(
  { kind, ownerId }: VisitScope,
  details: VisitDetails,
): RecordData<'visit'> {
  switch (kind) {
    case 'prenatal':
      return { ...details, kind, pregnancyId: ownerId };
    case 'postnatal':
      return { ...details, kind, birthId: ownerId };
    case 'vaccination':
      return { ...details, kind, childId: ownerId };
  }
}

/** Returns a copy, earliest first, in the same order on every device. */
function sortVisits(visits: readonly Visit[]): Visit[] {
  return [...visits].sort(
    (first, second) =>
      Date.parse(first.dateTime) - Date.parse(second.dateTime) || first.id.localeCompare(second.id),
  );
}

export function selectVisits(
  visits: readonly Visit[],
  kind: VisitKind,
  ownerIds: readonly string[],
): Visit[] {
  return sortVisits(
    visits.filter((visit) => visit.kind === kind && ownerIds.includes(getOwnerId(visit))),
  );
}
