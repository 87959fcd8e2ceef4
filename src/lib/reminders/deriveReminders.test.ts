import { HOUR_MS } from '@shared/time';
import { buildSnapshot } from '@test/factories';

import { deriveReminders } from './deriveReminders';

it.each([
  ['an hour slow', HOUR_MS, '2027-03-25T08:50:00Z'],
  ['an hour fast', -HOUR_MS, '2027-03-25T10:50:00Z'],
  ['off by the latency of a request', -1200, '2027-03-25T09:50:00Z'],
])(
  'reminds 10 minutes before a booking on a device clock that is %s',
  (_description, clockOffsetMs, expectedDeviceTime) => {
    const reminders = deriveReminders({
      records: buildSnapshot(),
      openBookings: [{ id: 'booking', start: '2027-03-25T10:00:00Z' }],
      now: new Date('2027-03-22T09:00:00Z'),
      clockOffsetMs,
    });

    expect(reminders.at(-1).fireAt).toEqual(new Date(expectedDeviceTime));
  },
);
