import { HOUR_MS, MINUTE_MS } from '@shared/time';

import { createLeadReminders } from '../reminders/createLeadReminders';
import type { Reminder, ReminderSources } from '../reminders/reminder';

const LEAD_TIMES_MS = [24 * HOUR_MS, 10 * MINUTE_MS];

export function deriveBookingReminders({ openBookings }: ReminderSources): Reminder[] {
  return openBookings.flatMap(({ id, start }) =>
    createLeadReminders(
      {
        id,
        kind: 'booking',
        titleKey: 'reminders.titles.booking',
        eventAt: new Date(start),
        href: `/appointments/${id}`,
      },
      LEAD_TIMES_MS,
    ),
  );
}
