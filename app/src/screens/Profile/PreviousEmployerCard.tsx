import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { QueryState } from '../../components/QueryState/QueryState';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { ROUTE_ICONS } from '../../global/routeIcons';
import { spacing } from '../../global/theme';
import { useAccount } from '../../services/account/useAccount';

const LINKED_ROUTES = ['Transactions', 'Statement', 'Deductions'] as const;

interface PreviousEmployerCardProps {
  employmentId: string;
  onOpenRoute: (name: (typeof LINKED_ROUTES)[number]) => void;
}

export function PreviousEmployerCard({
  employmentId,
  onOpenRoute,
}: PreviousEmployerCardProps): ReactElement {
  const { t } = useTranslation(['profile', 'shell']);
  return (
    <QueryState query={useAccount(employmentId)} skeleton={<Skeleton height={132} />}>
      {({ employer, employment }) => (
        <SectionCard
          title={employer.name}
          subtitle={t('previousEmployers.personnelNumber', { number: employment.personnel_no })}
          testID="previous-employer"
        >
          <View style={styles.links}>
            {LINKED_ROUTES.map((name) => (
              <Chip
                key={name}
                icon={ROUTE_ICONS[name]}
                label={t(`shell:routes.${name}`)}
                onPress={() => onOpenRoute(name)}
              />
            ))}
          </View>
        </SectionCard>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
