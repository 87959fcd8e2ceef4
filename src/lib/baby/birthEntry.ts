import { addMonths, type CalendarDate } from '../dates';
import { planPregnancyEnding } from '../pregnancy/pregnancyChanges';
import { findActivePregnancy, type Pregnancy } from '../pregnancy/pregnancyState';
import { listEntities, type RecordChange, type RecordSnapshot } from '../sync/records';
import { findBirth } from './births';
import { planChildWrites, type BirthDetails } from './childChanges';

const MAX_AGE_ON_ENTRY_MONTHS = 60;

interface BirthReference {
  birthId: string;
  birthDate: CalendarDate;
}

/** A birth that ended a tracked pregnancy has that pregnancy's id. */
function findLinkedPregnancy(records: RecordSnapshot, birthId: string): Pregnancy | undefined {
  return listEntities(records, 'pregnancy').find(
    ({ id, endedReason }) => id === birthId && endedReason === 'birth',
  );
}

/** Returns the active pregnancy when a new birth falls within it. Saving that birth ends it. */
export function findPregnancyToEnd(
  records: RecordSnapshot,
  { birthId, birthDate }: BirthReference,
): Pregnancy | undefined {
  const pregnancy = findActivePregnancy(listEntities(records, 'pregnancy'));
  const isNewBirth = !findBirth(records, birthId);
  return pregnancy && isNewBirth && birthDate > pregnancy.lmpDate ? pregnancy : undefined;
}

/** The age limit applies only to a new or changed date, since a stored child grows past it. */
export function validateBirthDate(
  records: RecordSnapshot,
  { birthId, birthDate }: BirthReference,
  today: CalendarDate,
): 'future' | 'beforePregnancy' | 'tooOld' | null {
  if (birthDate > today) {
    return 'future';
  }
  const pregnancy = findLinkedPregnancy(records, birthId);
  if (pregnancy && birthDate < pregnancy.lmpDate) {
    return 'beforePregnancy';
  }
  const isUnchanged = birthDate === findBirth(records, birthId)?.date;
  return !isUnchanged && birthDate < addMonths(today, -MAX_AGE_ON_ENTRY_MONTHS) ? 'tooOld' : null;
}

/** Writes the children, and keeps the end of their pregnancy on the same date. */
export function planBirthSaving(
  records: RecordSnapshot,
  birthId: string,
  details: BirthDetails,
): RecordChange[] {
  const { birthDate, country, babies } = details;
  const activePregnancy = findPregnancyToEnd(records, { birthId, birthDate });
  if (activePregnancy) {
    return planPregnancyEnding(records, activePregnancy, {
      endedReason: 'birth',
      endedDate: birthDate,
      country,
      babies,
    });
  }
  const changes = planChildWrites(birthId, details);
  const pregnancy = findLinkedPregnancy(records, birthId);
  if (pregnancy && pregnancy.endedDate !== birthDate) {
    changes.push({ type: 'pregnancy', id: birthId, data: { ...pregnancy, endedDate: birthDate } });
  }
  return changes;
}
