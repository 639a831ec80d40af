import {
  createSourceCursors,
  getRecordDate,
  listFilterSources,
  listTransactions,
  replaceFirstPage,
  type CalendarDate,
  type RecordPage,
  type TimeZone,
  type Transaction,
  type TransactionFilter,
} from '@poluchka/domain';
import {
  useMutation,
  useQuery,
  type MutationStatus,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useFirestore } from '../firebase/useFirestore';
import { HISTORY_KEY } from '../query/queryKeys';
import { fetchRecordPage, type RecordPosition } from './recordQueries';

// Documents per source. With three sources, no page costs more than 75 reads.
const FIRST_BATCH_SIZE = 15;
const NEXT_BATCH_SIZE = 24;
/** A page with fewer rows than this is sparse: its filter discarded most of the records. */
const MIN_DENSE_ROW_COUNT = 10;

type Page = RecordPage<RecordPosition>;

export interface TransactionPages {
  firstPageQuery: UseQueryResult<Page>;
  transactions: Transaction[];
  /** The date of the oldest record read, or null when the whole history has been read. */
  oldestReadDate: CalendarDate | null;
  /** Loading automatically after a sparse page could scan the whole history. */
  isLastPageSparse: boolean;
  nextPageStatus: MutationStatus;
  loadNextPage(): void;
  /** Reads the first page again and, if that succeeds, discards the later pages. */
  reloadPages(): Promise<void>;
}

/**
 * Only the first page is a query. An infinite query would read every loaded page again on each
 * invalidation. Later pages are component state, so the caller must be keyed by its arguments.
 */
export function useTransactionPages(
  employmentId: string,
  timeZone: TimeZone,
  filter: TransactionFilter,
): TransactionPages {
  const scope = { firestore: useFirestore(), employmentId, timeZone };
  const [loadedPages, setLoadedPages] = useState<Page | null>(null);

  const firstPageQuery = useQuery({
    queryKey: [HISTORY_KEY, 'firstPage', employmentId, filter],
    queryFn: () =>
      fetchRecordPage(scope, createSourceCursors(listFilterSources(filter)), FIRST_BATCH_SIZE),
  });
  const nextPageMutation = useMutation({
    gcTime: 0,
    mutationFn: (current: Page) => fetchRecordPage(scope, current.cursors, NEXT_BATCH_SIZE),
    onSuccess: ({ records, cursors }, current) =>
      setLoadedPages({ records: [...current.records, ...records], cursors }),
  });

  const firstPage = firstPageQuery.data;
  const pages = useMemo((): Page => {
    if (!firstPage) return { records: [], cursors: [] };
    return loadedPages ? replaceFirstPage(loadedPages, firstPage) : firstPage;
  }, [firstPage, loadedPages]);
  const transactions = useMemo(
    () => listTransactions(pages.records, timeZone, filter),
    [pages, timeZone, filter],
  );
  const boundaryRecord = pages.cursors.length > 0 ? pages.records.at(-1) : undefined;
  const lastRows = listTransactions(pages.records.slice(-NEXT_BATCH_SIZE), timeZone, filter);

  return {
    firstPageQuery,
    transactions,
    oldestReadDate: boundaryRecord ? getRecordDate(boundaryRecord, timeZone) : null,
    isLastPageSparse: lastRows.length < MIN_DENSE_ROW_COUNT,
    nextPageStatus: nextPageMutation.status,
    loadNextPage() {
      if (boundaryRecord && !nextPageMutation.isPending) nextPageMutation.mutate(pages);
    },
    async reloadPages() {
      const { isSuccess } = await firstPageQuery.refetch();
      if (isSuccess) setLoadedPages(null);
    },
  };
}
