import type { AuditEvent } from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getAuditEvents } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';

/** Records a change in the transaction that makes it. */
export function writeAuditEvent(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  event: Omit<AuditEvent, 'created_at'>,
): void {
  transaction.create(getAuditEvents(firestore).doc(), { ...event, created_at: clock() });
}
