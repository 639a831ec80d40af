import { forecastPayDates } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';
import { Notice } from '../Notice/Notice';

/** Explains the amounts outside the open period: pending net, a refund and carry-over. */
export function BalanceNotices({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('home');
  const { formatDateRange, formatMoney } = useFormatters();
  const { pendingNetKopecks, pendingDebtKopecks, refundDueKopecks } = account.balance;
  const { pending_settlements: pendingSettlements, status } = account.employment;
  const paidPeriods = pendingSettlements.filter((pending) => pending.net_kopecks !== 0);
  const [firstPeriod] = paidPeriods;
  const lastPeriod = paidPeriods.at(-1);
  const { carryOverKopecks } = forecastPayDates(account);
  const isEnded = status === 'ended';

  return (
    <>
      {firstPeriod && lastPeriod && pendingNetKopecks !== 0 && (
        <Notice
          icon="bank-transfer-in"
          title={t('pendingNet.title', { amount: formatMoney(pendingNetKopecks) })}
          message={t(pendingDebtKopecks > 0 ? 'pendingNet.withDebt' : 'pendingNet.message', {
            range: formatDateRange(firstPeriod.period_start, lastPeriod.period_end),
            debt: formatMoney(pendingDebtKopecks),
          })}
          testID="pending-net-notice"
        />
      )}
      {refundDueKopecks > 0 && (
        <Notice
          tone="success"
          icon="cash-refund"
          title={t('refund.title', { amount: formatMoney(refundDueKopecks) })}
          message={t(isEnded ? 'refund.afterDismissal' : 'refund.message')}
          testID="refund-notice"
        />
      )}
      {carryOverKopecks > 0 && !isEnded && (
        <Notice
          icon="calendar-arrow-right"
          title={t('carryOver.title', { amount: formatMoney(carryOverKopecks) })}
          message={t('carryOver.message')}
          testID="carry-over-notice"
        />
      )}
    </>
  );
}
