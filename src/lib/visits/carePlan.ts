import type { CareSchedule, ContactName, ScheduleOffset } from '@/constants/careSchedules';

import type { Child } from '../baby/births';
import { addDays, addMonths, DAYS_PER_WEEK, type CalendarDate } from '../dates';
import type { Visit, VisitScope } from './visit';

export interface Contact {
  /** 1-based, as in a visit's `contactNumber`. */
  number: number;
  name: ContactName;
  isDeadline: boolean;
  targetDate: CalendarDate;
  /** The last day on which the contact is due. */
  lastDate: CalendarDate;
}

interface DatedSchedule {
  startDate: CalendarDate;
  endDate: CalendarDate;
  contacts: Contact[];
}

/** The recommended contacts of one series, and the visits that she recorded in it. */
export interface CarePlan extends DatedSchedule {
  scope: VisitScope;
  /** Earliest first. */
  visits: Visit[];
  /** Set on a vaccination plan. */
  child?: Child;
}

function addOffset(
  date: CalendarDate,
  { months = 0, weeks = 0, days = 0 }: ScheduleOffset,
): CalendarDate {
  return addDays(addMonths(date, months), weeks * DAYS_PER_WEEK + days);
}

export function resolveSchedule(schedule: CareSchedule, startDate: CalendarDate): DatedSchedule {
  const endDate = addOffset(startDate, schedule.end);
  const contacts = schedule.contacts.map(({ name, target, isDeadline = false }, index) => {
    const nextContact = schedule.contacts[index + 1];
    return {
      number: index + 1,
      name,
      isDeadline,
      targetDate: addOffset(startDate, target),
      lastDate: nextContact ? addDays(addOffset(startDate, nextContact.target), -1) : endDate,
    };
  });
  return { startDate, endDate, contacts };
}

export function getTimelineHref({ kind, ownerId }: VisitScope): string {
  return `/visits?kind=${kind}&ownerId=${ownerId}`;
}
