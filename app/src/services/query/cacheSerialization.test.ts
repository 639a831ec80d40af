import { expect, test } from '@jest/globals';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import {
  deserializeCache,
  MAX_CHARACTER_COUNT,
  MAX_QUERY_COUNT,
  serializeCache,
} from './cacheSerialization';
import { ACCOUNT_KEY, SESSION_KEY } from './queryKeys';

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Later entries of `dataByKey` are more recent. */
function saveAndRestore(dataByKey: Record<string, unknown>) {
  const client = createClient();
  Object.entries(dataByKey).forEach(([key, data], index) =>
    client.setQueryData([key], data, { updatedAt: index + 1 }),
  );
  const text = serializeCache({ buster: '1', timestamp: 1, clientState: dehydrate(client) });
  const restoredClient = createClient();
  hydrate(restoredClient, deserializeCache(text).clientState);
  return restoredClient;
}

test('restores instants as dates and calendar dates as strings, and marks the query stale', () => {
  const data = { created_at: new Date('2026-03-12T09:00:00.123Z'), work_date: '2026-03-11' };
  expect(saveAndRestore({ record: data }).getQueryState(['record'])).toMatchObject({
    data,
    isInvalidated: true,
  });
});

test('keeps the user, the account and the most recent queries when there are too many', () => {
  const months = Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [`month${index}`, index]),
  );
  const client = saveAndRestore({ [SESSION_KEY]: 'user', [ACCOUNT_KEY]: 'account', ...months });
  expect(client.getQueryCache().getAll()).toHaveLength(MAX_QUERY_COUNT);
  expect(
    [SESSION_KEY, ACCOUNT_KEY, 'month99', 'month0'].map((key) => client.getQueryData([key])),
  ).toEqual(['user', 'account', 99, undefined]);
});

test('skips a query that exceeds the size limit and keeps smaller ones', () => {
  const client = saveAndRestore({ small: 'x', large: 'x'.repeat(MAX_CHARACTER_COUNT) });
  expect(client.getQueryData(['large'])).toBeUndefined();
  expect(client.getQueryData(['small'])).toBe('x');
});
