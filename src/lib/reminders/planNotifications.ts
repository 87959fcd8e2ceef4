import type { LocalNotification } from '@/services/PushService';

import { getReminderId } from './getReminderId';
import type { Reminder } from './reminder';

/** iOS keeps 64 pending notifications. The other 8 are left for announcements. */
export const MAX_SCHEDULED_REMINDERS = 56;

interface NotificationContext extends Pick<LocalNotification, 'title' | 'body'> {
  accountId: string;
  now: Date;
}

/** `reminders` is sorted by `fireAt`. A daily reminder takes one slot, and always has it. */
export function planNotifications(
  reminders: Reminder[],
  { accountId, now, title, body }: NotificationContext,
): LocalNotification[] {
  const repeating = reminders.filter((reminder) => reminder.repeatsDaily);
  const upcoming = reminders.filter((reminder) => !reminder.repeatsDaily && reminder.fireAt > now);
  return [...repeating, ...upcoming].slice(0, MAX_SCHEDULED_REMINDERS).map((reminder) => ({
    id: getReminderId(accountId, reminder),
    category: 'reminder',
    title,
    body,
    fireAt: reminder.fireAt,
    repeatsDaily: reminder.repeatsDaily,
  }));
}
