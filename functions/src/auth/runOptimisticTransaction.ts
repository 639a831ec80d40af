import { GrpcStatus, type Firestore, type WriteBatch } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/** Exceeds the number of versions that a login code can have before it is locked. */
const MAX_ATTEMPT_COUNT = 10;

/**
 * Commits the writes that `prepareWrites` adds to `batch`, and repeats it when a precondition fails.
 *
 * Concurrent calls of `firestore.runTransaction` on one document abort each other until their
 * retries run out. Here one of them commits in every round, and none waits for a lock.
 */
export async function runOptimisticTransaction<Result>(
  firestore: Firestore,
  prepareWrites: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const batch = firestore.batch();
    const result = await prepareWrites(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      const isConflict =
        error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
