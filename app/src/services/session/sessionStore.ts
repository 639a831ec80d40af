import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import type { AppDependencies } from '../../global/AppDependencies';
import { applyTimeout } from '../firebase/requestTimeout';
import { resetPrivacyPreferences } from '../preferences/usePreferences';
import { removePersistedCaches } from '../query/persistedCache';
import { saveSubmission } from '../withdrawals/submissionStore';

// Firebase Auth waits for a network response before it reports the restored user, so the app stores
// the uid itself. That record is the commit point: it is written last on sign-in and removed first
// on sign-out, and a start without it removes whatever an interrupted sign-out left.
const USER_ID_KEY = 'session.userId';

export const sessionStore = createStore<{ userId: string | null }>(() => ({ userId: null }));

let pendingCleanup: Promise<unknown> = Promise.resolve();

/** Runs every step even if another one fails. */
function removeUserData(dependencies: AppDependencies): Promise<unknown> {
  const { firebase, statementExporter, crashReporter } = dependencies;
  resetPrivacyPreferences();
  const steps = [
    removePersistedCaches(),
    saveSubmission(null),
    statementExporter.removeGeneratedFiles(),
    signOut(firebase.auth),
  ];
  pendingCleanup = Promise.all(steps.map((step) => step.catch(crashReporter.reportError)));
  return pendingCleanup;
}

/** Resolves without any network response. */
export async function restoreSession(dependencies: AppDependencies): Promise<void> {
  const userId = await AsyncStorage.getItem(USER_ID_KEY);
  sessionStore.setState({ userId });
  if (userId === null) void removeUserData(dependencies);
}

export async function startSession({ firebase }: AppDependencies, token: string): Promise<void> {
  await pendingCleanup;
  const { user } = await applyTimeout(signInWithCustomToken(firebase.auth, token));
  await AsyncStorage.setItem(USER_ID_KEY, user.uid);
  sessionStore.setState({ userId: user.uid });
}

/** Works offline and never rejects. */
export async function endSession(dependencies: AppDependencies): Promise<void> {
  await AsyncStorage.removeItem(USER_ID_KEY).catch(dependencies.crashReporter.reportError);
  sessionStore.setState({ userId: null });
  await removeUserData(dependencies);
}
