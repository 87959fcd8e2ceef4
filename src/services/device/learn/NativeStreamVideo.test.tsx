import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { NativeStreamVideo } from './NativeStreamVideo';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderVideo(playerFields = {}) {
  const player = Object.assign(new EventEmitter(), { play: jest.fn() }, playerFields);
  useVideoPlayer.mockReturnValue(player);
  const onStateChange = jest.fn();
  render(<NativeStreamVideo uri="https://example.org/live.m3u8" onStateChange={onStateChange} />);
  return { player, onStateChange };
}

it('plays when it is mounted', () => {
  expect(renderVideo().player.play).toHaveBeenCalledTimes(1);
});

it.each([
  ['statusChange', { status: 'loading' }, {}, ['buffering']],
  ['statusChange', { status: 'error' }, {}, ['error']],
  ['statusChange', { status: 'readyToPlay' }, { playing: false }, []],
  ['statusChange', { status: 'readyToPlay' }, { playing: true }, ['playing']],
  ['playingChange', { isPlaying: true }, {}, ['playing']],
  ['playingChange', { isPlaying: false }, { status: 'readyToPlay' }, ['buffering']],
  ['playToEnd', undefined, {}, ['ended']],
])('maps %s %j on the player %j to %j', (eventName, payload, playerFields, expectedStates) => {
  const { player, onStateChange } = renderVideo(playerFields);

  player.emit(eventName, payload);

  expect(onStateChange.mock.calls.flat()).toEqual(expectedStates);
});
