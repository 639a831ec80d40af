import { focusManager, onlineManager } from '@tanstack/react-query';
import { getIdTokenResult, onIdTokenChanged, type Auth, type User } from 'firebase/auth';
import { CLOCK_TOLERANCE_MS, getServerTime, setServerTime } from './serverClock';

async function readServerTime(user: User): Promise<void> {
  setServerTime(new Date((await getIdTokenResult(user)).issuedAtTime));
}

/** A time outside the validity of the current token means that the clock of the phone has changed. */
async function verifyServerTime(user: User): Promise<void> {
  const { issuedAtTime, expirationTime } = await getIdTokenResult(user);
  const time = getServerTime().getTime();
  const isPlausible =
    time >= Date.parse(issuedAtTime) - CLOCK_TOLERANCE_MS &&
    time <= Date.parse(expirationTime) + CLOCK_TOLERANCE_MS;
  if (isPlausible) return;
  await getIdTokenResult(user, true);
  await readServerTime(user);
}

/** Takes the server time from the issue time of each new ID token. */
export function watchServerClock(auth: Auth): () => void {
  let hasRestoredUser = false;

  function updateClock(readTime: (user: User) => Promise<void>): void {
    // Offline, the stored offset stays until the next reconnection.
    if (auth.currentUser) readTime(auth.currentUser).catch(() => undefined);
  }

  const subscriptions = [
    onIdTokenChanged(auth, () => {
      // The first call reports the stored token, whose age is unknown.
      updateClock(hasRestoredUser ? readServerTime : verifyServerTime);
      hasRestoredUser = true;
    }),
    focusManager.subscribe(() => updateClock(verifyServerTime)),
    onlineManager.subscribe(() => updateClock(verifyServerTime)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
