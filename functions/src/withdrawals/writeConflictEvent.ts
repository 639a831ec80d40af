import type { Withdrawal, WithId } from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../employers/writeAuditEvent';
import type { PayoutLookup } from '../gateways/PayoutProcessor';
import type { ServerContext } from '../platform/serverContext';

/** Records that `outcome` contradicts the final status of `withdrawal`. No balance changes. */
export function writeConflictEvent(
  context: ServerContext,
  transaction: Transaction,
  withdrawal: WithId<Withdrawal>,
  outcome: PayoutLookup,
): void {
  writeAuditEvent(context, transaction, {
    action: 'payout_conflict',
    actor: 'payout_processor',
    subject_id: withdrawal.id,
    details: { status: withdrawal.status, processor_outcome: outcome },
  });
}
