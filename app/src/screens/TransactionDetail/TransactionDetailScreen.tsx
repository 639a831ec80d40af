import type { ReactElement } from 'react';
import { AccountScreen } from '../../components/AccountScreen/AccountScreen';
import type { ScreenProps } from '../../global/routes';
import { DETAIL_SKELETON, TransactionSections } from './TransactionSections';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { employmentId, transactionId } = route.params;
  return (
    <AccountScreen employmentId={employmentId} skeleton={DETAIL_SKELETON}>
      {(account) => <TransactionSections account={account} transactionId={transactionId} />}
    </AccountScreen>
  );
}
