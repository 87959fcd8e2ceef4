import type { Language } from '@shared/profile';
import moment from 'moment';
import 'moment/locale/fr';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

/** A Date, an ISO instant or a `YYYY-MM-DD` date. */
type DateInput = Date | string;

/** Formats in the device's time zone. Results start as they would in the middle of a sentence. */
export interface DateFormatter {
  /** 29 mars */
  formatDay(date: DateInput): string;
  /** 29 mars 2027 */
  formatFullDate(date: DateInput): string;
  /** lundi 29 mars */
  formatWeekdayDate(date: DateInput): string;
  /** lun. */
  formatShortWeekday(date: DateInput): string;
  /** mars 2027 */
  formatMonth(date: DateInput): string;
  /** janv. */
  formatShortMonth(date: DateInput): string;
  /** 10 h 30 */
  formatTime(instant: DateInput): string;
  /** demain, or lundi 29 mars */
  formatRelativeDay(date: DateInput, now: Date): string;
  /** demain à 10 h 30 */
  formatRelativeDateTime(instant: DateInput, now: Date): string;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter(language: Language): DateFormatter {
  const patterns = { fr, en }[language].common.datePatterns;

  function applyPattern(date: DateInput, pattern: string): string {
    return moment(date, moment.ISO_8601, true).locale(language).format(pattern);
  }

  function getTimePattern(instant: DateInput): string {
    return moment(instant).minutes() === 0 ? patterns.wholeHour : patterns.time;
  }

  function getRelativeDayPattern(date: DateInput, now: Date): string {
    const dayOffset = moment(date).startOf('day').diff(moment(now).startOf('day'), 'days');
    const distantPattern = moment(date).isSame(now, 'year')
      ? patterns.weekdayDate
      : patterns.fullDate;
    return [patterns.yesterday, patterns.today, patterns.tomorrow][dayOffset + 1] ?? distantPattern;
  }

  return {
    formatDay: (date) => applyPattern(date, patterns.day),
    formatFullDate: (date) => applyPattern(date, patterns.fullDate),
    formatWeekdayDate: (date) => applyPattern(date, patterns.weekdayDate),
    formatShortWeekday: (date) => applyPattern(date, 'ddd'),
    formatMonth: (date) => applyPattern(date, 'MMMM YYYY'),
    formatShortMonth: (date) => applyPattern(date, 'MMM'),
    formatTime: (instant) => applyPattern(instant, getTimePattern(instant)),
    formatRelativeDay: (date, now) => applyPattern(date, getRelativeDayPattern(date, now)),
    formatRelativeDateTime: (instant, now) =>
      applyPattern(
        instant,
        `${getRelativeDayPattern(instant, now)} ${patterns.at} ${getTimePattern(instant)}`,
      ),
  };
}
