import type { Employer } from '../documents/employer';
import type { Employment } from '../documents/employment';
import type { SourceRecord } from '../transactions/sourceRecords';
import { listTransactions, type Transaction } from '../transactions/transaction';
import type { DateRange } from './statementRange';
import { calculateStatementTotals, type StatementTotals } from './statementTotals';

interface StatementHeader {
  employment: Pick<Employment, 'full_name' | 'personnel_no'>;
  employer: Pick<Employer, 'name' | 'inn' | 'time_zone'>;
  range: DateRange;
  issuedAt: Date;
}

export interface Statement extends StatementHeader {
  /** Oldest first. */
  transactions: Transaction[];
  totals: StatementTotals;
}

/** `records` are those of `header.range`, merged newest first. */
export function createStatement(
  header: StatementHeader,
  records: readonly SourceRecord[],
): Statement {
  const transactions = listTransactions([...records].reverse(), header.employer.time_zone);
  return { ...header, transactions, totals: calculateStatementTotals(transactions) };
}
