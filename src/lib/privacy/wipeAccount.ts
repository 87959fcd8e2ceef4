import type { Services } from '@/services/Services';

import { deleteEncryptedStorage } from '../storage/encryptedStorage';

export function getTokenSecretName(accountId: string): string {
  return `sessionToken.${accountId}`;
}

/** Removes everything that this phone holds for an account. Close the account first. */
export async function wipeAccount(services: Services, accountId: string): Promise<void> {
  await deleteEncryptedStorage(services, accountId);
  await services.secrets.removeSecret(getTokenSecretName(accountId));
  await services.files.deleteAccountFiles(accountId);
}
