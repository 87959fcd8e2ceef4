import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LIGHT_BACKGROUND = '#FAF4EA';
const DARK_BACKGROUND = '#1E1B17';

const config: ExpoConfig = {
  name: 'Karité',
  slug: 'karite',
  scheme: 'karite',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'org.karite.app' },
  android: {
    package: 'org.karite.app',
    allowBackup: false,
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

export default config;
