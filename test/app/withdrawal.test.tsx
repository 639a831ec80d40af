import { beforeEach, expect, it, jest } from '@jest/globals';
import { addDuration, HOUR_MS, MINUTE_MS } from '@poluchka/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import { endSession } from '../../app/src/services/session/sessionStore';
import { fakeServer, getDocFromServer } from './support/fakeFirestore';
import {
  advanceTime,
  pressControl,
  readStorageSnapshot,
  renderApp,
  restartApp,
} from './support/renderApp';
import * as samples from './support/sampleDocuments';

type Write = { path: string; data: object };

const mockRead = jest.fn<typeof getDocFromServer>();
const mockCommit = jest.fn<(write: Write) => Promise<void>>();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual<object>('./support/fakeFirestore'),
  serverTimestamp: () => new Date(),
  async runTransaction(_firestore: unknown, updateFunction: (transaction: object) => unknown) {
    const writes: Write[] = [];
    const result = await updateFunction({
      get: mockRead,
      set: ({ path }: Write, data: object) => writes.push({ path, data }),
    });
    for (const write of writes) await mockCommit(write);
    return result;
  },
}));

const FIRST_PATH = `withdrawals/${samples.EMPLOYMENT_ID}_1`;
const PENDING_TITLE = 'Переводим деньги';
const RESPONSE_DELAY_MS = 5000;

