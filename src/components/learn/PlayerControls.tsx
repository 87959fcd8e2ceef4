import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { usePlaybackPosition } from '@/hooks/learn/usePlayback';
import { formatPosition } from '@/lib/learn/formatMedia';
import type { Episode } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { useColors } from '@/providers/ThemeProvider';

import { PlayButton } from './PlayButton';

const SKIP_SEC = 15;

interface SkipButtonProps {
  direction: 'rewind' | 'forward';
  onPress(): void;
}

function SkipButton({ direction, onPress }: SkipButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`learn.player.${direction}`, { seconds: SKIP_SEC })}
      onPress={onPress}
      style={styles.skipButton}
    >
      <Icon name={direction === 'rewind' ? 'rotate-ccw' : 'rotate-cw'} size={26} />
      <AppText variant="tag">{t('learn.player.seconds', { seconds: SKIP_SEC })}</AppText>
    </Touchable>
  );
}

export function PlayerControls({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { player } = useLearnStores();
  const positionSec = usePlaybackPosition(episode);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const displayedSec = draggedSec ?? positionSec;

  function seekTo(targetSec: number): void {
    player.seekEpisode(episode, targetSec);
    setDraggedSec(null);
  }

  return (
    <View>
      <Slider
        aria-label={t('learn.player.position')}
        // The native slider ignores `aria-*` props.
        accessibilityLabel={t('learn.player.position')}
        aria-valuemin={0}
        aria-valuemax={episode.durationSec}
        aria-valuenow={positionSec}
        maximumValue={episode.durationSec}
        value={displayedSec}
        step={1}
        tapToSeek
        onSlidingStart={setDraggedSec}
        // A screen reader changes the value without a drag.
        onValueChange={draggedSec === null ? seekTo : setDraggedSec}
        onSlidingComplete={seekTo}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={styles.times}>
        <AppText variant="secondary">{formatPosition(displayedSec)}</AppText>
        <AppText variant="secondary">{formatPosition(episode.durationSec)}</AppText>
      </View>
      <View style={styles.buttons}>
        <SkipButton direction="rewind" onPress={() => seekTo(positionSec - SKIP_SEC)} />
        <PlayButton item={episode} size={76} />
        <SkipButton direction="forward" onPress={() => seekTo(positionSec + SKIP_SEC)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
  times: { marginTop: -SPACING.sm, flexDirection: 'row', justifyContent: 'space-between' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  skipButton: { minWidth: 56, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
