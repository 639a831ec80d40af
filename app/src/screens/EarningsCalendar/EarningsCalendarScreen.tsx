import {
  EMPTY_MONTH_TOTALS,
  getCalendarMonth,
  getEarningsCalendarRange,
  getMonthEnd,
  getMonthStart,
  listEarningsDays,
  sumKopecks,
  type CalendarMonth,
} from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../components/AccountScreen/AccountScreen';
import { MonthCalendar } from '../../components/MonthCalendar/MonthCalendar';
import { Notice } from '../../components/Notice/Notice';
import { QueryState } from '../../components/QueryState/QueryState';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import type { Account } from '../../services/account/useAccount';
import { useConnectivity } from '../../services/network/useConnectivity';
import { useTransactionsInRange } from '../../services/transactions/useTransactionsInRange';
import { CalendarLegend } from './CalendarLegend';
import { DayOperations } from './DayOperations';
import { MonthSummary } from './MonthSummary';
import { useDayDetails } from './useDayDetails';

function EarningsCalendar({ account }: { account: Account }): ReactElement {
  const { employmentId, employment, employer, today } = account;
  const { t } = useTranslation('insights', { keyPrefix: 'calendar' });
  const { isOffline } = useConnectivity();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getCalendarMonth(selectedDate);
  const monthQuery = useTransactionsInRange(employmentId, getMonthStart(month), getMonthEnd(month));
  const days = listEarningsDays(month, monthQuery.data ?? [], employer.pay_days);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const reportedThrough = employment.reported_through;
  const dayDetails = useDayDetails(days, reportedThrough);
  const range = getEarningsCalendarRange(account);
  const totals = employment.monthly_totals[month] ?? EMPTY_MONTH_TOTALS;
  // The account is live, so its totals can include accruals that a cached month lacks.
  const isMonthComplete =
    monthQuery.data !== undefined &&
    sumKopecks(days.flatMap(({ accrual }) => accrual?.net_kopecks ?? [])) === totals.net_kopecks;
  const hasFailed = isOffline ? !isMonthComplete : monthQuery.isError && !monthQuery.isFetching;

  function selectMonth(nextMonth: CalendarMonth): void {
    setSelectedDate(nextMonth === getCalendarMonth(today) ? today : getMonthStart(nextMonth));
  }

  return (
    <>
      {reportedThrough ? (
        <MonthSummary totals={totals} />
      ) : (
        <Notice message={t('nothingReported')} />
      )}
      {hasFailed && (
        <Notice
          tone="danger"
          message={t('monthFailed')}
          actionIcon="refresh"
          onPress={() => void monthQuery.refetch()}
        />
      )}
      <MonthCalendar
        month={month}
        onMonthChange={selectMonth}
        today={today}
        minDate={range.start}
        maxDate={range.end}
        selection={{ start: selectedDate, end: selectedDate }}
        onDayPress={setSelectedDate}
        dayDetails={dayDetails}
      />
      <CalendarLegend reportedThrough={reportedThrough} />
      {(monthQuery.data || !hasFailed) && (
        <QueryState query={monthQuery} skeleton={<SkeletonList rowCount={2} />}>
          {() =>
            selectedDay && (
              <DayOperations
                day={selectedDay}
                account={account}
                isMonthComplete={isMonthComplete}
              />
            )
          }
        </QueryState>
      )}
    </>
  );
}

export function EarningsCalendarScreen(): ReactElement {
  return (
    <AccountScreen skeleton={<SkeletonList rowCount={2} rowHeight={280} />}>
      {(account) => <EarningsCalendar account={account} />}
    </AccountScreen>
  );
}
