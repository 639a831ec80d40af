import { expect, test } from 'vitest';
import {
  createActiveEmployment,
  EMPLOYER,
  payAmount,
  settlePeriod,
} from '../../../test/fixtures/ledgerFixtures';
import { applySettlement, calculateBalance, closePeriod } from '..';

const indebted = payAmount(
  createActiveEmployment({ '2026-12-14': 1_000_000, '2026-12-17': 1_000_000 }),
  490_000,
);

test('two settlements that withhold 2,000 of a 5,000 advance leave 1,000 outstanding', () => {
  const first = settlePeriod(indebted, '2026-12-15', 200_000);
  const second = settlePeriod(first.employment, '2026-12-31', 200_000);
  expect(calculateBalance(second.employment, 50).outstandingKopecks).toBe(100_000);
});

test('a refund is reported by the next close only', () => {
  const settled = settlePeriod(indebted, '2026-12-15', 600_000);
  const next = closePeriod(settled.employment, EMPLOYER, '2026-12-31');
  const following = closePeriod(next.employment, EMPLOYER, '2027-01-15');
  expect(next.closures[0].refund_due_kopecks).toBe(100_000);
  expect(following.closures[0].refund_due_kopecks).toBe(0);
});

test('a correction replaces a refund that is not reported yet', () => {
  const settled = settlePeriod(indebted, '2026-12-15', 600_000);
  const corrected = settlePeriod(settled.employment, '2026-12-15', 520_000, settled.settlement);
  expect(corrected.employment.refund_due_kopecks).toBe(20_000);
  expect(corrected.employment.monthly_totals['2026-12'].settlement_paid_kopecks).toBe(1_000_000);
});

test('corrections after a refund was reported add only the excess over it', () => {
  const settled = settlePeriod(indebted, '2026-12-15', 600_000);
  const { employment } = closePeriod(settled.employment, EMPLOYER, '2026-12-31');
  const lowered = settlePeriod(employment, '2026-12-15', 500_000, settled.settlement);
  const raised = settlePeriod(lowered.employment, '2026-12-15', 630_000, lowered.settlement);
  expect(lowered.employment.refund_due_kopecks).toBe(0);
  expect(raised.employment.refund_due_kopecks).toBe(30_000);
});

test('a correction does not credit debt that a later settlement repaid', () => {
  const first = settlePeriod(indebted, '2026-12-15', 200_000);
  const second = settlePeriod(first.employment, '2026-12-31', 300_000);
  const corrected = settlePeriod(second.employment, '2026-12-15', 500_000, first.settlement);
  expect(corrected.employment).toMatchObject({ debt_kopecks: 0, refund_due_kopecks: 300_000 });
});

test('a salary paid before enrolment is history and changes no balance', () => {
  const row = {
    pay_date: '2026-11-25',
    period_end: '2026-11-15',
    gross_kopecks: 900_000,
    withheld_advances_kopecks: 700_000,
    paid_kopecks: 83_000,
  };
  const result = applySettlement(indebted, EMPLOYER, row, null);
  expect(result.settlement).toMatchObject({
    ...row,
    period_start: '2026-11-01',
    credited_kopecks: 0,
  });
  expect(calculateBalance(result.employment, 50)).toEqual(calculateBalance(indebted, 50));
});
