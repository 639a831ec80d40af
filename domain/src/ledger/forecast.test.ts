import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createActiveEmployment,
  EMPLOYER,
  payAmount,
  reserveAmount,
  settlePeriod,
} from '../../../test/fixtures/ledgerFixtures';
import { applyDueClosures, forecastPayDates, listDates, summarizeAccount } from '..';

const NOW = new Date('2026-12-22T09:00:00Z');
const earning = createActiveEmployment({ '2026-12-14': 2_200_000, '2026-12-21': 800_000 });

test('a planned withdrawal is split over two pay dates when it exceeds the limit of the first', () => {
  const forecast = forecastPayDates(summarizeAccount(earning, EMPLOYER, NOW), 1_300_000);
  expect(forecast).toMatchObject({
    payDates: [
      { payDate: '2026-12-25', withholdingKopecks: 1_100_000, payoutKopecks: 1_100_000 },
      { payDate: '2026-12-30', withholdingKopecks: 200_000, payoutKopecks: 600_000 },
    ],
    carryOverKopecks: 0,
  });
});

test('the withdrawal in flight counts as paid', () => {
  const forecast = forecastPayDates(
    summarizeAccount(reserveAmount(earning, 490_000), EMPLOYER, NOW),
  );
  expect(forecast.payDates.map((item) => item.payoutKopecks)).toEqual([1_700_000, 800_000]);
});

test('a refund is added to the next pay date', () => {
  const { employment } = settlePeriod(payAmount(earning, 490_000), '2026-12-15', 600_000);
  expect(forecastPayDates(summarizeAccount(employment, EMPLOYER, NOW)).payDates).toMatchObject([
    { payDate: '2026-12-30', refundKopecks: 100_000, payoutKopecks: 900_000 },
  ]);
});

test('the forecast withholding equals what the closures later request for the register', () => {
  const dates = listDates('2026-12-01', '2027-01-31');
  const inputs = fc.record({
    netByDate: fc.dictionary(
      fc.constantFrom(...dates),
      fc.integer({ min: -300_000, max: 900_000 }),
      { minKeys: 1, size: 'medium' },
    ),
    paidAmount: fc.nat(3_000_000),
    plannedAmount: fc.nat(3_000_000),
    today: fc.constantFrom(...dates),
    status: fc.constantFrom('active', 'suspended', 'ended'),
    withdraw_limit_pct: fc.integer({ min: 1, max: 100 }),
    pay_days: fc.tuple(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 16, max: 31 })),
  });
  fc.assert(
    fc.property(inputs, ({ netByDate, paidAmount, plannedAmount, today, status, ...terms }) => {
      const employer = { ...EMPLOYER, ...terms };
      const employment = { ...payAmount(createActiveEmployment(netByDate), paidAmount), status };
      const summary = summarizeAccount(employment, employer, new Date(today));
      const forecast = forecastPayDates(summary, plannedAmount + employer.fee_fixed_kopecks);
      const later = applyDueClosures(
        payAmount(summary.employment, plannedAmount),
        employer,
        '2027-03-01',
      );

      const requested = [...summary.closures, ...later.closures].map((closure) => [
        closure.pay_date,
        closure.requested_withholding_kopecks,
      ]);
      const predicted = forecast.payDates.map((item) => [item.payDate, item.withholdingKopecks]);
      expect(predicted.filter(([, amount]) => amount > 0)).toEqual(
        requested.filter(([, amount]) => amount > 0),
      );
    }),
    { seed: 20261201, numRuns: 500 },
  );
});
