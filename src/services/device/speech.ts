import * as Speech from 'expo-speech';

import type { SpeechService } from '../Services';

/** Slightly slow, for listeners whose first language is another one. */
const SPEECH_RATE = 0.92;

/** Returns the index after the last sentence of `text`, else after its last word, else its length. */
function findSplitIndex(text: string): number {
  const match = /^[\s\S]*(?:[.!?] |\n)/.exec(text) ?? /^[\s\S]* /.exec(text);
  return match ? match[0].length : text.length;
}

/** Android refuses an utterance longer than `maxLength`, and then calls none of its callbacks. */
function splitIntoUtterances(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) {
    return [text];
  }
  const splitIndex = findSplitIndex(text.slice(0, maxLength));
  return [text.slice(0, splitIndex), ...splitIntoUtterances(text.slice(splitIndex), maxLength)];
}

/** Without a voice for `language`, both platforms would silently use one of another language. */
async function isVoiceMissing(language: string): Promise<boolean> {
  try {
    const voices = await Speech.getAvailableVoicesAsync();
    return !voices.some((voice) => voice.language.split('-')[0] === language);
  } catch {
    // An Android engine that fails to list its voices may still speak.
    return false;
  }
}

/** Resolves when the utterance ends or `signal` aborts. */
function speakUtterance(text: string, language: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    // An utterance that is stopped before it starts may get no `onStopped` event.
    signal.addEventListener('abort', () => resolve());
    Speech.speak(text, {
      language,
      rate: SPEECH_RATE,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

let activeController: AbortController | undefined;

function stopSpeaking(): Promise<void> {
  activeController?.abort();
  return Speech.stop();
}

async function speakText(text: string, language: string): Promise<void> {
  // expo-speech queues utterances, and only one text should be heard.
  const previousTextStopped = stopSpeaking();
  activeController = new AbortController();
  const { signal } = activeController;
  await previousTextStopped;

  // This also waits for Android's engine to start: `Speech.stop` misses what was queued before then.
  if ((await isVoiceMissing(language)) && !signal.aborted) {
    throw new Error(`no voice is installed for language "${language}"`);
  }
  for (const utterance of splitIntoUtterances(text, Speech.maxSpeechInputLength)) {
    if (!signal.aborted && utterance.trim() !== '') {
      await speakUtterance(utterance, language, signal);
    }
  }
}

export const speechService: SpeechService = { speak: speakText, stop: stopSpeaking };
