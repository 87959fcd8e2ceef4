import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The stored format, computed synchronously: fake timers cannot wait for Web Crypto's thread pool. */
export async function createNodeCipher(key) {
  return {
    async encrypt(plaintext) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },
    async decrypt(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTE_COUNT));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
      return Buffer.concat([plaintext, decipher.final()]).toString();
    },
  };
}
