import { describe, expect, jest, test } from '@jest/globals';
import {
  advanceWithdrawalSequence,
  DAY_MS,
  getWithdrawalId,
  reserveWithdrawal,
} from '@poluchka/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, within } from '@testing-library/react-native';
import {
  CONNECT_TIMEOUT_MS,
  RECONNECT_INTERVAL_MS,
} from '../../app/src/services/network/watchServerConnection';
import { endSession } from '../../app/src/services/session/sessionStore';
import { setAppState, setNetworkConnected } from './support/deviceEvents';
import { fakeServer, getDocsFromServer } from './support/fakeFirestore';
import {
  advanceTime,
  listCacheKeys,
  pressControl,
  renderApp,
  restartApp,
} from './support/renderApp';
import {
  EMPLOYMENT_ID,
  EMPLOYMENT_PATH,
  SAMPLE_EMPLOYMENT,
  SAMPLE_WITHDRAWAL,
  USER_ID,
} from './support/sampleDocuments';

const WITHDRAWAL_ID = getWithdrawalId(EMPLOYMENT_ID, 1);
const WITHDRAWAL_PATH = `withdrawals/${WITHDRAWAL_ID}`;
const REFUSED_EMPLOYMENT = advanceWithdrawalSequence(SAMPLE_EMPLOYMENT);
const RESERVED_EMPLOYMENT = reserveWithdrawal(REFUSED_EMPLOYMENT, {
  ...SAMPLE_WITHDRAWAL,
  withdrawal_id: WITHDRAWAL_ID,
});

function expectHomeState(expectedAmount: string, { isOffline = false } = {}) {
  expect(within(screen.getByTestId('available-amount')).getByText(expectedAmount)).toBeTruthy();
  expect(screen.queryAllByTestId('offline-notice')).toHaveLength(isOffline ? 1 : 0);
}

async function sendDocument(path: string, data: object) {
  act(() => fakeServer.setDocument(path, data));
  await advanceTime();
}

describe.each([
  ['withdrawal', [WITHDRAWAL_PATH, EMPLOYMENT_PATH]],
  ['employment', [EMPLOYMENT_PATH, WITHDRAWAL_PATH]],
])('when the listener of the %s reports a transaction first', (_name, paths) => {
  test.each([
    ['processing', '3 000,00 ₽', RESERVED_EMPLOYMENT],
    ['failed', '5 000,00 ₽', REFUSED_EMPLOYMENT],
  ])(
    'a request that becomes %s shows %s after each snapshot',
    async (status, expectedAmount, employment) => {
      await renderApp();
      await sendDocument(WITHDRAWAL_PATH, SAMPLE_WITHDRAWAL);
      expectHomeState('3 000,00 ₽');
      for (const path of paths) {
        await sendDocument(
          path,
          path === EMPLOYMENT_PATH ? employment : { ...SAMPLE_WITHDRAWAL, status },
        );
        expectHomeState(expectedAmount);
      }
    },
  );
});

test('reads the history again only when the account changes', async () => {
  await renderApp();
  getDocsFromServer.mockClear();
  await sendDocument(EMPLOYMENT_PATH, { ...SAMPLE_EMPLOYMENT });
  expect(getDocsFromServer).not.toHaveBeenCalled();
  await sendDocument(EMPLOYMENT_PATH, RESERVED_EMPLOYMENT);
  expect(getDocsFromServer).toHaveBeenCalled();
});

describe('connectivity', () => {
  test('turns off the reachability requests of NetInfo', async () => {
    await renderApp();
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  test('reconnects as soon as the network returns, and is offline until the server responds', async () => {
    await renderApp();
    fakeServer.setResponding(false);
    await setNetworkConnected(false);
    await setNetworkConnected(true);
    expectHomeState('5 000,00 ₽', { isOffline: true });

    await setNetworkConnected(false);
    fakeServer.setResponding(true);
    await setNetworkConnected(true);
    expectHomeState('5 000,00 ₽');
  });

  test('reconnects in the foreground when the network returned with no event in the background', async () => {
    await renderApp();
    await setNetworkConnected(false);
    await setAppState('background');
    await setNetworkConnected(true, { hasEvent: false });
    expectHomeState('5 000,00 ₽', { isOffline: true });

    await setAppState('active');
    await advanceTime();

    expectHomeState('5 000,00 ₽');
  });

  test('keeps the figures and their sync time on cache-only snapshots, and reconnects on a timer', async () => {
    await renderApp();
    jest.setSystemTime(Date.now() + DAY_MS);
    act(() => fakeServer.dropConnection());
    await sendDocument(EMPLOYMENT_PATH, RESERVED_EMPLOYMENT);
    await advanceTime(RECONNECT_INTERVAL_MS);
    expectHomeState('5 000,00 ₽', { isOffline: true });
    // The date is in the time zone of the host.
    expect(
      within(screen.getByTestId('offline-notice')).getByText(/Обновлено 1[12] марта/),
    ).toBeTruthy();

    fakeServer.setResponding(true);
    await advanceTime(RECONNECT_INTERVAL_MS);
    expectHomeState('3 000,00 ₽');
  });

  test('reconnects at once when the user retries', async () => {
    await renderApp();
    act(() => fakeServer.dropConnection());
    await advanceTime(RECONNECT_INTERVAL_MS / 2);
    fakeServer.setResponding(true);
    await pressControl(/Нет связи/);
    expectHomeState('5 000,00 ₽');
  });
});

describe('the persisted cache', () => {
  test('shows figures that are days old with no response, and then reports the hanging server', async () => {
    await renderApp();
    await advanceTime();
    fakeServer.setResponding(false);
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
    await restartApp();
    expectHomeState('5 000,00 ₽');
    await advanceTime(CONNECT_TIMEOUT_MS);
    expectHomeState('5 000,00 ₽', { isOffline: true });
  });

  test('is discarded when another version wrote it', async () => {
    await renderApp();
    screen.unmount();
    await advanceTime();
    await AsyncStorage.mergeItem(`queryCache.${USER_ID}`, JSON.stringify({ buster: '0/0.0.0' }));
    fakeServer.setResponding(false);
    await renderApp();
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(screen.getByText('Нет связи')).toBeTruthy();
    expect(screen.queryAllByText(/₽/)).toHaveLength(0);
  });

  test('is not recreated by a write that was pending at sign-out', async () => {
    const dependencies = await renderApp();
    expect(await listCacheKeys()).toEqual([`queryCache.${USER_ID}`]);
    await act(async () => {
      fakeServer.setDocument(EMPLOYMENT_PATH, { ...SAMPLE_EMPLOYMENT, debt_kopecks: 1 });
      fakeServer.setDocument(EMPLOYMENT_PATH, { ...SAMPLE_EMPLOYMENT, debt_kopecks: 2 });
      await endSession(dependencies);
    });
    await advanceTime();
    expect(await listCacheKeys()).toEqual([]);
    expect(dependencies.statementExporter.removeGeneratedFiles).toHaveBeenCalled();
    expect(fakeServer.countListeners(EMPLOYMENT_PATH)).toBe(0);
  });
});
