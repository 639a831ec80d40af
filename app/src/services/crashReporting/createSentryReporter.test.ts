import { expect, jest, test } from '@jest/globals';
import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { FirebaseError } from 'firebase/app';
import { createSentryReporter } from './createSentryReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';
const PERSONAL_DATA = 'Ветрова Мария, Maria Vetrova, +7 999 123-45-67, amount_kopecks=490050';
const STACK_TRACE = {
  frames: [{ filename: 'app:///index.bundle', function: 'renderHome', lineno: 1 }],
};
const EVENT: ErrorEvent = {
  type: undefined,
  release: 'ru.poluchka.app@1.0.0',
  message: PERSONAL_DATA,
  transaction: PERSONAL_DATA,
  user: { username: PERSONAL_DATA },
  extra: { input: PERSONAL_DATA },
  tags: { input: PERSONAL_DATA },
  request: { url: PERSONAL_DATA },
  breadcrumbs: [{ message: PERSONAL_DATA }],
  contexts: { device: { name: PERSONAL_DATA, model: 'Model 1' }, form: { input: PERSONAL_DATA } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: PERSONAL_DATA,
        stacktrace: STACK_TRACE,
        mechanism: { type: 'onerror', handled: false, data: { input: PERSONAL_DATA } },
      },
    ],
  },
};

async function getSentEvent(originalException: Error) {
  createSentryReporter(DSN);
  return jest.mocked(init).mock.lastCall?.[0].beforeSend?.(EVENT, { originalException });
}

test('does not start the SDK without a DSN', () => {
  createSentryReporter(undefined).reportError(new Error('Failure'));
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('reports errors to the DSN, with no breadcrumbs or default personal data', () => {
  const error = new Error('Failure');
  createSentryReporter(DSN).reportError(error);
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
  expect(captureException).toHaveBeenCalledWith(error);
});

test('sends no name, phone or amount, and keeps what locates the error', async () => {
  const event = await getSentEvent(new TypeError(PERSONAL_DATA));
  expect(JSON.stringify(event)).not.toMatch(/Ветрова|Vetrova|123-45|490050/);
  expect(event).toMatchObject({
    release: EVENT.release,
    contexts: { device: { model: 'Model 1' } },
    exception: {
      values: [{ type: 'TypeError', stacktrace: STACK_TRACE, mechanism: { handled: false } }],
    },
  });
});

test('replaces the message of a Firebase error with its code', async () => {
  const event = await getSentEvent(new FirebaseError('failed-precondition', PERSONAL_DATA));
  expect(event?.exception?.values?.[0]?.value).toBe('failed-precondition');
});
