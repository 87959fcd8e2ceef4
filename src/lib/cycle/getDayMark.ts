import type { CalendarDate } from '../dates';
import { findEntryOnDate, type CycleOverview } from './getCycleOverview';

export type DayMark = 'logged' | 'predicted' | 'fertile' | 'ovulation';

export function getDayMark(overview: CycleOverview, date: CalendarDate): DayMark | null {
  const entry = findEntryOnDate(overview, date);
  if (entry) {
    return entry.endDate === null && date > overview.today ? 'predicted' : 'logged';
  }

  const { prediction, isFertileWindowShown } = overview;
  if (!prediction) {
    return null;
  }
  if (date >= prediction.nextPeriodStart && date <= prediction.nextPeriodEnd) {
    return 'predicted';
  }
  if (
    !isFertileWindowShown ||
    date < prediction.fertileWindowStart ||
    date > prediction.fertileWindowEnd
  ) {
    return null;
  }
  return date === prediction.ovulationDate ? 'ovulation' : 'fertile';
}
