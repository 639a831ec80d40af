import type { FailureReason } from '@poluchka/domain';
import { write as writeCloudLog, type LogSeverity } from 'firebase-functions/logger';
import type { PayoutLookup } from '../gateways/PayoutProcessor';
import type { PayoutContext } from './payoutContext';

/** Each ERROR event needs an operator and has an entry in docs/runbook.md. */
export const SEVERITY_BY_EVENT = {
  withdrawal_accepted: 'INFO',
  withdrawal_refused: 'INFO',
  payout_succeeded: 'INFO',
  payout_declined: 'INFO',
  payout_resent: 'WARNING',
  payout_unresolved: 'WARNING',
  payout_overdue: 'ERROR',
  payout_conflict: 'ERROR',
  payout_account_empty: 'ERROR',
  request_expired: 'ERROR',
  withdrawal_error: 'ERROR',
  card_session_failed: 'ERROR',
} as const satisfies Record<string, LogSeverity>;

/** The only fields that are logged: no uid, name, phone, card or amount. */
interface PayoutLogFields {
  withdrawal_id?: string;
  attempt_count?: number;
  processor_status?: PayoutLookup['status'];
  reason?: FailureReason;
  cause?: string;
}

export function logPayoutEvent(
  { writeLog = writeCloudLog }: PayoutContext,
  event: keyof typeof SEVERITY_BY_EVENT,
  fields: PayoutLogFields,
): void {
  writeLog({ severity: SEVERITY_BY_EVENT[event], message: event, event, ...fields });
}
