import { expect, test } from 'vitest';
import {
  createActiveEmployment,
  EMPLOYER,
  payAmount,
  reserveAmount,
  SAVED_CARD,
} from '../../../test/fixtures/ledgerFixtures';
import {
  calculateMaximumAmount,
  findAccountRefusal,
  findWithdrawalRefusal,
  summarizeAccount,
} from '..';

const earning = createActiveEmployment({ '2026-12-14': 1_000_000, '2027-01-05': 1_000_000 });
const indebted = payAmount(earning, 90_000);

test('refusals are reported in a fixed order', () => {
  const input = {
    employment: {
      ...reserveAmount(indebted, 10_000),
      status: 'suspended',
      card_cutoffs: [new Date('2027-01-08T08:00:00Z')],
    },
    employer: { ...EMPLOYER, payouts_paused: true },
    now: new Date('2027-01-09T09:00:00Z'),
    request: { amount_kopecks: 9_999, fee_kopecks: 0 },
    card: null,
  };
  const fixesByRefusal = {
    employment_inactive: () => (input.employment.status = 'active'),
    payouts_paused: () => (input.employer.payouts_paused = false),
    settlement_overdue: () => (input.now = new Date('2027-01-08T09:00:00Z')),
    withdrawal_in_flight: () => (input.employment.withdrawal_in_flight = null),
    card_missing: () => (input.card = { created_at: new Date('2027-01-08T08:30:00Z') }),
    card_on_hold: () => (input.card = SAVED_CARD),
    fee_changed: () => (input.request.fee_kopecks = 10_000),
    below_minimum: () => (input.request.amount_kopecks = 490_001),
    exceeds_available: () => (input.request.amount_kopecks = 490_000),
  };
  const findRefusal = () =>
    findWithdrawalRefusal(
      summarizeAccount(input.employment, input.employer, input.now),
      input.request,
      input.card,
    );

  for (const [expectedRefusal, applyFix] of Object.entries(fixesByRefusal)) {
    expect(findRefusal()).toBe(expectedRefusal);
    applyFix();
  }
  expect(findRefusal()).toBeNull();
});

test('a late settlement without assigned debt blocks nothing', () => {
  expect(
    findAccountRefusal(summarizeAccount(earning, EMPLOYER, new Date('2027-01-20'))),
  ).toBeNull();
});

test('a disconnected employer makes the employment inactive', () => {
  const summary = summarizeAccount(
    earning,
    { ...EMPLOYER, connected: false },
    new Date('2027-01-06'),
  );
  expect(findAccountRefusal(summary)).toBe('employment_inactive');
});

test('a personal limit lowers the available amount and not the withholding', () => {
  const employment = {
    ...payAmount(earning, 390_000),
    personal_limit: { limit_pct: 20, pending_raise: null },
  };
  const summary = summarizeAccount(employment, EMPLOYER, new Date('2027-01-06'));
  expect(summary.closures[0].requested_withholding_kopecks).toBe(400_000);
  expect(calculateMaximumAmount(summary)).toBe(190_000);
});
