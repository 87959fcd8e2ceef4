import { NIL, v5 as createNameBasedUuid } from 'uuid';

import type { Reminder } from './reminder';

/** The same on each of the account's devices. */
export function getReminderId(accountId: string, reminder: Reminder): string {
  return createNameBasedUuid(`${accountId}/${reminder.key}`, NIL);
}
