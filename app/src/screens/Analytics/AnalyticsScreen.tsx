import { calculateAnalytics, getCalendarYear, getDayOfMonth } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../components/AccountScreen/AccountScreen';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Grid } from '../../components/Grid/Grid';
import { Reveal } from '../../components/Reveal/Reveal';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { StatisticCard } from '../../components/StatisticCard/StatisticCard';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';
import { ChartCard } from './ChartCard';
import { PayoutSplitCard } from './PayoutSplitCard';

function AnalyticsSections({ account: { employment, today } }: { account: Account }): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'analytics' });
  const { formatDate, formatDateRange, formatMoney, formatMonth } = useFormatters();
  if (employment.reported_through === null) {
    return <EmptyState icon="chart-bar" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }

  const { days, months, totals, averageDailyNetKopecks, calendarYearFeeKopecks } =
    calculateAnalytics(employment, today);
  const lastDate = days.at(-1)?.date ?? employment.period_end;
  const range = formatDateRange(employment.period_start, lastDate, 'short');
  return (
    <>
      <Grid>
        <StatisticCard
          icon="calendar-today"
          label={t('averageDailyNet')}
          caption={t('workedDays', { count: totals.worked_day_count })}
          value={averageDailyNetKopecks}
          testID="average-daily-net"
        />
        <StatisticCard
          icon="percent-outline"
          label={t('yearFees')}
          caption={t('inYear', { year: String(getCalendarYear(today)) })}
          value={calendarYearFeeKopecks}
          testID="year-fees"
        />
      </Grid>
      <Reveal index={1}>
        <ChartCard
          title={t('dailyTitle')}
          subtitle={t('dailySubtitle', { range })}
          emptyMessage={t('dailyEmpty')}
          points={days.map(({ date, netKopecks }) => ({
            label: formatDate(date, 'weekday'),
            axisLabel: String(getDayOfMonth(date)),
            amount: netKopecks,
          }))}
          testID="daily-chart"
        />
      </Reveal>
      <Reveal index={2}>
        <ChartCard
          title={t('monthlyTitle')}
          subtitle={t('monthlySubtitle', { amount: formatMoney(totals.net_kopecks) })}
          emptyMessage={t('monthlyEmpty')}
          points={months.map(({ month, totals: { net_kopecks } }) => ({
            label: formatMonth(month),
            axisLabel: formatMonth(month, 'short'),
            amount: net_kopecks === 0 ? null : net_kopecks,
          }))}
          testID="monthly-chart"
        />
      </Reveal>
      <Reveal index={3}>
        <PayoutSplitCard totals={totals} />
      </Reveal>
    </>
  );
}

export function AnalyticsScreen(): ReactElement {
  return (
    <AccountScreen skeleton={<SkeletonList rowCount={3} rowHeight={220} />}>
      {(account) => <AnalyticsSections account={account} />}
    </AccountScreen>
  );
}
