import type { PushService } from '@/services/PushService';

import { isNotificationOfAccount } from './reminderIds';

/** Cancels every notification except the reminders of the phone's other accounts. */
export async function cancelAccountNotifications(
  push: PushService,
  accountId: string,
): Promise<void> {
  const reminderIds = await push.listScheduledIds('reminder');
  const ownIds = reminderIds.filter((id) => isNotificationOfAccount(id, accountId));
  if (ownIds.length === reminderIds.length) {
    await push.cancelAll();
    return;
  }
  const announcementIds = await push.listScheduledIds('announcement');
  await Promise.all([...ownIds, ...announcementIds].map((id) => push.cancel(id)));
}
