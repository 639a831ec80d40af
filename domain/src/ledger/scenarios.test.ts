import { expect, test } from 'vitest';
import {
  createAccrual,
  createActiveEmployment,
  EMPLOYER,
  reserveAmount,
  SAVED_CARD,
  settlePeriod,
} from '../../../test/fixtures/ledgerFixtures';
import fixture from '../../../test/fixtures/ledgerScenarios.json';
import {
  applyAccrual,
  calculateBalance,
  closePeriod,
  completeWithdrawal,
  findWithdrawalRefusal,
  releaseWithdrawal,
  summarizeAccount,
} from '..';

const NOW = new Date('2026-12-22T09:00:00Z');

const HANDLERS_BY_EVENT = {
  import_accruals(store, { work_dates, net_kopecks }) {
    for (const date of work_dates) {
      const accrual = createAccrual(date, net_kopecks);
      store.employment = applyAccrual(store.employment, accrual, store.accruals[date] ?? null);
      store.accruals[date] = accrual;
    }
  },
  request_withdrawal(store, { amount_kopecks }) {
    const request = { amount_kopecks, fee_kopecks: EMPLOYER.fee_fixed_kopecks };
    const refusal = findWithdrawalRefusal(
      summarizeAccount(store.employment, EMPLOYER, NOW),
      request,
      SAVED_CARD,
    );
    if (!refusal) store.employment = reserveAmount(store.employment, amount_kopecks);
    return { result: refusal ?? 'accepted' };
  },
  resolve_withdrawal(store, { status }) {
    const resolveWithdrawal = status === 'paid' ? completeWithdrawal : releaseWithdrawal;
    store.employment = resolveWithdrawal(store.employment, 'withdrawal', '2026-12-22');
  },
  close_period(store, { period_end, is_final }) {
    const employment = { ...store.employment, status: is_final ? 'ended' : 'active' };
    store.employment = closePeriod(employment, EMPLOYER, period_end).employment;
    const pending = store.employment.pending_settlements.find(
      (item) => item.period_end === period_end,
    );
    return { requested_withholding_kopecks: pending.requested_withholding_kopecks };
  },
  import_settlement(store, { period_end, withheld_kopecks }) {
    const result = settlePeriod(
      store.employment,
      period_end,
      withheld_kopecks,
      store.settlements[period_end],
    );
    if (result.outcome === 'period_end_mismatch') return { result: result.outcome };
    if (result.outcome === 'applied') {
      store.employment = result.employment;
      store.settlements[period_end] = result.settlement;
    }
    return { refund_due_kopecks: store.settlements[period_end].refund_due_kopecks };
  },
};

test.each(Object.entries(fixture.scenarios))('%s', (_name, steps) => {
  const store = { employment: createActiveEmployment(), accruals: {}, settlements: {} };
  expect({ ...EMPLOYER, ...store.employment }).toMatchObject(fixture.initial_state);

  for (const [index, step] of steps.entries()) {
    const result = HANDLERS_BY_EVENT[step.event](store, step);
    const balance = calculateBalance(store.employment, EMPLOYER.withdraw_limit_pct);
    expect(
      {
        ...result,
        period_net_kopecks: balance.periodNetKopecks,
        pending_net_kopecks: balance.pendingNetKopecks,
        outstanding_kopecks: balance.outstandingKopecks,
        available_kopecks: balance.availableKopecks,
      },
      `step index=${index} event=${step.event}`,
    ).toEqual(step.expected);
  }
});
