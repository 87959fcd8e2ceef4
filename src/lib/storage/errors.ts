/** Encrypted values exist, but the secret store did not return their key. */
export class UnreadableKeyError extends Error {}

export class StorageWriteError extends Error {}
