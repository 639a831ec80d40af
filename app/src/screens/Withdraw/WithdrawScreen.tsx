import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryState } from '../../components/QueryState/QueryState';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import type { ScreenProps } from '../../global/routes';
import { spacing } from '../../global/theme';
import { useAccount } from '../../services/account/useAccount';
import { WithdrawForm } from './WithdrawForm';

export function WithdrawScreen(props: ScreenProps<'Withdraw'>): ReactElement {
  const accountQuery = useAccount();
  return (
    <QueryState
      query={accountQuery}
      skeleton={<SkeletonList rowCount={3} rowHeight={140} />}
      fallbackStyle={styles.fallback}
    >
      {(account) => <WithdrawForm liveAccount={account} {...props} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({ fallback: { padding: spacing.lg } });
