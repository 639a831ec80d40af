import {
  getCalendarMonth,
  getDateInMonth,
  getDayStartInstant,
  getFollowingPayPeriod,
  getNextPayDate,
  getPayPeriod,
  shiftMonth,
  type PayPeriod,
} from '@poluchka/domain';
import { createFormatters } from '../../app/src/global/i18n/formatters';
import { buildInStagingProject } from '../../dev/seed/stagingProject';
import { updateEmployer } from '../../functions/src/employers/updateEmployer';
import type { TestBackend } from '../support/testBackend';
import { configureDaytimeEmployer } from './support/daytimeEmployer';
import { auditScreen, expect, test } from './support/fixtures';
import { expectSinglePayout } from './support/payouts';
import { getVisibleElement, getWithdrawButton, openExplainer } from './support/withdrawScreen';

configureDaytimeEmployer();

/** Two months ago, the employee earned 10,000 ₽ and took 5,000 ₽ of it. No settlement followed. */
function createEmployeeWithDebt(backend: TestBackend) {
  return buildInStagingProject(backend, async (staging) => {
    const employer = await staging.createEmployer();
    const date = getDateInMonth(shiftMonth(getCalendarMonth(staging.getToday(employer)), -2), 10);
    staging.clock.set(getDayStartInstant(date, employer.timeZone));
    const employee = await staging.createFundedEmployee({ employer });
    await staging.payWithdrawal(employee, 4_900_00);
    return { employee, period: getPayPeriod(date, employer.payDays) };
  });
}

function createSettlementRow(period: Pick<PayPeriod, 'payDate' | 'end'>, withheldRubles: number) {
  return {
    pay_date: period.payDate,
    period_end: period.end,
    gross_rub: 11_495,
    withheld_advances_rub: withheldRubles,
    paid_rub: 10_000 - withheldRubles,
  };
}

test.describe('in English at 320 points', () => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 568 } });

  test('acceptance check 4: five days of 2,000 at 50% give 5,000.00 on Home and in the explainer', async ({
    page,
    backend,
    employer,
    signIn,
  }) => {
    const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
    await signIn(employee.phone);
    await expect(getWithdrawButton(page)).toBeDisabled();
    await backend.importRecentAccruals(employee, 5);

    await expect(page.getByTestId('available-amount')).toHaveText('5,000.00 ₽');
    await expect(getWithdrawButton(page)).toBeEnabled();
    await expect(getWithdrawButton(page)).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('earned-amount')).toContainText('10,000.00 ₽');
    await expect(page.getByTestId('worked-day-count')).toContainText(/^5Days worked/);
    await expect(page.getByTestId('next-pay-date')).toContainText(
      createFormatters('en').formatDate(
        getNextPayDate(backend.getToday(employer), employer.payDays),
      ),
    );
    await auditScreen(page);

    await openExplainer(page);
    await expect(page.getByTestId(/^formula-/)).toHaveText([
      /Earned this period10,000\.00\s₽5 days worked since \d+\s\w+, after\stax$/,
      /Employer’s limit×\s50%$/,
      /Limit in rubles5,000\.00\s₽$/,
      /Already withdrawn0\.00\s₽Withdrawals and fees/,
      /^Available now5,000\.00\s₽$/,
    ]);
    await auditScreen(page);
  });
});

test('each restriction disables Withdraw with its reason and keeps the figures', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  async function expectRestriction(text: string) {
    await expect(page.getByText(text)).toBeVisible();
    await expect(getWithdrawButton(page)).toBeDisabled();
    await expect(page.getByTestId('earned-amount')).toContainText('10 000,00 ₽');
  }
  await signIn(employee.phone);
  await expect(getWithdrawButton(page)).toBeEnabled();

  await updateEmployer(backend, employer.inn, { min_withdraw_kopecks: 5_000_01 });
  await expectRestriction('Получить можно от 5 000,01 ₽');
  await updateEmployer(backend, employer.inn, { payouts_paused: true });
  await expectRestriction('Они приостановлены для всей компании');
  await updateEmployer(backend, employer.inn, { connected: false });
  await expectRestriction('Работодатель отключился от Получки');
  await updateEmployer(backend, employer.inn, { connected: true });
  await backend.updateRosterEntry(employee, { status: 'suspended' });
  await expectRestriction('Ваши выплаты приостановлены');
  await auditScreen(page);
});

