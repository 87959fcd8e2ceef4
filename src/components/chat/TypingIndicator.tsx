import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { useBubbleStyles } from './MessageBubble';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_TIMING = { duration: 480 };

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, PULSE_TIMING), -1, true)));
  }, [opacity, delayMs]);
  return <Animated.View style={[useStyles().dot, pulseStyle]} />;
}

/** `label` is read by screen readers. */
export function TypingIndicator({ label }: { label: string }): ReactElement {
  const bubbleStyles = useBubbleStyles();
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      aria-live="polite"
      style={[bubbleStyles.bubble, bubbleStyles.peerBubble, useStyles().dots]}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { flexDirection: 'row', gap: 5, paddingVertical: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
}));
