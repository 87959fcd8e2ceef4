import * as Speech from 'expo-speech';

import type { SpeechService } from '../Services';

/** Slightly slow, for listeners whose first language is another one. */
const SPEECH_RATE = 0.92;

export const speechService: SpeechService = {
  async speak(text, language) {
    // expo-speech queues utterances, and only one text should be heard.
    await Speech.stop();
    await new Promise<void>((resolve, reject) => {
      Speech.speak(text, {
        language,
        rate: SPEECH_RATE,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: () => Speech.stop(),
};
