import { createStore, type StoreApi } from 'zustand/vanilla';

import { getItemKey, type Episode, type Library } from '@/lib/learn/library';
import { StorageWriteError } from '@/lib/storage/errors';
import type { Services } from '@/services/Services';

import type { Account } from '../account';
import type { StoredValue } from '../valueStore';
import type { LibraryLocale } from './libraryStore';

/** Left free after a download, so that her health records can still be saved. */
const RESERVED_BYTE_COUNT = 20_000_000;
/** iOS picks the decoder of a local file by its extension. */
const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|mp4|aac|wav)(?=$|[?#])/;

export interface Download {
  /** A copy, so that the download stays listed after a change of language or country. */
  episode: Episode;
  fileName: string;
  /** The cursor of the library that listed the episode. An older library cannot withdraw it. */
  libraryCursor: number;
}

/** Lists complete files only. Any other file in the account's directory is deleted. */
export const DOWNLOADS: StoredValue<Download[]> = { key: 'downloads', initialValue: [] };

export type Transfer =
  { status: 'running'; progress: number } | { status: 'interrupted' | 'storageFull' };

interface RunningDownload {
  fileName: string;
  controller: AbortController;
  isCancelled: boolean;
}

/** The state holds unfinished transfers by item key. */
export interface DownloadStore extends StoreApi<Partial<Record<string, Transfer>>> {
  /** A failure goes to the episode's transfer, and leaves no file. */
  downloadEpisode(episode: Episode, libraryCursor: number): Promise<void>;
  cancelDownload(episode: Episode): void;
  cancelAllDownloads(): void;
  deleteDownload(episode: Episode): Promise<void>;
  /** Removes partial files, entries without a file, and episodes that were withdrawn or replaced. */
  pruneDownloads(library: Library, locale: LibraryLocale): Promise<void>;
}

export function findDownload(downloads: Download[], itemKey: string): Download | undefined {
  return downloads.find((download) => getItemKey(download.episode) === itemKey);
}

function isOutdated(
  { episode, libraryCursor }: Download,
  library: Library,
  locale: LibraryLocale,
): boolean {
  const belongsToLibrary =
    episode.language === locale.language && ['all', locale.country].includes(episode.country);
  const isPublished = library.items.some(
    ({ id, mediaUrl, sizeBytes }) =>
      id === episode.id && mediaUrl === episode.mediaUrl && sizeBytes === episode.sizeBytes,
  );
  return library.isComplete && library.cursor >= libraryCursor && belongsToLibrary && !isPublished;
}

function cancelRunningDownload(running: RunningDownload | undefined): void {
  if (running) {
    running.isCancelled = true;
    running.controller.abort();
  }
}

export function createDownloadStore(
  { files, crypto }: Services,
  { id: accountId, values }: Account,
): DownloadStore {
  const store = createStore<Partial<Record<string, Transfer>>>(() => ({}));
  const runningByKey = new Map<string, RunningDownload>();

  function hasSpaceFor({ sizeBytes }: Episode): boolean {
    return files.getFreeByteCount() >= sizeBytes + RESERVED_BYTE_COUNT;
  }

  async function saveDownload(download: Download, controller: AbortController): Promise<void> {
    const { episode, fileName } = download;
    function reportProgress(byteCount: number): void {
      // A wrong address, such as a live stream's, would otherwise spend her data without end.
      if (byteCount > episode.sizeBytes) {
        controller.abort();
        return;
      }
      const progress = byteCount / episode.sizeBytes;
      store.setState({ [getItemKey(episode)]: { status: 'running', progress } });
    }

    reportProgress(0);
    const byteCount = await files.downloadAccountFile({
      accountId,
      fileName,
      url: episode.mediaUrl,
      signal: controller.signal,
      onProgress: reportProgress,
    });
    if (byteCount !== episode.sizeBytes) {
      throw new Error(`download has ${byteCount} bytes, expected ${episode.sizeBytes}`);
    }
    await values.updateValue(DOWNLOADS, (downloads) => [...downloads, download]);
  }

  async function downloadEpisode(episode: Episode, libraryCursor: number): Promise<void> {
    const key = getItemKey(episode);
    if (runningByKey.has(key) || findDownload(values.getValue(DOWNLOADS), key)) {
      return;
    }
    if (!hasSpaceFor(episode)) {
      store.setState({ [key]: { status: 'storageFull' } });
      return;
    }
    const extension = AUDIO_EXTENSION_PATTERN.exec(episode.mediaUrl.toLowerCase())?.[0] ?? '.mp3';
    const fileName = crypto.generateUuid() + extension;
    const running = { fileName, controller: new AbortController(), isCancelled: false };
    runningByKey.set(key, running);
    let failure: Transfer | undefined;
    try {
      await saveDownload({ episode, fileName, libraryCursor }, running.controller);
    } catch (error) {
      const isStorageFull = error instanceof StorageWriteError || !hasSpaceFor(episode);
      failure = { status: isStorageFull ? 'storageFull' : 'interrupted' };
      await files.deleteAccountFile(accountId, fileName);
    } finally {
      runningByKey.delete(key);
      store.setState({ [key]: running.isCancelled ? undefined : failure });
    }
  }

  /** Deletes the file first: on a full disk, the list cannot be written until space is free. */
  async function removeDownload({ fileName }: Download): Promise<void> {
    await files.deleteAccountFile(accountId, fileName);
    await values.updateValue(DOWNLOADS, (downloads) =>
      downloads.filter((download) => download.fileName !== fileName),
    );
  }

  async function pruneDownloads(library: Library, locale: LibraryLocale): Promise<void> {
    const downloads = values.getValue(DOWNLOADS);
    const fileNames = await files.listAccountFiles(accountId);
    for (const download of downloads) {
      if (!fileNames.includes(download.fileName) || isOutdated(download, library, locale)) {
        await removeDownload(download);
      }
    }
    const knownFiles = [...values.getValue(DOWNLOADS), ...runningByKey.values()];
    for (const fileName of fileNames) {
      if (!knownFiles.some((known) => known.fileName === fileName)) {
        await files.deleteAccountFile(accountId, fileName);
      }
    }
  }

  return {
    ...store,
    downloadEpisode,
    pruneDownloads,
    cancelDownload: (episode) => cancelRunningDownload(runningByKey.get(getItemKey(episode))),
    cancelAllDownloads: () => runningByKey.forEach(cancelRunningDownload),
    async deleteDownload(episode) {
      const download = findDownload(values.getValue(DOWNLOADS), getItemKey(episode));
      if (download) {
        await removeDownload(download);
      }
    },
  };
}
