import { deriveRecordId } from '../sync/deriveRecordId';
import type { Reminder } from './reminder';

/** Hashed, since the operating system stores notification ids unencrypted. */
function getAccountPrefix(accountId: string): string {
  return `${deriveRecordId(`notifications/${accountId}`)}.`;
}

export function getReminderId(accountId: string, { key }: Pick<Reminder, 'key'>): string {
  return deriveRecordId(`${accountId}/${key}`);
}

export function getNotificationId(accountId: string, reminder: Pick<Reminder, 'key'>): string {
  return getAccountPrefix(accountId) + getReminderId(accountId, reminder);
}

export function isNotificationOfAccount(notificationId: string, accountId: string): boolean {
  return notificationId.startsWith(getAccountPrefix(accountId));
}
