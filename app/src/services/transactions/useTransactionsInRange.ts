import { listTransactions, type CalendarDate, type Transaction } from '@poluchka/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { HISTORY_KEY } from '../query/queryKeys';
import { fetchRecordsInRange } from './recordQueries';
import { useHistoryScope } from './useHistoryScope';

/** Returns the transactions from `start` through `end`, newest first. */
export function useTransactionsInRange(
  employmentId: string,
  start: CalendarDate,
  end: CalendarDate,
): UseQueryResult<Transaction[]> {
  const scope = useHistoryScope(employmentId);
  return useQuery({
    queryKey: [HISTORY_KEY, 'range', employmentId, start, end],
    queryFn: scope
      ? async () =>
          listTransactions(await fetchRecordsInRange(scope, { start, end }), scope.timeZone)
      : skipToken,
  });
}
