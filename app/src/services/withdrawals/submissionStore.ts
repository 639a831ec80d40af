import { createPersistentStore } from '../storage/createPersistentStore';
import type { RequestResult, WithdrawalRequest } from './sendWithdrawalRequest';

export interface Submission {
  request: WithdrawalRequest;
  outcome: RequestResult['outcome'] | 'sending';
}

/** Not part of the query cache, whose writes are throttled and which an app update discards. */
export const submissionStore = createPersistentStore<{ submission: Submission | null }>(
  'withdrawalSubmission',
  { submission: null },
);

/** Updates the store synchronously, and resolves when the storage has the value too. */
export async function saveSubmission(submission: Submission | null): Promise<void> {
  await submissionStore.setState({ submission });
}
