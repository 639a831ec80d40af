import { MINUTE_MS } from '@poluchka/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePreferences } from '../preferences/usePreferences';
import { useSession } from '../session/useSession';

export const LOCK_TIMEOUT_MINUTES = 5;

interface AppLockState {
  isLocked: boolean;
  /** True while the app switcher can show the app, and the lock is enabled. */
  isInBackground: boolean;
  unlockApp: () => void;
}

/** Returns a function that reports whether the lock timeout has elapsed since this call. */
function startLockTimeout(): () => boolean {
  const wallStartMs = Date.now();
  const monotonicStartMs = performance.now();
  return () => {
    // The user can set the wall clock back, and the monotonic clock stops while the phone sleeps.
    const wallElapsedMs = Date.now() - wallStartMs;
    const elapsedMs = Math.max(wallElapsedMs, performance.now() - monotonicStartMs);
    return wallElapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MINUTES * MINUTE_MS;
  };
}

export function useAppLock(): AppLockState {
  const { isAppLockEnabled } = usePreferences();
  const isEnabled = useSession().state !== 'signedOut' && isAppLockEnabled;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let hasTimeoutElapsed: (() => boolean) | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        if (hasTimeoutElapsed?.()) setIsLocked(true);
        hasTimeoutElapsed = undefined;
      } else {
        hasTimeoutElapsed ??= startLockTimeout();
      }
      setIsInBackground(status !== 'active');
    });
    return () => {
      subscription.remove();
      setIsInBackground(false);
    };
  }, [isEnabled]);

  return { isLocked, isInBackground, unlockApp: () => setIsLocked(false) };
}
