import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const colorName = color ?? (variant === 'secondary' ? 'textSecondary' : 'textPrimary');
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[colorName] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
