import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileStore } from './files';

function downloadFile(accountId, fields = {}) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, { onProgress }) => {
    file.write('audio');
    onProgress({ bytesWritten: 5, totalBytes: -1 });
    return file;
  });
  return fileStore.downloadAccountFile({
    accountId,
    fileName: '1.mp3',
    url: 'https://media.example.org/1.mp3',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...fields,
  });
}

afterEach(() => jest.restoreAllMocks());

describe('a library file', () => {
  it('is null before its first write', async () => {
    expect(await fileStore.readLibraryFile('absent.json')).toBeNull();
  });

  it('is replaced by a write', async () => {
    await fileStore.writeLibraryFile('a.json', 'first');

    await fileStore.writeLibraryFile('a.json', 'second');

    expect(await fileStore.readLibraryFile('a.json')).toBe('second');
  });

  it('survives a write that fails halfway', async () => {
    await fileStore.writeLibraryFile('a.json', 'first');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
      this.write('sec');
      throw new Error('ENOSPC');
    });

    await expect(fileStore.writeLibraryFile('a.json', 'second')).rejects.toThrow('ENOSPC');

    expect(await fileStore.readLibraryFile('a.json')).toBe('first');
  });
});

describe('an account file', () => {
  it('is in a private directory that the system does not back up', () => {
    const { uri } = Platform.select({ ios: Paths.cache, android: Paths.document });

    expect(fileStore.getAccountFileUri('a', '1.mp3')).toBe(`${uri}accounts/a/1.mp3`);
  });

  it('reports its size once downloaded', async () => {
    expect(await downloadFile('a')).toBe(5);
  });

  it('is downloaded with the abort signal', async () => {
    const { signal } = new AbortController();

    await downloadFile('a', { signal });

    expect(File.downloadFileAsync.mock.lastCall[2].signal).toBe(signal);
  });

  it('is deleted with its own account only', async () => {
    await downloadFile('a');
    await downloadFile('b');

    await fileStore.deleteAccountFiles('a');

    expect(await fileStore.listAccountFiles('a')).toEqual([]);
    expect(await fileStore.listAccountFiles('b')).toEqual(['1.mp3']);
  });

  it('can be deleted when it does not exist', async () => {
    await expect(fileStore.deleteAccountFile('absent', '1.mp3')).resolves.toBeUndefined();
  });
});
