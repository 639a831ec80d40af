import { expect, type Page } from '@playwright/test';
import { messagesByNamespace as messages } from '../../../app/src/global/i18n/messagesByNamespace';
import type { RouteName } from '../../../app/src/global/routes';
import { openFromMenu } from './navigation';
import { getTransactionRows } from './transactionList';

/**
 * Opens each screen that reads the data of a linked employee, from Home, in Russian. Calls
 * `onScreen` when the screen has loaded.
 */
export async function visitLinkedScreens(
  page: Page,
  onScreen: (screenName: string) => Promise<void>,
): Promise<void> {
  const { routes } = messages.shell.ru;
  const { calendar, filters } = messages.transactions.ru;

  async function waitForScreen(screenName: string) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await onScreen(screenName);
    await expect(page.getByTestId('error-state')).toHaveCount(0);
  }
  async function visitMenuRoute(route: RouteName) {
    await openFromMenu(page, routes[route]);
    await waitForScreen(route);
  }
  async function visitChildRoute(route: RouteName, buttonName: string) {
    await page.getByRole('button', { name: buttonName }).click();
    await waitForScreen(route);
    await page.getByRole('button', { name: messages.common.ru.back }).click();
  }

  await visitChildRoute('Withdraw', messages.home.ru.withdraw);
  await visitChildRoute('Explainer', messages.home.ru.openExplainer);
  for (const route of ['Analytics', 'Deductions', 'Statement', 'PayoutCards', 'Profile'] as const) {
    await visitMenuRoute(route);
  }
  await visitChildRoute('PersonalLimit', routes.PersonalLimit);
  await visitMenuRoute('EarningsCalendar');
  await page.getByRole('button', { name: calendar.previousMonth }).click();
  await waitForScreen('EarningsCalendar, previous month');
  await visitMenuRoute('Transactions');
  for (const [filter, label] of Object.entries(filters).slice(1)) {
    await page.getByRole('radio', { name: label }).click();
    await waitForScreen(`Transactions, ${filter} filter`);
  }
  await getTransactionRows(page).first().click();
  await waitForScreen('TransactionDetail');
}
