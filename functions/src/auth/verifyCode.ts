import type { CallableRequestData } from '@poluchka/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import { findUserByPhone } from '../accounts/accountQueries';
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
import { runOptimisticTransaction } from './runOptimisticTransaction';

/** A refusal with writes is returned, because throwing it would discard them. */
type Verification =
  { status: 'verified'; userId: string } | { status: 'refused'; refusal: HttpsError };

async function verifyCredentials(
  context: AuthContext,
  batch: WriteBatch,
  { phone, code, birthDate }: CallableRequestData<'verifyCode'>,
): Promise<Verification> {
  const { firestore, clock } = context;
  const reference = getLoginCodeReference(context, phone);
  const snapshot = await reference.get();
  const loginCode = snapshot.data();
  const precondition = { lastUpdateTime: snapshot.updateTime };
  const now = clock();
  assertNotLocked(loginCode, now);
  if (!loginCode || loginCode.code_expires_at <= now) {
    throw createRefusal({ code: 'code_expired' }, 'phone has no unexpired login code');
  }

  const recordFailedAttempt = (
    errorCode: 'code_incorrect' | 'birth_date_incorrect',
  ): Verification => {
    const next = consumeAttempt(loginCode, now);
    batch.update(reference, next, precondition);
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

  const userSnapshot = await findUserByPhone(firestore, phone);
  if (!userSnapshot) {
    batch.delete(reference, precondition);
    return { status: 'verified', userId: createUser(firestore, batch, phone, now) };
  }

  const requiredBirthDate = await getRequiredBirthDate(firestore, userSnapshot.data(), now);
  if (requiredBirthDate && birthDate !== requiredBirthDate) {
    if (birthDate) return recordFailedAttempt('birth_date_incorrect');
    // The unchanged write checks the precondition. Without it, this refusal would identify the
    // correct code among any number of concurrent attempts before the lock starts.
    batch.update(reference, loginCode, precondition);
    const message = 'birthDate is required for a dormant account';
    return { status: 'refused', refusal: createRefusal({ code: 'birth_date_required' }, message) };
  }

  await recordSignIn(firestore, batch, userSnapshot, now);
  batch.delete(reference, precondition);
  return { status: 'verified', userId: userSnapshot.id };
}

export async function verifyCode(
  context: AuthContext,
  data: CallableRequestData<'verifyCode'>,
): Promise<{ token: string; userId: string }> {
  const verification = await runOptimisticTransaction(context.firestore, (batch) =>
    verifyCredentials(context, batch, data),
  );
  if (verification.status === 'refused') throw verification.refusal;
  const { userId } = verification;
  return { token: await context.auth.createCustomToken(userId), userId };
}
