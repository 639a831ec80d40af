import { addCalendarDays } from '@poluchka/domain';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

test('analytics go from empty to one day to gaps and a reversal, with a value on tap', async ({
  page,
  backend,
  employer,
  signIn,
}) => {
  const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
  const importNet = (dayOffset, rubles) =>
    backend.importAccruals(employee, [
      {
        work_date: addCalendarDays(backend.getToday(employer), dayOffset),
        gross_rub: rubles,
        tax_rub: 0,
        pension_rub: 0,
      },
    ]);
  const chart = page.getByTestId('daily-chart');
  const selection = chart.getByTestId('chart-selection');
  await signIn(employee.phone);
  await openFromMenu(page, 'Аналитика');
  await expect(page.getByText('Пока нечего показать')).toBeVisible();

  await importNet(-5, 2000);
  await expect(selection).toContainText('2 000,00 ₽');
  await expect(chart.locator('svg text').last()).toHaveText('2 000 ₽');

  await importNet(-3, 3501);
  await expect(chart.locator('svg text').last()).toHaveText('4 000 ₽');
  await importNet(-2, -500);
  await expect(selection).toContainText('−500,00 ₽');
  await expect(page.getByTestId('average-daily-net')).toContainText('2 500,50 ₽');
  await expect(page.getByTestId('monthly-chart')).toContainText('за 12 месяцев: 5 001,00 ₽');

  await chart.getByRole('button', { name: /3\s501,00/ }).click();
  await expect(selection).toContainText('3 501,00 ₽');
  await chart.getByRole('button', { name: 'раньше' }).click();
  await expect(selection).toContainText('Нет начислений');
  await auditScreen(page);
});

test('analytics total the fees of the year in Russian', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  await signIn(employee.phone);
  await openFromMenu(page, 'Аналитика');
  for (const expectedTotal of ['100,00 ₽', '200,00 ₽']) {
    await backend.requestWithdrawal(employee, 1000_00);
    await expect(page.getByTestId('year-fees')).toContainText(`${expectedTotal}Комиссии`);
  }
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('analytics compare withdrawn with paid on pay dates and total the fees, offline too', async ({
    page,
    backend,
    employee,
    signIn,
    network,
  }) => {
    const today = backend.getToday(employee.employer);
    const withdrawalId = await backend.requestWithdrawal(employee, 1500_00);
    await expect.poll(async () => (await backend.getWithdrawal(withdrawalId)).status).toBe('paid');
    await backend.importSettlements(employee, [
      {
        pay_date: today,
        period_end: addCalendarDays(today, -1),
        gross_rub: 11495,
        withheld_advances_rub: 1600,
        paid_rub: 8400,
      },
    ]);
    await signIn(employee.phone);
    await openFromMenu(page, 'Analytics');
    await expect(page.getByTestId('year-fees')).toContainText('100.00 ₽');
    await expect(page.getByText('There are no accruals in this period yet.')).toBeVisible();

    await network.setOffline(true);
    await expect(page.getByRole('button', { name: /Updated at/ })).toBeVisible();
    await expect(page.getByTestId('payouts:withdrawn')).toContainText('1,500.00 ₽');
    await expect(page.getByTestId('payouts:paidOnPayDates')).toContainText('8,400.00 ₽');
  });
});
