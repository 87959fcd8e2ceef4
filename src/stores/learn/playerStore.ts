import { SECOND_MS } from '@shared/time';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getItemKey, isEpisode, type Episode, type MediaItem } from '@/lib/learn/library';
import type { MediaState } from '@/services/LearnServices';

import type { Account } from '../account';
import type { Runtime } from '../runtime';
import type { StoredValue } from '../valueStore';
import { DOWNLOADS, findDownload } from './downloadStore';

/** iOS never reports a stream that stalls after it has started. */
export const BUFFERING_TIMEOUT_MS = 45 * SECOND_MS;
const POSITION_SAVE_INTERVAL_SEC = 10;

/** Seconds, by item key. */
type Positions = Partial<Record<string, number>>;

const PLAYBACK_POSITIONS: StoredValue<Positions> = { key: 'playbackPositions', initialValue: {} };

export type PlayerStatus = 'idle' | 'buffering' | 'playing' | 'paused' | 'error' | 'offline';

interface PlayerState {
  item: MediaItem | null;
  status: PlayerStatus;
  positions: Positions;
}

/** Holds the one source that may play: an episode, a radio station or a TV channel. */
export interface PlayerStore extends StoreApi<PlayerState> {
  playItem(item: MediaItem): Promise<void>;
  pausePlayback(): void;
  stopPlayback(): void;
  seekEpisode(episode: Episode, positionSec: number): void;
  /** Takes the state of the audio service, or of the video view that plays a TV channel. */
  reportMediaState(state: MediaState): void;
  /** Ends a stream when the network drops. Nothing resumes by itself when it returns. */
  handleConnectionChange(isConnected: boolean): void;
}

export function isActiveStatus(status: PlayerStatus): boolean {
  return status === 'playing' || status === 'buffering';
}

export function getItemStatus(state: PlayerState, item: MediaItem): PlayerStatus {
  return state.item && getItemKey(state.item) === getItemKey(item) ? state.status : 'idle';
}

export function createPlayerStore(
  { services: { audio, files, speech }, connection, i18n }: Runtime,
  { id: accountId, values }: Account,
): PlayerStore {
  const store = createStore<PlayerState>(() => ({
    item: null,
    status: 'idle',
    positions: values.getValue(PLAYBACK_POSITIONS),
  }));
  let loadedUri: string | null = null;
  let bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  function savePositions(): void {
    // Best effort: a full disk or a closed account must not interrupt her with an error.
    void Promise.allSettled([values.setValue(PLAYBACK_POSITIONS, store.getState().positions)]);
  }

  function setPosition(episode: Episode, positionSec: number): void {
    const key = getItemKey(episode);
    store.setState(({ positions }) => ({ positions: { ...positions, [key]: positionSec } }));
    const savedSec = values.getValue(PLAYBACK_POSITIONS)[key] ?? 0;
    if (Math.abs(positionSec - savedSec) >= POSITION_SAVE_INTERVAL_SEC) {
      savePositions();
    }
  }

  function setStatus(status: PlayerStatus): void {
    if (status === store.getState().status) {
      return;
    }
    clearTimeout(bufferingTimer);
    if (status === 'buffering') {
      bufferingTimer = setTimeout(() => reportMediaState('error'), BUFFERING_TIMEOUT_MS);
    }
    store.setState({ status });
    savePositions();
  }

  function releaseSource(status: PlayerStatus): void {
    audio.stop();
    loadedUri = null;
    setStatus(status);
  }

  function stopPlayback(): void {
    releaseSource('idle');
    store.setState({ item: null });
  }

  function findFileUri(item: MediaItem): string | undefined {
    const download = findDownload(values.getValue(DOWNLOADS), getItemKey(item));
    return download && files.getAccountFileUri(accountId, download.fileName);
  }

  /** An episode that was downloaded while it streamed continues from its file. */
  function handleLostStream(item: MediaItem): void {
    if (findFileUri(item) && isActiveStatus(store.getState().status)) {
      startItem(item);
    } else {
      releaseSource('offline');
    }
  }

  function reportMediaState(state: MediaState): void {
    const { item } = store.getState();
    if (!item || !loadedUri) {
      return;
    }
    const isStreamOffline = loadedUri === item.mediaUrl && !connection.getState().isConnected;
    if (isStreamOffline && (state === 'error' || state === 'buffering')) {
      handleLostStream(item);
    } else if (state === 'ended' && isEpisode(item)) {
      setPosition(item, 0);
      stopPlayback();
    } else if (state === 'ended' || state === 'error') {
      releaseSource('error');
    } else if (state === 'paused' && !isEpisode(item)) {
      // A paused live stream would go on using her data.
      releaseSource('paused');
    } else {
      setStatus(state);
    }
  }

  function startAudio(item: MediaItem, uri: string): void {
    audio.start({
      uri,
      isLive: !isEpisode(item),
      startSec: store.getState().positions[getItemKey(item)] ?? 0,
      lockScreenTitle: i18n.t('common.appName'),
      onStatus(state, positionSec) {
        // While a source loads, its position is 0 and not yet the one to resume from.
        if (state === 'playing' && isEpisode(item)) {
          setPosition(item, positionSec);
        }
        reportMediaState(state);
      },
    });
  }

  function startItem(item: MediaItem): void {
    const fileUri = findFileUri(item);
    const uri = fileUri ?? item.mediaUrl;
    if (getItemStatus(store.getState(), item) === 'paused' && uri === loadedUri) {
      setStatus('buffering');
      audio.resume();
      return;
    }
    releaseSource('idle');
    store.setState({ item });
    if (!fileUri && !connection.getState().isConnected) {
      setStatus('offline');
      return;
    }
    loadedUri = uri;
    setStatus('buffering');
    if (item.kind !== 'tv') {
      startAudio(item, uri);
    }
  }

  return {
    ...store,
    stopPlayback,
    reportMediaState,
    async playItem(item) {
      startItem(item);
      await speech.stop();
    },
    pausePlayback: () => (store.getState().item?.kind === 'tv' ? stopPlayback() : audio.pause()),
    seekEpisode(episode, positionSec) {
      const boundedSec = Math.min(Math.max(0, positionSec), episode.durationSec);
      setPosition(episode, boundedSec);
      if (getItemStatus(store.getState(), episode) !== 'idle') {
        audio.seekTo(boundedSec);
      }
    },
    handleConnectionChange(isConnected) {
      const { item, status } = store.getState();
      // A streamed episode plays on until its buffer is empty.
      const needsNetwork =
        item && loadedUri === item.mediaUrl && (!isEpisode(item) || status === 'buffering');
      if (!isConnected && needsNetwork) {
        handleLostStream(item);
      } else if (isConnected && status === 'offline') {
        setStatus('paused');
      }
    },
  };
}
