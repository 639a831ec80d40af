import { listEmploymentIds, type User } from '@poluchka/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** Removes the cached data of an employment when it is unlinked from `user`. */
export function useLostEmploymentCleanup(user: User | null): void {
  const client = useQueryClient();
  const knownIds = useRef<string[]>([]);

  useEffect(() => {
    if (!user) return;
    const ids = listEmploymentIds(user);
    const lostIds = knownIds.current.filter((id) => !ids.includes(id));
    knownIds.current = ids;
    if (lostIds.length === 0) return;
    client.removeQueries({
      // A key does not have to name its employment, so every unobserved query is removed too.
      predicate: (query) =>
        query.getObserversCount() === 0 || lostIds.some((id) => query.queryHash.includes(id)),
    });
  }, [client, user]);
}
