import {
  calculatePayrollDeductions,
  calculateWithdrawalTotal,
  negateKopecks,
  type Settlement,
  type Transaction,
  type Withdrawal,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccrualRows } from '../../components/AccrualRows/AccrualRows';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';

function WithdrawalBreakdown({ withdrawal }: { withdrawal: Withdrawal }): ReactElement {
  const { t } = useTranslation('transactions');
  if (withdrawal.status === 'failed') {
    return (
      <>
        <DetailRow label={t('detail.requestedAmount')} value={withdrawal.amount_kopecks} />
        <DetailRow label={t('detail.fee')} value={t('detail.noFee')} />
      </>
    );
  }
  return (
    <>
      <DetailRow label={t('detail.toCard')} value={withdrawal.amount_kopecks} />
      <DetailRow label={t('detail.fee')} value={withdrawal.fee_kopecks} />
      <DetailRow
        label={t('detail.fromSalary')}
        value={calculateWithdrawalTotal(withdrawal)}
        isEmphasized
      />
    </>
  );
}

function SettlementBreakdown({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation('transactions');
  const payrollDeductions = calculatePayrollDeductions(settlement);
  return (
    <>
      <DetailRow label={t('detail.gross')} value={settlement.gross_kopecks} />
      {payrollDeductions !== 0 && (
        <DetailRow
          label={t(payrollDeductions > 0 ? 'detail.payrollDeductions' : 'detail.payrollAdditions')}
          value={negateKopecks(payrollDeductions)}
        />
      )}
      <DetailRow
        label={t('detail.withheld')}
        value={negateKopecks(settlement.withheld_advances_kopecks)}
      />
      <DetailRow label={t('detail.paid')} value={settlement.paid_kopecks} isEmphasized />
      {settlement.refund_due_kopecks > 0 && (
        <>
          <Divider />
          <DetailRow
            label={t('detail.refund')}
            caption={t('detail.refundNote')}
            value={settlement.refund_due_kopecks}
          />
        </>
      )}
    </>
  );
}

export function AmountBreakdown({ transaction }: { transaction: Transaction }): ReactElement {
  switch (transaction.kind) {
    case 'accrual':
    case 'deduction':
      return <AccrualRows amounts={transaction.record} />;
    case 'withdrawal':
    case 'fee':
      return <WithdrawalBreakdown withdrawal={transaction.record} />;
    case 'settlement':
      return <SettlementBreakdown settlement={transaction.record} />;
  }
}
