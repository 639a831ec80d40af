import { calculateOtherDeductions, negateKopecks, type MonthTotals } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';

export function DeductionRows({ totals }: { totals: MonthTotals }): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'deductions' });
  const otherDeductions = calculateOtherDeductions(totals);
  return (
    <>
      <DetailRow icon="cash-plus" label={t('gross')} value={totals.gross_kopecks} testID="gross" />
      <DetailRow
        icon="bank-outline"
        label={t('tax')}
        value={negateKopecks(totals.tax_kopecks)}
        testID="tax"
      />
      {otherDeductions !== 0 && (
        <DetailRow
          icon="cash-minus"
          label={t('other')}
          value={negateKopecks(otherDeductions)}
          testID="other"
        />
      )}
      <DetailRow
        icon="wallet-outline"
        label={t('net')}
        value={totals.net_kopecks}
        isEmphasized
        testID="net"
      />
      <Divider />
      <DetailRow
        icon="piggy-bank-outline"
        label={t('pension')}
        caption={t('pensionCaption')}
        value={totals.pension_kopecks}
        testID="pension"
      />
    </>
  );
}
