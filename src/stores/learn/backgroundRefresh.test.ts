import { buildAnnouncement, listContentRequests, publishContent } from '@test/learnFactories';
import { createTestApp } from '@test/renderApp';

import { registerBackgroundRefresh } from './backgroundRefresh';

async function createSubscriber(notificationTopics = ['sti']) {
  const backgroundTask = { defineTask: jest.fn(), setEnabled: jest.fn() };
  const app = createTestApp({ overrideServices: () => ({ backgroundTask }) });
  await app.setSwitch('notifications', 'granted');
  await app.continueAsGuest();
  await app.account.records.updateSettings('preferences', { notificationTopics });
  publishContent(app, [buildAnnouncement()]);
  return app;
}

/** Starts the process without rendering, as the system does. */
async function runBackgroundTask(app) {
  await app.restartProcess();
  registerBackgroundRefresh(app.runtime);
  const [runTask] = app.services.backgroundTask.defineTask.mock.lastCall;
  await runTask();
}

it('schedules a notification that says nothing about its announcement', async () => {
  const app = await createSubscriber();

  await runBackgroundTask(app);

  expect(app.services.push.listPending()).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      category: 'announcement',
      title: 'Karité',
      body: 'Il y a du nouveau',
      fireAt: expect.any(Date),
    },
  ]);
});

it('shows an announcement once across restarts', async () => {
  const app = await createSubscriber();
  await runBackgroundTask(app);
  await app.setTime('2027-03-23T09:00:00Z');

  await runBackgroundTask(app);
  await app.setTime('2027-03-24T09:00:00Z');

  expect(app.phone.listEvents('notification')).toHaveLength(1);
});

it('cancels the notification of an unpublished announcement', async () => {
  const app = await createSubscriber();
  await runBackgroundTask(app);
  publishContent(app, []);

  await runBackgroundTask(app);

  expect(app.services.push.listPending()).toEqual([]);
});

it('keeps a pending notification when it runs without a network', async () => {
  const app = await createSubscriber();
  await runBackgroundTask(app);
  await app.setSwitch('network', 'offline');

  await runBackgroundTask(app);

  expect(app.services.push.listPending()).toHaveLength(1);
});

it('schedules nothing without permission', async () => {
  const app = await createSubscriber();
  await app.setSwitch('notifications', 'denied');

  await runBackgroundTask(app);

  expect(app.services.push.listPending()).toEqual([]);
});

it('disables itself instead of fetching when she has no topic', async () => {
  const app = await createSubscriber([]);

  await runBackgroundTask(app);

  expect(listContentRequests(app)).toEqual([]);
  expect(app.services.backgroundTask.setEnabled).toHaveBeenCalledWith(false);
});
