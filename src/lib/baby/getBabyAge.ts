import { countDaysBetween, countMonthsBetween, DAYS_PER_WEEK, type CalendarDate } from '../dates';

const MONTHS_PER_YEAR = 12;
const MIN_DAYS_SHOWN_AS_WEEKS = 14;
/** Vaccination visits are named in weeks up to 14 weeks. */
const MIN_MONTHS_SHOWN_AS_MONTHS = 4;
const MIN_MONTHS_SHOWN_AS_YEARS = 24;

interface BabyAge {
  unit: 'days' | 'weeks' | 'months' | 'years';
  /** Completed units. */
  count: number;
  /** The days beyond the completed weeks. Zero for the other units. */
  remainingDays: number;
}

export function getBabyAge(birthDate: CalendarDate, today: CalendarDate): BabyAge {
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  const monthCount = countMonthsBetween(birthDate, today);
  if (dayCount < MIN_DAYS_SHOWN_AS_WEEKS) {
    return { unit: 'days', count: dayCount, remainingDays: 0 };
  }
  if (monthCount < MIN_MONTHS_SHOWN_AS_MONTHS) {
    const count = Math.floor(dayCount / DAYS_PER_WEEK);
    return { unit: 'weeks', count, remainingDays: dayCount % DAYS_PER_WEEK };
  }
  if (monthCount < MIN_MONTHS_SHOWN_AS_YEARS) {
    return { unit: 'months', count: monthCount, remainingDays: 0 };
  }
  return { unit: 'years', count: Math.floor(monthCount / MONTHS_PER_YEAR), remainingDays: 0 };
}
