import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { AppState, Linking, Platform } from 'react-native';

import { createNetworkService, createSystemService, lifecycleService } from './system';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-snackbar', () => ({ Snackbar: {} }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'fr' }] }));

it("turns off NetInfo's probe of a third-party host", () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('treats an unknown network state as connected', () => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});

it('reports background and foreground once each, and ignores the inactive state', () => {
  const listener = jest.fn();
  lifecycleService.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('dials a number without its spaces', async () => {
  await createSystemService().openDialer('80 00 12 87');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:80001287');
});

it("uses the system's touch feedback on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createSystemService().playHapticTap();

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
});
