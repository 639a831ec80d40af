import { MINUTE_MS } from '@poluchka/domain';
import type { Page } from '@playwright/test';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

/** The browser authenticator is a `confirm` dialog, which Playwright dismisses by default. */
function acceptNextPrompt(page: Page) {
  page.once('dialog', (dialog) => dialog.accept());
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function expectLockedApp(page: Page) {
  await expect(page.getByRole('button', { name: 'Разблокировать' })).toBeEnabled();
  await expect(page.getByRole('button')).toHaveText([/Разблокировать/, /Выйти/]);
  await expect(page.getByText('₽').filter({ visible: true })).toHaveCount(0);
}

async function unlockApp(page: Page) {
  acceptNextPrompt(page);
  await page.getByRole('button', { name: 'Разблокировать' }).click();
  await expect(page.getByTestId('lock-screen')).toBeHidden();
}

test.beforeEach(async ({ page, employee, signIn }) => {
  await signIn(employee.phone);
  await openFromMenu(page, 'Профиль');
  acceptNextPrompt(page);
  await page.getByRole('switch', { name: 'Защита входа' }).click();
  await expect(page.getByRole('switch', { name: 'Защита входа' })).toBeChecked();
});

test('locks on start until the user authenticates', async ({ page }) => {
  await page.reload();
  await expect(page.getByTestId('available-amount')).toBeAttached();
  await expectLockedApp(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await auditScreen(page);

  await unlockApp(page);
  await expect(page.getByTestId('available-amount')).toBeVisible();
});

test('locks after five minutes in the background, and keeps the screen and the typed text', async ({
  page,
}) => {
  await openFromMenu(page, 'Главная');
  await page.getByRole('button', { name: 'Получить деньги', exact: true }).click();
  await page.getByRole('textbox', { name: 'Сумма' }).fill('750');

  await setVisibility(page, 'hidden');
  await expect(page.getByTestId('app-switcher-cover')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
    setVisibility(page, 'visible'),
  ]);
  await expectLockedApp(page);

  await unlockApp(page);
  await expect(page.getByRole('textbox', { name: 'Сумма' })).toHaveValue('750');
});
