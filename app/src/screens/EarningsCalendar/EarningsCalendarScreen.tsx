import {
  EMPTY_MONTH_TOTALS,
  getCalendarMonth,
  getEarningsCalendarRange,
  getMonthEnd,
  getMonthStart,
  listEarningsDays,
  type CalendarMonth,
} from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../components/AccountScreen/AccountScreen';
import { MonthCalendar } from '../../components/MonthCalendar/MonthCalendar';
import { Notice } from '../../components/Notice/Notice';
import { QueryState } from '../../components/QueryState/QueryState';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';
import { useTransactionsInRange } from '../../services/transactions/useTransactionsInRange';
import { CalendarLegend } from './CalendarLegend';
import { DayOperations } from './DayOperations';
import { MonthSummary } from './MonthSummary';
import { useDayDetails } from './useDayDetails';

function EarningsCalendar({ account }: { account: Account }): ReactElement {
  const { employmentId, employment, employer, today } = account;
  const { t } = useTranslation('insights', { keyPrefix: 'calendar' });
  const { formatDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getCalendarMonth(selectedDate);
  const monthQuery = useTransactionsInRange(employmentId, getMonthStart(month), getMonthEnd(month));
  const days = listEarningsDays(month, monthQuery.data ?? [], employer.pay_days);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const dayDetails = useDayDetails(days);
  const range = getEarningsCalendarRange(account);
  const reportedThrough = employment.reported_through;

  function selectMonth(nextMonth: CalendarMonth): void {
    setSelectedDate(nextMonth === getCalendarMonth(today) ? today : getMonthStart(nextMonth));
  }

  return (
    <>
      <MonthSummary totals={employment.monthly_totals[month] ?? EMPTY_MONTH_TOTALS} />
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
      <QueryState query={monthQuery} skeleton={<SkeletonList rowCount={2} />}>
        {() => (
          <>
            <CalendarLegend />
            {selectedDay && <DayOperations day={selectedDay} account={account} />}
          </>
        )}
      </QueryState>
      <Notice
        icon="clock-check-outline"
        message={
          reportedThrough
            ? t('reportedThrough', { date: formatDate(reportedThrough, 'long') })
            : t('nothingReported')
        }
      />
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
