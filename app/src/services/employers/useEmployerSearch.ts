import type { Employer, WithId } from '@poluchka/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { limit, query, where, type Firestore, type QueryConstraint } from 'firebase/firestore';
import { getEmployers } from '../firebase/collections';
import { readDocuments } from '../firebase/serverReads';
import { useFirestore } from '../firebase/useFirestore';
import type { EmployerSearchQuery } from './parseEmployerQuery';

/** The largest limit that the security rules allow. */
const PAGE_SIZE = 20;
const MAX_QUERIED_WORD_COUNT = 3;
const DEBOUNCE_MS = 300;

export interface EmployerSearchResult {
  employers: WithId<Employer>[];
  /** True when further employers can match, so that an empty list proves nothing. */
  isTruncated: boolean;
}

function readEmployers(firestore: Firestore, filter: QueryConstraint): Promise<WithId<Employer>[]> {
  return readDocuments(query(getEmployers(firestore), filter, limit(PAGE_SIZE)));
}

// A query has at most one `array-contains` filter, so each word is a separate query. Any page that
// is not full contains every match.
async function searchByName(firestore: Firestore, words: string[]): Promise<EmployerSearchResult> {
  const pages = await Promise.all(
    [...new Set(words)]
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_QUERIED_WORD_COUNT)
      .map((word) => readEmployers(firestore, where('name_tokens', 'array-contains', word))),
  );
  const employersById = new Map(pages.flat().map((employer) => [employer.id, employer]));
  const employers = [...employersById.values()]
    .filter((employer) => words.every((word) => employer.name_tokens.includes(word)))
    .sort(
      (first, second) =>
        Number(second.connected) - Number(first.connected) || first.name.localeCompare(second.name),
    );
  return { employers, isTruncated: pages.every((page) => page.length === PAGE_SIZE) };
}

export function useEmployerSearch(
  searchQuery: EmployerSearchQuery,
): UseQueryResult<EmployerSearchResult> {
  const firestore = useFirestore();
  return useQuery({
    queryKey: ['employerSearch', searchQuery],
    queryFn: async ({ signal }) => {
      if (searchQuery.kind === 'inn') {
        const employers = await readEmployers(firestore, where('inn', '==', searchQuery.inn));
        return { employers, isTruncated: false };
      }
      // The next keystroke changes the query key, which aborts `signal`.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      if (signal.aborted) throw new Error('The employer search was superseded');
      return searchByName(firestore, searchQuery.words);
    },
    staleTime: 0,
    meta: { persist: false },
  });
}
