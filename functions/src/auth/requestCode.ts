import { setTimeout as waitForTimeout } from 'node:timers/promises';
import {
  RESEND_INTERVAL_SECONDS,
  SECOND_MS,
  type CallableRequestData,
  type CallableResponses,
} from '@poluchka/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { findUserByPhone } from '../accounts/accountQueries';
import { readSnapshots } from '../platform/readSnapshots';
import {
  assertNoneExhausted,
  getCounter,
  incrementCounters,
  listExhaustedCounters,
} from '../rateLimits/counters';
import { createTemporaryRefusal } from '../rateLimits/createTemporaryRefusal';
import type { AuthContext } from './AuthContext';
import {
  assertNotLocked,
  calculateHmac,
  createLoginCode,
  generateCode,
  getLoginCodeReference,
} from './loginCodes';
import { runOptimisticTransaction } from './runOptimisticTransaction';

/** Exceeds the usual latency of an SMS gateway. */
const UNIFORM_RESPONSE_DELAY_MS = 2 * SECOND_MS;

/** Returns whether the gateway accepted the message. */
async function sendCode(context: AuthContext, phone: string, code: string): Promise<boolean> {
  try {
    await context.smsGateway.sendLoginCode(phone, code);
    return true;
  } catch (error) {
    logger.error('The SMS gateway did not accept a login code', {
      event: 'sms_send_failed',
      cause: String(error),
    });
    return false;
  }
}

interface StoredCode {
  isKnownPhone: boolean;
  resendAvailableAt: Date;
  /** The end of the window of `codesToUnknownPhones` when that limit is reached, otherwise null. */
  unknownPhonesBlockedUntil: Date | null;
}

/**
 * Every increment of a phone counter changes the login code, so its precondition makes those limits
 * exact. The shared counters have no precondition: requests in flight can exceed their capacity.
 */
async function storeCode(
  context: AuthContext,
  batch: WriteBatch,
  { phone, code, clientAddress }: { phone: string; code: string; clientAddress: string },
): Promise<StoredCode> {
  const { firestore, clock } = context;
  const reference = getLoginCodeReference(context, phone);
  const phoneHash = reference.id;
  const counters = [
    getCounter(context, 'codesPerPhoneHourly', phoneHash),
    getCounter(context, 'codesPerPhoneDaily', phoneHash),
    getCounter(context, 'codesPerAddress', calculateHmac(context, clientAddress), phoneHash),
  ];
  const unknownPhoneCounter = getCounter(context, 'codesToUnknownPhones', 'all', phoneHash);
  const allCounters = [...counters, unknownPhoneCounter];
  const [snapshot, userSnapshot, counterSnapshots] = await Promise.all([
    reference.get(),
    findUserByPhone(firestore, phone),
    readSnapshots(
      firestore,
      allCounters.map((counter) => counter.reference),
    ),
  ]);

  const now = clock();
  const previous = snapshot.data();
  assertNotLocked(previous, now);
  if (previous && previous.resend_available_at > now) {
    throw createTemporaryRefusal('resend_too_soon', previous.resend_available_at, now);
  }
  const exhaustedCounters = listExhaustedCounters(allCounters, counterSnapshots);
  assertNoneExhausted(
    exhaustedCounters.filter((counter) => counter !== unknownPhoneCounter),
    now,
  );

  const loginCode = createLoginCode(calculateHmac(context, phone, code), previous, now);
  if (previous) batch.update(reference, loginCode, { lastUpdateTime: snapshot.updateTime });
  else batch.create(reference, loginCode);
  incrementCounters(batch, userSnapshot ? counters : [...counters, unknownPhoneCounter]);
  return {
    isKnownPhone: userSnapshot !== undefined,
    resendAvailableAt: loginCode.resend_available_at,
    unknownPhonesBlockedUntil: exhaustedCounters.includes(unknownPhoneCounter)
      ? unknownPhoneCounter.windowEnd
      : null,
  };
}

export async function requestCode(
  context: AuthContext,
  { phone }: CallableRequestData<'requestCode'>,
  clientAddress: string,
): Promise<CallableResponses['requestCode']> {
  const code = generateCode();
  const stored = await runOptimisticTransaction(context.firestore, (batch) =>
    storeCode(context, batch, { phone, code, clientAddress }),
  );

  if (stored.unknownPhonesBlockedUntil) {
    logger.error('Login codes are not sent to unknown phones until window_end', {
      event: 'unknown_phone_limit_reached',
      window_end: stored.unknownPhonesBlockedUntil.toISOString(),
    });
    // Only known phones reach the gateway now, so its failure or latency would identify them.
    await Promise.all([
      stored.isKnownPhone ? sendCode(context, phone, code) : Promise.resolve(),
      waitForTimeout(UNIFORM_RESPONSE_DELAY_MS),
    ]);
  } else if (!(await sendCode(context, phone, code))) {
    // The code stays valid: after a timeout the gateway may still deliver it.
    throw createTemporaryRefusal('sms_unavailable', stored.resendAvailableAt, context.clock());
  }
  return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}
