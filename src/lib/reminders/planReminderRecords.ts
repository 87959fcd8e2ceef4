import type { Entity, RecordChange } from '../sync/records';
import type { Reminder } from './reminder';
import { getReminderId } from './reminderIds';

/**
 * Returns the changes that make the synced reminder records mirror `reminders`. An existing
 * `fireAt` is kept: devices in two time zones would otherwise overwrite each other's forever.
 */
export function planReminderRecords(
  reminders: Reminder[],
  storedReminders: readonly Entity<'reminder'>[],
  { accountId, now }: { accountId: string; now: Date },
): RecordChange[] {
  const obsoleteById = new Map(storedReminders.map((stored) => [stored.id, stored]));
  const changes: RecordChange[] = [];

  for (const reminder of reminders) {
    const id = getReminderId(accountId, reminder);
    const stored = obsoleteById.get(id);
    obsoleteById.delete(id);
    const sent = !reminder.repeatsDaily && reminder.fireAt <= now;
    if (!stored || (sent && !stored.sent)) {
      changes.push({
        type: 'reminder',
        id,
        data: { kind: reminder.kind, fireAt: reminder.fireAt.toISOString(), sent },
      });
    }
  }
  for (const id of obsoleteById.keys()) {
    changes.push({ type: 'reminder', id, data: null });
  }
  return changes;
}
