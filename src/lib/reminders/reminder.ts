import type { ParseKeys } from 'i18next';

import type { CalendarDate } from '../dates';
import type { RecordSnapshot } from '../sync/records';

export const MORNING_REMINDER_TIME = '08:00';

export type ReminderKind = 'period' | 'fertile' | 'visit' | 'booking' | 'daily' | 'renewal';

export interface Reminder {
  /** Identifies the reminder on every device. It names health data, so only its hash is used as an id. */
  key: string;
  kind: ReminderKind;
  /** The title in the app's list, without placeholders. A notification never shows it. */
  titleKey: ParseKeys;
  fireAt: Date;
  /** From `fireAt` until this instant, the app shows the reminder as due. */
  expiresAt: Date;
  /** What she is reminded of: an instant, or a whole day. */
  eventAt: Date | CalendarDate;
  /** The screen that the list's row opens. */
  href: string;
  /** The notification repeats each day at the local time of `fireAt`. */
  repeatsDaily?: boolean;
}

export interface ReminderSources {
  records: RecordSnapshot;
  /** Her requested and confirmed bookings. */
  openBookings: readonly { id: string; start: string }[];
  /** The device time. */
  now: Date;
  /** Server time minus device time. */
  clockOffsetMs: number;
}
