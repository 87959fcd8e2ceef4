import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  BUTTON_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  type Accent,
  type ColorName,
  type Colors,
} from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  accent?: Accent;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  variant: ButtonVariant,
  accent: Accent,
  colors: Colors,
): { container: ViewStyle; content: ColorName } {
  switch (variant) {
    case 'filled':
      return { container: { backgroundColor: colors[accent] }, content: 'onAccent' };
    case 'tonal':
      return { container: { backgroundColor: colors[`${accent}Container`] }, content: accent };
    case 'outlined':
      return {
        container: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
        content: 'textPrimary',
      };
    case 'text':
      return { container: { minHeight: TOUCH_TARGET_SIZE }, content: accent };
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  accent = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { container, content } = getAppearance(variant, accent, colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, container, style]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={19} color={content} />}
      <AppText variant="label" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
