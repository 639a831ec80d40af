import {
  changePersonalLimit,
  type CallableRequestData,
  type CallableResponses,
} from '@poluchka/domain';
import { createRefusal } from '../platform/callable';
import { getEmployers, getEmployments, getRequiredData, getUsers } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { readUserEmployment } from './readUserEmployment';

export function setPersonalLimit(
  { firestore, clock }: ServerContext,
  userId: string,
  { limitPct }: CallableRequestData<'setPersonalLimit'>,
): Promise<CallableResponses['setPersonalLimit']> {
  return firestore.runTransaction(async (transaction) => {
    const userSnapshot = await transaction.get(getUsers(firestore).doc(userId));
    const { employment } = await readUserEmployment(firestore, transaction, userSnapshot);
    if (!employment || employment.status === 'ended') {
      throw createRefusal(
        { code: 'employment_inactive' },
        `uid=${userId} has no employment with status=active or status=suspended`,
      );
    }
    const employerReference = getEmployers(firestore).doc(employment.employer_id);
    const employer = getRequiredData(await transaction.get(employerReference));
    if (limitPct !== null && limitPct > employer.withdraw_limit_pct) {
      throw createRefusal(
        { code: 'limit_above_employer_limit' },
        `limitPct=${limitPct} exceeds withdraw_limit_pct=${employer.withdraw_limit_pct}`,
      );
    }

    const limit = changePersonalLimit(employment.personal_limit, limitPct, clock());
    transaction.update(getEmployments(firestore).doc(employment.id), { personal_limit: limit });
    return { effectiveAt: limit.pending_raise?.effective_at.toISOString() ?? null };
  });
}
