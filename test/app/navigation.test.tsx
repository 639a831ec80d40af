import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { RefreshControl } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../../app/src/services/firebase/requestTimeout';
import { pressBackButton } from './support/deviceEvents';
import { fakeServer, getDocsFromServer, onSnapshot } from './support/fakeFirestore';
import { advanceTime, pressControl, renderApp } from './support/renderApp';
import { EMPLOYMENT_PATH, SAMPLE_USER, USER_PATH } from './support/sampleDocuments';

function expectScreenTitle(title: string) {
  expect(screen.getByRole('heading', { name: title })).toBeTruthy();
}

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

describe('the Android back button', () => {
  test('closes the menu, then returns to Home past earlier menu choices, then leaves the app', async () => {
    await renderApp();
    for (const label of ['Мои карты', 'Профиль']) {
      await pressControl('Открыть меню');
      await pressControl(label);
    }
    await pressControl('Открыть меню');

    expect(await pressBackButton()).toBe(true);
    expect(screen.queryByLabelText('Меню')).toBeNull();
    expectScreenTitle('Профиль');
    expect(await pressBackButton()).toBe(true);
    expectScreenTitle('Главная');
    expect(await pressBackButton()).toBe(false);
  });

  test('closes a dialog and keeps its screen', async () => {
    await renderApp();
    await pressControl('Профиль');
    await pressControl('Удалить аккаунт');
    expectScreenTitle('Удалить аккаунт?');

    expect(await pressBackButton()).toBe(true);
    expect(screen.queryByText('Удалить аккаунт?')).toBeNull();
    expectScreenTitle('Профиль');
  });
});

describe('pull to refresh on Home', () => {
  test('reads the account and the operations from the server again', async () => {
    await renderApp();
    jest.clearAllMocks();
    fireEvent(getRefreshControl(), 'refresh');
    expect(getRefreshControl().props.refreshing).toBe(true);

    await advanceTime();
    expect(getRefreshControl().props.refreshing).toBe(false);
    expect(onSnapshot.mock.calls.map(([reference]) => reference.path)).toContain(EMPLOYMENT_PATH);
    expect(getDocsFromServer).toHaveBeenCalled();
    expect(fakeServer.countListeners(EMPLOYMENT_PATH)).toBe(1);
  });

  test('ends in the offline state with the same figures when the server hangs', async () => {
    await renderApp();
    fakeServer.setResponding(false);
    fireEvent(getRefreshControl(), 'refresh');

    await advanceTime(REQUEST_TIMEOUT_MS);
    await advanceTime();
    expect(getRefreshControl().props.refreshing).toBe(false);
    expect(screen.getByTestId('offline-notice')).toBeTruthy();
    expect(screen.getByText(/^5\s000,00\s₽$/)).toBeTruthy();
  });
});

test.each([
  ['en', 'Home'],
  ['ru', 'Главная'],
  ['uz', 'Главная'],
])('a device with languageCode=%s shows the title %s', async (languageCode, expectedTitle) => {
  await jest.mocked(getLocales).withImplementation(
    () => [{ languageCode }] as ReturnType<typeof getLocales>,
    () => renderApp(),
  );
  expectScreenTitle(expectedTitle);
});

test('a rendering error is reported, and the user can return to Home', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  // Profile formats the phone as a string, and the stand-in does not validate documents.
  fakeServer.setDocument(USER_PATH, { ...SAMPLE_USER, phone: 1 });
  const { crashReporter } = await renderApp();
  await pressControl('Профиль');
  expectScreenTitle('Что-то пошло не так');
  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));

  await pressControl('Вернуться в начало');
  expect(screen.getByTestId('available-amount')).toBeTruthy();
  consoleSpy.mockRestore();
});
