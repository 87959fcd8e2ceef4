import * as FileSystem from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { createPrivacyServices } from '.';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
}));

const services = createPrivacyServices();
const LABELS = { promptMessage: 'Ouvrir Karité', cancelLabel: 'Annuler' };

beforeEach(() => jest.clearAllMocks());

describe('biometrics', () => {
  it.each([
    ['SECRET', false],
    ['BIOMETRIC_WEAK', false],
    ['BIOMETRIC_STRONG', true],
  ])('at the level %s, isAvailable is %s', async (level, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
      LocalAuthentication.SecurityLevel[level],
    );

    expect(await services.biometrics.isAvailable()).toBe(expected);
  });

  it("never falls back to the phone's passcode", async () => {
    await services.biometrics.authenticateUser(LABELS);

    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true }),
    );
  });

  it('does not accept a cancelled prompt', async () => {
    expect(await services.biometrics.authenticateUser(LABELS)).toBe(false);
  });
});

describe('export files', () => {
  async function shareFile() {
    await services.exportFiles.shareFile('karite.json', '{"format":1}');
    return new FileSystem.File(Sharing.shareAsync.mock.calls[0][0]);
  }

  it('shares a file that holds the content', async () => {
    const file = await shareFile();

    expect(await file.text()).toBe('{"format":1}');
  });

  it('deletes the shared file', async () => {
    const file = await shareFile();

    await services.exportFiles.deleteFiles();

    expect(file.exists).toBe(false);
  });
});

describe('hideFromAppSwitcher', () => {
  it("uses the platform's protection", async () => {
    const expectedFunction = Platform.select({
      android: ScreenCapture.preventScreenCaptureAsync,
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    });

    await services.hideFromAppSwitcher();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});
