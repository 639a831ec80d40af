import {
  calculateOtherDeductions,
  negateKopecks,
  type Kopecks,
  type MonthTotals,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../DetailRow/DetailRow';
import { Divider } from '../Divider/Divider';
import { MoneyText } from '../MoneyText/MoneyText';

interface AccrualRowsProps {
  /** One accrual, or a sum of accruals. */
  amounts: Pick<
    MonthTotals,
    'gross_kopecks' | 'tax_kopecks' | 'pension_kopecks' | 'net_kopecks'
  > & {
    previous_net_kopecks?: Kopecks | null;
  };
}

/** A reversal returns a deduction, which then has a plus sign. */
function renderDeduction(amount: Kopecks): ReactElement {
  return <MoneyText amount={negateKopecks(amount)} isSigned variant="labelStrong" />;
}

export function AccrualRows({ amounts }: AccrualRowsProps): ReactElement {
  const { t } = useTranslation('transactions', { keyPrefix: 'detail' });
  const otherDeductions = calculateOtherDeductions(amounts);
  const previousNet = amounts.previous_net_kopecks ?? null;
  return (
    <>
      <DetailRow label={t('gross')} value={amounts.gross_kopecks} testID="gross" />
      <DetailRow label={t('tax')} value={renderDeduction(amounts.tax_kopecks)} testID="tax" />
      {otherDeductions !== 0 && (
        <DetailRow
          label={t('otherDeductions')}
          value={renderDeduction(otherDeductions)}
          testID="other"
        />
      )}
      <DetailRow label={t('net')} value={amounts.net_kopecks} isEmphasized testID="net" />
      {previousNet !== null && <DetailRow label={t('previousNet')} value={previousNet} />}
      <Divider />
      <DetailRow
        label={t('pension')}
        caption={t('pensionNote')}
        value={amounts.pension_kopecks}
        testID="pension"
      />
    </>
  );
}
