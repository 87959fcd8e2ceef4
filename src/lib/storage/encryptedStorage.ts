import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher, StorageServices } from '@/services/StorageServices';

import { createTaskQueue } from '../createTaskQueue';
import { StorageWriteError, UnreadableKeyError } from './errors';
import { parseEntry, serializeEntry, type StoredEntry } from './format';

const KEY_BYTE_COUNT = 32;

/**
 * One account's values. Each is encrypted with its key under a random slot name, so raw storage
 * reveals neither content nor kind, and a damaged value affects no other.
 */
export interface EncryptedStorage {
  /** The entries that were stored when the storage was opened. */
  initialEntries: StoredEntry[];
  /** Values that could not be decrypted or parsed. They stay in their slots, untouched. */
  unreadableCount: number;
  writeEntries(entries: StoredEntry[]): Promise<void>;
  /** Resolves when pending writes have finished. Later writes reject. */
  close(): Promise<void>;
}

function getSecretName(accountId: string): string {
  return `encryptionKey.${accountId}`;
}

function getSlotPrefix(accountId: string): string {
  return `karite/accounts/${accountId}/`;
}

async function listSlots({ keyValues }: StorageServices, accountId: string): Promise<string[]> {
  return (await keyValues.listKeys()).filter((key) => key.startsWith(getSlotPrefix(accountId)));
}

async function loadCipher(
  { secrets, crypto }: StorageServices,
  accountId: string,
): Promise<Cipher> {
  try {
    const encodedKey = await secrets.readSecret(getSecretName(accountId));
    if (encodedKey === null) {
      throw new Error('secret store has no encryption key');
    }
    return await crypto.createCipher(toByteArray(encodedKey));
  } catch (cause) {
    throw new UnreadableKeyError('encrypted values exist but their key is unreadable', { cause });
  }
}

async function generateCipher(
  { secrets, crypto }: StorageServices,
  accountId: string,
): Promise<Cipher> {
  const key = crypto.generateBytes(KEY_BYTE_COUNT);
  await secrets.writeSecret(getSecretName(accountId), fromByteArray(key));
  return crypto.createCipher(key);
}

export async function hasEncryptedStorage(
  services: StorageServices,
  accountId: string,
): Promise<boolean> {
  return (await listSlots(services, accountId)).length > 0;
}

/** Throws UnreadableKeyError, and changes nothing, when values exist but their key cannot be read. */
export async function openEncryptedStorage(
  services: StorageServices,
  accountId: string,
): Promise<EncryptedStorage> {
  const slots = await listSlots(services, accountId);
  const isNew = slots.length === 0;
  const cipher = await (isNew ? generateCipher : loadCipher)(services, accountId);
  const storedValues = isNew ? [] : await services.keyValues.readValues(slots);

  const slotsByKey = new Map<string, string>();
  const initialEntries: StoredEntry[] = [];
  await Promise.allSettled(
    storedValues.map(async ([slot, ciphertext]) => {
      const entry = parseEntry(await cipher.decrypt(ciphertext ?? ''));
      slotsByKey.set(entry.key, slot);
      initialEntries.push(entry);
    }),
  );

  async function encryptEntry(entry: StoredEntry): Promise<[string, string]> {
    const slot =
      slotsByKey.get(entry.key) ?? getSlotPrefix(accountId) + services.crypto.generateUuid();
    slotsByKey.set(entry.key, slot);
    return [slot, await cipher.encrypt(serializeEntry(entry))];
  }

  const enqueueTask = createTaskQueue();
  let isClosed = false;

  return {
    initialEntries,
    unreadableCount: slots.length - initialEntries.length,
    writeEntries: (entries) =>
      enqueueTask(async () => {
        if (isClosed) {
          throw new StorageWriteError('storage is closed');
        }
        try {
          await services.keyValues.writeValues(await Promise.all(entries.map(encryptEntry)));
        } catch (cause) {
          throw new StorageWriteError(`writing ${entries.length} entries failed`, { cause });
        }
      }),
    close: () =>
      enqueueTask(async () => {
        isClosed = true;
      }),
  };
}

export async function deleteEncryptedStorage(
  services: StorageServices,
  accountId: string,
): Promise<void> {
  const slots = await listSlots(services, accountId);
  if (slots.length > 0) {
    await services.keyValues.removeValues(slots);
  }
  await services.secrets.removeSecret(getSecretName(accountId));
}
