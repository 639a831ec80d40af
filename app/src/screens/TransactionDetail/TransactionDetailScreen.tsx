import type { ReactElement } from 'react';
import { QueryState } from '../../components/QueryState/QueryState';
import { Screen } from '../../components/Screen/Screen';
import type { ScreenProps } from '../../global/routes';
import { useAccount } from '../../services/account/useAccount';
import { DETAIL_SKELETON, TransactionSections } from './TransactionSections';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { employmentId, transactionId } = route.params;
  const accountQuery = useAccount(employmentId);
  return (
    <Screen testID="transaction-detail-screen">
      <QueryState query={accountQuery} skeleton={DETAIL_SKELETON}>
        {(account) => <TransactionSections account={account} transactionId={transactionId} />}
      </QueryState>
    </Screen>
  );
}
