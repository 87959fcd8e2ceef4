import { AppState, Keyboard, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

import type { SnackbarMessage, SystemService } from '../Services';

const DURATION_MS = 5000;
/** Clears the tab bar, a screen's footer or the chat composer. */
const MARGIN_DP = 80;
/** A dialog that closes within this time after a snackbar is the one whose action showed it. */
export const DIALOG_CLOSE_TIMEOUT_MS = 2000;

type SnackbarService = Pick<SystemService, 'showSnackbar' | 'dismissSnackbar'>;

/** Android adds the window's bottom inset itself. iOS measures from the edge of the screen. */
function getBottomInset(): number {
  if (Platform.OS === 'android') {
    return 0;
  }
  return Keyboard.metrics()?.height ?? initialWindowMetrics?.insets.bottom ?? 0;
}

function showNativeSnackbar({ text, action }: SnackbarMessage): void {
  Snackbar.show({
    text,
    numberOfLines: 4,
    duration: DURATION_MS,
    marginBottom: getBottomInset() + MARGIN_DP,
    backgroundColor: LIGHT_COLORS.textPrimary,
    textColor: DARK_COLORS.textPrimary,
    action: action && {
      text: action.label,
      textColor: DARK_COLORS.primary,
      onPress: action.onPress,
    },
  });
}

export function createSnackbarService(): SnackbarService {
  let lastSnackbar: { message: SnackbarMessage; shownAtMs: number } | undefined;

  // Android attaches a snackbar to the window of an open dialog, and removes both together.
  if (Platform.OS === 'android') {
    AppState.addEventListener('focus', () => {
      if (lastSnackbar && Date.now() - lastSnackbar.shownAtMs < DIALOG_CLOSE_TIMEOUT_MS) {
        showNativeSnackbar(lastSnackbar.message);
      }
      lastSnackbar = undefined;
    });
  }

  return {
    showSnackbar(message) {
      lastSnackbar = { message, shownAtMs: Date.now() };
      showNativeSnackbar(message);
    },
    dismissSnackbar() {
      lastSnackbar = undefined;
      Snackbar.dismiss();
    },
  };
}
