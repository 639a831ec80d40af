import { forecastPayDates, type PayDateForecast } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';
import { Reveal } from '../../components/Reveal/Reveal';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { omitKopecks } from '../../global/i18n/omitKopecks';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';

/** Renders nothing after a dismissal, because the final pay does not follow the pay calendar. */
export function ForecastCard({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'forecast' });
  const { formatDate, formatDateRange, formatMoney } = useFormatters();
  const payDates = forecastPayDates(account).payDates.filter(
    ({ payDate, netKopecks, payoutKopecks }) =>
      payDate >= account.today && (netKopecks > 0 || payoutKopecks > 0),
  );
  if (payDates.length === 0 || account.employment.status === 'ended') return null;

  function describeForecast(forecast: PayDateForecast): string {
    const { periodStart, periodEnd, withholdingKopecks, refundKopecks } = forecast;
    return [
      t('period', { range: formatDateRange(periodStart, periodEnd) }),
      withholdingKopecks > 0 && t('withholding', { amount: formatMoney(withholdingKopecks) }),
      refundKopecks > 0 && t('refund', { amount: formatMoney(refundKopecks) }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <Reveal index={1}>
      <SectionCard title={t('title')} testID="pay-date-forecast">
        {payDates.map((forecast) => (
          <DetailRow
            key={forecast.periodEnd}
            isEmphasized
            label={formatDate(forecast.payDate)}
            value={t('estimate', { amount: omitKopecks(formatMoney(forecast.payoutKopecks)) })}
            caption={describeForecast(forecast)}
          />
        ))}
        <Divider />
        <AppText variant="caption" color="textSecondary">
          {t(account.balance.outstandingKopecks > 0 ? 'noteWithDebt' : 'note')}
        </AppText>
      </SectionCard>
    </Reveal>
  );
}
