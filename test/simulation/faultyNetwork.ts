import { addDuration, HOUR_MS } from '@poluchka/domain';
import type { PayoutProcessor, PayoutRequest } from '../../functions/src/gateways/PayoutProcessor';

export const PROCESSOR_FAULTS = [
  'unavailable',
  'lost_response',
  'delayed_request',
  'crash_before_send',
  'crash_after_send',
] as const;
export type ProcessorFault = (typeof PROCESSOR_FAULTS)[number] | null;

/** Long enough for a resend to overtake the request. */
const REQUEST_DELAY_MS = 6 * HOUR_MS;
const TIMEOUT = { status: 'unknown', cause: 'timeout' } as const;

export class InjectedCrash extends Error {
  override readonly name = 'InjectedCrash';
}

/** The network between the handlers and the processor, which `getProcessor` returns for an instant. */
export function createFaultyNetwork(
  getProcessor: (now: Date) => PayoutProcessor,
  clock: () => Date,
) {
  const delayedRequests: { request: PayoutRequest; arrivesAt: Date }[] = [];

  return {
    connectProcessor(fault: ProcessorFault): PayoutProcessor {
      const processor = getProcessor(clock());
      return {
        ...processor,
        findPayout: async (id) => (fault === 'unavailable' ? TIMEOUT : processor.findPayout(id)),
        async createPayout(request) {
          if (fault === 'crash_before_send') throw new InjectedCrash();
          if (fault === 'unavailable') return TIMEOUT;
          if (fault === 'delayed_request') {
            delayedRequests.push({ request, arrivesAt: addDuration(clock(), REQUEST_DELAY_MS) });
            return TIMEOUT;
          }
          const outcome = await processor.createPayout(request);
          if (fault === 'crash_after_send') throw new InjectedCrash();
          return fault === 'lost_response' ? TIMEOUT : outcome;
        },
      };
    },

    async deliverDueRequests(): Promise<void> {
      const dueCount = delayedRequests.filter(({ arrivesAt }) => arrivesAt <= clock()).length;
      for (const { request, arrivesAt } of delayedRequests.splice(0, dueCount)) {
        await getProcessor(arrivesAt).createPayout(request);
      }
    },

    hasDelayedRequests: () => delayedRequests.length > 0,
  };
}
