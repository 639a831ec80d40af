import { getEmployers, getInterestRequests } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';

interface InterestSummary {
  inn: string;
  /** Null when no employer has this INN. */
  name: string | null;
  request_count: number;
  last_requested_at: Date;
}

/** Lists the INNs that are not connected, most requested first. */
export async function listInterestRequests({
  firestore,
}: ServerContext): Promise<InterestSummary[]> {
  const [employers, requests] = await Promise.all([
    getEmployers(firestore).get(),
    getInterestRequests(firestore).get(),
  ]);
  const employersByInn = new Map(
    employers.docs.map((doc) => doc.data()).map((employer) => [employer.inn, employer]),
  );
  const summariesByInn = new Map<string, InterestSummary>();
  for (const doc of requests.docs) {
    const { employer_inn: inn, created_at } = doc.data();
    const employer = employersByInn.get(inn);
    if (employer?.connected) continue;
    const { request_count = 0, last_requested_at = created_at } = summariesByInn.get(inn) ?? {};
    summariesByInn.set(inn, {
      inn,
      name: employer?.name ?? null,
      request_count: request_count + 1,
      last_requested_at: created_at > last_requested_at ? created_at : last_requested_at,
    });
  }
  return [...summariesByInn.values()].sort(
    (a, b) => b.request_count - a.request_count || a.inn.localeCompare(b.inn),
  );
}
