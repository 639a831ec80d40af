import { getWithdrawalId, toKopecks } from '@poluchka/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getWithdrawals } from '../../functions/src/platform/collections';
import type { PayoutContext } from '../../functions/src/withdrawals/payoutContext';
import { processWithdrawal } from '../../functions/src/withdrawals/processWithdrawal';
import { reconcileWithdrawals } from '../../functions/src/withdrawals/reconcileWithdrawals';
import { resolveWithdrawal } from '../../functions/src/withdrawals/resolveWithdrawal';
import { retryOnContention } from '../fakes/eventDelivery';
import {
  createFakePayoutProcessor,
  listFakePayouts,
  resolveFakePayout,
} from '../fakes/fakePayoutProcessor';
import type { LinkedEmployee } from '../support/accountBuilders';
import type { TestBackend } from '../support/testBackend';
import { createFaultyNetwork, InjectedCrash, type ProcessorFault } from './faultyNetwork';
import type { WithdrawalRequests } from './ledgerSystem';

/** Removes a safeguard from the dependencies of the withdrawal handlers. */
export interface Mutation {
  idempotencyKeyTtlMs?: number;
  mutateFirestore?: (firestore: Firestore) => Firestore;
}

/** Runs the withdrawal handlers against the fake processor, behind a network with faults. */
export function createPayoutDriver(
  backend: TestBackend,
  { idempotencyKeyTtlMs, mutateFirestore }: Mutation,
) {
  const { firestore, clock } = backend;
  const network = createFaultyNetwork(
    (now) =>
      createFakePayoutProcessor({
        firestore,
        clock: () => now,
        cardFormUrl: '',
        timeoutMs: 0,
        idempotencyKeyTtlMs,
      }),
    clock,
  );
  const storedRequests = new Set<WithdrawalRequests>();

  function createContext(fault: ProcessorFault): PayoutContext {
    return {
      firestore: mutateFirestore?.(firestore) ?? firestore,
      clock,
      payoutProcessor: network.connectProcessor(fault),
      // The reconciler logs an exception and continues, which would hide a defect here.
      writeLog({ event, cause }) {
        const isExpected = event !== 'withdrawal_error' || /InjectedCrash|ABORTED/.test(cause);
        if (!isExpected || event === 'payout_conflict')
          throw new Error(`event=${event} cause=${cause}`);
      },
    };
  }

  async function deliverEvent(withdrawalId: string, fault: ProcessorFault) {
    try {
      await retryOnContention(() => processWithdrawal(createContext(fault), withdrawalId));
    } catch (error) {
      if (!(error instanceof InjectedCrash)) throw error;
    }
  }

  async function findWithdrawalInFlight(employee: LinkedEmployee) {
    const reservation = (await backend.getAccountSummary(employee)).employment.withdrawal_in_flight;
    if (!reservation) return null;
    const [payout] = await listFakePayouts(firestore, reservation.withdrawal_id);
    return { withdrawalId: reservation.withdrawal_id, payoutStatus: payout?.status };
  }

  return {
    deliverDueRequests: network.deliverDueRequests,

    /** Stores the requests once, so that a replay only delivers their events again. */
    async storeRequests(
      { employmentId, userId, employer }: LinkedEmployee,
      requests: WithdrawalRequests,
    ) {
      if (storedRequests.has(requests)) return;
      storedRequests.add(requests);
      const cardId = await backend.addCard(userId, { behavior: requests.behavior });
      // The card hold is outside the model, so the card predates every sign-in.
      await firestore.doc(`payoutCards/${cardId}`).update({ created_at: new Date(0) });
      for (const sequence of requests.sequences) {
        await getWithdrawals(firestore)
          .doc(getWithdrawalId(employmentId, sequence))
          .create({
            user_id: userId,
            employment_id: employmentId,
            card_id: cardId,
            amount_kopecks: requests.amountKopecks,
            fee_kopecks: toKopecks(employer.feeKopecks),
            request_id: String(sequence),
            status: 'requested',
            created_at: clock(),
          });
      }
    },

    async deliverEvents(
      { employmentId }: LinkedEmployee,
      { sequences, deliveryCount, fault }: WithdrawalRequests,
    ) {
      const withdrawalIds = sequences.flatMap((sequence) =>
        Array<string>(deliveryCount).fill(getWithdrawalId(employmentId, sequence)),
      );
      await Promise.all(withdrawalIds.map((id) => deliverEvent(id, fault)));
    },

    async runReconcilers(runCount: number, fault: ProcessorFault) {
      await Promise.all(
        Array.from({ length: runCount }, () => reconcileWithdrawals(createContext(fault))),
      );
    },

    async resolvePendingPayout(employee: LinkedEmployee, status: 'succeeded' | 'declined') {
      const inFlight = await findWithdrawalInFlight(employee);
      if (inFlight?.payoutStatus !== 'pending') return;
      await resolveFakePayout(firestore, inFlight.withdrawalId, { status });
    },

    /** Follows the runbook: the decision agrees with the final records of the processor. */
    async resolveAsOperator(employee: LinkedEmployee) {
      const inFlight = await findWithdrawalInFlight(employee);
      if (!inFlight || inFlight.payoutStatus === 'pending' || network.hasDelayedRequests()) return;
      await resolveWithdrawal(backend, {
        withdrawalId: inFlight.withdrawalId,
        status: inFlight.payoutStatus === 'succeeded' ? 'paid' : 'failed',
        reason: 'Statement of the processor',
        actor: 'operator',
      });
    },
  };
}
