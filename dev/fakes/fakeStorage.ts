import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher, StorageServices } from '@/services/StorageServices';

import type { FakePhone } from './fakePhone';

const NONCE_BYTE_COUNT = 12;
const SECRET_KEY_PREFIX = 'secret/';

async function createWebCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await crypto.subtle.importKey('raw', new Uint8Array(keyBytes), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async encrypt(plaintext) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const encrypted = new Uint8Array(
        await crypto.subtle.encrypt(
          { name: 'AES-GCM', iv },
          key,
          new TextEncoder().encode(plaintext),
        ),
      );
      // 12 bytes encode without padding, so the two parts concatenate into valid base64.
      return fromByteArray(iv) + fromByteArray(encrypted);
    },
    async decrypt(ciphertext) {
      const bytes = toByteArray(ciphertext);
      const algorithm = { name: 'AES-GCM', iv: bytes.slice(0, NONCE_BYTE_COUNT) };
      return new TextDecoder().decode(
        new Uint8Array(await crypto.subtle.decrypt(algorithm, key, bytes.slice(NONCE_BYTE_COUNT))),
      );
    },
  };
}

export function createFakeStorage(phone: FakePhone): StorageServices {
  const { disk } = phone;
  const getStorageState = phone.defineSwitch('storage', ['writable', 'full']);
  const getKeystoreState = phone.defineSwitch('keystore', ['readable', 'unreadable']);

  return {
    keyValues: {
      listKeys: async () => [...disk.keys()].filter((key) => key.startsWith('karite/')),
      readValues: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      async writeValues(entries) {
        if (getStorageState() === 'full') {
          throw new Error('database or disk is full');
        }
        entries.forEach(([key, value]) => disk.set(key, value));
      },
      removeValues: async (keys) => keys.forEach((key) => disk.delete(key)),
    },
    secrets: {
      async readSecret(key) {
        if (getKeystoreState() === 'unreadable') {
          throw new Error('keystore could not decrypt the value');
        }
        return disk.get(SECRET_KEY_PREFIX + key) ?? null;
      },
      writeSecret: async (key, value) => void disk.set(SECRET_KEY_PREFIX + key, value),
      removeSecret: async (key) => void disk.delete(SECRET_KEY_PREFIX + key),
    },
    crypto: {
      generateUuid: () => crypto.randomUUID(),
      generateBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createCipher: createWebCipher,
    },
  };
}
