import { DECLINE_REASONS } from '@poluchka/domain';
import * as z from 'zod';
import type { PayoutOutcome, PayoutProcessor } from './PayoutProcessor';
import { GatewayError, requestJson, type GatewayConfig } from './requestJson';

const referenceSchema = z.string().min(1).max(256);
const optionalReferenceSchema = referenceSchema.nullable().default(null);

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded'), reference: referenceSchema }),
  z.object({ status: z.literal('pending'), reference: optionalReferenceSchema }),
  z.object({
    status: z.literal('declined'),
    reason: z.enum(DECLINE_REASONS).catch('declined'),
    reference: optionalReferenceSchema,
  }),
]);

// `not_found` permits a resend, so it must be explicit: a misrouted request also gets HTTP 404.
const lookupSchema = z.union([outcomeSchema, z.object({ status: z.literal('not_found') })]);

const cardSessionSchema = z.object({ form_url: z.url({ protocol: /^https$/ }) });

function toUnknownOutcome(error: unknown): PayoutOutcome {
  if (!(error instanceof GatewayError)) throw error;
  return { status: 'unknown', cause: error.code };
}

/** Implements the payout contract of docs/gateways.md. */
export function createHttpsPayoutProcessor(getConfig: () => GatewayConfig): PayoutProcessor {
  return {
    async createCardSession(customerId) {
      const session = await requestJson(getConfig(), {
        method: 'POST',
        path: '/card-sessions',
        body: { customer_id: customerId },
        responseSchema: cardSessionSchema,
      });
      return { formUrl: session.form_url };
    },

    async createPayout({ withdrawalId, customerId, cardToken, amountKopecks }) {
      return requestJson(getConfig(), {
        method: 'POST',
        path: '/payouts',
        headers: { 'Idempotency-Key': withdrawalId },
        body: {
          withdrawal_id: withdrawalId,
          customer_id: customerId,
          card_token: cardToken,
          amount_kopecks: amountKopecks,
          currency: 'RUB',
        },
        responseSchema: outcomeSchema,
      }).catch(toUnknownOutcome);
    },

    async findPayout(withdrawalId) {
      return requestJson(getConfig(), {
        method: 'GET',
        path: `/payouts/${encodeURIComponent(withdrawalId)}`,
        responseSchema: lookupSchema,
      }).catch(toUnknownOutcome);
    },
  };
}
