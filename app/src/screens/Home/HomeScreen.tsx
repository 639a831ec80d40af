import type { ReactElement } from 'react';
import { BalanceNotices } from '../../components/AccountNotices/BalanceNotices';
import { QueryState } from '../../components/QueryState/QueryState';
import { Reveal } from '../../components/Reveal/Reveal';
import { Screen } from '../../components/Screen/Screen';
import type { ScreenProps } from '../../global/routes';
import { useAccount } from '../../services/account/useAccount';
import { useConnectivity } from '../../services/network/useConnectivity';
import { useLatestTransactions } from '../../services/transactions/useLatestTransactions';
import { BalanceHero } from './BalanceHero';
import { ForecastCard } from './ForecastCard';
import { HeroSkeleton } from './HeroSkeleton';
import { LatestOperations } from './LatestOperations';
import { Shortcuts } from './Shortcuts';

const LATEST_OPERATION_COUNT = 3;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const accountQuery = useAccount();
  const transactionsQuery = useLatestTransactions(LATEST_OPERATION_COUNT);
  const { isOffline } = useConnectivity();

  function refreshData(): Promise<unknown> {
    return Promise.all([accountQuery.refetch(), transactionsQuery.refetch()]);
  }

  const hero = accountQuery.data ? (
    <BalanceHero account={accountQuery.data} navigation={navigation} onRefresh={refreshData} />
  ) : (
    !isOffline && !accountQuery.isError && <HeroSkeleton />
  );

  return (
    <Screen
      hero={hero}
      onRefresh={accountQuery.data ? refreshData : accountQuery.refetch}
      testID="home-screen"
    >
      <QueryState query={accountQuery}>
        {(account) => (
          <>
            <BalanceNotices account={account} />
            <ForecastCard account={account} />
            <Reveal index={2}>
              <Shortcuts navigation={navigation} />
            </Reveal>
            <LatestOperations
              query={transactionsQuery}
              onShowAll={() => navigation.navigate('Transactions')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
