import { createFakePhone } from '@dev/fakes/fakePhone';
import { createFakePushService } from '@dev/fakes/fakePushService';

import { createNotificationReconciler } from './createNotificationReconciler';
import { MAX_SCHEDULED_REMINDERS, planNotifications } from './planNotifications';

const FIRE_TIME = new Date('2027-03-27T08:00:00Z');
const CONTEXT = { accountId: 'first', otherAccountIds: [], now: new Date('2027-03-22T09:00:00Z') };
const SECOND_ACCOUNT = { accountId: 'second', otherAccountIds: ['first'] };

function buildReminders(count) {
  return Array.from({ length: count }, (_, index) => ({
    key: `visit/${index}`,
    fireAt: FIRE_TIME,
  }));
}

function createTestReconciler() {
  const push = createFakePushService(createFakePhone());
  const applyPlan = createNotificationReconciler(push);
  return {
    push,
    reconcileReminders: (reminders, context = {}) =>
      applyPlan(planNotifications(reminders, { ...CONTEXT, ...context })),
  };
}

it('keeps a due notification that the system has not delivered yet', async () => {
  const { push, reconcileReminders } = createTestReconciler();
  await reconcileReminders(buildReminders(1));

  await reconcileReminders(buildReminders(1), { now: FIRE_TIME });

  expect(push.listPending()).toHaveLength(1);
});

it('cancels the notifications of an account that is no longer on the phone', async () => {
  const { push, reconcileReminders } = createTestReconciler();
  await reconcileReminders(buildReminders(1));

  await reconcileReminders([], { accountId: 'second' });

  expect(push.listPending()).toEqual([]);
});

it('applies one limit to all accounts together', async () => {
  const { push, reconcileReminders } = createTestReconciler();
  await reconcileReminders(buildReminders(40));

  await reconcileReminders(buildReminders(40), SECOND_ACCOUNT);

  expect(push.listPending()).toHaveLength(MAX_SCHEDULED_REMINDERS);
});

it('schedules the other notifications when the system refuses one', async () => {
  const { push, reconcileReminders } = createTestReconciler();
  jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('trigger is invalid'));

  await expect(reconcileReminders(buildReminders(3))).rejects.toThrow('trigger is invalid');

  expect(push.listPending()).toHaveLength(2);
});
