import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../app/src/App';
import type { AppDependencies, FirebaseServices } from '../../../app/src/global/AppDependencies';
import { clockStore } from '../../../app/src/services/clock/serverClock';
import { connectivityStore } from '../../../app/src/services/network/connectivity';
import { preferencesStore } from '../../../app/src/services/preferences/usePreferences';
import { submissionStore } from '../../../app/src/services/withdrawals/submissionStore';
import { fakeServer } from './fakeFirestore';
import * as samples from './sampleDocuments';

const SESSION_STORAGE_KEY = 'session.userId';
/** Longer than any transition and than the write interval of the cache. */
const SETTLE_DURATION_MS = 1000;

type StorageSnapshot = [key: string, value: string][];

export async function readStorageSnapshot() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as StorageSnapshot;
}

/** Discards the module state that a new process would not have, and replaces the storage. */
async function resetDevice(snapshot: StorageSnapshot) {
  clockStore.setState(clockStore.getInitialState());
  connectivityStore.setState(connectivityStore.getInitialState());
  preferencesStore.setState(preferencesStore.getInitialState());
  submissionStore.setState(submissionStore.getInitialState());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(snapshot);
}

// Each test starts on a device where the sample user is signed in and nothing is cached.
beforeEach(async () => {
  // Fake timers stay on through the unmount. React Native would pass the id of a fake immediate to
  // the real `clearImmediate`, after which Node runs no immediates and Jest never finishes.
  jest.useFakeTimers({ now: samples.NOW });
  await resetDevice([[SESSION_STORAGE_KEY, samples.USER_ID]]);
  fakeServer.reset();
  fakeServer.setDocument(samples.USER_PATH, samples.SAMPLE_USER);
  fakeServer.setDocument(samples.EMPLOYER_PATH, samples.SAMPLE_EMPLOYER);
  fakeServer.setDocument(samples.EMPLOYMENT_PATH, samples.SAMPLE_EMPLOYMENT);
});

export function createTestDependencies() {
  return {
    firebase: { auth: {}, firestore: {}, functions: {} } as FirebaseServices,
    statementExporter: {
      exportPdf: jest.fn(async () => {}),
      removeGeneratedFiles: jest.fn(async () => {}),
    },
    CardFormHost: () => null,
    crashReporter: { reportError: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    deviceAuthenticator: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => false),
    },
  } satisfies AppDependencies;
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  // React commits only when `act` returns, and each commit can start more asynchronous work.
  const stepCount = 10;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Renders the whole app under fake timers. */
export async function renderApp(dependencies = createTestDependencies()) {
  render(<App dependencies={dependencies} />);
  await advanceTime();
  return dependencies;
}

/** With `snapshot`, simulates a process that was terminated when the snapshot was taken. */
export async function restartApp(snapshot?: StorageSnapshot) {
  await advanceTime();
  screen.unmount();
  await resetDevice(snapshot ?? (await readStorageSnapshot()));
  return renderApp();
}

/** Presses the last match, which is the one in an open dialog or menu. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queryCache.'));
}
