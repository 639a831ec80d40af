import { useStore } from 'zustand';
import { connectivityStore, selectIsOffline } from './connectivity';

/** `isOffline` is true when the device has no network or the server does not respond. */
export function useConnectivity(): { isOffline: boolean } {
  return { isOffline: useStore(connectivityStore, selectIsOffline) };
}
