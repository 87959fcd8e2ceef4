import { addMonths, type CalendarDate } from '../dates';
import { findLastEndedPregnancy } from '../pregnancy/pregnancyState';
import { listEntities, type Entity, type RecordSnapshot } from '../sync/records';

const MAX_FEATURED_AGE_MONTHS = 24;

export type Child = Entity<'child'> & { isMultipleBirth: boolean };

/** The children that share a `birthId`. They share the postnatal visits too. */
export interface Birth {
  id: string;
  date: CalendarDate;
  /** By `birthOrder`. */
  children: Child[];
}

/** Returns the latest birth first. */
export function listBirths(records: RecordSnapshot): Birth[] {
  const children = [...listEntities(records, 'child')].sort(
    (first, second) =>
      second.birthDate.localeCompare(first.birthDate) || first.birthOrder - second.birthOrder,
  );
  const datesByBirthId = new Map(children.map(({ birthId, birthDate }) => [birthId, birthDate]));
  return [...datesByBirthId].map(([id, date]) => {
    const siblings = children.filter(({ birthId }) => birthId === id);
    const isMultipleBirth = siblings.length > 1;
    return { id, date, children: siblings.map((child) => ({ ...child, isMultipleBirth })) };
  });
}

export function findBirth(records: RecordSnapshot, birthId: string): Birth | undefined {
  return listBirths(records).find(({ id }) => id === birthId);
}

/**
 * Returns the birth that the app shows unasked: the latest, for two years. After a loss, an
 * earlier birth shows only when she opens it.
 */
export function findFeaturedBirth(records: RecordSnapshot, today: CalendarDate): Birth | undefined {
  const [birth] = listBirths(records);
  if (!birth || today >= addMonths(birth.date, MAX_FEATURED_AGE_MONTHS)) {
    return undefined;
  }
  const pregnancy = findLastEndedPregnancy(listEntities(records, 'pregnancy'));
  const isBeforeLoss = pregnancy?.endedReason === 'loss' && birth.date < pregnancy.lmpDate;
  return isBeforeLoss ? undefined : birth;
}
