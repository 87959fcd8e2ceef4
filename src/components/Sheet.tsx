import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/providers/RuntimeProvider';
import { createStylesHook } from '@/providers/ThemeProvider';

// The library's own backdrop, handle and background have English screen-reader labels.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { i18n } = useRuntime();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={i18n.t('common.close')}
      accessibilityHint=" "
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Background(): ReactElement {
  return <View style={useStyles().background} />;
}

interface SheetProps {
  /** Must unmount the sheet. */
  onDismiss(): void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({ onDismiss, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const navigation = use(NavigationContext);

  useEffect(() => {
    const modal = sheet.current;
    modal?.present();
    // The library leaves a sheet on screen if it is unmounted before its opening animation starts.
    return () => modal?.dismiss();
  }, []);
  // The sheet is drawn above the navigator, so it would cover the next screen too.
  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);
  useHardwareBack(true, onDismiss);

  /** The library also reports the end of the closing animation that follows an unmount. */
  function handleDismiss(): void {
    if (sheet.current) {
      onDismiss();
    }
  }

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACING.xl}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
}));
