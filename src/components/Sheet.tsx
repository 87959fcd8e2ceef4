import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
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
  onDismiss(): void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({ onDismiss, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  useEffect(() => sheet.current?.present(), []);
  useHardwareBack(true, () => sheet.current?.dismiss());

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
      onDismiss={onDismiss}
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
