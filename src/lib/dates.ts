import moment from 'moment';

/** A day without a time zone, as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Arithmetic runs in UTC, where every day has 24 hours. */
function parseDate(date: CalendarDate): moment.Moment {
  const parsed = moment.utc(date, DATE_FORMAT, true);
  if (!parsed.isValid()) {
    throw new RangeError(`date is not a valid ${DATE_FORMAT} value`);
  }
  return parsed;
}

export function isCalendarDate(text: string): boolean {
  return moment.utc(text, DATE_FORMAT, true).isValid();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseDate(date).add(monthCount, 'months').format(DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

/** Counts completed months. */
export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseDate(endDate).diff(parseDate(startDate), 'months');
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return parseDate(date).startOf('month').format(DATE_FORMAT);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return parseDate(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the Monday-to-Sunday weeks that cover the month starting on `monthStart`. */
export function listMonthWeeks(monthStart: CalendarDate): CalendarDate[][] {
  const firstMonday = getWeekStart(monthStart);
  const weekCount = Math.ceil(
    countDaysBetween(firstMonday, addMonths(monthStart, 1)) / DAYS_PER_WEEK,
  );
  return Array.from({ length: weekCount }, (_, index) =>
    listDates(addDays(firstMonday, index * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function getLocalDate(instant: Date | string): CalendarDate {
  return moment(new Date(instant)).format(DATE_FORMAT);
}

/** Returns the `HH:mm` of `instant` in the device's time zone. */
export function getLocalTime(instant: Date | string): string {
  return moment(new Date(instant)).format('HH:mm');
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone. */
export function getLocalInstant(date: CalendarDate, time = '00:00'): Date {
  return moment(`${date} ${time}`, `${DATE_FORMAT} HH:mm`, true).toDate();
}
