import { listEmploymentIds, type User } from '@poluchka/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { saveSubmission, submissionStore } from '../withdrawals/submissionStore';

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
    const { submission } = submissionStore.getState();
    if (submission && lostIds.includes(submission.request.employment_id)) void saveSubmission(null);
    client.removeQueries({
      // A key does not have to name its employment, so every unobserved query is removed too.
      predicate: (query) =>
        query.getObserversCount() === 0 || lostIds.some((id) => query.queryHash.includes(id)),
    });
  }, [client, user]);
}