test('pending net and an overdue settlement are explained, and so is the refund that follows', async ({
  page,
  backend,
  signIn,
}) => {
  const { employee, period } = await createEmployeeWithDebt(backend);
  await backend.importRecentAccruals(employee);
  await signIn(employee.phone);
  await expect(page.getByTestId('available-amount')).toHaveText('5 000,00 ₽');
  await expect(getWithdrawButton(page)).toBeDisabled();
  await auditScreen(page);

  // With the explainer open, each notice is in the page twice: there and on Home.
  await openExplainer(page);
  const overdueText = `сколько удержал из зарплаты ${createFormatters('ru').formatDate(period.payDate)}`;
  const pendingText = /10\s000,00\s₽ уже в расчёте.*удержит из неё 5\s000,00\s₽/;
  await expect(page.getByTestId('restriction-notice')).toContainText([overdueText, overdueText]);
  await expect(page.getByTestId('pending-net-notice')).toContainText([pendingText, pendingText]);

  await backend.importSettlements(employee, [createSettlementRow(period, 5_500)]);
  const refundText = 'Вам вернут 500,00 ₽';
  await expect(page.getByTestId('refund-notice')).toContainText([refundText, refundText]);
  await auditScreen(page);
  await expect(page.getByTestId(/^(restriction|pending-net)-notice$/)).toHaveCount(0);
  await expect(page.getByTestId('formula-available')).toContainText('5 000,00 ₽');
});

test('two settlements that withhold 2,000 each of 5,000 leave a carry-over of 1,000', async ({
  page,
  backend,
  signIn,
}) => {
  const { employee, period } = await createEmployeeWithDebt(backend);
  await backend.importSettlements(employee, [
    createSettlementRow(period, 2_000),
    createSettlementRow(getFollowingPayPeriod(period, employee.employer.payDays), 2_000),
  ]);
  await signIn(employee.phone);
  await expect(getVisibleElement(page, 'carry-over-notice')).toContainText(
    '1 000,00 ₽ удержат позже',
  );
  await auditScreen(page);

  await openExplainer(page);
  await expect(page.getByTestId('formula-available')).toContainText('в минус на 1 000,00 ₽');
  await expect(getVisibleElement(page, 'carry-over-notice')).toBeVisible();
  await backend.importRecentAccruals(employee);
  await expect(page.getByTestId('formula-available')).toContainText('4 000,00 ₽');
  await expect(page.getByTestId('formula-withdrawn')).toContainText('−1 000,00 ₽');
});

test('a dismissed employee sees the remaining debt and can look for a new employer', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  await backend.payWithdrawal(employee, 1_000_00);
  await backend.updateRosterEntry(employee, { status: 'ended' });
  await signIn(employee.phone);

  await expect(page.getByText('1 100,00 ₽ удержат при окончательном расчёте')).toBeVisible();
  await expect(page.getByTestId('available-amount')).toHaveText('0,00 ₽');
  await expect(getWithdrawButton(page)).toBeHidden();
  await expect(page.getByTestId('pay-date-forecast')).toBeHidden();

  await openExplainer(page);
  await expect(getVisibleElement(page, 'restriction-notice')).toContainText('1 100,00 ₽ удержат');
  await expect(page.getByTestId('formula-available')).toHaveCount(0);
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Найти нового работодателя' }).click();
  await expect(page.getByRole('textbox', { name: 'ИНН или название' })).toBeVisible();
});

test('a debt that the final settlement leaves is shown as owed, not as about to be withheld', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  await backend.payWithdrawal(employee, 4_900_00);
  await expectSinglePayout(backend, employee, 4_900_00);
  await backend.updateRosterEntry(employee, { status: 'ended' });
  const today = backend.getToday(employer);
  await backend.importSettlements(employee, [
    createSettlementRow({ payDate: today, end: today }, 2_000),
  ]);
  await signIn(employee.phone);

  await expect(page.getByTestId('restriction-notice')).toContainText(
    'После окончательного расчёта за вами осталось 3 000,00 ₽',
  );
});

for (const { locale, hide, show, showAll } of [
  { locale: 'ru', hide: 'Скрыть суммы', show: 'Показать суммы', showAll: 'Все операции' },
  { locale: 'en', hide: 'Hide amounts', show: 'Show amounts', showAll: 'All transactions' },
]) {
  test.describe(`language=${locale}`, () => {
    test.use({ locale });

    test('one tap hides every amount on Home, also after a restart', async ({
      page,
      employee,
      signIn,
    }) => {
      await signIn(employee.phone);
      await expect(page.getByRole('button', { name: showAll })).toBeAttached();
      await page.getByRole('button', { name: hide }).click();
      await expect(page.getByTestId('home-screen')).not.toContainText(/\d\s₽/);

      await page.reload();
      await expect(page.getByTestId('available-amount')).toHaveText('•••• ₽');
      await page.getByRole('button', { name: show }).click();
      await expect(page.getByTestId('available-amount')).toHaveText(/^5.000.00\s₽$/);
    });
  });
}
