import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '@/constants/theme';
import { getItemKey, type MediaItem } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { useServices } from '@/providers/RuntimeProvider';

interface ChannelVideoProps {
  channel: MediaItem;
  isBuffering: boolean;
}

/** Plays a TV channel, and stops it as soon as it is off screen, since video costs the most data. */
export function ChannelVideo({ channel, isBuffering }: ChannelVideoProps): ReactElement {
  const { StreamVideo, lifecycle } = useServices();
  const { player } = useLearnStores();
  const channelKey = getItemKey(channel);

  useFocusEffect(
    useCallback(() => {
      function stopChannel(): void {
        const { item, status } = player.getState();
        // An error stays on the card, and a source that replaced this one plays on.
        if (item && getItemKey(item) === channelKey && status !== 'error') {
          player.stopPlayback();
        }
      }
      const unsubscribe = lifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          stopChannel();
        }
      });
      return () => {
        unsubscribe();
        stopChannel();
      };
    }, [player, lifecycle, channelKey]),
  );

  return (
    <View style={styles.screen}>
      <StreamVideo uri={channel.mediaUrl} onStateChange={player.reportMediaState} />
      {isBuffering && (
        <ActivityIndicator size="large" color={DARK_COLORS.textPrimary} aria-hidden />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: DARK_COLORS.background },
});
