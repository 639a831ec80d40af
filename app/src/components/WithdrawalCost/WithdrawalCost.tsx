import { addKopecks, calculateFeePercentage, type Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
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
  /** A second caption line of the fee. */
  feeNote?: string;
}

export function WithdrawalCost({
  amountKopecks,
  feeKopecks,
  isAlwaysVisible = false,
  feeNote,
}: WithdrawalCostProps): ReactElement {
  const { t } = useTranslation('withdraw', { keyPrefix: 'cost' });
  const { formatMoney, formatPercentage, formatVisibleMoney } = useFormatters();
  const formatValue = isAlwaysVisible ? formatVisibleMoney : formatMoney;
  const hasAmount = amountKopecks !== null;
  const feeShare =
    hasAmount &&
    feeKopecks > 0 &&
    t('feePercentage', {
      percent: formatPercentage(calculateFeePercentage(feeKopecks, amountKopecks)),
    });

  return (
    <Card variant="tinted" testID="withdrawal-cost">
      <DetailRow
        label={t('amount')}
        value={hasAmount ? formatValue(amountKopecks) : NO_VALUE}
        testID="cost-amount"
      />
      <DetailRow
        label={t('fee')}
        caption={[feeShare, feeNote].filter(Boolean).join('\n')}
        value={formatValue(feeKopecks)}
        testID="cost-fee"
      />
      <Divider isOnTint />
      <DetailRow
        isEmphasized
        label={t('total')}
        value={hasAmount ? formatValue(addKopecks(amountKopecks, feeKopecks)) : NO_VALUE}
        testID="cost-total"
      />
    </Card>
  );
}
