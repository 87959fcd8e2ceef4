import type { LocalNotification, PushService } from '@/services/PushService';

import { createTaskQueue } from '../createTaskQueue';
import { MAX_SCHEDULED_REMINDERS, type NotificationPlan } from './planNotifications';

/** Retained notifications keep only the slots that the planned ones leave free. */
function listObsoleteIds(
  pendingIds: string[],
  { notifications, isRetained }: NotificationPlan,
): string[] {
  const plannedIds = notifications.map(({ id }) => id);
  const unplannedIds = pendingIds.filter((id) => !plannedIds.includes(id));
  const retainedIds = unplannedIds
    .filter(isRetained)
    .slice(0, MAX_SCHEDULED_REMINDERS - plannedIds.length);
  return unplannedIds.filter((id) => !retainedIds.includes(id));
}

/**
 * Returns a function that applies a plan to the pending reminder notifications. Its first call
 * schedules all of them again, since Android drops an app's alarms when the app is force-stopped.
 */
export function createNotificationReconciler(
  push: PushService,
): (plan: NotificationPlan) => Promise<void> {
  const enqueueTask = createTaskQueue();
  const scheduledContentById = new Map<string, string>();

  async function ensureScheduled(
    notification: LocalNotification,
    pendingIds: string[],
  ): Promise<void> {
    const { id } = notification;
    const content = JSON.stringify(notification);
    if (!pendingIds.includes(id) || scheduledContentById.get(id) !== content) {
      await push.schedule(notification);
      scheduledContentById.set(id, content);
    }
  }

  return (plan) =>
    enqueueTask(async () => {
      const pendingIds = await push.listScheduledIds('reminder');
      // One notification that the system refuses must not block the others.
      const results = await Promise.allSettled([
        ...listObsoleteIds(pendingIds, plan).map((id) => push.cancel(id)),
        ...plan.notifications.map((notification) => ensureScheduled(notification, pendingIds)),
      ]);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    });
}
