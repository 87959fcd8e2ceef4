import type { DailyPurpose } from '@shared/contraception';

import type { CalendarDate } from '../dates';
import { findActivePregnancy } from '../pregnancy/pregnancyState';
import { deriveRecordId } from '../sync/deriveRecordId';
import {
  getSettings,
  listEntities,
  type Entity,
  type RecordChange,
  type RecordData,
  type RecordSnapshot,
} from '../sync/records';
import { findCurrentContraception } from './methods';

export const DEFAULT_DAILY_TIME = '20:00';

export type DailySchedule = Entity<'dailySchedule'>;

/** Returns the schedule that applies today: iron and folic acid in pregnancy, otherwise the pill's. */
export function findDailySchedule(records: RecordSnapshot): DailySchedule | undefined {
  const schedules = listEntities(records, 'dailySchedule');
  const pregnancy = findActivePregnancy(listEntities(records, 'pregnancy'));
  if (pregnancy) {
    return schedules.find(
      ({ purpose, startDate }) => purpose === 'supplement' && startDate >= pregnancy.lmpDate,
    );
  }
  const method = findCurrentContraception(records)?.method;
  return schedules.find(({ purpose }) => purpose === method);
}

/** Returns the schedule that has a reminder and a card on Home. The supplement is part of pregnancy tracking. */
export function findEnabledSchedule(records: RecordSnapshot): DailySchedule | undefined {
  const schedule = findDailySchedule(records);
  if (
    schedule?.purpose === 'supplement' &&
    !getSettings(records, 'preferences').isTrackingEnabled
  ) {
    return undefined;
  }
  return schedule?.isReminderEnabled ? schedule : undefined;
}

export function createScheduleChange(data: RecordData<'dailySchedule'>): RecordChange {
  return { type: 'dailySchedule', id: deriveRecordId(`dailySchedule/${data.purpose}`), data };
}

export function isTakenOn(
  records: RecordSnapshot,
  purpose: DailyPurpose,
  date: CalendarDate,
): boolean {
  return listEntities(records, 'dailyIntake').some(
    (intake) => intake.purpose === purpose && intake.date === date,
  );
}

/**
 * Each day of the month has one record, which the next month reuses. Two devices can mark different
 * days without conflict, and years of use never hold more than 31 records.
 */
export function createIntakeChange(
  purpose: DailyPurpose,
  date: CalendarDate,
  isTaken: boolean,
): RecordChange {
  const dayOfMonth = date.slice(-2);
  return {
    type: 'dailyIntake',
    id: deriveRecordId(`dailyIntake/${purpose}/${dayOfMonth}`),
    data: isTaken ? { purpose, date } : null,
  };
}
