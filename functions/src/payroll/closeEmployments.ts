import type { Employment, LedgerUpdate } from '@poluchka/domain';
import { writeLedgerUpdate } from '../employments/writeLedgerUpdate';
import { getEmployments } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { mapBatches, readDocuments, runBatchTransaction } from './batchedTransactions';

/** Stores each update that closes a period, and returns those updates. */
export function closeEmployments(
  context: ServerContext,
  employmentIds: string[],
  getUpdate: (employment: Employment) => LedgerUpdate,
): Promise<LedgerUpdate[]> {
  return mapBatches(employmentIds, (batchIds) =>
    runBatchTransaction(context, async (transaction) => {
      const employments = await readDocuments(
        transaction,
        getEmployments(context.firestore),
        batchIds,
      );
      const updates: LedgerUpdate[] = [];
      for (const [employmentId, employment] of employments) {
        const update = getUpdate(employment);
        if (update.closures.length === 0) continue;
        writeLedgerUpdate(context, transaction, employmentId, update, employment);
        updates.push(update);
      }
      return updates;
    }),
  );
}
