import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StreamVideoProps } from '../../LearnServices';

export function NativeStreamVideo({ uri, onStateChange }: StreamVideoProps): ReactElement {
  const player = useVideoPlayer(uri);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onStateChange('error');
    } else if (status === 'loading') {
      onStateChange('buffering');
    } else if (player.playing) {
      onStateChange('playing');
    }
  });
  // The view has no pause control, so a player that is not playing is waiting to.
  useEventListener(player, 'playingChange', ({ isPlaying }) =>
    onStateChange(isPlaying ? 'playing' : 'buffering'),
  );
  useEventListener(player, 'playToEnd', () => onStateChange('ended'));
  useEffect(() => player.play(), [player]);

  // The native controls offer full screen, which opens a window that the PIN lock does not cover.
  // A SurfaceView ignores rounded corners on Android.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
