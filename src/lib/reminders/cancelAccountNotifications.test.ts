import { createFakePhone } from '@dev/fakes/fakePhone';
import { createFakePushService } from '@dev/fakes/fakePushService';

import { cancelAccountNotifications } from './cancelAccountNotifications';
import { getNotificationId } from './reminderIds';

const OWN_REMINDER = { id: getNotificationId('own', { key: 'daily' }), category: 'reminder' };
const OTHER_REMINDER = { id: getNotificationId('other', { key: 'daily' }), category: 'reminder' };
const ANNOUNCEMENT = { id: 'announcement', category: 'announcement' };

async function listPendingAfterCancellation(notifications) {
  const push = createFakePushService(createFakePhone());
  for (const notification of notifications) {
    await push.schedule({ ...notification, fireAt: new Date('2100-01-01') });
  }
  await cancelAccountNotifications(push, 'own');
  return push.listPending();
}

it('cancels everything on a phone with one account', async () => {
  expect(await listPendingAfterCancellation([OWN_REMINDER, ANNOUNCEMENT])).toEqual([]);
});

it("keeps only another account's reminders", async () => {
  expect(
    await listPendingAfterCancellation([OWN_REMINDER, OTHER_REMINDER, ANNOUNCEMENT]),
  ).toMatchObject([OTHER_REMINDER]);
});
