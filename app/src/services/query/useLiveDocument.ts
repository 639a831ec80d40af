import type { WithId } from '@poluchka/domain';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import type { DocumentReference, Query } from 'firebase/firestore';
import { subscribeToDocument, subscribeToDocuments } from '../firebase/subscriptions';
import { useLiveQuery } from './useLiveQuery';

/** The data is null while the document does not exist. A null `reference` disables the query. */
export function useLiveDocument<Data>(
  queryKey: QueryKey,
  reference: DocumentReference<Data> | null,
): UseQueryResult<WithId<Data> | null> {
  return useLiveQuery<WithId<Data> | null>(
    queryKey,
    reference && ((observer) => subscribeToDocument(reference, observer)),
  );
}

/** A null `query` disables the query. */
export function useLiveDocuments<Data>(
  queryKey: QueryKey,
  query: Query<Data> | null,
): UseQueryResult<WithId<Data>[]> {
  return useLiveQuery<WithId<Data>[]>(
    queryKey,
    query && ((observer) => subscribeToDocuments(query, observer)),
  );
}
