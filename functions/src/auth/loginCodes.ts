import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  addDuration,
  DAY_MS,
  instantSchema,
  LOGIN_CODE_LENGTH,
  MINUTE_MS,
  RESEND_INTERVAL_SECONDS,
  SECOND_MS,
} from '@poluchka/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { defineCollection } from '../platform/collections';
import { createTemporaryRefusal } from '../rateLimits/createTemporaryRefusal';
import type { AuthContext } from './AuthContext';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
// Longer than the lock, so that the correct code is still accepted when the lock ends.
const CODE_LIFETIME_MS = 15 * MINUTE_MS;
const RETENTION_MS = DAY_MS;

/** `loginCodes/{HMAC of the phone}`. The TTL policy deletes the document after `delete_at`. */
const loginCodeDocumentSchema = z.object({
  code_hash: z.string(),
  code_expires_at: instantSchema,
  resend_available_at: instantSchema,
  remaining_attempts: z.int(),
  locked_until: instantSchema.nullable(),
  delete_at: instantSchema,
});
type LoginCode = z.infer<typeof loginCodeDocumentSchema>;

const getLoginCodes = defineCollection('loginCodes', loginCodeDocumentSchema);

type LoginCodeContext = Pick<AuthContext, 'firestore' | 'getLoginCodeSecret'>;

/** Codes, phones and addresses have so few values that a hash without a secret is reversible. */
export function calculateHmac(context: LoginCodeContext, ...parts: string[]): string {
  return createHmac('sha256', context.getLoginCodeSecret()).update(parts.join('/')).digest('hex');
}

export function getLoginCodeReference(
  context: LoginCodeContext,
  phone: string,
): DocumentReference<LoginCode> {
  return getLoginCodes(context.firestore).doc(calculateHmac(context, phone));
}

export function generateCode(): string {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');
}

/** Failed attempts carry over from `previous`, so a resend grants no further attempts. */
export function createLoginCode(
  codeHash: string,
  previous: LoginCode | undefined,
  now: Date,
): LoginCode {
  return {
    code_hash: codeHash,
    code_expires_at: addDuration(now, CODE_LIFETIME_MS),
    resend_available_at: addDuration(now, RESEND_INTERVAL_SECONDS * SECOND_MS),
    remaining_attempts:
      previous && previous.delete_at > now ? previous.remaining_attempts : MAX_ATTEMPT_COUNT,
    locked_until: null,
    delete_at: addDuration(now, RETENTION_MS),
  };
}

export function hasCodeHash(loginCode: LoginCode, codeHash: string): boolean {
  return timingSafeEqual(Buffer.from(loginCode.code_hash), Buffer.from(codeHash));
}

export function assertNotLocked(loginCode: LoginCode | undefined, now: Date): void {
  if (loginCode?.locked_until && loginCode.locked_until > now) {
    throw createTemporaryRefusal('code_locked', loginCode.locked_until, now);
  }
}

/** The last attempt starts the lock and restores the attempts for the time after it. */
export function consumeAttempt(loginCode: LoginCode, now: Date): LoginCode {
  const isLastAttempt = loginCode.remaining_attempts <= 1;
  return {
    ...loginCode,
    remaining_attempts: isLastAttempt ? MAX_ATTEMPT_COUNT : loginCode.remaining_attempts - 1,
    locked_until: isLastAttempt ? addDuration(now, LOCK_DURATION_MS) : null,
  };
}
