import { beforeEach, jest } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';
import { advanceTime } from './renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();
const networkListeners = new Set<(state: NetInfoState) => void>();
let networkState = {} as NetInfoState;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

function emitNetworkState() {
  networkListeners.forEach((listener) => listener(networkState));
  return networkState;
}

beforeEach(() => {
  networkState = { isConnected: true } as NetInfoState;
  jest.mocked(NetInfo.refresh).mockImplementation(async () => emitNetworkState());
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  jest
    .mocked(NetInfo.addEventListener)
    .mockImplementation((listener) => addListener(networkListeners, listener).remove);
});

export async function setAppState(status: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

export async function setNetworkConnected(isConnected: boolean, { hasEvent = true } = {}) {
  networkState = { isConnected } as NetInfoState;
  if (hasEvent) act(() => void emitNetworkState());
  await advanceTime();
}

/** Calls the listeners from the newest, as Android does. False means that the app would close. */
export async function pressBackButton() {
  let isHandled = false;
  act(() => {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    isHandled = [...backListeners].reverse().some((listener) => listener(event));
  });
  await advanceTime();
  return isHandled;
}
