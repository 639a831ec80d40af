import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_DELIVERY_COUNT = 20;

/** Runs a handler again after contention aborts its transaction, as `retry: true` does in production. */
export async function retryOnContention(runHandler: () => Promise<unknown>): Promise<void> {
  for (let deliveryCount = 1; ; deliveryCount++) {
    try {
      await runHandler();
      return;
    } catch (error) {
      const isAborted = (error as { code?: number }).code === GrpcStatus.ABORTED;
      if (!isAborted || deliveryCount === MAX_DELIVERY_COUNT) throw error;
    }
  }
}
