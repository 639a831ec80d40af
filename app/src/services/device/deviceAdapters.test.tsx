import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ExpoHaptics from 'expo-haptics';
import * as LocalAuthentication from 'expo-local-authentication';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceHaptics } from './deviceHaptics';
import { deviceStatementExporter } from './deviceStatementExporter';
import { secureSessionStorage } from './secureSessionStorage';
import { WebViewCardFormHost } from './WebViewCardFormHost';

jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-print');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

describe('secureSessionStorage', () => {
  const FIREBASE_KEY = 'firebase:authUser:api_key:[DEFAULT]';

  function mockKeychain() {
    const values = new Map<string, string>();
    jest
      .mocked(SecureStore.setItemAsync)
      .mockImplementation(async (key, value) => void values.set(key, value));
    jest
      .mocked(SecureStore.getItemAsync)
      .mockImplementation(async (key) => values.get(key) ?? null);
    jest
      .mocked(SecureStore.deleteItemAsync)
      .mockImplementation(async (key) => void values.delete(key));
    return values;
  }

  test('stores, reads and removes a session over 2,048 bytes under a key that SecureStore accepts', async () => {
    const values = mockKeychain();
    const session = 'x'.repeat(5000);
    await secureSessionStorage.setItem(FIREBASE_KEY, session);

    const { setItemAsync } = jest.requireActual<typeof SecureStore>('expo-secure-store');
    await expect(setItemAsync(FIREBASE_KEY, session)).rejects.toThrow('Invalid key');
    await expect(setItemAsync([...values.keys()][0]!, session)).resolves.toBeUndefined();
    expect(await secureSessionStorage.getItem(FIREBASE_KEY)).toBe(session);

    await secureSessionStorage.removeItem(FIREBASE_KEY);
    expect(values.size).toBe(0);
  });

  test('maps different keys to different entries', async () => {
    const values = mockKeychain();
    for (const key of ['a:b', 'a[b', 'a_b', 'a_58_b']) await secureSessionStorage.setItem(key, key);
    expect(values.size).toBe(4);
  });
});

describe('deviceStatementExporter', () => {
  const FILE_NAME = 'Statement_2026-01-01_2026-03-31.pdf';

  async function exportStatement(html: string) {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
      const file = new File(Paths.cache, 'Print', 'temporary.pdf');
      file.create({ intermediates: true });
      file.write(options?.html ?? '');
      return { uri: file.uri, numberOfPages: 1 };
    });
    await deviceStatementExporter.exportPdf({ html, fileName: FILE_NAME });
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
  }

  test('prints on A4 with margins and shares the PDF under the given name', async () => {
    const sharedFile = await exportStatement('<p>1</p>');
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>1</p>',
      width: 595,
      height: 842,
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
    });
    expect(sharedFile.name).toBe(FILE_NAME);
    expect(await sharedFile.text()).toBe('<p>1</p>');
    expect(jest.mocked(shareAsync).mock.lastCall?.[1]).toMatchObject({
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('replaces an earlier file of the same name', async () => {
    await exportStatement('<p>1</p>');
    expect(await (await exportStatement('<p>2</p>')).text()).toBe('<p>2</p>');
  });

  test('removes generated files, and succeeds when there are none', async () => {
    const sharedFile = await exportStatement('<p>1</p>');
    await deviceStatementExporter.removeGeneratedFiles();
    expect(sharedFile.exists).toBe(false);
    await expect(deviceStatementExporter.removeGeneratedFiles()).resolves.toBeUndefined();
  });
});

describe('WebViewCardFormHost', () => {
  function renderHost() {
    const handlers = { onMessage: jest.fn(), onError: jest.fn() };
    render(<WebViewCardFormHost formUrl="https://pay.example/form?session=1" {...handlers} />);
    return handlers;
  }

  test.each([
    ['https://pay.example/done', true],
    ['https://pay.example', true],
    ['http://pay.example/form', false],
    ['https://pay.example:8443/form', false],
    ['https://pay.example.other.example/form', false],
    ['https://pay.example@other.example/form', false],
    ['about:blank', false],
    ['tel:+79990000001', false],
    ['https://', false],
  ])('url=%s can load and post messages: %s', (url, isAllowed) => {
    const { onMessage } = renderHost();
    expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
    screen.root.props.onMessage({ nativeEvent: { url, data: 'message' } });
    expect(onMessage.mock.calls).toEqual(isAllowed ? [['message']] : []);
  });

  test.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports the %s event',
    (eventName) => {
      const { onError } = renderHost();
      fireEvent(screen.root, eventName, { nativeEvent: {} });
      expect(onError.mock.calls).toEqual([[]]);
    },
  );
});

describe('deviceHaptics', () => {
  test.each([
    ['selection', 'selectionAsync', []],
    ['confirm', 'impactAsync', ['medium']],
    ['success', 'notificationAsync', ['success']],
    ['error', 'notificationAsync', ['error']],
  ] as const)(
    'plays %s through %s and ignores a failure',
    (...[feedback, functionName, expectedArguments]) => {
      const nativeFunction = jest.mocked(ExpoHaptics[functionName]);
      nativeFunction.mockRejectedValue(new Error('The device has no vibration motor'));
      deviceHaptics.playFeedback(feedback);
      expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
    },
  );
});

describe('deviceAuthenticator', () => {
  test.each([
    [LocalAuthentication.SecurityLevel.NONE, false],
    [LocalAuthentication.SecurityLevel.SECRET, true],
    [LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG, true],
  ])('is available at security level %d: %s', async (level, isAvailable) => {
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);
    expect(await deviceAuthenticator.isAvailable()).toBe(isAvailable);
  });

  test('returns the result of the system prompt', async () => {
    const prompt = { message: 'Unlock', cancelLabel: 'Cancel' };
    jest
      .mocked(LocalAuthentication.authenticateAsync)
      .mockResolvedValueOnce({ success: false, error: 'user_cancel' })
      .mockResolvedValueOnce({ success: true });
    expect(await deviceAuthenticator.authenticateUser(prompt)).toBe(false);
    expect(await deviceAuthenticator.authenticateUser(prompt)).toBe(true);
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      cancelLabel: 'Cancel',
    });
  });
});
