import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TOUCH_TARGET_SIZE, type ColorName } from '@/constants/theme';
import { usePlayback } from '@/hooks/learn/usePlayback';
import type { MediaItem } from '@/lib/learn/library';
import { useColors } from '@/providers/ThemeProvider';

const ICON_SIZE_RATIO = 0.45;
/** A triangle looks centered when it sits slightly to the right. */
const PLAY_ICON_OFFSET_RATIO = 0.08;

interface PlayButtonProps {
  item: MediaItem;
  size?: number;
  /** Leaves out the filled disc, for the mini player. */
  isPlain?: boolean;
  iconColor?: ColorName;
}

export function PlayButton({
  item,
  size = TOUCH_TARGET_SIZE,
  isPlain,
  iconColor = 'onAccent',
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, isActive, togglePlayback } = usePlayback(item);
  return (
    <Touchable
      aria-label={t(isActive ? 'learn.player.pause' : 'learn.player.play', { title: item.title })}
      aria-busy={status === 'buffering'}
      onPress={togglePlayback}
      style={[
        styles.button,
        { width: size, height: size, paddingLeft: isActive ? 0 : size * PLAY_ICON_OFFSET_RATIO },
        !isPlain && { backgroundColor: colors.primary },
      ]}
    >
      {status === 'buffering' ? (
        <ActivityIndicator color={colors[iconColor]} aria-hidden />
      ) : (
        <Icon name={isActive ? 'pause' : 'play'} size={size * ICON_SIZE_RATIO} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
