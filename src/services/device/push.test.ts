import * as Notifications from 'expo-notifications';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOTIFICATION = {
  id: 'id',
  category: 'reminder',
  title: 'Karité',
  body: 'Vous avez un rappel',
  fireAt: new Date('2027-03-27T20:30:00Z'),
};

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushService().getPermission()).toBe(expected);
});

it.each([
  [false, { type: 'date', channelId: 'default', date: NOTIFICATION.fireAt }],
  [true, { type: 'daily', channelId: 'default', hour: 20, minute: 30 }],
])('with repeatsDaily %s schedules the trigger %j', async (repeatsDaily, trigger) => {
  await createPushService().schedule({ ...NOTIFICATION, repeatsDaily });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ identifier: 'id', trigger }),
  );
});

it('gives the Android channel a neutral name', async () => {
  await createPushService().schedule(NOTIFICATION);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenLastCalledWith(
    'default',
    expect.objectContaining({ name: 'Karité' }),
  );
});

it('lists the pending ids of one category', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'first', content: { data: { category: 'reminder' } } },
    { identifier: 'second', content: { data: { category: 'announcement' } } },
  ]);

  expect(await createPushService().listScheduledIds('reminder')).toEqual(['first']);
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { category: 'announcement' } } } },
  });
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('announcement');
});
