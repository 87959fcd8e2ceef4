import { findActivePregnancy } from '@shared/pregnancy';

import { countDaysBetween, DAYS_PER_WEEK, type CalendarDate } from '../dates';
import type { Entity } from '../sync/records';

export { findActivePregnancy };

export type Pregnancy = Entity<'pregnancy'>;
export type EndedPregnancy = Pregnancy & { endedDate: CalendarDate };

/** Completed weeks, plus days. */
export interface GestationalAge {
  weeks: number;
  days: number;
}

/** Zero when `lmpDate` is after `today`, which a wrong device clock can cause. */
export function getGestationalAge(lmpDate: CalendarDate, today: CalendarDate): GestationalAge {
  const dayCount = Math.max(0, countDaysBetween(lmpDate, today));
  return { weeks: Math.floor(dayCount / DAYS_PER_WEEK), days: dayCount % DAYS_PER_WEEK };
}

/** Holds more than one pregnancy only while a conflict between devices is unresolved. */
export function listActivePregnancies(pregnancies: readonly Pregnancy[]): Pregnancy[] {
  return pregnancies
    .filter(({ status }) => status === 'active')
    .sort((first, second) => first.lmpDate.localeCompare(second.lmpDate));
}

/** Returns `pregnancyId` and the ids of the duplicates merged into it, directly or not. */
export function listMergedPregnancyIds(
  pregnancies: readonly Pregnancy[],
  pregnancyId: string,
): string[] {
  const ids = new Set([pregnancyId]);
  // Iterating a Set also visits the ids added meanwhile, once each.
  for (const parentId of ids) {
    pregnancies
      .filter(({ mergedIntoId }) => mergedIntoId === parentId)
      .forEach(({ id }) => ids.add(id));
  }
  return [...ids];
}

/** A merged duplicate has no `endedDate`, so it never counts as a pregnancy that ended. */
export function hasEnded(pregnancy: Pregnancy): pregnancy is EndedPregnancy {
  return pregnancy.status === 'ended' && pregnancy.endedDate !== null;
}

/** Returns the pregnancy that ended last, unless another one is active. */
export function findLastEndedPregnancy(
  pregnancies: readonly Pregnancy[],
): EndedPregnancy | undefined {
  if (findActivePregnancy(pregnancies)) {
    return undefined;
  }
  return pregnancies
    .filter(hasEnded)
    .sort(
      (first, second) =>
        first.endedDate.localeCompare(second.endedDate) ||
        first.lmpDate.localeCompare(second.lmpDate) ||
        first.id.localeCompare(second.id),
    )
    .at(-1);
}

/** True when her latest pregnancy ended in a loss. */
export function hasRecentLoss(pregnancies: readonly Pregnancy[]): boolean {
  return findLastEndedPregnancy(pregnancies)?.endedReason === 'loss';
}
