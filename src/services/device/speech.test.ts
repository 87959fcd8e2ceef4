import { waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { speechService } from './speech';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 20,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const speech = jest.mocked(Speech);

function buildVoice(language) {
  return { identifier: language, name: language, quality: 'Default', language };
}

function listUtterances() {
  return speech.speak.mock.calls.map(([text]) => text);
}

/** Starts a text whose first utterance never reports an event. */
async function startUnfinishedText(text) {
  speech.speak.mockImplementationOnce(() => undefined);
  const completion = speechService.speak(text, 'fr');
  await waitFor(() => expect(speech.speak).toHaveBeenCalled());
  return { completion };
}

beforeEach(() => {
  jest.resetAllMocks();
  speech.stop.mockResolvedValue();
  speech.getAvailableVoicesAsync.mockResolvedValue([buildVoice('fr-FR')]);
  speech.speak.mockImplementation((_text, options) => options.onDone());
});

describe('speak', () => {
  it('passes the language to the engine', async () => {
    await speechService.speak('Bonjour.', 'fr');

    expect(speech.speak).toHaveBeenCalledWith(
      'Bonjour.',
      expect.objectContaining({ language: 'fr' }),
    );
  });

  it.each([
    ['nothing at exactly the limit', 'a'.repeat(20), ['a'.repeat(20)]],
    ['after a sentence', 'Un deux. Trois quatre cinq.', ['Un deux. ', 'Trois quatre cinq.']],
    ['after a line', 'Un deux\nTrois quatre cinq.', ['Un deux\n', 'Trois quatre cinq.']],
    [
      'after a word in a long sentence',
      'un deux trois quatre cinq',
      ['un deux trois ', 'quatre cinq'],
    ],
    ['inside a word that exceeds the limit', 'a'.repeat(25), ['a'.repeat(20), 'a'.repeat(5)]],
  ])('splits %s', async (_description, text, expectedUtterances) => {
    await speechService.speak(text, 'fr');

    expect(listUtterances()).toEqual(expectedUtterances);
  });

  it('sends no utterance for a blank text', async () => {
    await speechService.speak(' \n', 'fr');

    expect(listUtterances()).toEqual([]);
  });

  it.each([
    ['there is no engine', []],
    ['only another language has a voice', [buildVoice('en-US')]],
  ])('rejects when %s', async (_description, voices) => {
    speech.getAvailableVoicesAsync.mockResolvedValue(voices);

    await expect(speechService.speak('Bonjour.', 'fr')).rejects.toThrow('language "fr"');
  });

  it('speaks when the engine fails to list its voices', async () => {
    speech.getAvailableVoicesAsync.mockRejectedValue(new Error('unable to get voices'));

    await speechService.speak('Bonjour.', 'fr');

    expect(listUtterances()).toEqual(['Bonjour.']);
  });

  it('rejects when the engine reports an error', async () => {
    speech.speak.mockImplementation((_text, options) =>
      options.onError(new Error('synthesis failed')),
    );

    await expect(speechService.speak('Bonjour.', 'fr')).rejects.toThrow('synthesis failed');
  });

  it('drops the rest of the previous text', async () => {
    const { completion } = await startUnfinishedText('Un deux. Trois quatre cinq.');

    await speechService.speak('Autre.', 'fr');
    await completion;

    expect(listUtterances()).toEqual(['Un deux. ', 'Autre.']);
  });
});

describe('stop', () => {
  it('ends the text without an event from the engine', async () => {
    const { completion } = await startUnfinishedText('Un deux. Trois quatre cinq.');

    await speechService.stop();
    await completion;

    expect(listUtterances()).toEqual(['Un deux. ']);
  });

  it('cancels a text while the engine is starting', async () => {
    const completion = speechService.speak('Bonjour.', 'fr');

    await speechService.stop();
    await completion;

    expect(listUtterances()).toEqual([]);
  });
});
