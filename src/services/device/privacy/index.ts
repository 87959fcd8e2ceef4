import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import type { BiometricService, ExportFileService, PrivacyServices } from '../../PrivacyServices';

// "Strong" excludes the camera-based face unlock of cheap phones, which a photograph can pass.
const biometrics: BiometricService = {
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
  },
  async authenticateUser(labels) {
    const result = await LocalAuthentication.authenticateAsync({
      ...labels,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      // An empty label hides the fallback button on iOS.
      fallbackLabel: '',
    });
    return result.success;
  },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

const exportFiles: ExportFileService = {
  async shareFile(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};

function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') {
    return ScreenCapture.enableAppSwitcherProtectionAsync(1);
  }
  // The library ignores a key that it has seen, although a new activity's window lacks FLAG_SECURE.
  return ScreenCapture.preventScreenCaptureAsync(Crypto.randomUUID());
}

export function createPrivacyServices(): PrivacyServices {
  return {
    deviceName: Constants.deviceName ?? '',
    biometrics,
    exportFiles,
    computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
    getUptimeMs: () => performance.now(),
    hideFromAppSwitcher,
  };
}
