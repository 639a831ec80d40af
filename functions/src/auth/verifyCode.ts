import type { CallableRequestData } from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import { queryUserByPhone } from '../accounts/accountQueries';
import { createUser, getRequiredBirthDate, recordSignIn } from '../accounts/signIn';
import { createRefusal } from '../platform/callable';
import { createTemporaryRefusal } from '../rateLimits/createTemporaryRefusal';
import type { AuthContext } from './AuthContext';
import {
  assertNotLocked,
  calculateHmac,
  consumeAttempt,
  getLoginCodeReference,
  hasCodeHash,
} from './loginCodes';

/** A refusal with writes is returned, because throwing it would roll the transaction back. */
type Verification =
  { status: 'verified'; userId: string } | { status: 'refused'; refusal: HttpsError };

async function verifyCredentials(
  context: AuthContext,
  transaction: Transaction,
  { phone, code, birthDate }: CallableRequestData<'verifyCode'>,
): Promise<Verification> {
  const { firestore, clock } = context;
  const reference = getLoginCodeReference(context, phone);
  const loginCode = (await transaction.get(reference)).data();
  const now = clock();
  assertNotLocked(loginCode, now);
  if (!loginCode || loginCode.code_expires_at <= now) {
    throw createRefusal({ code: 'code_expired' }, 'phone has no unexpired login code');
  }

  const recordFailedAttempt = (
    errorCode: 'code_incorrect' | 'birth_date_incorrect',
  ): Verification => {
    const next = consumeAttempt(loginCode, now);
    transaction.set(reference, next);
    const refusal = next.locked_until
      ? createTemporaryRefusal('code_locked', next.locked_until, now)
      : createRefusal(
          { code: errorCode, remainingAttempts: next.remaining_attempts },
          `Refused with code=${errorCode}; remainingAttempts=${next.remaining_attempts}`,
        );
    return { status: 'refused', refusal };
  };

  if (!hasCodeHash(loginCode, calculateHmac(context, phone, code))) {
    return recordFailedAttempt('code_incorrect');
  }

  const [userSnapshot] = (await transaction.get(queryUserByPhone(firestore, phone))).docs;
  if (!userSnapshot) {
    transaction.delete(reference);
    return { status: 'verified', userId: createUser(firestore, transaction, phone, now) };
  }

  const user = { ...userSnapshot.data(), id: userSnapshot.id };
  const requiredBirthDate = await getRequiredBirthDate(firestore, transaction, user, now);
  if (requiredBirthDate && birthDate !== requiredBirthDate) {
    if (birthDate) return recordFailedAttempt('birth_date_incorrect');
    // Without a write, this transaction would commit ahead of any number of concurrent incorrect
    // attempts, and identify the correct code among them before the lock starts.
    transaction.set(reference, loginCode);
    const message = 'birthDate is required for a dormant account';
    return { status: 'refused', refusal: createRefusal({ code: 'birth_date_required' }, message) };
  }

  await recordSignIn(firestore, transaction, user, now);
  transaction.delete(reference);
  return { status: 'verified', userId: user.id };
}

export async function verifyCode(
  context: AuthContext,
  data: CallableRequestData<'verifyCode'>,
): Promise<{ token: string; userId: string }> {
  const verification = await context.firestore.runTransaction((transaction) =>
    verifyCredentials(context, transaction, data),
  );
  if (verification.status === 'refused') throw verification.refusal;
  const { userId } = verification;
  return { token: await context.auth.createCustomToken(userId), userId };
}
