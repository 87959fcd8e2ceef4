import { countDaysBetween, type CalendarDate } from '../dates';
import type { Period } from './analyzeCycles';

const MAX_PERIOD_DAYS = 20;

export interface PeriodError {
  field: 'startDate' | 'endDate';
  code: 'futureStart' | 'endBeforeStart' | 'tooLong' | 'overlap';
}

/** `otherPeriods` excludes the period being edited. A period without an end covers its first day. */
export function validatePeriod(
  period: Period,
  otherPeriods: readonly Period[],
  today: CalendarDate,
): PeriodError | null {
  const { startDate } = period;
  const endDate = period.endDate ?? startDate;
  if (startDate > today) {
    return { field: 'startDate', code: 'futureStart' };
  }
  if (endDate < startDate) {
    return { field: 'endDate', code: 'endBeforeStart' };
  }
  if (countDaysBetween(startDate, endDate) + 1 > MAX_PERIOD_DAYS) {
    return { field: 'endDate', code: 'tooLong' };
  }
  const overlapped = otherPeriods.find(
    (other) => other.startDate <= endDate && startDate <= (other.endDate ?? other.startDate),
  );
  if (overlapped) {
    return { field: overlapped.startDate <= startDate ? 'startDate' : 'endDate', code: 'overlap' };
  }
  return null;
}
