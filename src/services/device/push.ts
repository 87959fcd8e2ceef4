import * as Notifications from 'expo-notifications';

import type {
  LocalNotification,
  NotificationCategory,
  NotificationPermission,
  PushService,
} from '../PushService';

const CHANNEL_ID = 'default';

/** Android 13 reports "denied" before the first prompt, so `canAskAgain` tells the two apart. */
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function getCategory({ content }: Notifications.NotificationRequest): NotificationCategory {
  return content.data?.category === 'announcement' ? 'announcement' : 'reminder';
}

/** Android shows the channel name in its settings, and prompts for permission only once one exists. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Karité',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createTrigger({
  fireAt,
  repeatsDaily,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return repeatsDaily
    ? { type: DAILY, channelId: CHANNEL_ID, hour: fireAt.getHours(), minute: fireAt.getMinutes() }
    : { type: DATE, channelId: CHANNEL_ID, date: fireAt };
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      await ensureChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async schedule(notification) {
      const { id, title, body, category } = notification;
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { category } },
        trigger: createTrigger(notification),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listScheduledIds(category) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .filter((request) => getCategory(request) === category)
        .map((request) => request.identifier);
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(getCategory(response.notification.request));
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
