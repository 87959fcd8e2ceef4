import type { Services } from '@/services/Services';

import { cancelAccountNotifications } from '../reminders/cancelAccountNotifications';
import { deleteEncryptedStorage } from '../storage/encryptedStorage';
import { getPinSecretName } from './pinStorage';

export function getTokenSecretName(accountId: string): string {
  return `sessionToken.${accountId}`;
}

/** Removes everything that this phone holds for an account. Close the account first. */
export async function wipeAccount(services: Services, accountId: string): Promise<void> {
  await deleteEncryptedStorage(services, accountId);
  await services.secrets.removeSecret(getTokenSecretName(accountId));
  // After the records and the token, so that an interrupted wipe leaves neither unprotected.
  await services.secrets.removeSecret(getPinSecretName(accountId));
  await Promise.all([
    services.files.deleteAccountFiles(accountId),
    services.exportFiles.deleteFiles(),
    cancelAccountNotifications(services.push, accountId),
  ]);
}
