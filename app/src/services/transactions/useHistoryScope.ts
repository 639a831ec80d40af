import { useMemo } from 'react';
import { useAccount } from '../account/useAccount';
import { useFirestore } from '../firebase/useFirestore';
import type { HistoryScope } from './recordQueries';

/** Returns null until the account of `employmentId`, by default the current one, has loaded. */
export function useHistoryScope(employmentId?: string): HistoryScope | null {
  const firestore = useFirestore();
  const { data: account } = useAccount(employmentId);
  const id = account?.employmentId;
  const timeZone = account?.employer.time_zone;
  return useMemo(
    () => (id && timeZone ? { firestore, employmentId: id, timeZone } : null),
    [firestore, id, timeZone],
  );
}
