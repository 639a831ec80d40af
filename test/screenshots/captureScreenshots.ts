import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { messagesByNamespace as messages } from '../../app/src/global/i18n/messagesByNamespace';
import { expect, test } from '../e2e/support/fixtures';
import { openFromMenu } from '../e2e/support/navigation';
import { ROOT_DIRECTORY } from '../../dev/scripts/processes';
import { seedBackend } from '../../dev/seed/seedBackend';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');

async function saveScreenshot(name: string, content: Locator): Promise<void> {
  const page = content.page();
  await expect(content.first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

test('captures the README screenshots', async ({ page, backend, signIn }) => {
  const { employees } = await seedBackend(backend);
  const { routes } = messages.shell.ru;
  const withdraw = messages.withdraw.ru;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  await page.goto('/');
  await saveScreenshot('sign-in', page.getByRole('checkbox'));
  await signIn(employees.withHistory.phone);
  await saveScreenshot('home', page.getByTestId('available-amount'));

  await page.getByRole('button', { name: messages.home.ru.withdraw }).click();
  const amountInput = page.getByRole('textbox', { name: withdraw.amount.label });
  await amountInput.fill('1000');
  await amountInput.blur();
  await saveScreenshot('withdraw', page.getByTestId('forecast-change'));
  await page.getByRole('button', { name: withdraw.confirm }).click();
  await expect(page.getByText(withdraw.result.paid.title)).toBeVisible();
  await page.getByRole('button', { name: withdraw.goHome }).click();

  await openFromMenu(page, routes.Transactions);
  await saveScreenshot('transactions', page.getByTestId('transaction-list').getByRole('button'));
  await openFromMenu(page, routes.Analytics);
  await saveScreenshot('analytics', page.getByTestId('monthly-chart').locator('path'));
  await openFromMenu(page, routes.EarningsCalendar);
  // The current month can be almost empty.
  await page.getByRole('button', { name: messages.transactions.ru.calendar.previousMonth }).click();
  await saveScreenshot('calendar', page.getByTestId('day-operations'));
});
