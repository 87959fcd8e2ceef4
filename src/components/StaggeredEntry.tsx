import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';

const STAGGER_MS = 60;

interface StaggeredEntryProps {
  /** The position among the screen's cards; later ones appear later. */
  index: number;
  children: ReactNode;
}

/** Fades a card in. Reanimated skips the animation when the system reduces motion. */
export function StaggeredEntry({ index, children }: StaggeredEntryProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(index * STAGGER_MS, withTiming(1))), [progress, index]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: SPACING.md * (1 - progress.get()) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
