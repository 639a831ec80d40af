import type { WithId } from '@poluchka/domain';
import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { getDataWithId, getOptionalData } from './collections';
import { applyTimeout } from './requestTimeout';

// Offline, `getDocs` resolves with zero rows from the memory cache. These functions reject instead.

export async function readDocument<Data>(
  reference: DocumentReference<Data>,
): Promise<WithId<Data> | null> {
  return getOptionalData(await applyTimeout(getDocFromServer(reference)));
}

export async function readDocuments<Data>(query: Query<Data>): Promise<WithId<Data>[]> {
  const snapshot = await applyTimeout(getDocsFromServer(query));
  return snapshot.docs.map(getDataWithId);
}
