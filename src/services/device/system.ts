import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';

import type { LifecycleService, NetworkService, SystemService } from '../Services';
import { createSnackbarService } from './snackbar';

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

/** On Android, `selectionAsync` drives the vibrator for 50 ms, bypassing the view's touch feedback. */
function playHapticTap(): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.selectionAsync();
}

export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    languageCode: getLocales()[0].languageCode,
    hideSplashScreen: () => SplashScreen.hide(),
    playHapticTap: () => void playHapticTap(),
    ...createSnackbarService(),
    openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/\s/g, '')}`),
    openSettings: () => Linking.openSettings(),
  };
}
