import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.gamesessiondiary';
const NIGHT = '#1b1226';

/** Libraries ask for these, and the app has no use for them. */
const blocked = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  // Google Play allows reading the photo library only after a review.
  ...(process.env.EXPO_PUBLIC_PHOTO_SCAN === 'off'
    ? ['READ_MEDIA_IMAGES', 'READ_MEDIA_VISUAL_USER_SELECTED', 'READ_EXTERNAL_STORAGE']
    : []),
];

const asks = {
  en: {
    NSCameraUsageDescription: 'To add a photo of the table to a session.',
    NSPhotoLibraryUsageDescription: 'To offer the screenshots that you took during a session.',
    NSPhotoLibraryAddUsageDescription: 'To save a card that you share to your photos.',
  },
  ru: {
    NSCameraUsageDescription: 'Чтобы добавить к сессии фото стола.',
    NSPhotoLibraryUsageDescription: 'Чтобы предложить скриншоты, снятые во время сессии.',
    NSPhotoLibraryAddUsageDescription: 'Чтобы сохранить карточку в ваши фото.',
  },
};

const config: ExpoConfig = {
  name: 'Game Session Diary',
  slug: 'game-session-diary',
  scheme: 'gamesessiondiary',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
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
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  web: { bundler: 'metro', output: 'single', themeColor: NIGHT },
  locales: { en: { ios: asks.en }, ru: { ios: asks.ru } },
  plugins: [
    './plugins/withFewerNeeds',
    './plugins/withNoDeviceTransfer',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission: asks.en.NSCameraUsageDescription,
        photosPermission: asks.en.NSPhotoLibraryUsageDescription,
      },
    ],
    // A phone set to Arabic or Hebrew gets the English interface, which must not be mirrored.
    ['expo-localization', { supportedLocales: ['en', 'ru'], supportsRTL: false }],
    [
      'expo-media-library',
      {
        granularPermissions: ['photo'],
        // The finish form explains limited access itself.
        preventAutomaticLimitedAccessAlert: true,
        photosPermission: asks.en.NSPhotoLibraryUsageDescription,
        savePhotosPermission: asks.en.NSPhotoLibraryAddUsageDescription,
      },
    ],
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
