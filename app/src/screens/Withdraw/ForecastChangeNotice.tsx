import { addKopecks, calculateForecastChange, type Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice/Notice';
import { omitKopecks } from '../../global/i18n/omitKopecks';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';

interface ForecastChangeNoticeProps {
  account: Account;
  amountKopecks: Kopecks;
}

export function ForecastChangeNotice({
  account,
  amountKopecks,
}: ForecastChangeNoticeProps): ReactElement {
  const { t } = useTranslation('withdraw');
  const { formatDate, formatMoney } = useFormatters();
  const totalKopecks = addKopecks(amountKopecks, account.employer.fee_fixed_kopecks);
  const { payDates, carryOverKopecks } = calculateForecastChange(account, totalKopecks);
  const lines: string[] = payDates.map(({ payDate, beforeKopecks, afterKopecks }) =>
    t('forecast.change', {
      date: formatDate(payDate),
      before: omitKopecks(formatMoney(beforeKopecks)),
      after: omitKopecks(formatMoney(afterKopecks)),
    }),
  );
  if (carryOverKopecks > 0) {
    lines.push(t('forecast.carryOver', { amount: formatMoney(carryOverKopecks) }));
  }
  return (
    <Notice
      icon="calendar-check-outline"
      message={lines.join('\n')}
      style={styles.notice}
      testID="forecast-change"
    />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.xs } });
