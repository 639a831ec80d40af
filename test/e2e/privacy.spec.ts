import { LANGUAGES } from '@poluchka/domain';
import { messagesByNamespace as messages } from '../../app/src/global/i18n/messagesByNamespace';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { getTransactionRows } from './support/transactionList';

/** Any amount with a currency sign, or the daily net of the fixture as a calendar cell shows it. */
const AMOUNT_PATTERN = /\d[^\S\n]₽|2[\s,]000/;

async function expectHiddenAmounts(page, contentTestId) {
  await expect(page.getByTestId(contentTestId)).toBeVisible();
  const body = page.locator('body');
  await expect(body).toContainText('••••', { useInnerText: true });
  expect(await body.innerText()).not.toMatch(AMOUNT_PATTERN);
  expect(await body.ariaSnapshot()).not.toMatch(AMOUNT_PATTERN);
}

for (const language of LANGUAGES) {
  test.describe(`language ${language}`, () => {
    test.use({ locale: language, viewport: { width: 320, height: 568 } });
    const { routes, lock } = messages.shell[language];
    const { settings } = messages.profile[language];

    test.beforeEach(async ({ page, employee, signIn }) => {
      await signIn(employee.phone);
      await openFromMenu(page, routes.Profile);
    });

    test('hidden amounts are in no text or accessible name of the history screens', async ({
      page,
    }) => {
      await page.getByRole('switch', { name: settings.hideAmounts }).click();
      for (const [route, contentTestId] of [
        ['EarningsCalendar', 'day-operations'],
        ['Analytics', 'daily-chart'],
        ['Deductions', 'deductions-year'],
        ['Transactions', 'transaction-list'],
      ]) {
        await openFromMenu(page, routes[route]);
        await expectHiddenAmounts(page, contentTestId);
      }
      await getTransactionRows(page).first().click();
      await expectHiddenAmounts(page, 'transaction-breakdown');
    });

    test('the lock that is enabled in Profile covers the app after a restart', async ({ page }) => {
      page.once('dialog', (dialog) => dialog.accept());
      await page.getByRole('switch', { name: settings.appLock }).click();
      await expect(page.getByRole('switch', { name: settings.appLock })).toBeChecked();

      await Promise.all([
        page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
        page.reload(),
      ]);
      await expect(page.getByRole('heading', { name: lock.title })).toBeVisible();
      await expect(page.getByTestId('available-amount')).toBeHidden();
      await auditScreen(page);

      page.once('dialog', (dialog) => dialog.accept());
      await page.getByRole('button', { name: lock.unlock }).click();
      await expect(page.getByTestId('available-amount')).toBeVisible();
    });
  });
}
