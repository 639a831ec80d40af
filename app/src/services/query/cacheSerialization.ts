import type { PersistedClient } from '@tanstack/react-query-persist-client';
import superjson from 'superjson';
import { ACCOUNT_KEY, SESSION_KEY } from './queryKeys';

type PersistedQuery = PersistedClient['clientState']['queries'][number];
type StoredCache = Omit<PersistedClient, 'clientState'> & { queries: string[] };

export const MAX_QUERY_COUNT = 30;
/** AsyncStorage on Android cannot read back a value over 2 MB. */
export const MAX_CHARACTER_COUNT = 400_000;

function isEssential({ queryKey }: PersistedQuery): boolean {
  return queryKey[0] === SESSION_KEY || queryKey[0] === ACCOUNT_KEY;
}

function compareByPriority(left: PersistedQuery, right: PersistedQuery): number {
  return (
    Number(isEssential(right)) - Number(isEssential(left)) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

function serializeQuery(query: PersistedQuery): string {
  const state: PersistedQuery['state'] = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    // A restored query is fetched again, whatever the clock of the phone says about its age.
    isInvalidated: true,
  };
  return superjson.stringify({ ...query, state });
}

/** Keeps the user, the accounts and then the most recent queries that fit within the limits. */
export function serializeCache({ clientState, ...header }: PersistedClient): string {
  const candidates = [...clientState.queries].sort(compareByPriority).slice(0, MAX_QUERY_COUNT);
  const queries: string[] = [];
  let characterCount = 0;
  for (const text of candidates.map(serializeQuery)) {
    if (characterCount + text.length > MAX_CHARACTER_COUNT) continue;
    characterCount += text.length;
    queries.push(text);
  }
  return JSON.stringify({ ...header, queries } satisfies StoredCache);
}

export function deserializeCache(text: string): PersistedClient {
  const { queries, ...header } = JSON.parse(text) as StoredCache;
  return {
    ...header,
    clientState: {
      mutations: [],
      queries: queries.map((query) => superjson.parse<PersistedQuery>(query)),
    },
  };
}
