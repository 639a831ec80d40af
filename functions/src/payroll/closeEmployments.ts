import type { Employment, LedgerUpdate } from '@poluchka/domain';
import { writeLedgerUpdate } from '../employments/writeLedgerUpdate';
import type { ServerContext } from '../platform/serverContext';
import { mapBatches, readDocuments, runBatchTransaction } from './batchedTransactions';
import { getPartialEmployments, listEmploymentFields } from './partialEmployments';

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
        getPartialEmployments(context.firestore),
        batchIds,
        listEmploymentFields(),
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
