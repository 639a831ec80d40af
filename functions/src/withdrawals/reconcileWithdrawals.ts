import { addDuration, MINUTE_MS } from '@poluchka/domain';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { getWithdrawals } from '../platform/collections';
import { REQUEST_TTL_MS } from './acceptWithdrawal';
import type { PayoutContext } from './payoutContext';
import { getPayoutJobs } from './payoutJobs';
import { logPayoutEvent } from './payoutLog';
import { processWithdrawal } from './processWithdrawal';
import { reconcilePayout } from './reconcilePayout';

const CONCURRENCY = 20;
/** The interval of the schedule. The next run takes the withdrawals that this one has not started. */
const RUN_BUDGET_MS = MINUTE_MS;

/** The query has no limit and reads only ids, so documents that always throw cannot starve others. */
async function handleEachWithdrawal(
  context: PayoutContext,
  query: Query<unknown>,
  handleWithdrawal: (context: PayoutContext, withdrawalId: string) => Promise<void>,
): Promise<void> {
  const deadline = addDuration(context.clock(), RUN_BUDGET_MS);
  const { docs } = await query.select().get();
  await pMap(
    docs,
    async ({ id }) => {
      if (context.clock() >= deadline) return;
      try {
        await handleWithdrawal(context, id);
      } catch (error) {
        logPayoutEvent(context, 'withdrawal_error', { withdrawal_id: id, cause: String(error) });
      }
    },
    { concurrency: CONCURRENCY },
  );
}

/** Continues every due payout, longest overdue first, and fails expired requests. Runs can overlap. */
export async function reconcileWithdrawals(context: PayoutContext): Promise<void> {
  const { firestore, clock } = context;
  const now = clock();
  const dueJobs = getPayoutJobs(firestore).where('next_attempt_at', '<=', now);
  const expiredRequests = getWithdrawals(firestore)
    .where('status', '==', 'requested')
    .where('created_at', '<=', addDuration(now, -REQUEST_TTL_MS));
  await Promise.all([
    handleEachWithdrawal(context, dueJobs, reconcilePayout),
    handleEachWithdrawal(context, expiredRequests, processWithdrawal),
  ]);
}
