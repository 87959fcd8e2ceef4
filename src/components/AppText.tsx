import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS, TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

/** The ascent plus the descent of the heading font, in em. */
const HEADING_FONT_HEIGHT_EM = 1.354;

/**
 * A native text view clips its glyphs, and the heading font's descenders exceed a tight `lineHeight`.
 * The line grows to fit them, and a negative margin keeps the layout height of a single line.
 */
function fitLineToGlyphs({
  fontFamily,
  fontSize = 0,
  lineHeight = 0,
}: TextStyle): TextStyle | null {
  const minLineHeight = Math.ceil(fontSize * HEADING_FONT_HEIGHT_EM);
  if (fontFamily !== FONTS.heading || lineHeight >= minLineHeight) {
    return null;
  }
  return { lineHeight: minLineHeight, marginVertical: (lineHeight - minLineHeight) / 2 };
}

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
  const textStyle = StyleSheet.flatten([
    styles.text,
    TYPOGRAPHY[variant],
    { color: colors[colorName] },
    isCentered && styles.centered,
    style,
  ]);
  // Unlike View, the native Text does not map `aria-live`.
  const liveRegion = textProps['aria-live'];
  return (
    <Text
      {...textProps}
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[textStyle, fitLineToGlyphs(textStyle)]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
