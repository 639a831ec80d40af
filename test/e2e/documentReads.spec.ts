import { EMPTY_RESULT, startDocumentReadCounter } from './support/documentReads';
import { expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { getTransactionRows } from './support/transactionList';

const MAX_SCREEN_READ_COUNT = 75;
const MENU_LABELS = ['Аналитика', 'Налоги и взносы', 'Выписка', 'Мои карты', 'Профиль'];
const FILTER_LABELS = ['Начисления', 'Переводы', 'Комиссии', 'Удержания', 'Зарплата'];

for (const monthCount of [1, 60]) {
  test(`with ${monthCount} months of history, Home's figures take 4 reads and each screen at most 75`, async ({
    page,
    createEmployeeWithHistory,
    signIn,
  }) => {
    test.slow();
    const employee = await createEmployeeWithHistory({ monthCount });
    const counter = await startDocumentReadCounter(page);
    await signIn(employee.phone);
    await expect(page.getByTestId('available-amount')).toBeVisible();

    const homeReads = await counter.takeReads();
    const latestOperationPattern = /^(accruals|withdrawals|settlements)\//;
    const accountReads = homeReads.filter((path) => !latestOperationPattern.test(path));
    expect(accountReads.sort()).toEqual([
      // The withdrawal at the next sequence does not exist yet.
      EMPTY_RESULT,
      `employers/${employee.employer.employerId}`,
      `employments/${employee.employmentId}`,
      `users/${employee.userId}`,
    ]);
    const readCounts = { Главная: homeReads.length };

    /** Each screen also uses the account, so its count includes those reads. */
    async function recordReads(label) {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      readCounts[label] = accountReads.length + (await counter.takeReads()).length;
      await expect(page.getByTestId('error-state')).toHaveCount(0);
    }
    async function pressAndRecordReads(role, label) {
      await page.getByRole(role, { name: label }).click();
      await recordReads(label);
    }

    for (const label of ['Получить деньги', 'Как считается сумма']) {
      await pressAndRecordReads('button', label);
      await page.getByRole('button', { name: 'Назад' }).click();
    }
    for (const label of MENU_LABELS) {
      await openFromMenu(page, label);
      await recordReads(label);
    }
    await pressAndRecordReads('button', 'Личный лимит');
    await page.getByRole('button', { name: 'Назад' }).click();
    await openFromMenu(page, 'Календарь');
    await recordReads('Календарь');
    await pressAndRecordReads('button', 'Предыдущий месяц');
    await openFromMenu(page, 'Операции');
    await recordReads('Операции');
    for (const label of FILTER_LABELS) await pressAndRecordReads('radio', label);
    await getTransactionRows(page).first().click();
    await recordReads('Операция');

    test.info().annotations.push({ type: 'readCounts', description: JSON.stringify(readCounts) });
    expect(readCounts['Операция']).toBe(accountReads.length + 1);
    for (const [label, readCount] of Object.entries(readCounts)) {
      expect(readCount, `reads of ${label}`).toBeLessThanOrEqual(MAX_SCREEN_READ_COUNT);
    }
  });
}
