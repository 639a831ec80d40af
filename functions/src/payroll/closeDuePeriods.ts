import type { EmploymentStatus } from '@poluchka/domain';
import pMap from 'p-map';
import { getEmployers, getEmployments } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { closeEmployments } from './closeEmployments';
import { getDueUpdate, loadPayrollContext } from './payrollContext';

const EMPLOYER_CONCURRENCY = 4;
const EMPLOYED_STATUSES: EmploymentStatus[] = ['pending_match', 'active', 'suspended'];

/** Closes the due periods of one employer, and returns the number of changed employments. */
export async function closeEmployerDuePeriods(
  serverContext: ServerContext,
  employerId: string,
): Promise<number> {
  const context = await loadPayrollContext(serverContext, employerId);
  const employments = getEmployments(context.firestore).where('employer_id', '==', employerId);
  // An ended employment keeps an old `period_start`, so one range query would read it on every run.
  const [due, rehired] = await Promise.all([
    employments
      .where('has_final_closure', '==', false)
      .where('period_start', '<', context.firstUnpaidDate)
      .select()
      .get(),
    employments
      .where('has_final_closure', '==', true)
      .where('status', 'in', EMPLOYED_STATUSES)
      .select()
      .get(),
  ]);
  const updates = await closeEmployments(
    context,
    [...due.docs, ...rehired.docs].map(({ id }) => id),
    (employment) => getDueUpdate(context, employment),
  );
  return updates.length;
}

/**
 * Closes every period whose pay date has started in the time zone of its employer, and returns the
 * number of changed employments. A failure for one employer does not stop the others.
 */
export async function closeDuePeriods(context: ServerContext): Promise<number> {
  const employers = await getEmployers(context.firestore).select().get();
  const counts = await pMap(employers.docs, ({ id }) => closeEmployerDuePeriods(context, id), {
    concurrency: EMPLOYER_CONCURRENCY,
    stopOnError: false,
  });
  return counts.reduce((total, count) => total + count, 0);
}
