import type { LocalNotification, PushService } from '@/services/PushService';

import { createTaskQueue } from '../createTaskQueue';

/**
 * Returns a function that makes the pending reminder notifications equal to a list. Its first call
 * schedules all of them again, since Android drops an app's alarms when the app is force-stopped.
 */
export function createNotificationReconciler(
  push: PushService,
): (notifications: LocalNotification[]) => Promise<void> {
  const enqueueTask = createTaskQueue();
  const scheduledContentById = new Map<string, string>();

  return (notifications) =>
    enqueueTask(async () => {
      const pendingIds = await push.listScheduledIds('reminder');
      for (const id of pendingIds) {
        if (!notifications.some((notification) => notification.id === id)) {
          await push.cancel(id);
        }
      }
      for (const notification of notifications) {
        const content = JSON.stringify(notification);
        if (
          !pendingIds.includes(notification.id) ||
          scheduledContentById.get(notification.id) !== content
        ) {
          await push.schedule(notification);
          scheduledContentById.set(notification.id, content);
        }
      }
    });
}
