import { addCalendarMonths, getPayPeriod } from '@poluchka/domain';
import { createAccrualRecord } from '../fixtures/sourceRecords';
import { storeSourceRecords } from '../support/storeSourceRecords';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { shareStatement } from './support/statementPdf';
import { getTransactionRows, listVisibleTexts } from './support/transactionList';

const FILTER_LABELS = {
  accrual: 'Начисления',
  withdrawal: 'Переводы',
  fee: 'Комиссии',
  deduction: 'Удержания',
  settlement: 'Зарплата',
};

test('acceptance check 7: a withdrawal that the processor fails shows as failed with its reason and no fee', async ({
  page,
  backend,
  signIn,
}) => {
  const employee = await backend.createFundedEmployee({ behavior: 'decline' });
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await expect(getTransactionRows(page).first()).toBeVisible();

  const withdrawalId = await backend.requestWithdrawal(employee, 4_900_00);

  const row = getTransactionRows(page, `withdrawal:${withdrawalId}`);
  await expect(row).toContainText('Не выполнено');
  await expect(row).toContainText('Карта заблокирована');
  await expect(row).toBeInViewport();
  await expect(getTransactionRows(page, 'fee')).toHaveCount(0);

  await row.click();
  await expect(page.getByTestId('transaction-header')).toContainText('Карта заблокирована');
  await expect(page.getByTestId('transaction-breakdown')).toContainText('КомиссияНе взимается');
  await auditScreen(page);
});

test('each filter shows only its kind, and only changes to earnings have a sign', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  const period = getPayPeriod(addCalendarMonths(backend.getToday(employer), -2), employer.payDays);
  await backend.importSettlements(employee, [
    {
      pay_date: period.payDate,
      period_end: period.end,
      gross_rub: 30_000,
      withheld_advances_rub: 0,
      paid_rub: 26_100,
    },
  ]);
  await backend.requestWithdrawal(employee, 1_500_00);
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await expect(page.getByRole('radio', { name: 'Все' })).toBeChecked();
  await expect(page.getByRole('heading', { name: /^Сегодня, / })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Вчера, / })).toBeVisible();

  for (const [kind, expectedRowCount, expectedText] of [
    ['accrual', 5, 'Начисление На руки 2 000,00 ₽ +2 299,00 ₽'],
    ['withdrawal', 1, 'Перевод на карту Карта •• 4242 1 500,00 ₽ Выплачено'],
    ['fee', 1, 'Комиссия За перевод 1 500,00 ₽ −100,00 ₽'],
    ['deduction', 5, 'НДФЛ Из начисленных 2 299,00 ₽ −299,00 ₽'],
    ['settlement', 1, expect.stringMatching(/^Зарплата За \d+–\u2060\d+ \S+ 26 100,00 ₽$/)],
  ]) {
    await page.getByRole('radio', { name: FILTER_LABELS[kind] }).click();
    await expect
      .poll(() => listVisibleTexts(getTransactionRows(page)))
      .toEqual(Array(expectedRowCount).fill(expectedText));
  }
});

test('an empty history and an empty filter name the next step', async ({
  page,
  backend,
  employer,
  signIn,
}) => {
  const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await expect(page.getByRole('heading', { name: 'Операций пока нет' })).toBeVisible();

  await page.getByRole('radio', { name: 'Переводы' }).click();
  await expect(page.getByRole('heading', { name: 'Переводов нет' })).toBeVisible();
  await auditScreen(page);
  await backend.importRecentAccruals(employee, 1);
  await page.getByRole('button', { name: 'Показать все операции' }).click();

  await expect(getTransactionRows(page)).toHaveCount(2);
});

test('a failed read shows an error with a retry, and never a partial list or statement', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  const malformedValues = { employment_id: employee.employmentId, net_kopecks: 0.5 };
  const record = createAccrualRecord(backend.getToday(employer), malformedValues);
  await storeSourceRecords(backend, [record]);
  await signIn(employee.phone);

  await openFromMenu(page, 'Выписка');
  await page.getByRole('button', { name: 'Поделиться PDF' }).click();
  await expect(page.getByRole('alert')).toContainText('Не удалось загрузить операции');
  await expect(page.locator('#statement-frame')).toHaveCount(0);

  await openFromMenu(page, 'Операции');
  await expect(page.getByRole('heading', { name: 'Не удалось загрузить' })).toBeVisible();
  await expect(getTransactionRows(page)).toHaveCount(0);
  await backend.firestore.doc(`accruals/${record.id}`).delete();
  await page.getByRole('button', { name: 'Повторить' }).click();
  await expect(getTransactionRows(page).first()).toBeVisible();
});

test('after a restart without the server, saved rows and their details open, and the rest recovers', async ({
  page,
  employee,
  signIn,
  network,
}) => {
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await expect(getTransactionRows(page).first()).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('firstPage')),
  );

  network.setBackendReachable(false);
  await page.reload();
  await openFromMenu(page, 'Операции');
  await expect(page.getByRole('button', { name: /Нет связи.*Обновлено/ })).toBeVisible();
  await getTransactionRows(page, 'deduction').first().click();
  await expect(page.getByTestId('transaction-breakdown')).toContainText('На руки2 000,00 ₽');
  await page.getByRole('button', { name: 'Назад' }).click();

  await page.getByRole('radio', { name: 'Переводы' }).click();
  await expect(page.getByRole('heading', { name: 'Нет связи' })).toBeVisible();
  network.setBackendReachable(true);
  await expect(page.getByRole('heading', { name: 'Переводов нет' })).toBeVisible();
});

test('a previous employment keeps its transactions, details and statement', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  await backend.updateRosterEntry(employee, { status: 'ended' });
  const newEmployer = await backend.createEmployer({ name: 'АО «Северный причал»' });
  await backend.linkEmployee(await backend.enrollEmployee(newEmployer, { phone: employee.phone }));
  await signIn(employee.phone);
  await openFromMenu(page, 'Профиль');
  const previousEmployerCard = page.getByTestId('previous-employer');

  await previousEmployerCard.getByRole('button', { name: 'Выписка' }).click();
  await expect(page.getByTestId('previous-employer-notice')).toContainText(employer.name);
  const { html } = await shareStatement(page);
  expect(html).toContain(employer.inn);
  expect(html).toMatch(/10\s000,00\s₽/);
  await page.getByRole('button', { name: 'Назад' }).click();

  await previousEmployerCard.getByRole('button', { name: 'Операции' }).click();
  await expect(page.getByTestId('previous-employer-notice')).toContainText(employer.name);
  await getTransactionRows(page, 'accrual').first().click();
  await expect(page.getByTestId('transaction-fields')).toContainText(employer.name);
});
