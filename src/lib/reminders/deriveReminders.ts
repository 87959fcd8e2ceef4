import { deriveBookingReminders } from '../booking/deriveBookingReminders';
import { deriveContraceptionReminders } from '../contraception/deriveContraceptionReminders';
import { deriveCycleReminders } from '../cycle/deriveCycleReminders';
import { getSettings } from '../sync/records';
import { deriveVisitReminders } from '../visits/deriveVisitReminders';
import type { Reminder, ReminderSources } from './reminder';

/** Returns every due or upcoming reminder, earliest first. */
export function deriveReminders(sources: ReminderSources): Reminder[] {
  const { isTrackingEnabled, remindVisits, remindBookings } = getSettings(
    sources.records,
    'preferences',
  );
  return [
    ...(isTrackingEnabled ? deriveCycleReminders(sources) : []),
    ...(isTrackingEnabled && remindVisits ? deriveVisitReminders(sources) : []),
    ...(remindBookings ? deriveBookingReminders(sources) : []),
    // A missed pill has consequences, so only the method's own switch stops these.
    ...deriveContraceptionReminders(sources),
  ]
    .filter((reminder) => reminder.expiresAt > sources.now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}
