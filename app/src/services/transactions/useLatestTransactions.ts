import {
  createSourceCursors,
  listTransactions,
  TRANSACTION_SOURCES,
  type Transaction,
} from '@poluchka/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { HISTORY_KEY } from '../query/queryKeys';
import { fetchRecordPage, type HistoryScope } from './recordQueries';
import { useHistoryScope } from './useHistoryScope';

async function fetchLatestTransactions(scope: HistoryScope, count: number): Promise<Transaction[]> {
  const { records } = await fetchRecordPage(scope, createSourceCursors(TRANSACTION_SOURCES), count);
  return listTransactions(records, scope.timeZone).slice(0, count);
}

/** Returns the newest `count` transactions of the current employment, in at most 3 × `count` reads. */
export function useLatestTransactions(count: number): UseQueryResult<Transaction[]> {
  const scope = useHistoryScope();
  return useQuery({
    queryKey: [HISTORY_KEY, 'latest', scope?.employmentId, count],
    queryFn: scope ? () => fetchLatestTransactions(scope, count) : skipToken,
  });
}
