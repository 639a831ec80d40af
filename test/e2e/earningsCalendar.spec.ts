import { getCalendarMonth, getMonthStart, getNextPayDate, shiftMonth } from '@poluchka/domain';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

const TEXTS_BY_LOCALE = {
  'ru-RU': {
    title: 'Календарь',
    homeTitle: 'Главная',
    previousMonth: 'Предыдущий месяц',
    reportedThrough: /передал данные по 12\s/,
    withdrawal: /Перевод на карту/,
    correction: /1\s200,50\s₽, Исправление/,
    payDate: 'День зарплаты',
    noAccrual: 'нет начисления',
    monthFailed: 'Не удалось загрузить',
    workedDays: '2 дня',
    notReported: 'ещё не поступили',
    caption: '1 200',
    previousAmount: '2 400,00 ₽',
    earned: '3 200,50 ₽',
    withdrawn: '1 500,00 ₽',
  },
  'en-US': {
    title: 'Calendar',
    homeTitle: 'Home',
    previousMonth: 'Previous month',
    reportedThrough: /reported through 12\s/,
    withdrawal: /Withdrawal/,
    correction: /1,200\.50\s₽, Correction/,
    payDate: 'Pay date',
    noAccrual: 'no accrual',
    monthFailed: 'Could not load',
    workedDays: '2 days',
    notReported: 'not reported this day',
    caption: '1,200',
    previousAmount: '2,400.00 ₽',
    earned: '3,200.50 ₽',
    withdrawn: '1,500.00 ₽',
  },
};

for (const [locale, texts] of Object.entries(TEXTS_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the calendar shows daily net, a correction, a missing day and the pay date', async ({
      page,
      backend,
      signIn,
    }) => {
      // With these pay days, no pay date moves to the 11th, 12th or 13th.
      const employer = await backend.createEmployer({ payDays: [10, 25] });
      const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
      const month = shiftMonth(getCalendarMonth(backend.getToday(employer)), -1);
      for (const [day, rubles] of [
        ['03', 2000],
        ['12', 2400],
        ['12', '1200.50'],
      ]) {
        await backend.importAccruals(employee, [
          { work_date: `${month}-${day}`, gross_rub: rubles, tax_rub: 0, pension_rub: 0 },
        ]);
      }
      const operations = page.getByTestId('day-operations');
      const correctedDay = page.getByTestId(`calendar-day:${month}-12`);

      await signIn(employee.phone);
      await openFromMenu(page, texts.title);
      await page.getByRole('button', { name: texts.previousMonth }).click();
      await expect(page.getByText(texts.reportedThrough)).toBeVisible();
      await expect(page.getByTestId('month-summary:earned')).toContainText(texts.earned);
      await expect(page.getByTestId('month-summary:workedDays')).toContainText(texts.workedDays);
      await expect(correctedDay).toContainText(texts.caption);
      await expect(correctedDay).toHaveAccessibleName(texts.correction);

      for (const [date, expectedText] of [
        [`${month}-12`, texts.previousAmount],
        [`${month}-11`, texts.noAccrual],
        [`${month}-13`, texts.notReported],
        [getNextPayDate(getMonthStart(month), employer.payDays), texts.payDate],
      ]) {
        await page.getByTestId(`calendar-day:${date}`).click();
        await expect(operations).toContainText(expectedText);
      }
    });

    test('offline, a cached month that lacks an accrual says so and does not report a missing day', async ({
      page,
      backend,
      employer,
      signIn,
      network,
    }) => {
      const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
      const today = backend.getToday(employer);
      await page.setViewportSize({ width: 320, height: 568 });
      await signIn(employee.phone);
      await openFromMenu(page, texts.title);
      await expect(page.getByTestId('day-operations')).toContainText(texts.notReported);
      await openFromMenu(page, texts.homeTitle);
      await backend.importAccruals(employee, [
        { work_date: today, gross_rub: 1200, tax_rub: 0, pension_rub: 0 },
      ]);
      await expect(page.getByTestId('available-amount')).toContainText('600');

      await network.setOffline(true);
      await openFromMenu(page, texts.title);
      const retryButton = page.getByRole('button', { name: texts.monthFailed });
      await expect(retryButton).toBeInViewport();
      await expect(page.getByTestId('day-operations')).not.toContainText(texts.noAccrual);
      await auditScreen(page);

      await network.setOffline(false);
      await expect(page.getByTestId(`calendar-day:${today}`)).toContainText(texts.caption);
      await expect(retryButton).toBeHidden();
    });

    test('a withdrawal appears on the open calendar', async ({
      page,
      backend,
      employee,
      signIn,
    }) => {
      await signIn(employee.phone);
      await openFromMenu(page, texts.title);
      await expect(page.getByTestId('day-operations')).toBeVisible();
      await backend.requestWithdrawal(employee, 1500_00);

      await expect(
        page.getByTestId(`calendar-day:${backend.getToday(employee.employer)}`),
      ).toHaveAccessibleName(texts.withdrawal);
      await expect(page.getByTestId('day-operations')).toContainText(texts.withdrawn);
      await expect(page.getByTestId('month-summary:withdrawn')).toContainText(texts.withdrawn);
    });
  });
}
