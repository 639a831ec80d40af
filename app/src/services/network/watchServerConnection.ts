import { SECOND_MS } from '@poluchka/domain';
import { focusManager, type QueryCache } from '@tanstack/react-query';
import { disableNetwork, doc, enableNetwork, type Firestore } from 'firebase/firestore';
import { getUsers } from '../firebase/collections';
import { subscribeToDocument, type Unsubscribe } from '../firebase/subscriptions';
import { connectivityStore, setServerReachable } from './connectivity';

export const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
export const RECONNECT_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Keeps `isServerReachable` current, from a listener on the user document. The session listens to
 * the same document, and the SDK shares one target between them, so this costs no read.
 */
export function watchServerConnection(
  firestore: Firestore,
  userId: string,
  queryCache: QueryCache,
): Unsubscribe {
  const connectTimer = setTimeout(() => setServerReachable(false), CONNECT_TIMEOUT_MS);
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromDocument = subscribeToUser();

  function subscribeToUser(): Unsubscribe {
    return subscribeToDocument(doc(getUsers(firestore), userId), {
      onValue: handleResponse,
      onError: handleResponse,
      onDisconnect: () => setServerReachable(false),
    });
  }

  function handleResponse(): void {
    clearTimeout(connectTimer);
    setServerReachable(true);
  }

  function scheduleReconnect(): boolean {
    clearTimeout(reconnectTimer);
    const { hasNetwork, isServerReachable } = connectivityStore.getState();
    if (!hasNetwork || isServerReachable) return false;
    reconnectTimer = setTimeout(restartConnection, RECONNECT_INTERVAL_MS);
    return true;
  }

  // The SDK backs off for up to a minute, does not observe the network state on a phone, and keeps
  // a stream that has stopped responding.
  function restartConnection(): void {
    if (!scheduleReconnect()) return;
    // The SDK queues these calls and runs them in order.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
    // A listener ends at its first error.
    unsubscribeFromDocument();
    unsubscribeFromDocument = subscribeToUser();
  }

  const unsubscribeFromStore = connectivityStore.subscribe((state, previous) => {
    if (state.hasNetwork && !previous.hasNetwork) restartConnection();
    else if (state.isServerReachable !== previous.isServerReachable) scheduleReconnect();
    // After the network returns, the app stays offline until the server responds.
    else if (!state.hasNetwork && previous.hasNetwork) setServerReachable(false);
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) restartConnection();
  });

  // A retry, a pull to refresh and a newly opened screen each start a fetch.
  const unsubscribeFromCache = queryCache.subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'fetch') restartConnection();
  });

  return () => {
    unsubscribeFromDocument();
    unsubscribeFromStore();
    unsubscribeFromFocus();
    unsubscribeFromCache();
    clearTimeout(connectTimer);
    clearTimeout(reconnectTimer);
    setServerReachable(true);
  };
}
