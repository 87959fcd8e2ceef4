import type { Country } from '@shared/profile';

import type { CalendarDate } from '../dates';
import { deriveRecordId } from '../sync/deriveRecordId';
import { listEntities, type RecordChange, type RecordSnapshot } from '../sync/records';
import { selectVisits } from '../visits/visit';
import type { Birth, Child } from './births';

export interface BabyDraft {
  /** Set for a stored child. */
  id?: string;
  birthOrder: number;
  name: string;
}

export interface BirthDetails {
  birthDate: CalendarDate;
  /** Selects the vaccination schedule. */
  country: Country;
  babies: BabyDraft[];
}

/** Adds unnamed babies, or drops the last ones, until there are `count`. */
export function resizeBabyDrafts(babies: BabyDraft[], count: number): BabyDraft[] {
  const firstFreeOrder = (babies.at(-1)?.birthOrder ?? 0) + 1;
  return Array.from(
    { length: count },
    (_, index) => babies[index] ?? { birthOrder: firstFreeOrder + index - babies.length, name: '' },
  );
}

/** New ids derive from `birthId`, so two devices that end the same pregnancy create the same children. */
export function planChildWrites(
  birthId: string,
  { birthDate, country, babies }: BirthDetails,
): RecordChange[] {
  return babies.map(({ id, birthOrder, name }) => ({
    type: 'child',
    id: id ?? deriveRecordId(`${birthId}/${birthOrder}`),
    data: { birthId, birthOrder, birthDate, country, name: name.trim() || null },
  }));
}

/** Deletes `children` and their vaccinations. The postnatal visits go with the birth's last child. */
export function planChildDeletion(
  records: RecordSnapshot,
  birth: Birth,
  children: Child[],
): RecordChange[] {
  const storedVisits = listEntities(records, 'visit');
  const childIds = children.map(({ id }) => id);
  const isWholeBirth = birth.children.every(({ id }) => childIds.includes(id));
  const visits = [
    ...selectVisits(storedVisits, 'vaccination', childIds),
    ...(isWholeBirth ? selectVisits(storedVisits, 'postnatal', [birth.id]) : []),
  ];
  return [
    ...childIds.map((id): RecordChange => ({ type: 'child', id, data: null })),
    ...visits.map(({ id }): RecordChange => ({ type: 'visit', id, data: null })),
  ];
}
