import { planReminderRecords } from './planReminderRecords';
import { getReminderId } from './reminderIds';

const REMINDER = {
  key: 'period/2027-03-29',
  kind: 'period',
  fireAt: new Date('2027-03-27T08:00:00Z'),
};
const CONTEXT = { accountId: 'account', now: new Date('2027-03-22T09:00:00Z') };
const STORED = {
  id: getReminderId('account', REMINDER),
  kind: 'period',
  fireAt: '2027-03-27T07:00:00.000Z',
  sent: false,
};

it('creates a record with a deterministic id', () => {
  expect(planReminderRecords([REMINDER], [], CONTEXT)).toMatchObject([
    { id: STORED.id, data: { sent: false } },
  ]);
});

it('leaves the record of a device in another time zone unchanged', () => {
  expect(planReminderRecords([REMINDER], [STORED], CONTEXT)).toEqual([]);
});

it('marks a record as sent at its time', () => {
  expect(
    planReminderRecords([REMINDER], [STORED], { ...CONTEXT, now: REMINDER.fireAt }),
  ).toMatchObject([{ data: { sent: true } }]);
});

it('deletes the record of a reminder that no longer applies', () => {
  expect(planReminderRecords([], [STORED], CONTEXT)).toEqual([
    { type: 'reminder', id: STORED.id, data: null },
  ]);
});
