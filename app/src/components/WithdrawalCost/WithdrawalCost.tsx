import { addKopecks, calculateFeePercentage, type Kopecks } from '@poluchka/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import { Card } from '../Card/Card';
import { DetailRow } from '../DetailRow/DetailRow';
import { Divider } from '../Divider/Divider';

const NO_VALUE = '—';

interface WithdrawalCostProps {
  /** Null until a valid amount is entered. */
  amountKopecks: Kopecks | null;
  feeKopecks: Kopecks;
  /** Ignores the preference that hides amounts. */
  isAlwaysVisible?: boolean;
  children?: ReactNode;
}

export function WithdrawalCost({
  amountKopecks,
  feeKopecks,
  isAlwaysVisible = false,
  children,
}: WithdrawalCostProps): ReactElement {
  const { t } = useTranslation('withdraw', { keyPrefix: 'cost' });
  const { language, formatMoney, formatVisibleMoney } = useFormatters();
  const formatValue = isAlwaysVisible ? formatVisibleMoney : formatMoney;
  const hasAmount = amountKopecks !== null;

  function describeFeePercentage(amount: Kopecks): string {
    const percent = String(calculateFeePercentage(feeKopecks, amount));
    return t('feePercentage', { percent: language === 'ru' ? percent.replace('.', ',') : percent });
  }

  return (
    <Card variant="tinted" testID="withdrawal-cost">
      <DetailRow
        label={t('amount')}
        value={hasAmount ? formatValue(amountKopecks) : NO_VALUE}
        testID="cost-amount"
      />
      <DetailRow
        label={t('fee')}
        caption={hasAmount && feeKopecks > 0 ? describeFeePercentage(amountKopecks) : undefined}
        value={formatValue(feeKopecks)}
        testID="cost-fee"
      />
      <Divider />
      <DetailRow
        isEmphasized
        label={t('total')}
        value={hasAmount ? formatValue(addKopecks(amountKopecks, feeKopecks)) : NO_VALUE}
        testID="cost-total"
      />
      {children}
    </Card>
  );
}
