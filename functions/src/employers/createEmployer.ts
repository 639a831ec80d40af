import { createNameTokens } from '@poluchka/domain';
import { getEmployers, getEmployerSettings } from '../platform/collections';
import { getEmployerId } from '../platform/documentIds';
import type { ServerContext } from '../platform/serverContext';
import { issueApiKey, type EmployerCredentials } from './apiKeys';
import { newEmployerSchema, SYSTEM_ACTOR, type NewEmployer } from './employerInput';
import { writeAuditEvent } from './writeAuditEvent';

export async function createEmployer(
  context: ServerContext,
  input: NewEmployer,
  actor: string = SYSTEM_ACTOR,
): Promise<EmployerCredentials> {
  const { firestore } = context;
  const fields = newEmployerSchema.parse(input);
  const { require_roster_phone, ...employer } = fields;
  const employerId = getEmployerId(employer.inn);
  const reference = getEmployers(firestore).doc(employerId);

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      throw new Error(
        `An employer with inn=${employer.inn} already exists; use update-employer or rotate-key`,
      );
    }
    transaction.create(reference, { ...employer, name_tokens: createNameTokens(employer.name) });
    transaction.create(getEmployerSettings(firestore).doc(employerId), {
      require_roster_phone,
      previous_pay_days: [],
    });
    writeAuditEvent(context, transaction, {
      action: 'create-employer',
      actor,
      subject_id: employerId,
      details: fields,
    });
    return issueApiKey(context, transaction, employerId);
  });
}
