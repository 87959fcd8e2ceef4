import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Headphones } from '@/components/illustrations/learn/Headphones';
import { Radio } from '@/components/illustrations/Radio';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { formatProgress } from '@/lib/learn/formatMedia';
import { getItemRoute } from '@/lib/learn/getItemRoute';
import { getItemKey, isEpisode, type MediaItem } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { createStylesHook } from '@/providers/ThemeProvider';

import { PlayButton } from './PlayButton';

function StatusLine({ item }: { item: MediaItem }): ReactElement {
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
    <AppText variant="secondary" color="onAccent" numberOfLines={1}>
      {text}
    </AppText>
  );
}

/** Sits above the tab bar while an episode or a radio station is open. */
export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { player } = useLearnStores();
  const item = useStore(player, (state) => state.item);
  if (!item || item.kind === 'tv') {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('learn.player.open', { title: item.title })}
        onPress={() => router.navigate(getItemRoute(item))}
        style={styles.summary}
      >
        {item.kind === 'radio' ? <Radio size={40} /> : <Headphones size={40} />}
        <View style={styles.texts}>
          <AppText variant="label" color="onAccent" numberOfLines={1}>
            {item.title}
          </AppText>
          <StatusLine item={item} />
        </View>
      </Touchable>
      <PlayButton item={item} isPlain />
      <IconButton
        icon="x"
        variant="plain"
        color="onAccent"
        label={t('learn.player.close')}
        onPress={player.stopPlayback}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
  },
  summary: {
    flex: 1,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
}));
