import { addDays, getLocalDate, getLocalInstant } from '../dates';
import { MORNING_REMINDER_TIME, type Reminder, type ReminderSources } from '../reminders/reminder';
import { findEnabledSchedule, isTakenOn } from './dailySchedule';
import { findCurrentContraception, RENEWAL_NOTICE_DAYS } from './methods';

type Sources = Pick<ReminderSources, 'records' | 'now'>;

function deriveDailyReminders({ records, now }: Sources): Reminder[] {
  const schedule = findEnabledSchedule(records);
  if (!schedule) {
    return [];
  }
  const { purpose, time } = schedule;
  const today = getLocalDate(now);
  const nextDate = isTakenOn(records, purpose, today) ? addDays(today, 1) : today;
  const fireAt = getLocalInstant(nextDate, time);
  return [
    {
      key: `daily/${purpose}/${time}`,
      kind: 'daily',
      titleKey: `contraception.daily.${purpose}.title`,
      fireAt,
      expiresAt: getLocalInstant(addDays(nextDate, 1)),
      eventAt: fireAt,
      href: '/daily-reminder',
      repeatsDaily: true,
    },
  ];
}

function deriveRenewalReminders({ records }: Sources): Reminder[] {
  const renewalDate = findCurrentContraception(records)?.renewalDate;
  if (!renewalDate) {
    return [];
  }
  const weekBefore = getLocalInstant(
    addDays(renewalDate, -RENEWAL_NOTICE_DAYS),
    MORNING_REMINDER_TIME,
  );
  const dayBefore = getLocalInstant(addDays(renewalDate, -1), MORNING_REMINDER_TIME);
  const renewal = {
    kind: 'renewal',
    titleKey: 'contraception.renewal.reminder',
    eventAt: renewalDate,
    href: '/contraception',
  } as const;
  return [
    { ...renewal, key: `renewal/${renewalDate}/week`, fireAt: weekBefore, expiresAt: dayBefore },
    {
      ...renewal,
      key: `renewal/${renewalDate}/day`,
      fireAt: dayBefore,
      expiresAt: getLocalInstant(addDays(renewalDate, 1)),
    },
  ];
}

export function deriveContraceptionReminders(sources: Sources): Reminder[] {
  return [...deriveDailyReminders(sources), ...deriveRenewalReminders(sources)];
}
