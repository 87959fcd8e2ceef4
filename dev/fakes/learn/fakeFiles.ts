import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/services/LearnServices';

import type { FakePhone } from '../fakePhone';

const FREE_BYTE_COUNT = 1_000_000_000;

function getLibraryKey(fileName: string): string {
  return `files/library/${fileName}`;
}

function getAccountKey(accountId: string, fileName = ''): string {
  return `files/accounts/${accountId}/${fileName}`;
}

/** Keeps media as `data:` URIs. While the `downloads` switch is `stalled`, a download waits halfway. */
export function createFakeFiles(
  phone: FakePhone,
  fetchMedia: (url: string) => Promise<Uint8Array>,
): FileStore {
  const { disk } = phone;
  const getDownloadState = phone.defineSwitch('downloads', ['fast', 'stalled']);

  function isStorageFull(): boolean {
    return phone.getSwitch('storage') === 'full';
  }

  function isInterrupted(signal: AbortSignal): boolean {
    return signal.aborted || phone.getSwitch('network') === 'offline';
  }

  function writeFile(key: string, text: string): void {
    if (isStorageFull()) {
      throw new Error('ENOSPC: no space left on device');
    }
    disk.set(key, text);
  }

  function waitWhileStalled(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      function checkState(): void {
        if (getDownloadState() === 'fast' || isInterrupted(signal)) {
          unsubscribe();
          resolve();
        }
      }
      const unsubscribe = phone.subscribe(checkState);
      signal.addEventListener('abort', checkState);
      checkState();
    });
  }

  function listAccountKeys(accountId: string): string[] {
    return [...disk.keys()].filter((key) => key.startsWith(getAccountKey(accountId)));
  }

  return {
    readLibraryFile: async (fileName) => disk.get(getLibraryKey(fileName)) ?? null,
    writeLibraryFile: async (fileName, text) => writeFile(getLibraryKey(fileName), text),
    getFreeByteCount: () => (isStorageFull() ? 0 : FREE_BYTE_COUNT),
    async downloadAccountFile({ accountId, fileName, url, signal, onProgress }) {
      function receiveBytes(bytes: Uint8Array): void {
        if (isInterrupted(signal)) {
          throw new Error('download was interrupted');
        }
        const dataUri = `data:audio/mpeg;base64,${fromByteArray(bytes)}`;
        writeFile(getAccountKey(accountId, fileName), dataUri);
        onProgress(bytes.length);
      }
      const bytes = await fetchMedia(url);
      receiveBytes(bytes.slice(0, bytes.length / 2));
      await waitWhileStalled(signal);
      receiveBytes(bytes);
      return bytes.length;
    },
    getAccountFileUri: (accountId, fileName) => disk.get(getAccountKey(accountId, fileName)) ?? '',
    listAccountFiles: async (accountId) =>
      listAccountKeys(accountId).map((key) => key.slice(getAccountKey(accountId).length)),
    deleteAccountFile: async (accountId, fileName) =>
      void disk.delete(getAccountKey(accountId, fileName)),
    deleteAccountFiles: async (accountId) =>
      listAccountKeys(accountId).forEach((key) => disk.delete(key)),
  };
}
