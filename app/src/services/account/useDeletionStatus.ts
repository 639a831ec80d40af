import { sumKopecks, type Kopecks } from '@poluchka/domain';
import { useConnectivity } from '../network/useConnectivity';
import { useAllAccounts } from './useAccount';

export type DeletionStatus =
  | { kind: 'loading' | 'offline' | 'withdrawalInFlight' }
  | { kind: 'error'; refetchAccounts: () => void }
  | { kind: 'allowed'; debtKopecks: Kopecks };

/** Deletion is allowed only once the debt to the current and all previous employers is known. */
export function useDeletionStatus(): DeletionStatus {
  const { isOffline } = useConnectivity();
  const queries = useAllAccounts();
  const employments = queries.flatMap(({ data }) => data?.employment ?? []);

  if (isOffline) return { kind: 'offline' };
  if (queries.some((query) => query.isError)) {
    return {
      kind: 'error',
      refetchAccounts: () => queries.forEach((query) => void query.refetch()),
    };
  }
  if (employments.length < queries.length) return { kind: 'loading' };
  if (employments.some((employment) => employment.withdrawal_in_flight))
    return { kind: 'withdrawalInFlight' };
  return {
    kind: 'allowed',
    debtKopecks: sumKopecks(employments.map((employment) => employment.debt_kopecks)),
  };
}
