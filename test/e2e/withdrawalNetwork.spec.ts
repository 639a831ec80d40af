import type { Page } from '@playwright/test';
import { updateEmployer } from '../../functions/src/employers/updateEmployer';
import { auditScreen, expect, test } from './support/fixtures';
import { expectSinglePayout, listWithdrawals } from './support/payouts';
import {
  enterAmount,
  getAmountField,
  getConfirmButton,
  getVisibleElement,
  getWithdrawButton,
  returnToHome,
} from './support/withdrawScreen';

// The two requests of a Firestore transaction.
const READ_URL = /documents:batchGet/;
const COMMIT_URL = /documents:commit/;
const UNKNOWN_OUTCOME = { name: 'Проверяем, дошла ли заявка' };
const PAID = { name: 'Деньги отправлены' };

/** Returns an array that receives the `request_id` of each commit that creates a withdrawal. */
function recordRequestIds(page: Page): string[] {
  const requestIds: string[] = [];
  page.on('request', (request) => {
    const fields =
      COMMIT_URL.test(request.url()) && request.postDataJSON()?.writes[0].update?.fields;
    if (fields) requestIds.push(fields.request_id.stringValue);
  });
  return requestIds;
}

/** The commit succeeds, but its response is lost and every later transaction read fails. */
async function confirmWithoutAcknowledgement(page: Page): Promise<void> {
  await page.route(
    COMMIT_URL,
    async (route) => {
      const request = route.request();
      await fetch(request.url(), {
        method: 'POST',
        headers: request.headers(),
        body: request.postData(),
      });
      await page.route(READ_URL, (readRoute) => readRoute.abort());
      await route.abort();
    },
    { times: 1 },
  );
  await getConfirmButton(page).click();
  await expect(page.getByRole('heading', UNKNOWN_OUTCOME)).toBeVisible();
}

test.beforeEach(async ({ page, employee, signIn }) => {
  await signIn(employee.phone);
  await enterAmount(page, '1000');
  await expect(getConfirmButton(page)).toBeEnabled();
});

test('a double tap on Confirm sends one request', async ({ page, backend, employee }) => {
  const requestIds = recordRequestIds(page);
  await getConfirmButton(page).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('heading', PAID)).toBeVisible();
  await expectSinglePayout(backend, employee, 1_000_00);
  expect(requestIds).toHaveLength(1);
});

test('a retry after a lost acknowledgement and a finished payout pays once', async ({
  page,
  backend,
  employee,
}) => {
  const requestIds = recordRequestIds(page);
  await confirmWithoutAcknowledgement(page);
  await expectSinglePayout(backend, employee, 1_000_00);
  // The listeners still work, so the app has received the advanced sequence.
  await expect(page.getByTestId('home-screen')).toContainText('Выплачено');
  await auditScreen(page);

  // One automatic lookup gets no response, so that only the retry can resolve the outcome.
  let readCount = 0;
  await page.route(READ_URL, (route) => (++readCount === 1 ? undefined : route.continue()));
  await expect.poll(() => readCount).toBe(1);
  await page.getByRole('button', { name: 'Отправить ещё раз' }).click();

  await expect(page.getByRole('heading', PAID)).toBeVisible();
  await expectSinglePayout(backend, employee, 1_000_00);
  expect(requestIds).toHaveLength(1);
});

test('an unknown outcome survives a restart and resolves without a write', async ({
  page,
  backend,
  employee,
}) => {
  const requestIds = recordRequestIds(page);
  await confirmWithoutAcknowledgement(page);
  await expectSinglePayout(backend, employee, 1_000_00);

  await page.reload();
  await expect(page.getByTestId('submission-notice')).toContainText(UNKNOWN_OUTCOME.name);
  await page.unroute(READ_URL);
  await expect(page.getByTestId('submission-notice')).toContainText('Заявка на 1 000,00 ₽ дошла');

  // A user who overlooks the notice sees the result before another form.
  await getWithdrawButton(page).click();
  await expect(page.getByRole('heading', PAID)).toBeVisible();
  await returnToHome(page);
  await expect(page.getByTestId('submission-notice')).toBeHidden();
  expect(requestIds).toHaveLength(1);
});

for (const [step, url] of [
  ['read', READ_URL],
  ['commit', COMMIT_URL],
] as const) {
  test(`nothing is sent later when the network drops at the ${step} of Confirm`, async ({
    page,
    backend,
    employee,
    network,
  }) => {
    const requestIds = recordRequestIds(page);
    await page.route(
      url,
      async (route) => {
        await network.setOffline(true);
        await route.abort();
      },
      { times: 1 },
    );
    await getConfirmButton(page).click();
    await expect(
      step === 'read'
        ? getVisibleElement(page, 'submission-notice')
        : page.getByRole('heading', UNKNOWN_OUTCOME),
    ).toBeVisible();

    await network.setOffline(false);
    await backend.importRecentAccruals(employee, 6);
    await expect(page.getByTestId('withdraw-screen')).toContainText('6 000,00 ₽');
    await expect(getVisibleElement(page, 'submission-notice')).toContainText('не отправлена');
    await expect(getAmountField(page)).toHaveValue('1 000');
    expect(await listWithdrawals(backend, employee)).toEqual([]);
    expect(requestIds).toHaveLength(step === 'read' ? 0 : 1);

    await getConfirmButton(page).click();
    await expectSinglePayout(backend, employee, 1_000_00);
    expect(new Set(requestIds).size).toBe(1);
  });
}

test('a fee that changes during Confirm is shown and not charged', async ({
  page,
  backend,
  employer,
  employee,
}) => {
  await page.route(
    COMMIT_URL,
    async (route) => {
      await updateEmployer(backend, employer.inn, { fee_fixed_kopecks: 150_00 });
      await route.continue();
    },
    { times: 1 },
  );
  await getConfirmButton(page).click();

  await expect(getVisibleElement(page, 'submission-notice')).toContainText('Изменились условия');
  await expect(page.getByTestId('cost-fee')).toContainText('150,00 ₽');
  expect(await listWithdrawals(backend, employee)).toEqual([]);
});
