import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { connectivityStore, selectIsOffline } from './connectivity';

/** Feeds the network state and the foreground state of the device to the app and to React Query. */
export function watchDeviceState(): () => void {
  // By default NetInfo polls a Google host. The Firestore connection shows reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) => {
    setOnline(!selectIsOffline(connectivityStore.getState()));
    return connectivityStore.subscribe((state) => setOnline(!selectIsOffline(state)));
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    connectivityStore.setState({ hasNetwork: isConnected !== false }),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // iOS reports no network changes that happen while the app is in the background.
    if (status === 'active') void NetInfo.refresh();
    focusManager.setFocused(status === 'active');
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
