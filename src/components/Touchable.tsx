import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsConcealed } from '@/hooks/privacy/useLock';
import { useServices } from '@/providers/RuntimeProvider';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 90 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything tappable: it shrinks and dims while pressed, and gives a haptic tap. */
export function Touchable({
  onPress,
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const { system } = useServices();
  // An external keyboard would otherwise reach the control through the lock screen.
  const isConcealed = useIsConcealed();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.5 : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <ScalingPressable
      {...pressableProps}
      role={role}
      disabled={isConcealed || disabled}
      focusable={!isConcealed}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      onPress={() => {
        system.playHapticTap();
        onPress();
      }}
    />
  );
}
