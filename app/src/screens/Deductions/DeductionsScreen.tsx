import { listDeductionYears, type DeductionYear } from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../components/AccountScreen/AccountScreen';
import { AccrualRows } from '../../components/AccrualRows/AccrualRows';
import { Chip } from '../../components/Chip/Chip';
import { ChipGroup } from '../../components/Chip/ChipGroup';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PreviousEmployerNotice } from '../../components/PreviousEmployerNotice/PreviousEmployerNotice';
import { Reveal } from '../../components/Reveal/Reveal';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { ScreenProps } from '../../global/routes';

function DeductionsByYear({ years }: { years: DeductionYear[] }): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'deductions' });
  const { formatMonth } = useFormatters();
  const [selectedYear, setSelectedYear] = useState<number>();
  const selected = years.find(({ year }) => year === selectedYear) ?? years[0];
  if (!selected) {
    return <EmptyState icon="bank-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return (
    <>
      {years.length > 1 && (
        <ChipGroup label={t('year')}>
          {years.map(({ year }) => (
            <Chip
              key={year}
              label={String(year)}
              isSelected={year === selected.year}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ChipGroup>
      )}
      <SectionCard
        variant="tinted"
        title={t('yearTotal', { year: String(selected.year) })}
        testID="deductions-year"
      >
        <AccrualRows amounts={selected.totals} />
      </SectionCard>
      {selected.months.map(({ month, totals }, index) => (
        <Reveal key={month} index={index}>
          <SectionCard title={formatMonth(month)} testID={`deductions-month:${month}`}>
            <AccrualRows amounts={totals} />
          </SectionCard>
        </Reveal>
      ))}
    </>
  );
}

export function DeductionsScreen({ route }: ScreenProps<'Deductions'>): ReactElement {
  return (
    <AccountScreen
      employmentId={route.params?.employmentId}
      skeleton={<SkeletonList rowCount={3} rowHeight={220} />}
    >
      {(account) => (
        <>
          <PreviousEmployerNotice account={account} />
          <DeductionsByYear years={listDeductionYears(account.employment.monthly_totals)} />
        </>
      )}
    </AccountScreen>
  );
}
