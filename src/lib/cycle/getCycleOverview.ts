import { usesHormonalMethod } from '../contraception/methods';
import { addDays, type CalendarDate } from '../dates';
import { getSettings, listEntities, type Entity, type RecordSnapshot } from '../sync/records';
import { sortPeriods, type Period } from './analyzeCycles';
import {
  getNoPredictionReason,
  predictCycle,
  type CyclePrediction,
  type NoPredictionReason,
} from './predictCycle';

export type CycleEntry = Entity<'cycleEntry'>;

/** What the cycle screens and reminders need, derived from the records. */
export interface CycleOverview {
  today: CalendarDate;
  /** Oldest first. */
  entries: CycleEntry[];
  prediction: CyclePrediction | null;
  noPredictionReason: NoPredictionReason | null;
  /** The assumed length of a period that has no end date. */
  periodLength: number;
  isFertileWindowShown: boolean;
}

export function getCycleOverview(records: RecordSnapshot, today: CalendarDate): CycleOverview {
  const entries = sortPeriods(listEntities(records, 'cycleEntry'));
  const settings = getSettings(records, 'cycleSettings');
  // A child added directly has no pregnancy record, but the birth resets her cycle all the same.
  const births = listEntities(records, 'child').map(({ birthDate }) => ({
    status: 'ended' as const,
    lmpDate: birthDate,
    endedDate: birthDate,
  }));
  const pregnancies = [...listEntities(records, 'pregnancy'), ...births];
  const input = { entries, settings, today, pregnancies };
  const prediction = predictCycle(input);
  return {
    today,
    entries,
    prediction,
    noPredictionReason: getNoPredictionReason(input),
    periodLength: prediction?.periodLength ?? settings.avgPeriodLength,
    isFertileWindowShown: prediction !== null && !usesHormonalMethod(records),
  };
}

export function getAssumedEndDate(
  { startDate, endDate }: Period,
  periodLength: number,
): CalendarDate {
  return endDate ?? addDays(startDate, periodLength - 1);
}

export function findEntryOnDate(
  { entries, periodLength }: CycleOverview,
  date: CalendarDate,
): CycleEntry | undefined {
  const lastStarted = entries.findLast((entry) => entry.startDate <= date);
  if (lastStarted && date <= getAssumedEndDate(lastStarted, periodLength)) {
    return lastStarted;
  }
  // Entries from two devices can overlap, so an earlier one may still cover the date.
  return entries.find(
    ({ startDate, endDate }) => endDate !== null && startDate <= date && date <= endDate,
  );
}
