import { MINUTE_MS } from '@poluchka/domain';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { clockStore, getServerTime } from './serverClock';

/** Returns the server time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const updateNow = (): void => setNow(getServerTime());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromClock = clockStore.subscribe(updateNow);
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      unsubscribeFromFocus();
    };
  }, [intervalMs]);
  return now;
}
