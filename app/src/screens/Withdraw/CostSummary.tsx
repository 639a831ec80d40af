import { getCurrentMonthFees } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithdrawalCost } from '../../components/WithdrawalCost/WithdrawalCost';
import { useFormatters } from '../../global/i18n/useFormatters';
import { useEnteredAmount, type AmountFormProps } from './amountForm';

export function CostSummary({ account, form }: AmountFormProps): ReactElement {
  const { t } = useTranslation('withdraw');
  const { formatMoney } = useFormatters();
  const { amountKopecks } = useEnteredAmount({ account, form });
  return (
    <WithdrawalCost
      amountKopecks={amountKopecks}
      feeKopecks={account.employer.fee_fixed_kopecks}
      feeNote={t('cost.monthFees', { amount: formatMoney(getCurrentMonthFees(account)) })}
      isAlwaysVisible
    />
  );
}
