import { addDays, getLocalDate, getLocalInstant } from '../dates';
import { MORNING_REMINDER_TIME, type Reminder, type ReminderSources } from '../reminders/reminder';
import { getSettings } from '../sync/records';
import { getCycleOverview } from './getCycleOverview';

const PERIOD_REMINDER_LEAD_DAYS = 2;

export function deriveCycleReminders({
  records,
  now,
}: Pick<ReminderSources, 'records' | 'now'>): Reminder[] {
  const { prediction, isFertileWindowShown } = getCycleOverview(records, getLocalDate(now));
  if (!prediction) {
    return [];
  }
  const { remindPeriod, remindFertile } = getSettings(records, 'cycleSettings');
  const { nextPeriodStart, fertileWindowStart } = prediction;
  const reminders: Reminder[] = [];

  if (remindPeriod) {
    reminders.push({
      key: `period/${nextPeriodStart}`,
      kind: 'period',
      titleKey: 'reminders.titles.period',
      fireAt: getLocalInstant(
        addDays(nextPeriodStart, -PERIOD_REMINDER_LEAD_DAYS),
        MORNING_REMINDER_TIME,
      ),
      expiresAt: getLocalInstant(nextPeriodStart),
      eventAt: nextPeriodStart,
      href: '/tracking?section=cycle',
    });
  }
  if (remindFertile && isFertileWindowShown) {
    reminders.push({
      key: `fertile/${fertileWindowStart}`,
      kind: 'fertile',
      titleKey: 'reminders.titles.fertile',
      fireAt: getLocalInstant(fertileWindowStart, MORNING_REMINDER_TIME),
      expiresAt: getLocalInstant(addDays(fertileWindowStart, 2)),
      eventAt: fertileWindowStart,
      href: '/tracking?section=cycle',
    });
  }
  return reminders;
}
