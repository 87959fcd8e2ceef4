import { addMilliseconds, MINUTE_MS } from '@shared/time';

import { deriveBookingReminders } from '../booking/deriveBookingReminders';
import { deriveContraceptionReminders } from '../contraception/deriveContraceptionReminders';
import { deriveCycleReminders } from '../cycle/deriveCycleReminders';
import { getSettings } from '../sync/records';
import { deriveVisitReminders } from '../visits/deriveVisitReminders';
import type { Reminder, ReminderSources } from './reminder';

/** The server's clock decides when a booking starts, but the device's clock fires notifications. */
function convertToDeviceTime(reminders: Reminder[], clockOffsetMs: number): Reminder[] {
  // Whole minutes, so that the latency of each sync does not reschedule the notifications.
  const shiftMs = -Math.round(clockOffsetMs / MINUTE_MS) * MINUTE_MS;
  return reminders.map((reminder) => ({
    ...reminder,
    fireAt: addMilliseconds(reminder.fireAt, shiftMs),
    expiresAt: addMilliseconds(reminder.expiresAt, shiftMs),
  }));
}

/** Returns every due or upcoming reminder, earliest first. */
export function deriveReminders(sources: ReminderSources): Reminder[] {
  const { isTrackingEnabled, remindVisits, remindBookings } = getSettings(
    sources.records,
    'preferences',
  );
  return [
    ...(isTrackingEnabled ? deriveCycleReminders(sources) : []),
    ...(isTrackingEnabled && remindVisits ? deriveVisitReminders(sources) : []),
    ...(remindBookings
      ? convertToDeviceTime(deriveBookingReminders(sources), sources.clockOffsetMs)
      : []),
    // A missed pill has consequences, so only the method's own switch stops these.
    ...deriveContraceptionReminders(sources),
  ]
    .filter((reminder) => reminder.expiresAt > sources.now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}
