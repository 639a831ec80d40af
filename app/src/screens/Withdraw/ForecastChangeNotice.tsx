import { addKopecks, calculateForecastChange, type Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { omitKopecks } from '../../global/i18n/omitKopecks';
import { useFormatters } from '../../global/i18n/useFormatters';
import { radii, spacing } from '../../global/theme';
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
    <Card variant="tinted" style={styles.notice} testID="forecast-change">
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <Icon name="calendar-check-outline" size={20} />
          <AppText variant="label" color="primary" style={styles.text}>
            {line}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
});
