import assert from 'node:assert/strict';
import {
  calculateBalance,
  getFirstUnpaidPeriod,
  recomputeEmployment,
  type CalendarDate,
} from '@poluchka/domain';
import type { LedgerModel } from './LedgerModel';
import type { Operation, SystemState } from './ledgerSystem';

export interface Transition {
  operation: Operation;
  today: CalendarDate;
  before: SystemState;
  after: SystemState;
}

function getAvailable({ employment, employer }: SystemState): number {
  return calculateBalance(employment, employer.withdraw_limit_pct).availableKopecks;
}

function sumWithdrawals({ withdrawals }: SystemState, status: 'paid' | 'processing'): number {
  return withdrawals
    .filter((withdrawal) => withdrawal.status === status)
    .reduce((total, { amount_kopecks, fee_kopecks }) => total + amount_kopecks + fee_kopecks, 0);
}

function countAccepted({ withdrawals }: SystemState): number {
  return withdrawals.filter(({ accepted_at }) => accepted_at).length;
}

/** Advances `model` and compares the results. It takes close dates and payout outcomes as given. */
function checkAgainstModel(model: LedgerModel, { operation, today, before, after }: Transition) {
  for (const closure of after.closures.slice(before.closures.length)) {
    const expectedWithholding = model.closePeriod(closure.period_end, closure.pay_date);
    assert.equal(closure.requested_withholding_kopecks, expectedWithholding);
  }
  const wasValid =
    operation.kind === 'withdraw' && model.canWithdraw(operation.amountKopecks, today);
  model.applyOperation(operation);
  if (operation.kind === 'withdraw' && countAccepted(after) > countAccepted(before)) {
    const { start } = getFirstUnpaidPeriod(today, after.employer.pay_days);
    assert.ok(after.employment.period_start >= start, 'A due period was open at acceptance');
    assert.ok(model.canWithdraw(operation.amountKopecks, today), 'An invalid request was accepted');
  } else {
    assert.ok(!wasValid, 'A valid request was refused');
  }
  model.debt += sumWithdrawals(after, 'paid') - sumWithdrawals(before, 'paid');
  model.inFlight = sumWithdrawals(after, 'processing');
  assert.deepEqual(
    { debt: after.employment.debt_kopecks, available: getAvailable(after) },
    { debt: model.debt, available: model.getAvailable() },
  );
}

function checkLimit({ before, after }: Transition) {
  if (countAccepted(after) === countAccepted(before)) return;
  const { outstandingKopecks, limitKopecks } = calculateBalance(
    after.employment,
    after.employer.withdraw_limit_pct,
  );
  assert.ok(
    outstandingKopecks <= limitKopecks,
    `outstanding=${outstandingKopecks} exceeds limit=${limitKopecks}`,
  );
}

function checkDebt({ operation, before, after }: Transition) {
  const { debt_kopecks: debt, pending_settlements } = after.employment;
  const assignedDebts = pending_settlements.map((pending): number => pending.assigned_debt_kopecks);
  assert.ok(
    Math.min(...assignedDebts) >= 0 && assignedDebts.reduce((a, b) => a + b, 0) <= debt,
    `assigned_debts=[${assignedDebts}] are not within debt=${debt}`,
  );
  assert.ok(
    operation.kind === 'importSettlement' || debt >= before.employment.debt_kopecks,
    `debt fell from ${before.employment.debt_kopecks} to ${debt}`,
  );
}

function checkClosing({ operation, before, after }: Transition) {
  if (operation.kind !== 'closeDuePeriods' && operation.kind !== 'closeRegister') return;
  const { status, pending_settlements } = after.employment;
  const closedPeriods = pending_settlements.slice(before.employment.pending_settlements.length);
  if (status !== 'active' || closedPeriods.some(({ net_kopecks }) => net_kopecks < 0)) return;
  assert.ok(
    getAvailable(after) <= getAvailable(before),
    `available rose from ${getAvailable(before)} to ${getAvailable(after)}`,
  );
}

function checkRecomputation({ after }: Transition) {
  const { employment, employer } = after;
  assert.deepEqual(employment, recomputeEmployment(employment, after, employer.time_zone));
}

function checkPayouts({ after: { withdrawals, payouts } }: Transition) {
  if (!payouts) return;
  for (const { id, status, amount_kopecks } of withdrawals) {
    const actualPayouts: unknown[] = payouts
      .filter((payout) => payout.withdrawal_id === id && payout.status !== 'declined')
      .map((payout) => [payout.status, payout.amount_kopecks]);
    if (status === 'processing') {
      assert.ok(actualPayouts.length <= 1, `withdrawal_id=${id} has several payouts`);
    } else {
      assert.deepEqual(actualPayouts, status === 'paid' ? [['succeeded', amount_kopecks]] : []);
    }
  }
}

class InvariantViolation extends Error {
  override readonly name = 'InvariantViolation';
}

function runCheck(name: string, { operation }: Transition, assertProperty: () => void): void {
  try {
    assertProperty();
  } catch (error) {
    throw new InvariantViolation(`${name} failed after ${JSON.stringify(operation)}\n${error}`);
  }
}

/** The numbers are those of the invariants in docs/guarantees.md. */
export function checkTransition(model: LedgerModel, transition: Transition): void {
  runCheck('Invariant 1', transition, () => checkLimit(transition));
  runCheck('Invariant 2', transition, () => checkDebt(transition));
  runCheck('Invariant 3', transition, () => checkClosing(transition));
  runCheck('Invariant 5', transition, () => checkRecomputation(transition));
  runCheck('Invariant 6', transition, () => checkPayouts(transition));
  runCheck('The model comparison', transition, () => checkAgainstModel(model, transition));
}

export function checkReplay(transition: Transition): void {
  runCheck('Invariant 4', transition, () => assert.deepEqual(transition.after, transition.before));
}
