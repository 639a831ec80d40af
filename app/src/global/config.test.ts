import { expect, jest, test } from '@jest/globals';
import Constants from 'expo-constants';
import { readAppConfig } from './config';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const FIREBASE_SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
};

test('reads the Firebase options, and treats an empty SENTRY_DSN as unset', () => {
  Constants.expoConfig!.extra = { ...FIREBASE_SETTINGS, SENTRY_DSN: '' };
  expect(readAppConfig()).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    sentryDsn: undefined,
  });
});

test.each(Object.keys(FIREBASE_SETTINGS))('names a missing %s', (name) => {
  Constants.expoConfig!.extra = { ...FIREBASE_SETTINGS, [name]: undefined };
  expect(readAppConfig).toThrow(name);
});
