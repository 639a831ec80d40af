import { expect, jest, test } from '@jest/globals';
import { HOUR_MS, MINUTE_MS } from '@poluchka/domain';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  preferencesStore,
  updatePreferences,
} from '../../app/src/services/preferences/usePreferences';
import { pressBackButton, setAppState } from './support/deviceEvents';
import {
  advanceTime,
  createTestDependencies,
  listCacheKeys,
  pressControl,
  renderApp,
} from './support/renderApp';

async function renderUnlockedApp() {
  updatePreferences({ isAppLockEnabled: true });
  const dependencies = createTestDependencies();
  dependencies.deviceAuthenticator.authenticateUser.mockResolvedValueOnce(true);
  return renderApp(dependencies);
}

/** Changes only the wall clock, as when the phone sleeps. */
async function suspendApp(durationMs: number) {
  await setAppState('inactive');
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('inactive');
  await setAppState('active');
  await advanceTime();
}

function expectLockState(isLocked: boolean) {
  expect(screen.queryAllByTestId('lock-screen')).toHaveLength(isLocked ? 1 : 0);
  expect(screen.queryAllByTestId('available-amount')).toHaveLength(isLocked ? 0 : 1);
}

test('is off by default', async () => {
  const { deviceAuthenticator } = await renderApp();
  await suspendApp(HOUR_MS);
  expectLockState(false);
  expect(deviceAuthenticator.authenticateUser).not.toHaveBeenCalled();
});

test('prompts once on start, and stays locked until a prompt succeeds', async () => {
  updatePreferences({ isAppLockEnabled: true });
  const { deviceAuthenticator } = await renderApp();
  expect(deviceAuthenticator.authenticateUser).toHaveBeenCalledTimes(1);
  expectLockState(true);

  deviceAuthenticator.authenticateUser.mockResolvedValueOnce(true);
  await pressControl('Разблокировать');
  expectLockState(false);
});

test.each([
  [5 * MINUTE_MS - 1, false],
  [5 * MINUTE_MS, true],
  [-MINUTE_MS, true],
])('after %d ms in the background, isLocked=%s', async (durationMs, isLocked) => {
  await renderUnlockedApp();
  await suspendApp(durationMs);
  expectLockState(isLocked);
});

test('covers the app in the switcher, and locks although the clock was set back meanwhile', async () => {
  await renderUnlockedApp();
  const startTime = Date.now();
  await setAppState('background');
  expect(screen.getByTestId('app-switcher-cover')).toBeTruthy();
  await advanceTime(5 * MINUTE_MS);
  jest.setSystemTime(startTime + MINUTE_MS);
  await setAppState('active');
  await advanceTime();
  expectLockState(true);
});

test('hides an open menu, and the back button leaves the app without closing it', async () => {
  const { deviceAuthenticator } = await renderUnlockedApp();
  await pressControl('Открыть меню');
  await suspendApp(HOUR_MS);
  expect(screen.queryAllByText(/Ветрова/)).toHaveLength(0);

  await pressBackButton();
  expect(BackHandler.exitApp).toHaveBeenCalled();
  deviceAuthenticator.authenticateUser.mockResolvedValueOnce(true);
  await pressControl('Разблокировать');
  expect(screen.getByText(/Ветрова/)).toBeTruthy();
});

test('stays locked when the device has lost its screen lock, and sign-out is the way out', async () => {
  const { deviceAuthenticator } = await renderUnlockedApp();
  deviceAuthenticator.isAvailable.mockResolvedValue(false);
  await suspendApp(HOUR_MS);
  expect(screen.getByText(/отключена блокировка экрана/)).toBeTruthy();

  await pressControl('Выйти');
  await pressControl('Выйти');
  expect(screen.getByRole('button', { name: 'Получить код' })).toBeTruthy();
  expect(preferencesStore.getState().isAppLockEnabled).toBe(false);
  expect(await listCacheKeys()).toEqual([]);
});

test('is enabled in Profile only after a successful prompt', async () => {
  const { deviceAuthenticator } = await renderApp();
  await pressControl('Профиль');

  deviceAuthenticator.isAvailable.mockResolvedValueOnce(false);
  await pressControl('Защита входа', 'switch');
  expect(screen.getByText(/Сначала включите блокировку экрана/)).toBeTruthy();
  await pressControl('Защита входа', 'switch');
  expect(screen.getByRole('switch', { name: 'Защита входа', checked: false })).toBeTruthy();

  deviceAuthenticator.authenticateUser.mockResolvedValueOnce(true);
  await pressControl('Защита входа', 'switch');
  expect(screen.getByRole('switch', { name: 'Защита входа', checked: true })).toBeTruthy();
});
