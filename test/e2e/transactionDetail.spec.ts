import { addDuration, MINUTE_MS } from '@poluchka/domain';
import { getAccrualId } from '../../functions/src/platform/documentIds';
import { reconcilePayout } from '../../functions/src/withdrawals/reconcilePayout';
import { listFakePayouts, resolveFakePayout } from '../fakes/fakePayoutProcessor';
import { createSettlementRecord, createWithdrawalRecord } from '../fixtures/sourceRecords';
import { storeSourceRecords } from '../support/storeSourceRecords';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { getTransactionRows, listVisibleTexts } from './support/transactionList';

test.use({
  locale: 'en-US',
  timezoneId: 'America/New_York',
  viewport: { width: 320, height: 568 },
});

async function expectDetail(page, filterLabel, idPrefix, expectedTexts) {
  await page.getByRole('radio', { name: filterLabel }).click();
  await getTransactionRows(page, idPrefix).click();
  for (const expectedText of expectedTexts) {
    await expect
      .poll(() => listVisibleTexts(page.getByTestId('transaction-detail-screen')))
      .toEqual([expect.stringContaining(expectedText)]);
  }
  await auditScreen(page);
  await page.getByRole('button', { name: 'Back' }).click();
}

test('a corrected accrual and its deduction show gross, deductions, net and the previous net', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  const [workDate] = await backend.importRecentAccruals(employee, 1);
  await backend.importAccruals(employee, [
    {
      work_date: workDate,
      gross_rub: 3000,
      tax_rub: 390,
      pension_rub: '655.20',
      net_rub: '1957.50',
    },
  ]);
  const accrualId = getAccrualId(employee.employmentId, workDate);
  await signIn(employee.phone);
  await openFromMenu(page, 'Transactions');
  await expect(getTransactionRows(page, `accrual:${accrualId}`)).toContainText(
    'Net 1,957.50 ₽, was 2,000.00 ₽',
  );

  const expectedTexts = [
    'Gross 3,000.00 ₽ Income tax −390.00 ₽ Other deductions −652.50 ₽ Net 1,957.50 ₽',
    'Net before the correction 2,000.00 ₽',
    'Pension contributions 655.20 ₽ Paid by the employer on top',
    `Source ${employer.name} Reference ${accrualId}`,
  ];
  await expectDetail(page, 'Accruals', `accrual:${accrualId}`, [
    'Accrual +3,000.00 ₽ Corrected',
    'Type Daily accrual',
    ...expectedTexts,
  ]);
  await expectDetail(page, 'Deductions', `deduction:${accrualId}`, [
    'Deductions −1,042.50 ₽ Corrected',
    'Type Deduction',
    ...expectedTexts,
  ]);
});

test('a reversal shows the returned tax with a plus sign', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  const workDate = backend.getToday(employer);
  await backend.importAccruals(employee, [
    { work_date: workDate, gross_rub: -1000, tax_rub: -130, pension_rub: -220 },
  ]);
  await signIn(employee.phone);
  await openFromMenu(page, 'Transactions');

  await expectDetail(page, 'Accruals', `accrual:${getAccrualId(employee.employmentId, workDate)}`, [
    'Reversal −1,000.00 ₽',
    'Gross −1,000.00 ₽ Income tax +130.00 ₽ Net −870.00 ₽',
  ]);
});

test('a withdrawal, its fee and a settlement show every field in the time zone of the employer', async ({
  page,
  backend,
  signIn,
}) => {
  const employer = await backend.createEmployer({
    name: 'Общество с ограниченной ответственностью «Дальневосточный рыбоперерабатывающий комбинат»',
    timeZone: 'Asia/Vladivostok',
  });
  const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
  const owner = { employment_id: employee.employmentId };
  const withdrawal = createWithdrawalRecord(100, '2025-12-31T14:30:00Z', {
    ...owner,
    period_start: '2025-12-16',
    period_end: '2025-12-31',
    processor_reference: 'payout-5871',
  });
  const settlement = createSettlementRecord('2025-12-30', '2025-12-15', {
    ...owner,
    gross_kopecks: 200_000_000,
    paid_kopecks: 173_500_000,
    refund_due_kopecks: 30_000,
  });
  await storeSourceRecords(backend, [withdrawal, settlement]);
  await signIn(employee.phone);
  await openFromMenu(page, 'Transactions');
  await expect(page.getByRole('heading', { name: /^1\sJanuary/ })).toBeVisible();
  await auditScreen(page);

  const expectedTexts = [
    'To the card 4,900.00 ₽ Fee 100.00 ₽ Total from salary 5,000.00 ₽',
    'Date and time 01.01.2026, 00:30 Card •• 4242 Pay period 16–31 December',
    `Source Your request in Poluchka Reference ${withdrawal.id} Reference for your bank payout-5871`,
  ];
  await expectDetail(page, 'Withdrawals', 'withdrawal', [
    'Withdrawal 4,900.00 ₽ Paid',
    'Type Withdrawal to a card',
    ...expectedTexts,
  ]);
  await expectDetail(page, 'Fees', 'fee', [
    'Fee −100.00 ₽ Posted',
    'Type Withdrawal fee',
    ...expectedTexts,
  ]);
  await expectDetail(page, 'Settlements', 'settlement', [
    'Salary 1,735,000.00 ₽ Paid',
    'Gross 2,000,000.00 ₽ Income tax and other deductions −260,000.00 ₽',
    'Withheld for withdrawals and fees −5,000.00 ₽ Paid 1,735,000.00 ₽ Refund due to you 300.00 ₽',
    'Type Settlement Pay date 30 December 2025',
    `Pay period 1–15 December 2025 Source ${employer.name} Reference ${settlement.id}`,
  ]);
});

for (const [kind, outcome, expectedText] of [
  ['withdrawal', { status: 'succeeded' }, 'Paid'],
  ['fee', { status: 'declined', reason: 'card_expired' }, 'no fee was charged'],
]) {
  test(`the open detail of a ${kind} in flight updates when the payout is ${outcome.status}`, async ({
    page,
    backend,
    signIn,
  }) => {
    const employee = await backend.createFundedEmployee({ behavior: 'pending' });
    const withdrawalId = await backend.requestWithdrawal(employee, 1_000_00);
    await signIn(employee.phone);
    await openFromMenu(page, 'Transactions');
    await getTransactionRows(page, kind).click();
    const header = page.getByTestId('transaction-header');
    await expect(header).toContainText('Processing');

    const createdAt = addDuration(backend.clock(), -16 * MINUTE_MS);
    await backend.firestore.doc(`withdrawals/${withdrawalId}`).update({ created_at: createdAt });
    await expect(header).toContainText('Delayed');

    await expect.poll(() => listFakePayouts(backend.firestore, withdrawalId)).toHaveLength(1);
    await resolveFakePayout(backend.firestore, withdrawalId, outcome);
    backend.clock.advance(15 * MINUTE_MS);
    await reconcilePayout(backend, withdrawalId);
    await expect(header).toContainText(expectedText);
  });
}
