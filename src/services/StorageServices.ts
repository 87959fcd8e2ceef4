/** Unencrypted storage. */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  readValues(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  writeValues(entries: [string, string][]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}

/** Small values protected by the Keystore or Keychain. A key holds letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/** AES-256-GCM. A ciphertext is the base64 of nonce, encrypted bytes and tag. */
export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  decrypt(ciphertext: string): Promise<string>;
}

export interface CryptoService {
  generateUuid(): string;
  generateBytes(byteCount: number): Uint8Array;
  createCipher(key: Uint8Array): Promise<Cipher>;
}

export interface StorageServices {
  keyValues: KeyValueStore;
  secrets: SecretStore;
  crypto: CryptoService;
}
