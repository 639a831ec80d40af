import {
  listTransactions,
  MINUTE_MS,
  parseTransactionId,
  type SourceRecord,
  type TimeZone,
  type Transaction,
} from '@poluchka/domain';
import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { subscribeToDocument } from '../firebase/subscriptions';
import { useFirestore } from '../firebase/useFirestore';
import { useLiveQuery } from '../query/useLiveQuery';
import { createSourceRecord, SOURCE_DEFINITIONS } from './recordQueries';

const RECORD_KEY = 'sourceRecord';

function getRecordKey(transactionId: string): QueryKey {
  const { source, sourceId } = parseTransactionId(transactionId);
  return [RECORD_KEY, source, sourceId];
}

/** Lets `useTransaction` return a listed transaction at once, and offline. */
export function cacheTransaction(queryClient: QueryClient, transaction: Transaction): void {
  // These copies would displace the lists from the persisted cache, which has a size limit.
  queryClient.setQueryDefaults([RECORD_KEY], { gcTime: MINUTE_MS, meta: { persist: false } });
  queryClient.setQueryData(getRecordKey(transaction.id), transaction.record);
}

/**
 * Returns a live transaction, or null when its record does not exist. A fee ceases to exist when
 * its withdrawal fails, and the failed withdrawal is then returned.
 */
export function useTransaction(
  transactionId: string,
  timeZone: TimeZone,
): UseQueryResult<Transaction | null> {
  const { source, sourceId } = parseTransactionId(transactionId);
  const reference = doc(SOURCE_DEFINITIONS[source].getCollection(useFirestore()), sourceId);

  function selectTransaction(data: SourceRecord['data'] | null): Transaction | null {
    const records = data ? [createSourceRecord(source, sourceId, data)] : [];
    const transactions = listTransactions(records, timeZone);
    return transactions.find(({ id }) => id === transactionId) ?? transactions[0] ?? null;
  }

  return useLiveQuery<SourceRecord['data'] | null, Transaction | null>(
    getRecordKey(transactionId),
    (observer) => subscribeToDocument(reference, observer),
    selectTransaction,
  );
}
