import { MAX_PREGNANCY_WEEKS } from '@/constants/careSchedules';

import { addDays, countDaysBetween, DAYS_PER_WEEK, type CalendarDate } from '../dates';
import type { GestationalAge } from './pregnancyState';

const PREGNANCY_DAYS = 280;
const TRIMESTERS = [
  { name: 'first', startWeek: 0, endWeek: 14 },
  { name: 'second', startWeek: 14, endWeek: 28 },
  { name: 'third', startWeek: 28, endWeek: 40 },
] as const;

export const LATE_TERM_WEEKS = 41;

type TrimesterName = (typeof TRIMESTERS)[number]['name'];
type LmpDateError = 'future' | 'tooOld';

export function getDueDate(lmpDate: CalendarDate): CalendarDate {
  return addDays(lmpDate, PREGNANCY_DAYS);
}

export function getLmpDate(dueDate: CalendarDate): CalendarDate {
  return addDays(dueDate, -PREGNANCY_DAYS);
}

/** Applies on entry only: a stored pregnancy may grow older than MAX_PREGNANCY_WEEKS. */
export function validateLmpDate(lmpDate: CalendarDate, today: CalendarDate): LmpDateError | null {
  if (lmpDate > today) {
    return 'future';
  }
  return countDaysBetween(lmpDate, today) > MAX_PREGNANCY_WEEKS * DAYS_PER_WEEK ? 'tooOld' : null;
}

export function validateEndedDate(
  endedDate: CalendarDate,
  lmpDate: CalendarDate,
  today: CalendarDate,
): 'future' | 'beforeStart' | null {
  if (endedDate > today) {
    return 'future';
  }
  return endedDate < lmpDate ? 'beforeStart' : null;
}

export function getTrimester({ weeks }: GestationalAge): TrimesterName {
  return TRIMESTERS.find(({ endWeek }) => weeks < endWeek)?.name ?? 'third';
}

/** Returns the completed fraction, from 0 to 1, of each trimester. */
export function getTrimesterProgress({ weeks, days }: GestationalAge): number[] {
  const elapsedWeeks = weeks + days / DAYS_PER_WEEK;
  return TRIMESTERS.map(({ startWeek, endWeek }) =>
    Math.min(1, Math.max(0, (elapsedWeeks - startWeek) / (endWeek - startWeek))),
  );
}
