import type { Reminder, ReminderSources } from '../reminders/reminder';

export function deriveVisitReminders(_sources: ReminderSources): Reminder[] {
  return [];
}
