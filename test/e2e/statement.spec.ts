import {
  addCalendarDays,
  addCalendarMonths,
  formatNumericDate,
  getCalendarMonth,
  getPayPeriod,
  shiftMonth,
} from '@poluchka/domain';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { listOperationLines, printStatement, shareStatement } from './support/statementPdf';
import { listPastDates } from './support/transactionList';

const ACCRUAL_AMOUNTS = { gross_rub: '2299.00', tax_rub: '299.00', pension_rub: '502.10' };

function getDateField(page, name) {
  return page.getByRole('textbox', { name });
}

async function fillRange(page, start, end) {
  await getDateField(page, 'Начало').fill(formatNumericDate(start));
  await getDateField(page, 'Конец').fill(formatNumericDate(end));
}

test('acceptance check 11: the statement for the last 3 months is a PDF with every operation in range and totals', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  const today = backend.getToday(employer);
  const dayBeforeRange = addCalendarMonths(today, -3);
  const start = addCalendarDays(dayBeforeRange, 1);
  const period = getPayPeriod(addCalendarMonths(today, -2), employer.payDays);
  await backend.importAccruals(
    employee,
    [dayBeforeRange, start].map((date) => ({ work_date: date, ...ACCRUAL_AMOUNTS })),
  );
  await backend.importSettlements(employee, [
    {
      pay_date: period.payDate,
      period_end: period.end,
      gross_rub: 30_000,
      withheld_advances_rub: 0,
      paid_rub: 26_100,
    },
  ]);
  const withdrawalId = await backend.requestWithdrawal(employee, 1_500_00);
  await expect.poll(() => backend.getWithdrawal(withdrawalId)).toMatchObject({ status: 'paid' });
  await signIn(employee.phone);
  await openFromMenu(page, 'Выписка');

  await page.getByRole('radio', { name: '3 месяца' }).click();
  const { html, fileName } = await shareStatement(page);
  const pageTexts = await printStatement(await page.context().newPage(), html);

  expect(fileName).toBe(`Получка_выписка_${start}_${today}.pdf`);
  const listAccrualLines = (date) => [
    `${formatNumericDate(date)} Начисление заработной платы 2 299,00`,
    `${formatNumericDate(date)} Удержание НДФЛ 299,00`,
  ];
  const lines = listOperationLines(pageTexts).map((line) => line.replace(/^\d+ | \d\d:\d\d/g, ''));
  expect(lines).toEqual([
    ...listAccrualLines(start),
    `${formatNumericDate(period.payDate)} Выплата заработной платы 26 100,00`,
    ...listPastDates(today, 5).reverse().flatMap(listAccrualLines),
    `${formatNumericDate(today)} Перевод заработанного на карту •• 4242 1 500,00`,
    `${formatNumericDate(today)} Комиссия за перевод 100,00`,
  ]);
  for (const expectedText of [
    employee.fullName,
    employer.inn,
    'Начислено 13 794,00 ₽',
    'Удержан НДФЛ 1 794,00 ₽',
    'Заработано после удержаний 12 000,00 ₽',
    'Пенсионные взносы работодателя 3 012,60 ₽',
    'Переведено на карту до зарплаты 1 500,00 ₽',
    'Комиссии за переводы 100,00 ₽',
    'Выплачено в дни зарплаты 26 100,00 ₽',
  ]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
});

test('a range comes from a preset, the calendar or the fields, and an invalid one gets a message', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  const today = backend.getToday(employer);
  const lastMonth = shiftMonth(getCalendarMonth(today), -1);
  await signIn(employee.phone);
  await openFromMenu(page, 'Выписка');

  await page.getByRole('radio', { name: 'Прошлый месяц' }).click();
  await expect(getDateField(page, 'Начало')).toHaveValue(formatNumericDate(`${lastMonth}-01`));
  await page.getByTestId(`calendar-day:${lastMonth}-20`).click();
  await expect(page.getByText('Теперь выберите последний день')).toBeVisible();
  await page.getByTestId(`calendar-day:${lastMonth}-10`).click();
  await expect(getDateField(page, 'Начало')).toHaveValue(formatNumericDate(`${lastMonth}-10`));
  await expect(getDateField(page, 'Конец')).toHaveValue(formatNumericDate(`${lastMonth}-20`));
  await expect(page.getByTestId('statement-summary')).toContainText('11 дней');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await auditScreen(page);

  for (const [start, end, expectedMessage] of [
    [addCalendarMonths(today, -12), today, 'Период не может быть больше 12 месяцев'],
    [today, addCalendarDays(today, -1), 'Начало не может быть позже конца'],
    [today, addCalendarDays(today, 2), 'Этот день ещё не наступил'],
    ['2026-02-30', today, 'Укажите дату как ДД.ММ.ГГГГ'],
  ]) {
    await fillRange(page, start, end);
    await page.getByRole('button', { name: 'Поделиться PDF' }).click();
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
  await expect(page.locator('#statement-frame')).toHaveCount(0);

  await page.getByRole('radio', { name: '12 месяцев' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('each statement has fresh, unmasked amounts, and none is offered offline', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
  network,
}) => {
  await signIn(employee.phone);
  await page.getByRole('button', { name: 'Скрыть суммы' }).click();
  await openFromMenu(page, 'Выписка');
  expect((await shareStatement(page)).html).toMatch(/10\s000,00\s₽/);

  await network.setOffline(true);
  await expect(page.getByText('Выписка составляется только по свежим данным')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Поделиться PDF' })).toBeDisabled();
  await backend.importAccruals(employee, [
    { work_date: backend.getToday(employer), ...ACCRUAL_AMOUNTS },
  ]);
  await network.setOffline(false);

  expect((await shareStatement(page)).html).toMatch(/12\s000,00\s₽/);
});
