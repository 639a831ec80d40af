import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryState } from '../../components/QueryState/QueryState';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import type { ScreenProps } from '../../global/routes';
import { spacing } from '../../global/theme';
import { useAccount } from '../../services/account/useAccount';
import { StatementForm } from './StatementForm';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const accountQuery = useAccount(route.params?.employmentId);
  return (
    <QueryState
      query={accountQuery}
      skeleton={<SkeletonList rowCount={3} rowHeight={116} />}
      fallbackStyle={styles.fallback}
    >
      {(account) => <StatementForm account={account} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({ fallback: { padding: spacing.lg } });
