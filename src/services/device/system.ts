import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

import type { LifecycleService, NetworkService, SystemService } from '../Services';

const SNACKBAR_DURATION_MS = 5000;
/** Clears the tab bar. */
const SNACKBAR_MARGIN_DP = 80;

export function createNetworkService(): NetworkService {
  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown; a request then finds out.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

export const lifecycleService: LifecycleService = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a system dialog, while the app is still on screen.
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    languageCode: getLocales()[0].languageCode,
    hideSplashScreen: () => SplashScreen.hide(),
    playHapticTap: () => void Haptics.selectionAsync(),
    showSnackbar({ text, action }) {
      Snackbar.show({
        text,
        numberOfLines: 4,
        duration: SNACKBAR_DURATION_MS,
        marginBottom: SNACKBAR_MARGIN_DP,
        backgroundColor: LIGHT_COLORS.textPrimary,
        textColor: DARK_COLORS.textPrimary,
        action: action && {
          text: action.label,
          textColor: DARK_COLORS.primary,
          onPress: action.onPress,
        },
      });
    },
    dismissSnackbar: () => Snackbar.dismiss(),
    openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/\s/g, '')}`),
    openSettings: () => Linking.openSettings(),
  };
}
