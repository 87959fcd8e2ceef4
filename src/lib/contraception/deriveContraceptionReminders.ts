import type { Reminder, ReminderSources } from '../reminders/reminder';

export function deriveContraceptionReminders(_sources: ReminderSources): Reminder[] {
  return [];
}
