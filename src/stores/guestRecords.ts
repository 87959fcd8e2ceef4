import { SINGLETON_RECORD_ID } from '@shared/records';

import type { PinStorage } from '@/lib/privacy/pinStorage';
import { hasEncryptedStorage, openEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { UnreadableKeyError } from '@/lib/storage/errors';
import { findLocalRecord, type LocalRecord } from '@/lib/sync/records';
import type { StorageServices } from '@/services/StorageServices';

import { GUEST_ACCOUNT_ID, type Account } from './account';
import { readStoredRecords } from './recordStore';

const EARLIEST_UPDATED_AT = new Date(0).toISOString();

/** Returns what was entered on this phone without an account. */
export async function readGuestRecords(services: StorageServices): Promise<LocalRecord[]> {
  if (!(await hasEncryptedStorage(services, GUEST_ACCOUNT_ID))) {
    return [];
  }
  const storage = await openEncryptedStorage(services, GUEST_ACCOUNT_ID);
  return readStoredRecords(storage).filter((record) => record.data && record.type !== 'reminder');
}

/** `protected` does not say whether records exist. Unreadable data offers nothing to adopt, so it is `empty`. */
export async function getGuestStatus(
  services: StorageServices,
  pins: PinStorage,
): Promise<'empty' | 'unprotected' | 'protected'> {
  try {
    const hasGuest = await hasEncryptedStorage(services, GUEST_ACCOUNT_ID);
    if (hasGuest && (await pins.readSettings(GUEST_ACCOUNT_ID))) {
      return 'protected';
    }
    return (await readGuestRecords(services)).length > 0 ? 'unprotected' : 'empty';
  } catch (error) {
    if (error instanceof UnreadableKeyError) {
      return 'empty';
    }
    throw error;
  }
}

/** Copies guest records into `account`. Settings that the account already has, on any device, win. */
export function adoptGuestRecords(account: Account, guestRecords: LocalRecord[]): Promise<void> {
  return account.records.replica.commitRecords((snapshot) =>
    guestRecords
      .filter((record) => !findLocalRecord(snapshot, record))
      .map((record) =>
        record.id === SINGLETON_RECORD_ID ? { ...record, updatedAt: EARLIEST_UPDATED_AT } : record,
      ),
  );
}
