import { createTaskQueue } from '@/lib/createTaskQueue';
import { listAnnouncements, planDeliveries, type Delivery } from '@/lib/learn/announcements';
import { getSettings, listEntities } from '@/lib/sync/records';

import type { Account } from '../account';
import type { Runtime } from '../runtime';
import { getActiveAccount } from '../sessionStore';
import type { StoredValue } from '../valueStore';
import { getLibraryStore } from './libraryStore';

const DELIVERIES: StoredValue<Delivery[]> = { key: 'announcementDeliveries', initialValue: [] };

const enqueueTask = createTaskQueue();

async function reconcileNotifications(runtime: Runtime, account: Account): Promise<void> {
  const { push, clock, crypto } = runtime.services;
  const isPermitted = (await push.getPermission()) === 'granted';
  const pendingIds = await push.listScheduledIds('announcement');
  if (getActiveAccount(runtime.session.getState()) !== account) {
    return;
  }

  const now = clock.now();
  const profile = account.getProfile();
  const snapshot = account.records.getState();
  const { items } = getLibraryStore(runtime, profile).getState().library;
  const announcements = listAnnouncements(items, {
    audience: { ageBand: profile.ageBand, pregnancies: listEntities(snapshot, 'pregnancy') },
    topics: isPermitted ? getSettings(snapshot, 'preferences').notificationTopics : [],
    now,
  });
  const previousDeliveries = account.values.getValue(DELIVERIES);
  const { shown, pending } = planDeliveries(announcements, {
    previousDeliveries,
    pendingIds,
    now,
    generateUuid: crypto.generateUuid,
  });

  for (const id of pendingIds) {
    if (!pending.some((delivery) => delivery.notificationId === id)) {
      await push.cancel(id);
    }
  }
  // Stored before scheduling: a crash in between loses a notification and never repeats one.
  const deliveries = [...shown, ...pending];
  if (JSON.stringify(deliveries) !== JSON.stringify(previousDeliveries)) {
    await account.values.setValue(DELIVERIES, deliveries);
  }
  // Known ones are scheduled again, since Android drops the alarms of a force-stopped app.
  for (const { notificationId, fireAt } of pending) {
    if (new Date(fireAt) > now) {
      await push.schedule({
        id: notificationId,
        category: 'announcement',
        title: runtime.i18n.t('common.appName'),
        body: runtime.i18n.t('learn.announcements.notification', { lng: profile.language }),
        fireAt: new Date(fireAt),
      });
    }
  }
}

/** Makes the pending announcement notifications match the cached library and her topics. */
export function scheduleAnnouncements(runtime: Runtime, account: Account): Promise<void> {
  return enqueueTask(() => reconcileNotifications(runtime, account));
}
