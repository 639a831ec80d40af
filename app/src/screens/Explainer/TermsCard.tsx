import type { Employer } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { useFormatters } from '../../global/i18n/useFormatters';

export function TermsCard({ employer }: { employer: Employer }): ReactElement {
  const { t } = useTranslation('explainer', { keyPrefix: 'terms' });
  const { formatVisibleMoney } = useFormatters();
  const [firstPayDay, secondPayDay] = employer.pay_days;
  return (
    <SectionCard title={t('title')} subtitle={employer.name}>
      <DetailRow
        icon="receipt-text-outline"
        label={t('fee')}
        value={formatVisibleMoney(employer.fee_fixed_kopecks)}
      />
      <DetailRow
        icon="cash"
        label={t('minimum')}
        value={formatVisibleMoney(employer.min_withdraw_kopecks)}
      />
      <DetailRow
        icon="calendar-check-outline"
        label={t('payDays')}
        caption={t('payDaysCaption')}
        value={t('payDaysValue', {
          firstPayDay: String(firstPayDay),
          secondPayDay: String(secondPayDay),
        })}
      />
      <Divider />
      <AppText variant="label" color="textSecondary">
        {t('withholding', { percent: String(employer.withdraw_limit_pct) })}
      </AppText>
    </SectionCard>
  );
}
