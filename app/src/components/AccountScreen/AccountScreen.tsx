import type { ReactElement, ReactNode } from 'react';
import { useAccount, type Account } from '../../services/account/useAccount';
import { OfflineNotice } from '../OfflineNotice/OfflineNotice';
import { QueryState } from '../QueryState/QueryState';
import { Screen } from '../Screen/Screen';

interface AccountScreenProps {
  /** Defaults to the current employment. */
  employmentId?: string;
  skeleton: ReactNode;
  children: (account: Account) => ReactNode;
}

/** A scrolling screen over one account, with its loading, error and offline states. */
export function AccountScreen({
  employmentId,
  skeleton,
  children,
}: AccountScreenProps): ReactElement {
  const accountQuery = useAccount(employmentId);
  return (
    <Screen onRefresh={() => accountQuery.refetch()}>
      <QueryState query={accountQuery} skeleton={skeleton}>
        {(account) => (
          <>
            <OfflineNotice syncedAt={account.syncedAt} onRetry={() => accountQuery.refetch()} />
            {children(account)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
