import { beforeEach, expect, it, jest } from '@jest/globals';
import { addDuration, HOUR_MS, MINUTE_MS } from '@poluchka/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import { fakeServer, getDocFromServer } from './support/fakeFirestore';
import { advanceTime, pressControl, renderApp, restartApp } from './support/renderApp';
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

function storeWrite({ path, data }: Write) {
  fakeServer.setDocument(path, data);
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
  expect(screen.getByDisplayValue('1050')).toBeTruthy();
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

it('does not resend a request after the process ended during its commit', async () => {
  await openFormWithAmount();
  mockCommit.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Подтвердить');
  await restartApp();

  expect(screen.getByText(/не отправлена/)).toBeTruthy();
  expect(mockCommit).toHaveBeenCalledTimes(1);
});

it('reports a request of another phone with the same id, and uses the next id afterwards', async () => {
  await openFormWithAmount();
  mockRead.mockImplementationOnce((reference) => {
    fakeServer.setDocument(FIRST_PATH, { ...samples.SAMPLE_WITHDRAWAL, status: 'paid' });
    fakeServer.setDocument(samples.EMPLOYMENT_PATH, {
      ...samples.SAMPLE_EMPLOYMENT,
      next_withdrawal_sequence: 2,
    });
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
