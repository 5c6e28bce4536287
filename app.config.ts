import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.gamesessiondiary';
const NIGHT = '#1b1226';

/** Google Play reviews the right to read photos. Without it, screenshots come from the picker only. */
const photoScanPermissions =
  process.env.EXPO_PUBLIC_PHOTO_SCAN === 'off'
    ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED']
    : [];

const config: ExpoConfig = {
  name: 'Game Session Diary',
  slug: 'game-session-diary',
  scheme: 'gamesessiondiary',
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  icon: './assets/icon.png',
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      ...photoScanPermissions,
    ],
  },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  web: { bundler: 'metro', output: 'single', themeColor: NIGHT },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-image',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-media-library', { granularPermissions: ['photo'] }],
    [
      'expo-splash-screen',
      { backgroundColor: NIGHT, image: './assets/splash.png', imageWidth: 192 },
    ],
    'expo-sqlite',
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [{ name: 'notification_icon', path: './assets/notification.png', type: 'small' }],
        },
      },
    ],
  ],
};

export default config;
