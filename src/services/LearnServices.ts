import type { ComponentType } from 'react';

export interface DownloadRequest {
  accountId: string;
  fileName: string;
  url: string;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

/** The app's private directory. It is not encrypted, so no file name may describe its content. */
export interface FileStore {
  /** Library files hold public content and are shared by all accounts. Null when there is none. */
  readLibraryFile(fileName: string): Promise<string | null>;
  /** A failed write keeps the previous version. */
  writeLibraryFile(fileName: string, text: string): Promise<void>;
  getFreeByteCount(): number;
  /** Resolves with the file's size. A failed or aborted download may leave a partial file. */
  downloadAccountFile(request: DownloadRequest): Promise<number>;
  getAccountFileUri(accountId: string, fileName: string): string;
  listAccountFiles(accountId: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteAccountFile(accountId: string, fileName: string): Promise<void>;
  deleteAccountFiles(accountId: string): Promise<void>;
}

export type MediaState = 'buffering' | 'playing' | 'paused' | 'ended' | 'error';

export interface AudioSource {
  uri: string;
  isLive: boolean;
  startSec: number;
  /** The lock screen and paired Bluetooth devices show it. */
  lockScreenTitle: string;
  onStatus(state: MediaState, positionSec: number): void;
}

/** Plays one source at a time, in the background too. Without a source, the controls do nothing. */
export interface AudioService {
  /** Replaces the current source and plays. A failure arrives through `onStatus`. */
  start(source: AudioSource): void;
  pause(): void;
  resume(): void;
  seekTo(positionSec: number): void;
  /** Releases the source, its connection and its lock-screen controls. */
  stop(): void;
}

/** Fills its parent, and plays while it is mounted. */
export interface StreamVideoProps {
  uri: string;
  onStateChange(state: MediaState): void;
}

export interface BackgroundTaskService {
  /** Call it in global scope: the system may start the process without rendering the app. */
  defineTask(runTask: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface LearnServices {
  files: FileStore;
  audio: AudioService;
  backgroundTask: BackgroundTaskService;
  StreamVideo: ComponentType<StreamVideoProps>;
}
