import {
  skipToken,
  useQuery,
  type Query,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { applyTimeout } from '../firebase/requestTimeout';
import type { ServerObserver, Unsubscribe } from '../firebase/subscriptions';

type Subscribe<Value> = (observer: ServerObserver<Value>) => Unsubscribe;

/** The open subscription of each query. All observers of a query share it. */
const subscriptions = new WeakMap<Pick<Query, 'queryHash'>, Unsubscribe>();

/** Resolves with the first value, and writes later ones to the cache while the query is observed. */
function openSubscription<Value>(
  { client, queryKey }: QueryFunctionContext,
  subscribe: Subscribe<Value>,
): Promise<Value> {
  const cache = client.getQueryCache();
  const query = cache.build(client, { queryKey });
  subscriptions.get(query)?.();

  return new Promise((resolve, reject) => {
    const unsubscribeFromServer = subscribe({
      onValue(value) {
        resolve(value);
        client.setQueryData(queryKey, value);
      },
      // The cached value stays, with its sync time.
      onDisconnect: () => undefined,
      onError(error) {
        closeSubscription();
        if (query.state.fetchStatus === 'fetching') reject(error);
        // Only a fetch can put a query into the error state.
        else void client.refetchQueries({ queryKey, exact: true });
      },
    });
    const unsubscribeFromCache = cache.subscribe((event) => {
      if (event.query !== query) return;
      if (event.type !== 'removed' && query.getObserversCount() > 0) return;
      closeSubscription();
      void query.cancel({ revert: true });
    });
    function closeSubscription(): void {
      subscriptions.delete(query);
      unsubscribeFromServer();
      unsubscribeFromCache();
    }
    subscriptions.set(query, closeSubscription);
  });
}

function getRefetchPolicy(query: Pick<Query, 'queryHash'>): 'always' | false {
  return subscriptions.has(query) ? false : 'always';
}

/**
 * A query that a server subscription keeps current. `refetch` subscribes again, which takes a round
 * trip. A null `subscribe` disables the query. `queryKey` must identify what `subscribe` listens to.
 */
export function createLiveQueryOptions<Value, Selected = Value>(
  queryKey: QueryKey,
  subscribe: Subscribe<Value> | null,
  select?: (value: Value) => Selected,
): UseQueryOptions<Value, Error, Selected> {
  return {
    queryKey,
    select,
    queryFn: subscribe
      ? (context) => applyTimeout(openSubscription(context, subscribe))
      : skipToken,
    staleTime: (query) => (subscriptions.has(query) ? Infinity : 0),
    refetchOnMount: getRefetchPolicy,
    refetchOnReconnect: getRefetchPolicy,
    refetchOnWindowFocus: getRefetchPolicy,
  };
}

export function useLiveQuery<Value, Selected = Value>(
  ...parameters: Parameters<typeof createLiveQueryOptions<Value, Selected>>
): UseQueryResult<Selected> {
  return useQuery(createLiveQueryOptions(...parameters));
}
