import { findAccountRefusal } from '@poluchka/domain';
import { expect } from 'vitest';
import { test } from './feedFixture';
import {
  createAccrualRow,
  createIndebtedEmployee,
  createSettlementRow,
  listErrorCodes,
  readCollection,
} from './payrollRows';

const JANUARY_11 = new Date('2027-01-11T12:00:00+03:00');

test('an advance of 5,000 with two settlements of 2,000 leaves 1,000 outstanding', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 5000);
  backend.clock.set(JANUARY_11);

  const { body } = await feed.postRows('settlements', [
    createSettlementRow('2026-12-30', 2000),
    createSettlementRow('2026-12-25', 2000),
  ]);

  expect(body.created_count).toBe(2);
  expect((await backend.getAccountSummary(employee)).balance).toMatchObject({
    outstandingKopecks: 1000_00,
    pendingNetKopecks: 0,
  });
});

test('two payments for one period are separate settlements', async ({ backend, employer }) => {
  const employee = await createIndebtedEmployee(backend, employer, 5000);

  for (const payDate of ['2026-12-18', '2026-12-19']) {
    await backend.importSettlements(employee, [
      createSettlementRow(payDate, 2000, { period_end: '2026-12-15' }),
    ]);
  }

  expect((await backend.getAccountSummary(employee)).balance.outstandingKopecks).toBe(1000_00);
});

test('the nominal and the moved pay date name the same settlement', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 5000);
  backend.clock.set(JANUARY_11);
  async function postSettlement(hour: string, payDate: string, withheldRubles: number) {
    const query = { exported_at: `2027-01-11T${hour}:00:00+03:00` };
    return (
      await feed.postRows('settlements', [createSettlementRow(payDate, withheldRubles)], query)
    ).body;
  }

  expect(await postSettlement('08', '2026-12-30', 2000)).toMatchObject({ created_count: 1 });
  expect(await postSettlement('10', '2027-01-10', 2000)).toMatchObject({ unchanged_count: 1 });
  expect(await postSettlement('09', '2026-12-30', 500)).toMatchObject({ stale_count: 1 });
  expect(await postSettlement('10', '2026-12-30', 500)).toMatchObject({ rejected_count: 1 });
  expect(await postSettlement('11', '2027-01-10', 3000)).toMatchObject({ updated_count: 1 });

  expect(await readCollection(backend, 'settlements')).toMatchObject([
    {
      pay_date: '2026-12-30',
      period_start: '2026-12-16',
      period_end: '2026-12-31',
      credited_kopecks: 3000_00,
    },
  ]);
  expect((await backend.getAccountSummary(employee)).employment.debt_kopecks).toBe(2000_00);
});

test('a correction under the moved pay date changes the month of the stored nominal date', async ({
  backend,
  employee,
}) => {
  backend.clock.set(JANUARY_11);
  await backend.importAccruals(employee, [createAccrualRow('2027-01-09')]);
  await backend.importSettlements(employee, [createSettlementRow('2027-01-10', 0)]);
  await backend.importSettlements(employee, [
    createSettlementRow('2026-12-30', 0, { paid_rub: 9000 }),
  ]);

  expect((await backend.getAccountSummary(employee)).employment.monthly_totals).toEqual({
    '2027-01': expect.objectContaining({ net_kopecks: 2000_00, settlement_paid_kopecks: 9000_00 }),
  });
});

test('rejects rows whose period or amounts cannot be right', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 5000);
  await feed.closeRegister({ period_end: '2026-12-15' });

  const { body } = await feed.postRows('settlements', [
    createSettlementRow('2026-12-21', 1, { period_end: '0001-01-01T00:00:00' }),
    createSettlementRow('2026-12-21', 1, { period_end: '2027-01-01' }),
    createSettlementRow('2026-12-21', 1, { period_end: '2026-12-14' }),
    createSettlementRow('2062-12-21', 1, { period_end: '2026-12-15' }),
    createSettlementRow('2026-12-25', -1),
    createSettlementRow('2026-12-25', 1, { personnel_no: '43' }),
  ]);

  expect(listErrorCodes(body)).toEqual([
    [1, 'period_end', 'period_end_required'],
    [2, 'period_end', 'future_period_end'],
    [3, 'period_end', 'period_end_mismatch'],
    [4, 'pay_date', 'future_date'],
    [5, 'withheld_advances_rub', 'amount_out_of_range'],
    [6, 'personnel_no', 'unknown_personnel_no'],
  ]);
  expect(await readCollection(backend, 'settlements')).toEqual([]);
});

test('a salary paid before enrolment is history and repays nothing', async ({
  backend,
  employer,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 5000);

  await backend.importSettlements(employee, [createSettlementRow('2026-12-10', 2000)]);

  expect((await backend.getAccountSummary(employee)).balance).toMatchObject({
    outstandingKopecks: 5000_00,
    refundDueKopecks: 0,
  });
});

test.for(['2026-12-30', '2027-01-10'])(
  'a pay date that moved to before enrolment is history when sent as %s',
  async (payDate, { backend, employer }) => {
    backend.clock.set(new Date('2027-01-05T12:00:00+03:00'));
    const employee = await backend.enrollEmployee(employer, { personnelNo: '0042' });

    await backend.importSettlements(employee, [createSettlementRow(payDate, 2000)]);

    expect((await backend.getAccountSummary(employee)).balance.refundDueKopecks).toBe(0);
  },
);

test('a settlement that is 15 days late blocks withdrawals until it arrives', async ({
  backend,
  employer,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 5000);
  const getRefusal = async () => findAccountRefusal(await backend.getAccountSummary(employee));

  backend.clock.set(new Date('2027-01-08T23:59:00+03:00'));
  expect(await getRefusal()).toBeNull();
  backend.clock.set(new Date('2027-01-09T00:00:00+03:00'));
  const withdrawal = await backend.getWithdrawal(await backend.payWithdrawal(employee, 500_00));
  expect(withdrawal.failure_reason).toBe('settlement_overdue');

  await backend.importSettlements(employee, [createSettlementRow('2026-12-25', 5000)]);
  expect(await getRefusal()).toBeNull();
});
