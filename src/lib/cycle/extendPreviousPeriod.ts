import { countDaysBetween } from '../dates';
import type { RecordData } from '../sync/records';
import { sortPeriods } from './analyzeCycles';
import type { CycleEntry } from './getCycleOverview';
import { validatePeriod } from './validatePeriod';

const MAX_DAYS_BETWEEN_STARTS = 10;

/** Returns the previous period extended to include `draft`, or null unless it started shortly before. */
export function extendPreviousPeriod(
  draft: RecordData<'cycleEntry'>,
  entries: readonly CycleEntry[],
): CycleEntry | null {
  const previous = sortPeriods(entries).findLast((entry) => entry.startDate < draft.startDate);
  if (
    !previous ||
    countDaysBetween(previous.startDate, draft.startDate) > MAX_DAYS_BETWEEN_STARTS
  ) {
    return null;
  }
  const extended = {
    ...previous,
    endDate: draft.endDate ?? draft.startDate,
    symptoms: [...new Set([...previous.symptoms, ...draft.symptoms])],
  };
  return validatePeriod(extended, [], draft.startDate) ? null : extended;
}
