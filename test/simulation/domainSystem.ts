import {
  advanceWithdrawalSequence,
  applyAccrual,
  applySettlement,
  closePeriod,
  completeWithdrawal,
  createEmployment,
  employerSchema,
  findWithdrawalRefusal,
  getFirstUnpaidPeriod,
  getLocalDate,
  getWithdrawalId,
  releaseWithdrawal,
  reserveWithdrawal,
  setEmploymentUser,
  summarizeAccount,
  type AccrualValues,
  type ClosureValues,
  type LedgerUpdate,
  type SettlementValues,
} from '@poluchka/domain';
import {
  getSettlementKey,
  type Operation,
  type SystemFactory,
  type SystemState,
  type WithdrawalRequests,
} from './ledgerSystem';

/** The pure ledger functions over records in memory. A fault only leaves a withdrawal in flight. */
export const createDomainSystem: SystemFactory = async (terms, clock) => {
  let employer = employerSchema.parse({
    inn: '',
    name: '',
    name_tokens: [],
    connected: true,
    payouts_paused: false,
    withdraw_limit_pct: terms.limitPct,
    fee_fixed_kopecks: terms.feeKopecks,
    min_withdraw_kopecks: terms.minWithdrawKopecks,
    pay_days: terms.payDays,
    time_zone: terms.timeZone,
  });
  const enrolledOn = getLocalDate(clock(), terms.timeZone);
  let employment = setEmploymentUser(
    createEmployment(
      { employer_id: 'employer', personnel_no: '1', full_name: '', status: 'active' },
      enrolledOn,
      getFirstUnpaidPeriod(enrolledOn, terms.payDays).start,
    ),
    'user',
  );
  const accruals = new Map<string, AccrualValues>();
  const settlements = new Map<string, SettlementValues>();
  const withdrawals = new Map<string, SystemState['withdrawals'][number]>();
  const closures: ClosureValues[] = [];
  const exportTimes = new Map<string, Date>();

  function storeUpdate(update: LedgerUpdate) {
    employment = update.employment;
    closures.push(...update.closures);
  }

  function closeDuePeriods() {
    const summary = summarizeAccount(employment, employer, clock());
    storeUpdate(summary);
    return summary;
  }

  /** Returns false for a repeated or stale export. */
  function beginImport(key: string, exportedAt: Date): boolean {
    if (exportedAt <= (exportTimes.get(key) ?? new Date(0))) return false;
    exportTimes.set(key, exportedAt);
    closeDuePeriods();
    return true;
  }

  function finishWithdrawal(status: 'paid' | 'failed') {
    const withdrawal = withdrawals.get(employment.withdrawal_in_flight?.withdrawal_id ?? '');
    if (!withdrawal) return;
    const { id, created_at } = withdrawal;
    withdrawals.set(id, { ...withdrawal, status });
    employment =
      status === 'paid'
        ? completeWithdrawal(employment, id, getLocalDate(created_at, terms.timeZone))
        : releaseWithdrawal(employment, id);
  }

  function requestWithdrawal(
    sequence: number,
    { amountKopecks, behavior, fault }: WithdrawalRequests,
  ) {
    const id = getWithdrawalId('employment', sequence);
    if (withdrawals.has(id)) return;
    const amounts = { amount_kopecks: amountKopecks, fee_kopecks: employer.fee_fixed_kopecks };
    const request = { id, ...amounts, created_at: clock() };
    const refusal = findWithdrawalRefusal(closeDuePeriods(), amounts, { created_at: clock() });
    employment = advanceWithdrawalSequence(employment);
    if (refusal) {
      withdrawals.set(id, { ...request, status: 'failed' });
      return;
    }
    withdrawals.set(id, { ...request, status: 'processing', accepted_at: clock() });
    employment = reserveWithdrawal(employment, { withdrawal_id: id, ...amounts });
    if (!fault && behavior === 'succeed') finishWithdrawal('paid');
    if (!fault && behavior === 'decline') finishWithdrawal('failed');
  }

  async function executeOperation(operation: Operation): Promise<void> {
    switch (operation.kind) {
      case 'importAccrual': {
        const { accrual, exportedAt } = operation;
        if (!beginImport(accrual.work_date, exportedAt)) return;
        employment = applyAccrual(employment, accrual, accruals.get(accrual.work_date) ?? null);
        accruals.set(accrual.work_date, accrual);
        return;
      }
      case 'importSettlement': {
        const key = getSettlementKey(operation.row);
        if (!beginImport(key, operation.exportedAt)) return;
        const result = applySettlement(
          employment,
          employer,
          operation.row,
          settlements.get(key) ?? null,
        );
        if (result.outcome !== 'applied') return;
        settlements.set(key, result.settlement);
        return storeUpdate(result);
      }
      case 'importRoster':
        if (!beginImport('roster', operation.exportedAt)) return;
        employment = { ...employment, status: operation.status };
        return;
      case 'withdraw':
        for (const sequence of operation.sequences) requestWithdrawal(sequence, operation);
        if (operation.concurrentImport) await executeOperation(operation.concurrentImport);
        return;
      case 'closeDuePeriods':
        closeDuePeriods();
        return;
      case 'closeRegister':
        closeDuePeriods();
        return storeUpdate(closePeriod(employment, employer, operation.periodEnd));
      case 'setLimit':
        closeDuePeriods();
        employer = { ...employer, withdraw_limit_pct: operation.limitPct };
        return;
      case 'recreateAccount':
        employment = setEmploymentUser(setEmploymentUser(employment, null), crypto.randomUUID());
        return;
      case 'reconcile':
        return operation.fault ? undefined : finishWithdrawal('paid');
      case 'resolvePendingPayout':
        return finishWithdrawal(operation.status === 'succeeded' ? 'paid' : 'failed');
      case 'resolveAsOperator':
        return finishWithdrawal('failed');
    }
  }

  return {
    executeOperation,
    readState: async () => ({
      employer,
      employment,
      accruals: [...accruals.values()],
      withdrawals: [...withdrawals.values()],
      closures: [...closures],
      settlements: [...settlements.values()],
      payouts: null,
    }),
    close: async () => {},
  };
};
