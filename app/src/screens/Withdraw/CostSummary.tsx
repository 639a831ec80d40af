import { getCurrentMonthFees } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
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
      isAlwaysVisible
    >
      <AppText variant="caption">
        {t('cost.monthFees', { amount: formatMoney(getCurrentMonthFees(account)) })}
      </AppText>
    </WithdrawalCost>
  );
}
