import { DAY_MS } from '@poluchka/domain';
import type { Page } from '@playwright/test';
import { readDeviceStorage, waitForSavedFigures } from './support/deviceStorage';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

const SYNC_TIME_PATTERN = /Обновлено \d+\s\S+ в \d\d:\d\d/;

function locateHomeControls(page: Page) {
  const home = page.getByTestId('home-screen');
  return {
    availableAmount: home.getByTestId('available-amount'),
    offlineNotice: home.getByTestId('offline-notice'),
    withdrawButton: home.getByRole('button', { name: 'Получить деньги', exact: true }),
  };
}

async function expectSavedFigures(page: Page) {
  const { availableAmount, offlineNotice, withdrawButton } = locateHomeControls(page);
  await expect(offlineNotice).toContainText(SYNC_TIME_PATTERN);
  await expect(availableAmount).toHaveText('5 000,00 ₽');
  await expect(withdrawButton).toBeDisabled();
}

async function expectLiveFigures(page: Page, expectedAmount: string) {
  const { availableAmount, offlineNotice, withdrawButton } = locateHomeControls(page);
  await expect(availableAmount).toHaveText(expectedAmount);
  await expect(offlineNotice).toBeHidden();
  await expect(withdrawButton).toBeEnabled();
}

test.describe('signed in', () => {
  test.beforeEach(async ({ page, employee, signIn }) => {
    await signIn(employee.phone);
    await waitForSavedFigures(page, employee);
  });

  test('acceptance check 9: airplane mode shows cached figures with a timestamp and disables Withdraw', async ({
    page,
    backend,
    employee,
    network,
  }) => {
    await network.setOffline(true);
    await expectSavedFigures(page);
    await expect(page.getByText('Чтобы получить деньги, нужен интернет')).toBeVisible();
    await auditScreen(page);

    await openFromMenu(page, 'Выписка');
    await expect(page.getByRole('button', { name: 'Поделиться PDF' })).toBeDisabled();
    await openFromMenu(page, 'Главная');

    await backend.importRecentAccruals(employee, 6);
    await network.setOffline(false);
    await expectLiveFigures(page, '6 000,00 ₽');
  });

  test('an unreachable server behaves as offline, across restarts, and the app recovers by itself', async ({
    page,
    backend,
    employee,
    network,
  }) => {
    await expect.poll(() => readDeviceStorage(page)).toContain('work_date');
    network.setBackendReachable(false);
    // The SDK retries an idle stream for up to 45 seconds before it reports the disconnection.
    await expect(locateHomeControls(page).offlineNotice).toBeVisible({ timeout: 90_000 });
    await expectSavedFigures(page);

    // The second restart reads a cache that was written after failed requests.
    for (let restartIndex = 0; restartIndex < 2; restartIndex++) {
      const previousStorage = await readDeviceStorage(page);
      await page.reload();
      await expectSavedFigures(page);
      await expect(page.getByTestId(/^transaction:accrual/).first()).toBeVisible();
      await expect.poll(() => readDeviceStorage(page)).not.toBe(previousStorage);
    }

    await backend.importRecentAccruals(employee, 6);
    network.setBackendReachable(true);
    await expectLiveFigures(page, '6 000,00 ₽');
  });

  test('a restart shows the saved figures while every request hangs', async ({ page, baseURL }) => {
    await page.route(
      (url) => url.origin !== baseURL,
      () => {},
    );
    await page.reload();
    await expectSavedFigures(page);
  });

  test('an offline start with an unreadable cache shows no figures, and loads them on reconnection', async ({
    page,
    employee,
    network,
  }) => {
    await page.addInitScript(
      (key) => localStorage.setItem(key, '{"queries":['),
      `queryCache.${employee.userId}`,
    );
    network.setBackendReachable(false);
    await page.reload();
    await expect(page.getByTestId('error-state')).toContainText('Нет связи');
    await expect(page.getByText('₽')).toHaveCount(0);
    await auditScreen(page);

    network.setBackendReachable(true);
    await expectLiveFigures(page, '5 000,00 ₽');
  });

  test('a phone clock that is set 60 days ahead between starts does not block a withdrawal', async ({
    page,
  }) => {
    await page.clock.setSystemTime(Date.now() + 60 * DAY_MS);
    await page.reload();
    await expectLiveFigures(page, '5 000,00 ₽');
  });
});

test('a phone clock that is 60 days ahead at sign-in does not block a withdrawal', async ({
  page,
  employee,
  signIn,
}) => {
  await page.clock.setSystemTime(Date.now() + 60 * DAY_MS);
  await signIn(employee.phone);
  await expectLiveFigures(page, '5 000,00 ₽');
});
