import { countDaysBetween, getNextPayDate } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/Grid/Grid';
import { StatisticCard } from '../../components/StatisticCard/StatisticCard';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';

export function PeriodStatistics({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'statistics' });
  const { formatDate } = useFormatters();
  const { balance, employer, employment, today } = account;
  const payDate = getNextPayDate(today, employer.pay_days);
  const dayCount = countDaysBetween(today, payDate);
  const reportedThrough = employment.reported_through;
  const isEmployed = employment.status !== 'ended';

  return (
    <Grid>
      <StatisticCard
        label={t('earned')}
        value={balance.periodNetKopecks}
        caption={t('since', { date: formatDate(employment.period_start) })}
        testID="earned-amount"
      />
      <StatisticCard
        label={t('workedDays')}
        value={String(balance.workedDayCount)}
        caption={
          reportedThrough
            ? t('reportedThrough', { date: formatDate(reportedThrough, 'short') })
            : undefined
        }
        testID="worked-day-count"
      />
      {isEmployed && (
        <StatisticCard
          label={t('withdrawn')}
          value={balance.outstandingKopecks}
          caption={t('withdrawnCaption')}
          testID="outstanding-amount"
        />
      )}
      {isEmployed && (
        <StatisticCard
          label={t('nextPayDate')}
          value={formatDate(payDate)}
          caption={dayCount === 0 ? t('today') : t('inDays', { count: dayCount })}
          testID="next-pay-date"
        />
      )}
    </Grid>
  );
}
