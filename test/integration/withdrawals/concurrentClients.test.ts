import { getWithdrawalId } from '@poluchka/domain';
import { doc, runTransaction } from 'firebase/firestore';
import { expect, it } from 'vitest';
import { auditLedger } from '../../../functions/src/audit/auditLedger';
import { processWithdrawal } from '../../../functions/src/withdrawals/processWithdrawal';
import { retryOnContention } from '../../fakes/eventDelivery';
import { getFakePayouts } from '../../fakes/fakePayoutProcessor';
import { createWithdrawalData } from '../../rules/clientDocuments';
import { isAllowed, setUpRulesEnvironment } from '../../rules/rulesEnvironment';

const { backend, createClient } = await setUpRulesEnvironment();

it.each([
  ['the next sequence', () => 1],
  ['50 different sequences', (index: number) => index + 1],
])(
  'pays exactly one of 50 concurrent requests for the whole balance at %s',
  async (_name, getSequence) => {
    const employee = await backend.createFundedEmployee();
    const { userId, employmentId } = employee;
    const client = createClient(userId);

    async function submitRequest(index: number) {
      const withdrawalId = getWithdrawalId(employmentId, getSequence(index));
      // One client sends plain writes in order, but commits transactions concurrently.
      const commit = runTransaction(client, async (transaction) => {
        transaction.set(doc(client, 'withdrawals', withdrawalId), {
          ...createWithdrawalData(employee),
          amount_kopecks: 4_900_00,
        });
      });
      if (await isAllowed(commit))
        await retryOnContention(() => processWithdrawal(backend, withdrawalId));
    }
    await Promise.all(Array.from({ length: 50 }, (_, index) => submitRequest(index)));

    const payouts = await getFakePayouts(backend.firestore)
      .where('customer_id', '==', userId)
      .get();
    expect(payouts.size).toBe(1);
    expect(await backend.getAccountSummary(employee)).toMatchObject({
      employment: { debt_kopecks: 5_000_00 },
      balance: { availableKopecks: 0 },
    });
    expect((await auditLedger(backend)).mismatches).toEqual([]);
  },
);
