import { buildEpisode, buildStation } from '@test/learnFactories';
import { createTestApp } from '@test/renderApp';

import { createDownloadStore } from './downloadStore';
import { BUFFERING_TIMEOUT_MS, createPlayerStore } from './playerStore';

async function startPlayer(item) {
  const app = createTestApp();
  await app.continueAsGuest();
  const player = createPlayerStore(app.runtime, app.account);
  await player.playItem(item);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  return { app, player, audio: app.services.audio };
}

afterEach(() => jest.useRealTimers());

it.each([
  ['buffering', 'error'],
  ['playing', 'playing'],
])(
  'turns a stream that is %s at the buffering timeout into "%s"',
  async (state, expectedStatus) => {
    const { player, audio } = await startPlayer(buildStation('radio'));
    audio.emitStatus('buffering');
    audio.emitStatus(state);

    jest.advanceTimersByTime(BUFFERING_TIMEOUT_MS);

    expect(player.getState().status).toBe(expectedStatus);
  },
);

it('lets a streamed episode play from its buffer without a network', async () => {
  const { player } = await startPlayer(buildEpisode());

  player.handleConnectionChange(false);

  expect(player.getState().status).toBe('playing');
});

it('reports offline when the buffer of a streamed episode runs out without a network', async () => {
  const { app, player, audio } = await startPlayer(buildEpisode());
  app.phone.setSwitch('network', 'offline');

  audio.emitStatus('buffering');

  expect(player.getState().status).toBe('offline');
});

it('continues from the file when an episode was downloaded while it streamed', async () => {
  const { app, audio } = await startPlayer(buildEpisode());
  audio.emitStatus('playing', 40);
  await createDownloadStore(app.services, app.account).downloadEpisode(buildEpisode(), 1);
  app.phone.setSwitch('network', 'offline');

  audio.emitStatus('buffering');

  expect(audio.getSource()).toMatchObject({ uri: expect.stringMatching(/^data:/), startSec: 40 });
});

it('stops the read-aloud voice when a source starts', async () => {
  const { app, player } = await startPlayer(buildEpisode());
  const utterance = app.services.speech.speak('Bonjour', 'fr');

  await player.playItem(buildStation('radio'));

  await expect(utterance).resolves.toBeUndefined();
});
