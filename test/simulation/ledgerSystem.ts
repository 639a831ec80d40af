import type {
  AccrualValues,
  CalendarDate,
  Employer,
  Employment,
  Kopecks,
  LedgerRecords,
  RosterStatus,
  SettlementRow,
  Withdrawal,
} from '@poluchka/domain';
import type { FakeCardBehavior } from '../fakes/fakeCards';
import type { FakePayout } from '../fakes/fakePayoutProcessor';
import type { EmployerOptions } from '../support/payrollBuilders';
import type { Clock } from '../../functions/src/platform/serverContext';
import type { ProcessorFault } from './faultyNetwork';

export type AccrualImport = { kind: 'importAccrual'; accrual: AccrualValues; exportedAt: Date };
export type SettlementImport = { kind: 'importSettlement'; row: SettlementRow; exportedAt: Date };

/** Requests, deliveries of their events and `concurrentImport` all run at once. */
export interface WithdrawalRequests {
  kind: 'withdraw';
  sequences: number[];
  amountKopecks: Kopecks;
  behavior: FakeCardBehavior;
  fault: ProcessorFault;
  deliveryCount: number;
  /** Never lowers the available amount. */
  concurrentImport: AccrualImport | null;
}

/** An event with concrete values. Executing it a second time is a replay. */
export type Operation =
  | AccrualImport
  | SettlementImport
  | WithdrawalRequests
  | { kind: 'importRoster'; status: RosterStatus; exportedAt: Date }
  | { kind: 'closeDuePeriods' }
  | { kind: 'closeRegister'; periodEnd: CalendarDate }
  | { kind: 'setLimit'; limitPct: number }
  | { kind: 'recreateAccount' }
  | { kind: 'reconcile'; fault: ProcessorFault; runCount: number }
  | { kind: 'resolvePendingPayout'; status: 'succeeded' | 'declined' }
  | { kind: 'resolveAsOperator' };

export interface SystemState extends LedgerRecords {
  employer: Employer;
  employment: Employment;
  withdrawals: (LedgerRecords['withdrawals'][number] & Pick<Withdrawal, 'accepted_at'>)[];
  /** Null for a system without a processor. */
  payouts: FakePayout[] | null;
}

/** One linked employee of one employer, under test. */
interface LedgerSystem {
  executeOperation(operation: Operation): Promise<void>;
  readState(): Promise<SystemState>;
  close(): Promise<void>;
}

export type EmployerTerms = Pick<
  EmployerOptions,
  'payDays' | 'timeZone' | 'limitPct' | 'feeKopecks' | 'minWithdrawKopecks'
>;

export type SystemFactory = (terms: EmployerTerms, clock: Clock) => Promise<LedgerSystem>;

export function getSettlementKey(row: SettlementRow): string {
  return `${row.period_end}/${row.pay_date}`;
}
