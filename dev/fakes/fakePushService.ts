import { addMilliseconds, DAY_MS } from '@shared/time';

import type {
  LocalNotification,
  NotificationCategory,
  NotificationPermission,
  PushService,
} from '@/services/PushService';

import type { FakePhone } from './fakePhone';

const PENDING_KEY = 'phone/pendingNotifications';

export interface FakePushService extends PushService {
  listPending(): LocalNotification[];
  /** Records a `notification` event for each notification that is due by the phone's clock. */
  deliverDueNotifications(): void;
  /** Delivers one notification now, whatever its time. */
  deliverNotification(id: string): void;
  tapNotification(category: NotificationCategory): void;
}

export function createFakePushService(phone: FakePhone): FakePushService {
  const getSetting = phone.defineSwitch('notifications', ['grantWhenAsked', 'granted', 'denied']);
  const tapListeners = new Set<(category: NotificationCategory) => void>();

  function listPending(): LocalNotification[] {
    return JSON.parse(phone.disk.get(PENDING_KEY) ?? '[]', (key, value) =>
      key === 'fireAt' ? new Date(value) : value,
    );
  }

  function replacePending(id: string, replacements: LocalNotification[]): void {
    phone.disk.set(
      PENDING_KEY,
      JSON.stringify([...listPending().filter((pending) => pending.id !== id), ...replacements]),
    );
  }

  function deliverNotification(id: string): void {
    const notification = listPending().find((pending) => pending.id === id);
    if (notification) {
      const { title, body, category, fireAt, repeatsDaily } = notification;
      phone.recordEvent('notification', { title, body, category });
      replacePending(
        id,
        repeatsDaily ? [{ ...notification, fireAt: addMilliseconds(fireAt, DAY_MS) }] : [],
      );
    }
  }

  function deliverDueNotifications(): void {
    const due = listPending().find(({ fireAt }) => fireAt <= phone.clock.now());
    if (due) {
      deliverNotification(due.id);
      deliverDueNotifications();
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    const setting = getSetting();
    return setting === 'grantWhenAsked' ? 'undetermined' : setting;
  }

  phone.subscribe(deliverDueNotifications);

  return {
    listPending,
    deliverNotification,
    deliverDueNotifications,
    getPermission,
    register() {
      if (getSetting() === 'grantWhenAsked') {
        phone.setSwitch('notifications', 'granted');
      }
      return getPermission();
    },
    async schedule(notification) {
      // Like the phone's daily trigger, a time that has passed today first fires tomorrow.
      const hasPassedToday = notification.repeatsDaily && notification.fireAt <= phone.clock.now();
      const fireAt = addMilliseconds(notification.fireAt, hasPassedToday ? DAY_MS : 0);
      replacePending(notification.id, [{ ...notification, fireAt }]);
    },
    cancel: async (id) => replacePending(id, []),
    cancelAll: async () => void phone.disk.delete(PENDING_KEY),
    listScheduledIds: async (category) =>
      listPending()
        .filter((pending) => pending.category === category)
        .map(({ id }) => id),
    tapNotification: (category) => tapListeners.forEach((listener) => listener(category)),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
