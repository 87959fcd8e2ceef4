import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioStatus } from 'expo-audio';

import type { AudioService, AudioSource, MediaState } from '../../LearnServices';

/** Lock-screen controls need `doNotMix`, and Android ends background playback without them. */
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

type Playback = Omit<AudioService, 'start'>;

function startPlayback({
  uri,
  isLive,
  startSec,
  lockScreenTitle,
  onStatus,
}: AudioSource): Playback {
  const player = createAudioPlayer({ uri });
  /** The native status cannot tell "about to play" from "paused", so the request is kept here. */
  let phase: 'starting' | 'started' | 'paused' | 'released' = 'starting';
  let hasLoaded = false;
  let initialPositionSec = startSec;

  function reportError(): void {
    if (phase !== 'released') {
      onStatus('error', initialPositionSec);
    }
  }

  async function playLoadedSource(): Promise<void> {
    await Promise.all([
      setAudioModeAsync(AUDIO_MODE),
      initialPositionSec > 0 && player.seekTo(initialPositionSec),
    ]);
    if (phase === 'released') {
      return;
    }
    player.setActiveForLockScreen(
      true,
      { title: lockScreenTitle },
      { isLiveStream: isLive, showSeekBackward: !isLive, showSeekForward: !isLive },
    );
    if (phase === 'starting') {
      player.play();
    }
  }

  function getMediaState({ error, didJustFinish, playing, isBuffering }: AudioStatus): MediaState {
    if (error) {
      return 'error';
    }
    if (didJustFinish) {
      return 'ended';
    }
    // Android keeps `playing` true while it rebuffers.
    if (playing && !isBuffering) {
      return 'playing';
    }
    return phase === 'starting' || (phase === 'started' && isBuffering) ? 'buffering' : 'paused';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.isLoaded && !hasLoaded) {
      hasLoaded = true;
      playLoadedSource().catch(reportError);
    }
    const state = getMediaState(status);
    if (state === 'playing') {
      phase = 'started';
    }
    onStatus(state, status.currentTime);
  });

  return {
    pause() {
      phase = 'paused';
      player.pause();
      // A player that is still buffering emits no status for a pause.
      onStatus('paused', player.currentTime);
    },
    resume() {
      phase = 'starting';
      if (hasLoaded) {
        player.play();
      }
    },
    seekTo(positionSec) {
      initialPositionSec = positionSec;
      if (hasLoaded) {
        player.seekTo(positionSec).catch(reportError);
      }
    },
    stop() {
      phase = 'released';
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      // `remove` only unregisters the player. `release` closes its connection.
      player.remove();
      player.release();
    },
  };
}

export function createAudioService(): AudioService {
  let playback: Playback | undefined;

  function stopPlayback(): void {
    playback?.stop();
    playback = undefined;
  }

  return {
    start(source) {
      stopPlayback();
      playback = startPlayback(source);
    },
    pause: () => playback?.pause(),
    resume: () => playback?.resume(),
    seekTo: (positionSec) => playback?.seekTo(positionSec),
    stop: stopPlayback,
  };
}
