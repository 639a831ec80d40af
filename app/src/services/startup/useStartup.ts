import { useEffect, useState } from 'react';
import type { AppDependencies } from '../../global/AppDependencies';
import { clockStore } from '../clock/serverClock';
import { watchServerClock } from '../clock/watchServerClock';
import { watchDeviceState } from '../network/watchDeviceState';
import { preferencesStore } from '../preferences/usePreferences';
import { watchLanguage } from '../preferences/watchLanguage';
import { restoreSession } from '../session/sessionStore';
import { submissionStore } from '../withdrawals/submissionStore';

async function restoreStoredState(dependencies: AppDependencies): Promise<void> {
  const stores = [preferencesStore, clockStore, submissionStore];
  await Promise.all(stores.map(async ({ persist }) => persist.rehydrate()));
  await restoreSession(dependencies);
}

/** Restores the stored state and starts the app-wide subscriptions. It waits for no network response. */
export function useStartup(dependencies: AppDependencies): { isReady: boolean } {
  const [isReady, setIsReady] = useState(false);
  const { auth } = dependencies.firebase;

  useEffect(() => {
    void restoreStoredState(dependencies)
      .catch(dependencies.crashReporter.reportError)
      .then(() => setIsReady(true));
  }, [dependencies]);
  useEffect(() => watchLanguage(), []);
  useEffect(() => watchDeviceState(), []);
  useEffect(() => (isReady ? watchServerClock(auth) : undefined), [auth, isReady]);

  return { isReady };
}
