import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioService } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const READY_STATUS = { isLoaded: true, playing: false, isBuffering: false, currentTime: 0 };
const PLAYER_METHODS = [
  'play',
  'pause',
  'seekTo',
  'setActiveForLockScreen',
  'clearLockScreenControls',
  'remove',
  'release',
];

function startSource(fields = {}, audio = createAudioService()) {
  const player = Object.fromEntries(PLAYER_METHODS.map((name) => [name, jest.fn()]));
  player.addListener = jest.fn(() => ({ remove: jest.fn() }));
  createAudioPlayer.mockReturnValue(player);
  const onStatus = jest.fn();
  audio.start({
    uri: 'file:///a.mp3',
    isLive: false,
    startSec: 0,
    lockScreenTitle: 'Karité',
    onStatus,
    ...fields,
  });
  const [, listener] = player.addListener.mock.lastCall;

  async function emitStatus(status = {}) {
    listener({ ...READY_STATUS, ...status });
    await new Promise(setImmediate);
  }
  return { audio, player, onStatus, emitStatus };
}

it('seeks to the resume position before it plays', async () => {
  const { player, emitStatus } = startSource({ startSec: 90 });

  await emitStatus();

  expect(player.seekTo).toHaveBeenCalledWith(90);
  expect(player.seekTo.mock.invocationCallOrder[0]).toBeLessThan(
    player.play.mock.invocationCallOrder[0],
  );
});

it('enables background playback', async () => {
  await startSource().emitStatus();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
  );
});

it('gives the lock screen only the neutral title', async () => {
  const { player, emitStatus } = startSource();

  await emitStatus();

  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Karité' },
    expect.anything(),
  );
});

it.each(['pause', 'stop'])('does not play a source that loads after %s', async (method) => {
  const { audio, player, emitStatus } = startSource();
  audio[method]();

  await emitStatus();

  expect(player.play).not.toHaveBeenCalled();
});

it('reports a loaded source that is about to play as buffering, not paused', async () => {
  const { onStatus, emitStatus } = startSource();

  await emitStatus();

  expect(onStatus).toHaveBeenLastCalledWith('buffering', 0);
});

it.each([
  [{ playing: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ playing: true, isBuffering: true }, 'buffering'],
  [{ playing: false, isBuffering: true }, 'buffering'],
  [{ didJustFinish: true }, 'ended'],
  [{ error: 'Source error' }, 'error'],
])('during playback, reports the status %j as %s', async (status, expectedState) => {
  const { onStatus, emitStatus } = startSource();
  await emitStatus({ playing: true });

  await emitStatus({ ...status, currentTime: 12 });

  expect(onStatus).toHaveBeenLastCalledWith(expectedState, 12);
});

it('reports an error when the audio session is refused', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('session is busy'));
  const { onStatus, emitStatus } = startSource();

  await emitStatus();

  await waitFor(() => expect(onStatus).toHaveBeenLastCalledWith('error', 0));
});

it('releases the previous player when another source starts', () => {
  const { audio, player } = startSource();

  startSource({}, audio);

  expect(player.release).toHaveBeenCalledTimes(1);
});
