import { addDays, countDaysBetween, type CalendarDate } from '../dates';
import type { RecordData } from '../sync/records';
import {
  analyzeCycles,
  listDistinctPeriods,
  RECENT_CYCLE_COUNT,
  type CycleAnalysis,
  type Period,
} from './analyzeCycles';

const LUTEAL_PHASE_DAYS = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;
const MAX_DAYS_SINCE_LAST_START = 90;
const RANGE_CYCLE_COUNT = 6;
const MIN_RANGE_MARGIN_DAYS = 2;

interface CycleInput {
  entries: readonly Period[];
  settings: Pick<RecordData<'cycleSettings'>, 'avgCycleLength' | 'avgPeriodLength'>;
  today: CalendarDate;
  pregnancies?: readonly Pick<RecordData<'pregnancy'>, 'status' | 'lmpDate' | 'endedDate'>[];
}

export type NoPredictionReason = 'noEntries' | 'pregnant' | 'afterPregnancy' | 'lastPeriodTooOld';

export interface CyclePrediction extends Pick<CycleAnalysis, 'pattern' | 'missedEntryGap'> {
  lastPeriodStart: CalendarDate;
  nextPeriodStart: CalendarDate;
  nextPeriodEnd: CalendarDate;
  /** The likely range of the next start. */
  earliestStart: CalendarDate;
  latestStart: CalendarDate;
  ovulationDate: CalendarDate;
  fertileWindowStart: CalendarDate;
  fertileWindowEnd: CalendarDate;
  cycleLength: number;
  periodLength: number;
  /** 1 on the first day of the last period. */
  cycleDay: number;
  daysLate: number;
  /** True when no logged cycle is usable, so the settings apply. */
  isEstimate: boolean;
}

/** Returns, oldest first, the periods that started after the last pregnancy and by today. */
function selectCurrentPeriods({ entries, today, pregnancies = [] }: CycleInput): Period[] {
  const lastPregnancyEnd =
    pregnancies
      .map((pregnancy) => pregnancy.endedDate ?? pregnancy.lmpDate)
      .sort()
      .at(-1) ?? '';
  return listDistinctPeriods(
    entries.filter(({ startDate }) => startDate > lastPregnancyEnd && startDate <= today),
  );
}

function getRecentMean(values: number[]): number | null {
  const recentValues = values.slice(-RECENT_CYCLE_COUNT);
  const total = recentValues.reduce((sum, value) => sum + value, 0);
  return recentValues.length > 0 ? Math.round(total / recentValues.length) : null;
}

export function getNoPredictionReason(input: CycleInput): NoPredictionReason | null {
  const { pregnancies = [], today } = input;
  if (pregnancies.some((pregnancy) => pregnancy.status === 'active')) {
    return 'pregnant';
  }
  const lastPeriod = selectCurrentPeriods(input).at(-1);
  if (!lastPeriod) {
    return pregnancies.length > 0 ? 'afterPregnancy' : 'noEntries';
  }
  return countDaysBetween(lastPeriod.startDate, today) > MAX_DAYS_SINCE_LAST_START
    ? 'lastPeriodTooOld'
    : null;
}

/** Predicts the current cycle only. A late period keeps its date, and nothing is projected from it. */
export function predictCycle(input: CycleInput): CyclePrediction | null {
  const periods = selectCurrentPeriods(input);
  const lastPeriodStart = periods.at(-1)?.startDate;
  if (!lastPeriodStart || getNoPredictionReason(input)) {
    return null;
  }

  const { usableCycles, pattern, missedEntryGap } = analyzeCycles(periods);
  const cycleLengths = usableCycles.map((cycle) => cycle.dayCount);
  const periodLengths = periods.flatMap(({ startDate, endDate }) =>
    endDate ? [countDaysBetween(startDate, endDate) + 1] : [],
  );
  const isEstimate = cycleLengths.length === 0;
  const cycleLength = getRecentMean(cycleLengths) ?? input.settings.avgCycleLength;
  const periodLength =
    getRecentMean(isEstimate ? [] : periodLengths) ?? input.settings.avgPeriodLength;

  const nextPeriodStart = addDays(lastPeriodStart, cycleLength);
  const ovulationDate = addDays(nextPeriodStart, -LUTEAL_PHASE_DAYS);
  const rangeLengths = cycleLengths.slice(-RANGE_CYCLE_COUNT);
  const shortestLength = Math.min(
    cycleLength - MIN_RANGE_MARGIN_DAYS,
    ...rangeLengths.map((length) => length - 1),
  );
  const longestLength = Math.max(
    cycleLength + MIN_RANGE_MARGIN_DAYS,
    ...rangeLengths.map((length) => length + 1),
  );

  return {
    lastPeriodStart,
    nextPeriodStart,
    nextPeriodEnd: addDays(nextPeriodStart, periodLength - 1),
    earliestStart: addDays(lastPeriodStart, shortestLength),
    latestStart: addDays(lastPeriodStart, longestLength),
    ovulationDate,
    fertileWindowStart: addDays(ovulationDate, -FERTILE_DAYS_BEFORE_OVULATION),
    fertileWindowEnd: addDays(ovulationDate, FERTILE_DAYS_AFTER_OVULATION),
    cycleLength,
    periodLength,
    cycleDay: countDaysBetween(lastPeriodStart, input.today) + 1,
    daysLate: Math.max(0, countDaysBetween(nextPeriodStart, input.today)),
    isEstimate,
    pattern,
    missedEntryGap,
  };
}
