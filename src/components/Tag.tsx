import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type Accent } from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  accent?: Accent;
  icon?: IconName;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A small status label. */
export function Tag({
  label,
  accent = 'primary',
  icon,
  isCentered,
  maxFontSizeMultiplier,
  style,
}: TagProps): ReactElement {
  const backgroundColor = useColors()[`${accent}Container`];
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor, alignSelf: isCentered ? 'center' : 'flex-start' },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={accent} />}
      <AppText
        variant="tag"
        color={accent}
        isCentered={isCentered}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
});
