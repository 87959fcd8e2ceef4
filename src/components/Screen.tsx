import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
}

/** Background, safe areas and header, for a screen that brings its own list. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      role="main"
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {header}
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  isCentered?: boolean;
}

/** A scrolling column of cards. The focused input scrolls above the keyboard and the footer. */
export function Screen({
  header,
  footer,
  isCentered,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, isCentered && styles.centeredContent]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
    gap: SPACING.md,
  },
  centeredContent: { justifyContent: 'center' },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
