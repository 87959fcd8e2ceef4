import type { ContraceptiveMethod } from '@shared/contraception';
import { SINGLETON_RECORD_ID } from '@shared/records';

import { addMonths, type CalendarDate } from '../dates';
import type { RecordChange } from '../sync/records';
import { createScheduleChange } from './dailySchedule';
import { METHOD_TRAITS } from './methods';

export interface MethodDraft {
  method: ContraceptiveMethod;
  renewalDate: CalendarDate | null;
  /** `HH:mm` of the pill reminder. */
  time: string;
}

type RenewalDateError = 'required' | 'tooFar';

/** No injection lasts beyond about four months, and no implant or IUD beyond twelve years. */
function getMaxRenewalMonths(method: ContraceptiveMethod): number {
  return method === 'injection' ? 4 : 12 * 12;
}

/** A past date is valid: she then sees that the renewal is overdue. */
export function validateRenewalDate(
  { method, renewalDate }: MethodDraft,
  today: CalendarDate,
): RenewalDateError | null {
  if (METHOD_TRAITS[method].followUp !== 'renewal') {
    return null;
  }
  if (!renewalDate) {
    return 'required';
  }
  return renewalDate > addMonths(today, getMaxRenewalMonths(method)) ? 'tooFar' : null;
}

export function planMethodChange(
  { method, renewalDate, time }: MethodDraft,
  today: CalendarDate,
): RecordChange[] {
  const { followUp } = METHOD_TRAITS[method];
  const methodChange: RecordChange = {
    type: 'contraception',
    id: SINGLETON_RECORD_ID,
    data: { method, startDate: today, renewalDate: followUp === 'renewal' ? renewalDate : null },
  };
  if (followUp !== 'daily') {
    return [methodChange];
  }
  return [
    methodChange,
    createScheduleChange({ purpose: 'pill', startDate: today, time, isReminderEnabled: true }),
  ];
}
