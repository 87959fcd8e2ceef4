import type { AudioService, MediaState } from '@/services/LearnServices';

const STATUS_EVENTS = ['playing', 'waiting', 'pause', 'timeupdate', 'ended', 'error'];

function getMediaState(element: HTMLAudioElement): MediaState {
  if (element.error) {
    return 'error';
  }
  if (element.ended) {
    return 'ended';
  }
  if (element.paused) {
    return 'paused';
  }
  return element.readyState < element.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
}

/** Plays through an `<audio>` element in the document, where end-to-end tests can observe it. */
export function createBrowserAudio(): AudioService {
  let element: HTMLAudioElement | undefined;
  let listeners = new AbortController();

  function playElement(): void {
    // `play` rejects on a pause or a load failure, and the element's events report both.
    void Promise.allSettled([element?.play()]);
  }

  function releaseElement(): void {
    listeners.abort();
    element?.removeAttribute('src');
    element?.load();
    element?.remove();
    element = undefined;
  }

  return {
    start({ uri, startSec, onStatus }) {
      releaseElement();
      const audio = document.body.appendChild(new Audio(uri));
      element = audio;
      listeners = new AbortController();
      for (const type of STATUS_EVENTS) {
        audio.addEventListener(type, () => onStatus(getMediaState(audio), audio.currentTime), {
          signal: listeners.signal,
        });
      }
      audio.currentTime = startSec;
      playElement();
    },
    pause: () => element?.pause(),
    resume: playElement,
    seekTo(positionSec) {
      if (element) {
        element.currentTime = positionSec;
      }
    },
    stop: releaseElement,
  };
}
