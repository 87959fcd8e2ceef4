import { CYCLE_LENGTH } from '@shared/cycle';

import { countDaysBetween, type CalendarDate } from '../dates';

export const RECENT_CYCLE_COUNT = 3;

const LONG_PATTERN = { min: 46, max: 90 };
const SHORT_PATTERN = { min: 15, max: 20 };

export interface Period {
  startDate: CalendarDate;
  endDate?: CalendarDate | null;
}

/** The days from one period's start to the next one's. */
export interface Gap {
  startDate: CalendarDate;
  nextStartDate: CalendarDate;
  dayCount: number;
}

export interface CycleAnalysis {
  /** Oldest first. */
  gaps: Gap[];
  /** The gaps that count as cycles, oldest first. */
  usableCycles: Gap[];
  /** Set when her recent gaps are consistently outside the usual range. */
  pattern: 'long' | 'short' | null;
  /** A recent gap too long to be a cycle, in which a period may not have been logged. */
  missedEntryGap: Gap | null;
}

export function sortPeriods<Entry extends Period>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) => Date.parse(first.startDate) - Date.parse(second.startDate),
  );
}

/** Two offline devices can each log the same period, so one that starts within another is dropped. */
export function listDistinctPeriods(entries: readonly Period[]): Period[] {
  const periods: Period[] = [];
  for (const entry of sortPeriods(entries)) {
    const previous = periods.at(-1);
    if (!previous || entry.startDate > (previous.endDate ?? previous.startDate)) {
      periods.push(entry);
    }
  }
  return periods;
}

function listGaps(entries: readonly Period[]): Gap[] {
  const startDates = listDistinctPeriods(entries).map((period) => period.startDate);
  return startDates.flatMap((startDate, index) => {
    const nextStartDate = startDates[index + 1];
    return nextStartDate
      ? [{ startDate, nextStartDate, dayCount: countDaysBetween(startDate, nextStartDate) }]
      : [];
  });
}

function isInRange({ dayCount }: Gap, range: { min: number; max: number }): boolean {
  return dayCount >= range.min && dayCount <= range.max;
}

function detectPattern(recentGaps: Gap[]): CycleAnalysis['pattern'] {
  if (recentGaps.length < 2) {
    return null;
  }
  if (recentGaps.every((gap) => isInRange(gap, LONG_PATTERN))) {
    return 'long';
  }
  return recentGaps.every((gap) => isInRange(gap, SHORT_PATTERN)) ? 'short' : null;
}

export function analyzeCycles(entries: readonly Period[]): CycleAnalysis {
  const gaps = listGaps(entries);
  const recentGaps = gaps.slice(-RECENT_CYCLE_COUNT);
  const pattern = detectPattern(recentGaps);
  if (pattern) {
    return { gaps, usableCycles: recentGaps, pattern, missedEntryGap: null };
  }
  return {
    gaps,
    usableCycles: gaps.filter((gap) => isInRange(gap, CYCLE_LENGTH)),
    pattern,
    missedEntryGap: recentGaps.findLast((gap) => gap.dayCount > CYCLE_LENGTH.max) ?? null,
  };
}
