import {
  addCalendarDays,
  calculateMaximumAmount,
  calculatePercentage,
  getHalfMonthEnd,
  getPayPeriod,
  summarizeAccount,
  toKopecks,
  type AccountSummary,
  type CalendarDate,
  type Kopecks,
  type SettlementRow,
} from '@poluchka/domain';
import type { AccrualImport, Operation, SystemState } from './ledgerSystem';
import type { SimulationEvent } from './scenarios';

/** Counts back from the last item and wraps around. */
export function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[items.length - 1 - (index % items.length)];
}

function planAccrual(workDate: CalendarDate, netKopecks: number, now: Date): AccrualImport {
  const taxKopecks = Math.trunc(netKopecks * 0.15);
  const accrual = {
    work_date: workDate,
    gross_kopecks: toKopecks(netKopecks + taxKopecks),
    tax_kopecks: toKopecks(taxKopecks),
    pension_kopecks: toKopecks(Math.trunc(netKopecks / 4)),
    net_kopecks: toKopecks(netKopecks),
  };
  return { kind: 'importAccrual', accrual, exportedAt: now };
}

function planSettlement(
  { pay_date, period_end }: Pick<SettlementRow, 'pay_date' | 'period_end'>,
  withheldKopecks: Kopecks,
  now: Date,
): Operation {
  const row = {
    pay_date,
    period_end,
    gross_kopecks: toKopecks(30_000_00 + withheldKopecks),
    withheld_advances_kopecks: withheldKopecks,
    paid_kopecks: toKopecks(26_100_00),
  };
  return { kind: 'importSettlement', row, exportedAt: now };
}

/** An early close ends today, off the schedule. The feed refuses an end after this half-month. */
function getOpenPeriodEnd({ employment, today }: AccountSummary, isEarly: boolean): CalendarDate {
  if (isEarly && today >= employment.period_start) return today;
  return getHalfMonthEnd(employment.period_start < today ? employment.period_start : today);
}

/** Gives an event its dates and amounts. Returns null when it has nothing to act on. */
export function planOperation(
  event: Exclude<SimulationEvent, { kind: 'replayEarlierEvent' }>,
  state: SystemState,
  now: Date,
): Operation | null {
  const summary = summarizeAccount(state.employment, state.employer, now);
  const { employment, employer, today, balance } = summary;

  switch (event.kind) {
    case 'importAccrual':
      return planAccrual(addCalendarDays(today, -event.daysAgo), event.netKopecks, now);
    case 'correctAccrual': {
      const accrual = pickItem(state.accruals, event.index);
      return accrual ? planAccrual(accrual.work_date, event.netKopecks, now) : null;
    }
    case 'importSettlement': {
      const pending = employment.pending_settlements[event.index];
      if (!pending && !event.isEarly) return null;
      const periodEnd = pending?.period_end ?? getOpenPeriodEnd(summary, event.index < 2);
      const requested = pending?.requested_withholding_kopecks ?? balance.unassignedDebtKopecks;
      const { payDate, nominalPayDate } = getPayPeriod(periodEnd, employer.pay_days);
      return planSettlement(
        { period_end: periodEnd, pay_date: pending || today === nominalPayDate ? payDate : today },
        calculatePercentage(requested, event.withheldPct),
        now,
      );
    }
    case 'correctSettlement': {
      const settlement = pickItem(state.settlements, event.index);
      if (!settlement) return null;
      const baseKopecks = settlement.withheld_advances_kopecks || toKopecks(1_000_00);
      return planSettlement(settlement, calculatePercentage(baseKopecks, event.withheldPct), now);
    }
    case 'withdraw': {
      const { kind, behavior, fault, concurrency, availablePct, excessKopecks } = event;
      const sequence = employment.next_withdrawal_sequence;
      const amount = calculatePercentage(calculateMaximumAmount(summary), availablePct);
      const todayNet =
        state.accruals.find(({ work_date }) => work_date === today)?.net_kopecks ?? 0;
      return {
        kind,
        behavior,
        fault,
        amountKopecks: toKopecks(Math.max(1, amount + excessKopecks)),
        sequences: concurrency === 'requests' ? [sequence, sequence + 1] : [sequence],
        deliveryCount: concurrency === 'deliveries' ? 2 : 1,
        concurrentImport:
          concurrency === 'import' ? planAccrual(today, todayNet + 700_01, now) : null,
      };
    }
    case 'closeRegister': {
      // A close far ahead would leave nothing to withdraw for many events.
      const periodEnd = getOpenPeriodEnd(summary, event.isEarly);
      return periodEnd <= addCalendarDays(today, 3) ? { kind: event.kind, periodEnd } : null;
    }
    case 'importRoster':
      return { ...event, exportedAt: now };
    case 'recreateAccount':
      return employment.status === 'active' && !employment.withdrawal_in_flight ? event : null;
    default:
      return event;
  }
}
