import { createHash, randomBytes } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getEmployerApiKeys } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { SYSTEM_ACTOR } from './employerInput';
import { loadEmployerByInn } from './loadEmployer';
import { writeAuditEvent } from './writeAuditEvent';

export interface EmployerCredentials {
  employer_id: string;
  /** Not recoverable later: only its hash is stored. */
  api_key: string;
}

// A key has 256 random bits, so it needs neither a salt nor a slow hash.
function hashApiKey(apiKey: string): string {
  return createHash('sha256').update(apiKey).digest('hex');
}

export function issueApiKey(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  employerId: string,
): EmployerCredentials {
  const apiKey = `poluchka_${randomBytes(32).toString('hex')}`;
  transaction.create(getEmployerApiKeys(firestore).doc(hashApiKey(apiKey)), {
    employer_id: employerId,
    created_at: clock(),
  });
  return { employer_id: employerId, api_key: apiKey };
}

export async function findEmployerIdByApiKey(
  firestore: Firestore,
  apiKey: string,
): Promise<string | undefined> {
  const snapshot = await getEmployerApiKeys(firestore).doc(hashApiKey(apiKey)).get();
  return snapshot.data()?.employer_id;
}

/** Issues a key and revokes the previous one in the same transaction. */
export async function rotateApiKey(
  context: ServerContext,
  inn: string,
  actor: string = SYSTEM_ACTOR,
): Promise<EmployerCredentials> {
  const { firestore } = context;
  const { employerId } = await loadEmployerByInn(firestore, inn);
  return firestore.runTransaction(async (transaction) => {
    const previousKeys = await transaction.get(
      getEmployerApiKeys(firestore).where('employer_id', '==', employerId),
    );
    for (const { ref } of previousKeys.docs) transaction.delete(ref);
    writeAuditEvent(context, transaction, {
      action: 'rotate-key',
      actor,
      subject_id: employerId,
      details: {},
    });
    return issueApiKey(context, transaction, employerId);
  });
}
