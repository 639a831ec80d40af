import type { Page } from '@playwright/test';
import { createFakeCardToken, FAKE_CARD_BEHAVIORS, TEST_CARD_NUMBERS } from '../fakes/fakeCards';
import type { TestBackend } from '../support/testBackend';
import { auditScreen, expect, test } from './support/fixtures';

/** Opens the form with the bridge of a WebView, and returns the messages that it receives. */
async function openCardForm(page: Page, backend: TestBackend) {
  const messages: unknown[] = [];
  await page.exposeFunction('receiveMessage', (text: string) => messages.push(JSON.parse(text)));
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (text) => receiveMessage(text) }',
  );
  await page.goto((await backend.payoutProcessor.createCardSession('user-1')).formUrl);
  return messages;
}

test('each test card number gives the token of its behavior and makes no request', async ({
  page,
  backend,
}) => {
  const messages = await openCardForm(page, backend);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  for (const behavior of FAKE_CARD_BEHAVIORS) {
    await page.getByRole('button', { name: TEST_CARD_NUMBERS[behavior] }).click();
    await page.getByRole('button', { name: 'Сохранить карту' }).click();
  }

  await expect
    .poll(() => messages)
    .toEqual(
      FAKE_CARD_BEHAVIORS.map((behavior) => ({
        type: 'card_tokenized',
        token: createFakeCardToken(behavior, 'user-1'),
        last4: TEST_CARD_NUMBERS[behavior].slice(-4),
      })),
    );
  expect(requestUrls).toEqual([]);
  await auditScreen(page);
});

test.describe('in English on a small phone', () => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 568 } });

  test('an incomplete or mistyped number gets an error and no token', async ({ page, backend }) => {
    const messages = await openCardForm(page, backend);

    for (const [cardNumber, expectedError] of [
      ['2200 0000', 'Enter all digits'],
      ['2200000000000005', 'The number has a mistake'],
    ] as const) {
      await page.getByLabel('Card number').fill(cardNumber);
      await page.getByRole('button', { name: 'Save card' }).click();
      await expect(page.getByRole('alert')).toContainText(expectedError);
    }

    expect(messages).toEqual([]);
    await auditScreen(page);
  });
});
