import { subtractKopecks, ZERO_KOPECKS } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';
import { MoneyText } from '../../components/MoneyText/MoneyText';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { useFormatters } from '../../global/i18n/useFormatters';
import { radii, spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';

export function FormulaCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['explainer', 'home']);
  const { formatDate, formatMoney } = useFormatters();
  const { balance, employer, employment, limitPct } = account;
  const hasPersonalLimit = limitPct < employer.withdraw_limit_pct;
  const excessKopecks = subtractKopecks(balance.outstandingKopecks, balance.limitKopecks);

  return (
    <SectionCard title={t('formulaTitle')}>
      <DetailRow
        icon="briefcase-outline"
        label={t('home:statistics.earned')}
        caption={t('earnedCaption', {
          count: balance.workedDayCount,
          date: formatDate(employment.period_start),
        })}
        value={balance.periodNetKopecks}
        testID="formula-earned"
      />
      <DetailRow
        icon="percent-outline"
        label={t(hasPersonalLimit ? 'personalLimit' : 'employerLimit')}
        caption={
          hasPersonalLimit
            ? t('personalLimitCaption', { percent: String(employer.withdraw_limit_pct) })
            : undefined
        }
        value={`×\u00A0${limitPct}%`}
        testID="formula-percentage"
      />
      <Divider />
      <DetailRow
        icon="wallet-outline"
        label={t('limit')}
        value={balance.limitKopecks}
        testID="formula-limit"
      />
      <DetailRow
        icon="credit-card-check-outline"
        label={t('withdrawn')}
        caption={t('withdrawnCaption')}
        value={subtractKopecks(ZERO_KOPECKS, balance.unassignedDebtKopecks)}
        testID="formula-withdrawn"
      />
      {balance.inFlightKopecks > 0 && (
        <DetailRow
          icon="progress-clock"
          label={t('inFlight')}
          caption={t('inFlightCaption')}
          value={subtractKopecks(ZERO_KOPECKS, balance.inFlightKopecks)}
          testID="formula-in-flight"
        />
      )}
      <Card variant="tinted" style={styles.result} testID="formula-available">
        <AppText variant="labelStrong" color="primary">
          {t('home:available')}
        </AppText>
        <MoneyText amount={balance.availableKopecks} variant="headline" />
        {excessKopecks > 0 && (
          <AppText variant="caption">{t('excess', { amount: formatMoney(excessKopecks) })}</AppText>
        )}
      </Card>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.xs, borderRadius: radii.control } });
