import type { LocalNotification } from '@/services/PushService';

import type { Reminder } from './reminder';
import { getNotificationId, isNotificationOfAccount } from './reminderIds';

/** iOS keeps 64 pending notifications. The other 8 are left for announcements. */
export const MAX_SCHEDULED_REMINDERS = 56;

interface NotificationContext extends Pick<LocalNotification, 'title' | 'body'> {
  accountId: string;
  /** The closed accounts on this phone, whose reminders keep firing. */
  otherAccountIds: string[];
  now: Date;
}

export interface NotificationPlan {
  notifications: LocalNotification[];
  /** True for a pending notification that stays although it is not in `notifications`. */
  isRetained(notificationId: string): boolean;
}

/** `reminders` is sorted by `fireAt`. A daily reminder takes one slot, and always has it. */
export function planNotifications(
  reminders: Reminder[],
  { accountId, otherAccountIds, now, title, body }: NotificationContext,
): NotificationPlan {
  const repeating = reminders.filter((reminder) => reminder.repeatsDaily);
  const upcoming = reminders.filter((reminder) => !reminder.repeatsDaily && reminder.fireAt > now);
  // Android's inexact alarms leave a notification pending after its `fireAt`.
  const dueIds = reminders
    .filter((reminder) => reminder.fireAt <= now)
    .map((reminder) => getNotificationId(accountId, reminder));

  return {
    notifications: [...repeating, ...upcoming]
      .slice(0, MAX_SCHEDULED_REMINDERS)
      .map((reminder) => ({
        id: getNotificationId(accountId, reminder),
        category: 'reminder',
        title,
        body,
        fireAt: reminder.fireAt,
        repeatsDaily: reminder.repeatsDaily,
      })),
    isRetained: (id) =>
      dueIds.includes(id) ||
      otherAccountIds.some((otherId) => isNotificationOfAccount(id, otherId)),
  };
}
