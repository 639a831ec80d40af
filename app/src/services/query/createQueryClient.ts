import { MINUTE_MS } from '@poluchka/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { CrashReporter } from '../../global/AppDependencies';
import { invalidateHistoryOnAccountChange } from '../account/invalidateHistoryOnAccountChange';
import { getErrorDetails, isNetworkError, isPermissionDenied } from '../firebase/errorDetails';

/** Creates the client of one session. `onServerUnreachable` runs on a network error of a query. */
export function createQueryClient(
  crashReporter: CrashReporter,
  onServerUnreachable?: () => void,
): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (getErrorDetails(error).code === 'unexpected' && !isPermissionDenied(error)) {
      crashReporter.reportError(error);
    }
  }

  const client = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (isNetworkError(error)) onServerUnreachable?.();
        if (isPermissionDenied(error)) query.setState({ data: undefined });
        reportUnexpectedError(error);
      },
    }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        // Offline, a query fails and keeps its data. Reconnecting is what retries it.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: 5 * MINUTE_MS,
        // A collected query would also leave the persisted cache.
        gcTime: Infinity,
      },
      // A paused mutation would run on reconnection, when the user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  invalidateHistoryOnAccountChange(client);
  return client;
}
