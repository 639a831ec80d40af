import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// The stack navigator imports InteractionManager, which logs a deprecation warning in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'ru' }]) }));
// The Chromium tests run the real SDK against the emulators. These stand-ins let a test choose the
// order of snapshots and advance timers.
jest.mock('firebase/auth', () => jest.requireActual('./fakeAuth'));
jest.mock('firebase/firestore', () => jest.requireActual('./fakeFirestore'));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
