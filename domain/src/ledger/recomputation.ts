import { addCalendarDays } from '../calendar/calendarDate';
import { getLocalDate, type TimeZone } from '../calendar/timeZones';
import type { Employment } from '../documents/employment';
import type { WithId } from '../documents/fields';
import type { Withdrawal } from '../documents/withdrawal';
import { subtractKopecks, sumKopecks, toKopecks, ZERO_KOPECKS } from '../money/kopecks';
import { applyAccrual, type AccrualValues } from './accruals';
import type { ClosureValues } from './closing';
import { createLedgerState, type PendingSettlement } from './ledgerState';
import { updateMonthlyTotals } from './monthlyTotals';
import { calculateUnreportedRefund, type SettlementValues } from './settlements';
import { addPaidWithdrawal, advanceWithdrawalSequence } from './withdrawals';

/** Every record of one employment, in any order. */
export interface LedgerRecords {
  accruals: AccrualValues[];
  withdrawals: WithId<
    Pick<Withdrawal, 'status' | 'amount_kopecks' | 'fee_kopecks' | 'created_at'>
  >[];
  closures: ClosureValues[];
  settlements: SettlementValues[];
}

function listPendingSettlements(
  closures: ClosureValues[],
  settlements: SettlementValues[],
): PendingSettlement[] {
  return closures
    .filter((closure) => settlements.every(({ period_end }) => period_end < closure.period_end))
    .map((closure) => {
      // An assigned debt only decreases, so its current value is the lowest recorded one.
      const recordedDebts = [...closures, ...settlements].flatMap(
        (record) => record.assigned_debts[closure.period_end] ?? [],
      );
      return {
        period_start: closure.period_start,
        period_end: closure.period_end,
        pay_date: closure.pay_date,
        net_kopecks: ZERO_KOPECKS,
        requested_withholding_kopecks: closure.requested_withholding_kopecks,
        assigned_debt_kopecks: toKopecks(
          Math.min(closure.requested_withholding_kopecks, ...recordedDebts),
        ),
        refund_due_kopecks: closure.refund_due_kopecks,
      };
    });
}

function applyWithdrawalRecord(
  employment: Employment,
  withdrawal: LedgerRecords['withdrawals'][number],
  timeZone: TimeZone,
): Employment {
  const { id, status, amount_kopecks, fee_kopecks, created_at } = withdrawal;
  const advanced = advanceWithdrawalSequence(employment);
  switch (status) {
    case 'requested':
      return employment;
    case 'processing':
      return {
        ...advanced,
        withdrawal_in_flight: { withdrawal_id: id, amount_kopecks, fee_kopecks },
      };
    case 'paid':
      return addPaidWithdrawal(advanced, withdrawal, getLocalDate(created_at, timeZone));
    case 'failed':
      return advanced;
  }
}

function getWithdrawalSequence({ id }: { id: string }): number {
  return Number(id.slice(id.lastIndexOf('_') + 1));
}

/** Returns `stored` with every derived field computed from `records` alone. */
export function recomputeEmployment(
  stored: Employment,
  records: LedgerRecords,
  timeZone: TimeZone,
): Employment {
  const { accruals, settlements } = records;
  const closures = [...records.closures].sort((a, b) => (a.period_end < b.period_end ? -1 : 1));
  const withdrawals = [...records.withdrawals].sort(
    (a, b) => getWithdrawalSequence(a) - getWithdrawalSequence(b),
  );
  const lastClosure = closures.at(-1);
  const ledger = createLedgerState(
    lastClosure ? addCalendarDays(lastClosure.period_end, 1) : stored.initial_period_start,
  );

  let employment: Employment = {
    ...stored,
    ...ledger,
    pending_settlements: listPendingSettlements(closures, settlements),
    refund_due_kopecks: sumKopecks(
      settlements.map((settlement) => calculateUnreportedRefund(settlement, ledger)),
    ),
    has_final_closure: lastClosure?.is_final ?? false,
    reported_through: null,
    monthly_totals: {},
    next_withdrawal_sequence: 1,
    last_withdrawal_kopecks: null,
  };
  for (const accrual of accruals) employment = applyAccrual(employment, accrual, null);
  for (const withdrawal of withdrawals) {
    employment = applyWithdrawalRecord(employment, withdrawal, timeZone);
  }
  for (const settlement of settlements) {
    employment = {
      ...employment,
      debt_kopecks: subtractKopecks(employment.debt_kopecks, settlement.credited_kopecks),
      monthly_totals: updateMonthlyTotals(employment.monthly_totals, settlement.pay_date, {
        settlement_paid_kopecks: settlement.paid_kopecks,
      }),
    };
  }
  return employment;
}
