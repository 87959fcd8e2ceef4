import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { storageServices } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

// Reverses the bytes in place of AES and, like Android, accepts only bytes in fromCombined.
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (key) => key },
  AESSealedData: {
    fromCombined: (bytes) => ({
      ciphertext: bytes.subarray(12, -16),
      combinedSize: bytes.length,
      ivSize: 12,
      tagSize: 16,
    }),
  },
  aesEncryptAsync: async (bytes) => ({
    combined: async (encoding) =>
      Buffer.concat([Buffer.alloc(12), bytes.reverse(), Buffer.alloc(16)]).toString(encoding),
  }),
  aesDecryptAsync: jest.fn(async ({ ciphertext }) => ciphertext.reverse()),
}));

it('restores accents and emoji through the cipher', async () => {
  const cipher = await storageServices.crypto.createCipher(new Uint8Array(32));

  expect(await cipher.decrypt(await cipher.encrypt('Règles ɖ 🙂'))).toBe('Règles ɖ 🙂');
});

it('drops the zero bytes that Android 9 appends to the plaintext', async () => {
  const cipher = await storageServices.crypto.createCipher(new Uint8Array(32));
  Crypto.aesDecryptAsync.mockImplementationOnce(async ({ ciphertext, tagSize }) =>
    Uint8Array.from([...ciphertext.reverse(), ...new Uint8Array(tagSize)]),
  );

  expect(await cipher.decrypt(await cipher.encrypt('{"name":"Afi"}'))).toBe('{"name":"Afi"}');
});

it('reads back the values of a batch write', async () => {
  const { keyValues } = storageServices;

  await keyValues.writeValues([
    ['first', '1'],
    ['second', '2'],
  ]);

  expect(await keyValues.readValues(await keyValues.listKeys())).toEqual([
    ['first', '1'],
    ['second', '2'],
  ]);
});

it('keeps a secret on this device only', async () => {
  await storageServices.secrets.writeSecret('name', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
