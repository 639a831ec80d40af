import { hashKey, type QueryClient } from '@tanstack/react-query';
import { ACCOUNT_KEY, HISTORY_KEY } from '../query/queryKeys';
import type { AccountDocuments } from './subscribeToAccount';

const HISTORY_FILTER = { queryKey: [HISTORY_KEY] };

/** Every new or changed record changes its employment in the same transaction. */
export function invalidateHistoryOnAccountChange(client: QueryClient): void {
  const contentHashes = new Map<string, string>();

  async function invalidateHistory(): Promise<void> {
    // Invalidation alone keeps a first fetch that started before the change.
    await client.cancelQueries(HISTORY_FILTER);
    await client.invalidateQueries(HISTORY_FILTER);
  }

  client.getQueryCache().subscribe(({ type, query }) => {
    if ((type !== 'added' && type !== 'updated') || query.queryKey[0] !== ACCOUNT_KEY) return;
    const documents = client.getQueryData<AccountDocuments>(query.queryKey);
    if (!documents) return;
    const previousHash = contentHashes.get(query.queryHash);
    const contentHash = hashKey([documents.employment, documents.nextWithdrawal]);
    contentHashes.set(query.queryHash, contentHash);
    if (previousHash !== undefined && previousHash !== contentHash) void invalidateHistory();
  });
}
