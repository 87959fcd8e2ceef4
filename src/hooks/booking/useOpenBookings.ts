import type { ReminderSources } from '@/lib/reminders/reminder';

const NO_BOOKINGS: ReminderSources['openBookings'] = [];

export function useOpenBookings(): ReminderSources['openBookings'] {
  return NO_BOOKINGS;
}
