import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { Cipher, StorageServices } from '../StorageServices';

/** Readable by the background task while the phone is locked, and never copied to another phone. */
const SECRET_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await Crypto.AESEncryptionKey.import(keyBytes);
  return {
    async encrypt(plaintext) {
      const sealedData = await Crypto.aesEncryptAsync(new TextEncoder().encode(plaintext), key);
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext) {
      // On Android, fromCombined accepts bytes only, although its type allows base64.
      const sealedData = Crypto.AESSealedData.fromCombined(toByteArray(ciphertext));
      const plaintextBuffer = await Crypto.aesDecryptAsync(sealedData, key);
      // Before Android 10, the buffer has `tagSize` zero bytes after the plaintext.
      const { combinedSize, ivSize, tagSize } = sealedData;
      return new TextDecoder().decode(plaintextBuffer.subarray(0, combinedSize - ivSize - tagSize));
    },
  };
}

export const storageServices: StorageServices = {
  keyValues: {
    listKeys: () => AsyncStorage.getAllKeys(),
    readValues: (keys) => AsyncStorage.multiGet(keys),
    writeValues: (entries) => AsyncStorage.multiSet(entries),
    removeValues: (keys) => AsyncStorage.multiRemove(keys),
  },
  secrets: {
    readSecret: (key) => SecureStore.getItemAsync(key, SECRET_OPTIONS),
    writeSecret: (key, value) => SecureStore.setItemAsync(key, value, SECRET_OPTIONS),
    removeSecret: (key) => SecureStore.deleteItemAsync(key, SECRET_OPTIONS),
  },
  crypto: {
    generateUuid: () => Crypto.randomUUID(),
    generateBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
    createCipher,
  },
};
