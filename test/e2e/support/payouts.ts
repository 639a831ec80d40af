import { getWithdrawalId, HOUR_MS, addDuration, type DeclineReason } from '@poluchka/domain';
import { expect } from '@playwright/test';
import { getWithdrawals } from '../../../functions/src/platform/collections';
import { reconcilePayout } from '../../../functions/src/withdrawals/reconcilePayout';
import { listFakePayouts, resolveFakePayout } from '../../fakes/fakePayoutProcessor';
import type { TestEmployee } from '../../support/payrollBuilders';
import type { TestBackend } from '../../support/testBackend';

export function getFirstWithdrawalId(employee: TestEmployee): string {
  return getWithdrawalId(employee.employmentId, 1);
}

export async function listWithdrawals({ firestore }: TestBackend, employee: TestEmployee) {
  const { docs } = await getWithdrawals(firestore)
    .where('employment_id', '==', employee.employmentId)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

export async function expectSinglePayout(
  backend: TestBackend,
  employee: TestEmployee,
  amountKopecks: number,
) {
  await expect
    .poll(() => listWithdrawals(backend, employee))
    .toMatchObject([{ status: 'paid', amount_kopecks: amountKopecks }]);
  expect(await listFakePayouts(backend.firestore, getFirstWithdrawalId(employee))).toHaveLength(1);
}

/** Ends the payout to a `pending` card: as declined with `reason`, or else as paid. */
export async function finishPendingPayout(
  backend: TestBackend,
  withdrawalId: string,
  reason?: DeclineReason,
) {
  await expect.poll(() => listFakePayouts(backend.firestore, withdrawalId)).toHaveLength(1);
  await resolveFakePayout(
    backend.firestore,
    withdrawalId,
    reason ? { status: 'declined', reason } : { status: 'succeeded' },
  );
  // The later time is past the lease and the backoff.
  await reconcilePayout(
    { ...backend, clock: () => addDuration(new Date(), HOUR_MS) },
    withdrawalId,
  );
}
