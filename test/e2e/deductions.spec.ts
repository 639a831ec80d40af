import { getCalendarYear } from '@poluchka/domain';
import { expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

async function expectRows(card, expectedTextByRow) {
  for (const [testId, expectedText] of Object.entries(expectedTextByRow)) {
    await expect(card.getByTestId(testId).getByText(expectedText, { exact: true })).toBeVisible();
  }
}

test('acceptance check 10: deduction totals match the sum of accruals, after a correction too', async ({
  page,
  backend,
  employer,
  signIn,
}) => {
  const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
  const year = getCalendarYear(backend.getToday(employer)) - 1;
  await signIn(employee.phone);
  await openFromMenu(page, 'Налоги и взносы');
  await expect(page.getByText('Удержаний пока нет')).toBeVisible();

  await backend.importAccruals(employee, [
    { work_date: `${year - 1}-12-30`, gross_rub: 1000, tax_rub: 130, pension_rub: 220 },
    { work_date: `${year}-03-02`, gross_rub: '2300.01', tax_rub: 299, pension_rub: '502.32' },
    { work_date: `${year}-03-03`, gross_rub: '2500.02', tax_rub: 325, pension_rub: '546.01' },
    { work_date: `${year}-04-01`, gross_rub: 3000, tax_rub: 390, pension_rub: 655, net_rub: 2000 },
  ]);
  const march = page.getByTestId(`deductions-month:${year}-03`);
  const yearTotal = page.getByTestId('deductions-year');
  await expectRows(march, {
    gross: '4 800,03 ₽',
    tax: '−624,00 ₽',
    net: '4 176,03 ₽',
    pension: '1 048,33 ₽',
  });
  await expect(march.getByTestId('other')).toBeHidden();
  await expect(march).toContainText('Платит работодатель сверх зарплаты');
  await expectRows(yearTotal, {
    gross: '7 800,03 ₽',
    tax: '−1 014,00 ₽',
    other: '−610,00 ₽',
    net: '6 176,03 ₽',
    pension: '1 703,33 ₽',
  });

  await backend.importAccruals(employee, [
    { work_date: `${year}-03-03`, gross_rub: 1000, tax_rub: 130, pension_rub: 0 },
  ]);
  await expectRows(march, {
    gross: '3 300,01 ₽',
    tax: '−429,00 ₽',
    net: '2 871,01 ₽',
    pension: '502,32 ₽',
  });

  await page.getByRole('radio', { name: String(year - 1) }).click();
  await expectRows(yearTotal, { gross: '1 000,00 ₽', net: '870,00 ₽' });
  await expect(march).toBeHidden();
});
