import type { AudioService, AudioSource, MediaState } from '@/services/LearnServices';

export interface FakeAudioService extends AudioService {
  getSource(): AudioSource | null;
  /** Reports a status as the phone's player would. */
  emitStatus(state: MediaState, positionSec?: number): void;
}

/** Plays at once, and advances only when a test says so. */
export function createFakeAudio(): FakeAudioService {
  let source: AudioSource | null = null;
  let currentPositionSec = 0;

  function emitStatus(state: MediaState, positionSec = currentPositionSec): void {
    currentPositionSec = positionSec;
    source?.onStatus(state, positionSec);
  }

  return {
    emitStatus,
    getSource: () => source,
    start(nextSource) {
      source = nextSource;
      emitStatus('playing', nextSource.startSec);
    },
    pause: () => emitStatus('paused'),
    resume: () => emitStatus('playing'),
    seekTo(positionSec) {
      currentPositionSec = positionSec;
    },
    stop() {
      source = null;
    },
  };
}
