import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

interface AppConfig {
  firebaseOptions: FirebaseOptions;
  sentryDsn: string | undefined;
}

function readSetting(name: string): string | undefined {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

function requireSetting(name: string): string {
  const value = readSetting(name);
  if (value === undefined) {
    throw new Error(`Environment variable ${name} was not set when the app was built`);
  }
  return value;
}

/** Reads the settings that `app.config.ts` copies from the build environment. */
export function readAppConfig(): AppConfig {
  return {
    firebaseOptions: {
      apiKey: requireSetting('FIREBASE_API_KEY'),
      projectId: requireSetting('FIREBASE_PROJECT_ID'),
      appId: requireSetting('FIREBASE_APP_ID'),
    },
    sentryDsn: readSetting('SENTRY_DSN'),
  };
}