function delayResponse() {
  return new Promise<void>((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
}

function storeWrite({ path, data }: Write) {
  fakeServer.setDocument(path, data);
}

function storePaidWrite({ path, data }: Write) {
  storeWrite({ path, data: { ...data, status: 'paid' } });
  fakeServer.setDocument(samples.EMPLOYMENT_PATH, {
    ...samples.SAMPLE_EMPLOYMENT,
    next_withdrawal_sequence: 2,
  });
}

async function openFormWithAmount() {
  const dependencies = await renderApp();
  await pressControl('Получить деньги');
  await pressControl(/^1\s000/, 'radio');
  return dependencies;
}

beforeEach(() => {
  mockRead.mockReset().mockImplementation(getDocFromServer);
  mockCommit.mockReset().mockImplementation(async (write) => storeWrite(write));
  fakeServer.setDocument('payoutCards/card-1', {
    last4: '4242',
    is_default: true,
    created_at: samples.NOW,
  });
});

it('plays haptic feedback on Confirm, and shows a request as delayed after 15 minutes', async () => {
  const { haptics } = await openFormWithAmount();
  await pressControl('Подтвердить');
  expect(haptics.playFeedback).toHaveBeenCalledWith('confirm');

  jest.setSystemTime(addDuration(samples.NOW, 13 * MINUTE_MS));
  await advanceTime(MINUTE_MS);
  expect(screen.getByText(PENDING_TITLE)).toBeTruthy();
  jest.setSystemTime(addDuration(samples.NOW, 15 * MINUTE_MS));
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('Перевод задерживается')).toBeTruthy();
});

it('lets a screen reader adjust the amount with the slider', async () => {
  await openFormWithAmount();
  fireEvent(screen.getByLabelText('Выбор суммы'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime();
  expect(screen.getByDisplayValue('1 050')).toBeTruthy();
});

it('does not commit when the app was suspended between the read and the write', async () => {
  await openFormWithAmount();
  mockRead.mockImplementationOnce((reference) => {
    jest.setSystemTime(Date.now() + HOUR_MS);
    return getDocFromServer(reference);
  });
  await pressControl('Подтвердить');

  expect(screen.getByText(/не отправлена/)).toBeTruthy();
  expect(mockCommit).not.toHaveBeenCalled();
});

it('shows the result when the rules deny the repetition of a successful commit', async () => {
  await openFormWithAmount();
  mockCommit.mockImplementationOnce(async (write) => {
    storeWrite(write);
    throw new FirebaseError('permission-denied', 'The document exists');
  });
  await pressControl('Подтвердить');

  expect(screen.getByText(PENDING_TITLE)).toBeTruthy();
});

it('shows the result of a commit that reaches the server after it was reported as not sent', async () => {
  await openFormWithAmount();
  mockCommit.mockRejectedValueOnce(new FirebaseError('deadline-exceeded', 'Request time out'));
  await pressControl('Подтвердить');
  expect(screen.getByText(/не отправлена/)).toBeTruthy();

  act(() => storeWrite(mockCommit.mock.calls[0]![0]));
  await advanceTime();
  expect(screen.getByText(PENDING_TITLE)).toBeTruthy();
  expect(mockCommit).toHaveBeenCalledTimes(1);
});

it('shows the result of a late commit although an earlier lookup missed it', async () => {
  await openFormWithAmount();
  mockCommit.mockImplementationOnce(async () => {
    mockRead.mockImplementation(async (reference) => {
      const snapshot = await getDocFromServer(reference);
      await delayResponse();
      return snapshot;
    });
    throw new FirebaseError('deadline-exceeded', 'Request time out');
  });
  await pressControl('Подтвердить');

  act(() => storeWrite(mockCommit.mock.calls[0]![0]));
  await advanceTime(2 * RESPONSE_DELAY_MS);

  expect(screen.getByText(PENDING_TITLE)).toBeTruthy();
});

it('reports the stored amount when a late commit precedes a retry with another amount', async () => {
  await openFormWithAmount();
  mockCommit.mockRejectedValueOnce(new FirebaseError('deadline-exceeded', 'Request time out'));
  await pressControl('Подтвердить');
  fireEvent.changeText(screen.getByDisplayValue('1 000'), '2000');
  mockRead.mockImplementationOnce(async (reference) => {
    await delayResponse();
    storePaidWrite(mockCommit.mock.calls[0]![0]);
    return getDocFromServer(reference);
  });

  await pressControl('Подтвердить');
  await pressControl('Назад');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText(/^Заявка на 1\s000,00\s₽ дошла/)).toBeTruthy();
  expect(mockCommit).toHaveBeenCalledTimes(1);
});

it.each([
  [false, /не отправлена/],
  [true, /^Заявка на 1\s000,00\s₽ дошла/],
])(
  'reports without resending a request with isStored=%s when the process ends at its commit',
  async (isStored, expectedText) => {
    await openFormWithAmount();
    let snapshot;
    mockCommit.mockImplementationOnce(async (write) => {
      snapshot = await readStorageSnapshot();
      if (isStored) storePaidWrite(write);
      await new Promise(() => {});
    });
    await pressControl('Подтвердить');

    await restartApp(snapshot);

    expect(screen.getByText(expectedText)).toBeTruthy();
    expect(mockCommit).toHaveBeenCalledTimes(1);
  },
);

it('leaves no request on the device when its commit ends after sign-out', async () => {
  const dependencies = await openFormWithAmount();
  mockCommit.mockImplementationOnce(delayResponse);
  await pressControl('Подтвердить');

  await act(() => endSession(dependencies));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(JSON.stringify(await readStorageSnapshot())).not.toContain(samples.USER_ID);
});

it('reports a request of another phone with the same id, and uses the next id afterwards', async () => {
  await openFormWithAmount();
  mockRead.mockImplementationOnce((reference) => {
    storePaidWrite({ path: FIRST_PATH, data: samples.SAMPLE_WITHDRAWAL });
    return getDocFromServer(reference);
  });
  await pressControl('Подтвердить');
  expect(screen.getByText(/другая ваша заявка/)).toBeTruthy();
  expect(mockCommit).not.toHaveBeenCalled();

  await pressControl('Подтвердить');
  expect(mockCommit.mock.calls).toMatchObject([
    [{ path: `withdrawals/${samples.EMPLOYMENT_ID}_2` }],
  ]);
});
