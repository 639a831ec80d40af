import {
  isWithdrawalInFlight,
  MINUTE_MS,
  type Withdrawal,
  type WithdrawalStatus,
} from '@poluchka/domain';
import { getWithdrawals } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';

type WithdrawalListRow = Pick<
  Withdrawal,
  'status' | 'amount_kopecks' | 'fee_kopecks' | 'failure_reason' | 'processor_reference'
> & { id: string; created_at: string; age_minutes: number };

/** Lists withdrawals in flight oldest first, and ended ones newest first. */
export async function listWithdrawals(
  { firestore, clock }: ServerContext,
  { status, limit }: { status: WithdrawalStatus; limit: number },
): Promise<WithdrawalListRow[]> {
  const { docs } = await getWithdrawals(firestore)
    .where('status', '==', status)
    .orderBy('created_at', isWithdrawalInFlight({ status }) ? 'asc' : 'desc')
    .limit(limit)
    .get();
  return docs.map((snapshot) => {
    const withdrawal = snapshot.data();
    const ageMs = clock().getTime() - withdrawal.created_at.getTime();
    return {
      id: snapshot.id,
      status,
      amount_kopecks: withdrawal.amount_kopecks,
      fee_kopecks: withdrawal.fee_kopecks,
      created_at: withdrawal.created_at.toISOString(),
      age_minutes: Math.max(0, Math.floor(ageMs / MINUTE_MS)),
      processor_reference: withdrawal.processor_reference ?? null,
      failure_reason: withdrawal.failure_reason ?? null,
    };
  });
}
