import { MAX_SCHEDULED_REMINDERS, planNotifications } from './planNotifications';

const CONTEXT = {
  accountId: 'account',
  now: new Date('2027-03-22T09:00:00Z'),
  title: 'Karité',
  body: 'Vous avez un rappel',
};

function buildReminder(fields = {}) {
  return {
    key: 'period/2027-03-29',
    kind: 'period',
    fireAt: new Date('2027-03-27T08:00:00Z'),
    ...fields,
  };
}

it('puts nothing about the reminder into the notification', () => {
  expect(JSON.stringify(planNotifications([buildReminder()], CONTEXT))).not.toMatch(
    /period|03-29|account/,
  );
});

it('skips a reminder whose time has passed', () => {
  expect(
    planNotifications([buildReminder({ fireAt: CONTEXT.now })], CONTEXT).notifications,
  ).toEqual([]);
});

it('gives a daily reminder one slot and the earliest others the rest', () => {
  const visits = Array.from({ length: 80 }, (_, index) =>
    buildReminder({ key: `visit/${index}`, fireAt: new Date(2027, 3, index + 1) }),
  );
  const daily = buildReminder({ key: 'daily', repeatsDaily: true });

  const { notifications } = planNotifications([daily, ...visits], CONTEXT);

  expect(notifications.map(({ fireAt }) => fireAt)).toEqual(
    [daily, ...visits.slice(0, MAX_SCHEDULED_REMINDERS - 1)].map(({ fireAt }) => fireAt),
  );
});
