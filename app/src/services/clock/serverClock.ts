import { MINUTE_MS } from '@poluchka/domain';
import { createPersistentStore } from '../storage/createPersistentStore';

// Closing a period depends on the date, so a phone with a wrong clock would show a wrong available
// amount. The app therefore keeps the offset between the phone and the server.

/** A smaller difference is indistinguishable from network latency. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

export const clockStore = createPersistentStore('clock', { offsetMs: 0 });

export function getServerTime(): Date {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}

export function setServerTime(serverTime: Date): void {
  const offsetMs = serverTime.getTime() - Date.now();
  clockStore.setState({ offsetMs: Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0 });
}
