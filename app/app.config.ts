import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'ru.poluchka.app';
const BRAND_COLOR = '#002957';
const FACE_ID_PERMISSION = 'Face ID нужен, чтобы только вы могли открыть Получку.';

const config: ExpoConfig = {
  name: 'Получка',
  slug: 'poluchka',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    ru: {
      ios: { CFBundleDisplayName: 'Получка', NSFaceIDUsageDescription: FACE_ID_PERMISSION },
      android: { app_name: 'Получка' },
    },
    en: {
      ios: {
        CFBundleDisplayName: 'Poluchka',
        NSFaceIDUsageDescription: 'Face ID makes sure that only you can open Poluchka.',
      },
      android: { app_name: 'Poluchka' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    // The native template and the libraries declare these, and the app does not use them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    // Its extraction rules also keep the session and the cache out of device-to-device transfers,
    // which ignore `allowBackup` since Android 12.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-localization', { supportedLocales: ['ru', 'en'] }],
    // It uploads source maps during a native build, which fails without the token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    SENTRY_DSN: process.env.SENTRY_DSN,
  },
};

export default config;
