import { deriveRecordId } from '../sync/deriveRecordId';
import type { Reminder } from './reminder';

export function getReminderId(accountId: string, reminder: Reminder): string {
  return deriveRecordId(`${accountId}/${reminder.key}`);
}
