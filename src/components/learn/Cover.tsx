import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { TRIANGLE_BORDER_HEIGHT, TriangleBorder } from './TriangleBorder';

interface CoverProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The patterned panel behind the picture of an article, an episode or a station. */
export function Cover({ style, children }: CoverProps): ReactElement {
  return (
    <View style={[useStyles().cover, style]}>
      {children}
      <TriangleBorder />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    padding: SPACING.lg,
    paddingBottom: SPACING.md + TRIANGLE_BORDER_HEIGHT,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
