import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

const LIGHT_BACKGROUND = '#FAF4EA';
const DARK_BACKGROUND = '#1E1B17';

/** iOS shows these to whoever holds the phone, so they name no health topic. Android words its own. */
const PERMISSION_PROMPTS = {
  fr: {
    NSCameraUsageDescription: 'Karité utilise la caméra pour les appels vidéo.',
    NSMicrophoneUsageDescription: 'Karité utilise le micro pour les appels.',
    NSLocalNetworkUsageDescription: 'Karité utilise le réseau local pour établir les appels.',
    NSFaceIDUsageDescription: 'Karité utilise Face ID pour s’ouvrir sans votre code secret.',
    NFCReaderUsageDescription: 'Karité utilise le NFC pour lire ou écrire un badge.',
  },
  en: {
    NSCameraUsageDescription: 'Karité uses the camera for video calls.',
    NSMicrophoneUsageDescription: 'Karité uses the microphone for calls.',
    NSLocalNetworkUsageDescription: 'Karité uses the local network to connect calls.',
    NSFaceIDUsageDescription: 'Karité uses Face ID to unlock without your PIN.',
    NFCReaderUsageDescription: 'Karité uses NFC to read or write a tag.',
  },
};

/** Libraries declare these for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** Their permissions would otherwise hide the app in the store from phones without this hardware. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone', 'bluetooth', 'nfc'];

/** Expo sets NODE_ENV to "production" when it bundles for a release build. */
function assertReleaseApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL = '' }: NodeJS.ProcessEnv): void {
  const isHttps = URL.canParse(EXPO_PUBLIC_API_URL) && EXPO_PUBLIC_API_URL.startsWith('https://');
  if (NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${EXPO_PUBLIC_API_URL}", expected an https:// address in a release build`,
    );
  }
}

function configureAndroidManifest(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (mod) => {
    // Android 7 and 8 allow cleartext by default. The debug manifest overrides this for Metro.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    mod.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });
}

// The permission plugins keep the prompts of `ios.infoPlist`. expo-screen-capture, expo-sharing and
// react-native-incall-manager need no plugin; the last one uses WebRTC's permissions.
const config: ExpoConfig = {
  name: 'Karité',
  slug: 'karite',
  scheme: 'karite',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: { ios: PERMISSION_PROMPTS.fr }, en: { ios: PERMISSION_PROMPTS.en } },
  ios: {
    bundleIdentifier: 'org.karite.app',
    infoPlist: {
      ...PERMISSION_PROMPTS.fr,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: 'org.karite.app',
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    'expo-local-authentication',
    'expo-background-task',
    ['expo-audio', { enableBackgroundPlayback: true }],
    // Any option that is false here would remove the iOS background mode that expo-audio adds.
    'expo-video',
    '@config-plugins/react-native-webrtc',
    ['react-native-nfc-manager', { includeNdefEntitlement: false }],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A7468' }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  assertReleaseApiUrl(process.env);
  return configureAndroidManifest(config);
}
