import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Headphones } from '@/components/illustrations/learn/Headphones';
import { Radio } from '@/components/illustrations/Radio';
import { Touchable } from '@/components/Touchable';
import { SPACING, type ColorName } from '@/constants/theme';
import { formatProgress } from '@/lib/learn/formatMedia';
import { getItemRoute } from '@/lib/learn/getItemRoute';
import { getItemKey, isEpisode, type MediaItem } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { useColors } from '@/providers/ThemeProvider';

import { PlayButton } from './PlayButton';

function StatusLine({ item, color }: { item: MediaItem; color: ColorName }): ReactElement {
  const { t } = useTranslation();
  const text = useStore(useLearnStores().player, ({ status, positions }) => {
    if (status !== 'playing') {
      return status === 'idle' ? '' : t(`learn.player.status.${status}`);
    }
    return isEpisode(item)
      ? formatProgress(positions[getItemKey(item)] ?? 0, item.durationSec)
      : t('learn.player.status.live');
  });
  return (
    <AppText variant="secondary" color={color} numberOfLines={1}>
      {text}
    </AppText>
  );
}

/** Sits above the tab bar while an episode or a radio station is open. It is dark in both themes. */
export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const isDarkTheme = useColorScheme() === 'dark';
  const backgroundColor = isDarkTheme ? colors.primaryContainer : colors.textPrimary;
  const contentColor = isDarkTheme ? 'textPrimary' : 'onAccent';
  const { player } = useLearnStores();
  const item = useStore(player, (state) => state.item);
  if (!item || item.kind === 'tv') {
    return null;
  }
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Touchable
        aria-label={t('learn.player.open', { title: item.title })}
        onPress={() => router.navigate(getItemRoute(item))}
        style={styles.summary}
      >
        {item.kind === 'radio' ? <Radio size={40} /> : <Headphones size={40} />}
        <View style={styles.texts}>
          <AppText variant="label" color={contentColor} numberOfLines={1}>
            {item.title}
          </AppText>
          <StatusLine item={item} color={contentColor} />
        </View>
      </Touchable>
      <PlayButton item={item} isPlain iconColor={contentColor} />
      <IconButton
        icon="x"
        variant="plain"
        color={contentColor}
        label={t('learn.player.close')}
        onPress={player.stopPlayback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: {
    flex: 1,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
