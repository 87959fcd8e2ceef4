import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStore } from '../../LearnServices';

const CREATE_OPTIONS = { intermediates: true, idempotent: true };

/** Not under `Paths.cache`, which Android and cleaner apps empty when space is low. */
function getLibraryDirectory(): Directory {
  return new Directory(Paths.document, 'library');
}

/** iOS copies `Paths.document` to iCloud backups, which would reveal what she downloaded. */
function getAccountDirectory(accountId: string): Directory {
  const rootDirectory = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  return new Directory(rootDirectory, 'accounts', accountId);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileStore: FileStore = {
  async readLibraryFile(fileName) {
    const file = new File(getLibraryDirectory(), fileName);
    return file.exists ? file.text() : null;
  },
  async writeLibraryFile(fileName, text) {
    const directory = getLibraryDirectory();
    directory.create(CREATE_OPTIONS);
    const temporaryFile = new File(directory, `${fileName}.tmp`);
    temporaryFile.write(text);
    await temporaryFile.move(new File(directory, fileName), { overwrite: true });
  },
  getFreeByteCount: () => Paths.availableDiskSpace,
  async downloadAccountFile({ accountId, fileName, url, signal, onProgress }) {
    const directory = getAccountDirectory(accountId);
    directory.create(CREATE_OPTIONS);
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },
  getAccountFileUri: (accountId, fileName) =>
    new File(getAccountDirectory(accountId), fileName).uri,
  async listAccountFiles(accountId) {
    const directory = getAccountDirectory(accountId);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deleteAccountFile: async (accountId, fileName) =>
    deleteIfExists(new File(getAccountDirectory(accountId), fileName)),
  deleteAccountFiles: async (accountId) => deleteIfExists(getAccountDirectory(accountId)),
};
