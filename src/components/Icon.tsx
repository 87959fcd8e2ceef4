import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE, type Accent, type ColorName } from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  accent?: Accent;
}

export function IconCircle({ name, accent = 'primary' }: IconCircleProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: colors[`${accent}Container`] }]}>
      <Icon name={name} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
