import type { CalendarDate, EarningsDay } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Notice } from '../../components/Notice/Notice';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { TransactionCard } from '../../components/TransactionCard/TransactionCard';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';

interface DayOperationsProps {
  day: EarningsDay;
  account: Account;
  /** False while `day` can lack an accrual that the server has. */
  isMonthComplete: boolean;
}

function getMissingAccrualKey(
  date: CalendarDate,
  { today, employment }: Account,
): 'futureDay' | 'notReported' | 'noAccrual' {
  if (date > today) return 'futureDay';
  return date > (employment.reported_through ?? '') ? 'notReported' : 'noAccrual';
}

export function DayOperations({ day, account, isMonthComplete }: DayOperationsProps): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'calendar' });
  const { formatDate, formatDateRange } = useFormatters();
  return (
    <View style={{ gap: spacing.md }} testID="day-operations">
      <SectionHeader title={formatDate(day.date, 'weekday')} />
      {day.paidPeriods.map(({ start, end }) => (
        <Notice
          key={end}
          icon="calendar-check"
          title={t('marks.payDate')}
          message={t('payDateMessage', { range: formatDateRange(start, end) })}
        />
      ))}
      {day.transactions.map((transaction) => (
        <TransactionCard key={transaction.id} transaction={transaction} />
      ))}
      {isMonthComplete && !day.accrual && (
        <AppText variant="label" color="textSecondary">
          {t(getMissingAccrualKey(day.date, account))}
        </AppText>
      )}
    </View>
  );
}
