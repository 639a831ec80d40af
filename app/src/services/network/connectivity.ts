import { createStore } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const connectivityStore = createStore<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function setServerReachable(isServerReachable: boolean): void {
  connectivityStore.setState({ isServerReachable });
}
