import type { DeclineReason, Kopecks } from '@poluchka/domain';

export interface PayoutRequest {
  /** Also the idempotency key. */
  withdrawalId: string;
  /** The uid. The processor declines a card token that belongs to another customer. */
  customerId: string;
  cardToken: string;
  amountKopecks: Kopecks;
}

/** Only `declined` releases the reserved amount: after `unknown` the money may have been sent. */
export type PayoutOutcome =
  | { status: 'succeeded'; reference: string }
  | { status: 'declined'; reason: DeclineReason; reference: string | null }
  | { status: 'pending'; reference: string | null }
  | { status: 'unknown'; cause: string };

export type PayoutLookup = PayoutOutcome | { status: 'not_found' };

export interface PayoutProcessor {
  /** Returns the URL of the processor's card form. Rejects when the processor is unavailable. */
  createCardSession(customerId: string): Promise<{ formUrl: string }>;
  createPayout(request: PayoutRequest): Promise<PayoutOutcome>;
  findPayout(withdrawalId: string): Promise<PayoutLookup>;
}
