import { setTimeout as waitForTimeout } from 'node:timers/promises';
import {
  RESEND_INTERVAL_SECONDS,
  SECOND_MS,
  type CallableRequestData,
  type CallableResponses,
} from '@poluchka/domain';
import * as logger from 'firebase-functions/logger';
import { queryUserByPhone } from '../accounts/accountQueries';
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

/** Exceeds the usual latency of an SMS gateway. */
const CONCEALED_RESPONSE_DELAY_MS = 2 * SECOND_MS;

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

export async function requestCode(
  context: AuthContext,
  { phone }: CallableRequestData<'requestCode'>,
  clientAddress: string,
): Promise<CallableResponses['requestCode']> {
  const { firestore, clock } = context;
  const reference = getLoginCodeReference(context, phone);
  const phoneHash = reference.id;
  const addressHash = calculateHmac(context, clientAddress);
  const phoneCounters = [
    getCounter(context, 'codesPerPhoneHourly', phoneHash),
    getCounter(context, 'codesPerPhoneDaily', phoneHash),
  ];
  const addressCounter = getCounter(context, 'codesPerAddress', addressHash, phoneHash);
  const unknownPhoneCounter = getCounter(context, 'codesToUnknownPhones', 'all', phoneHash);

  const [users, exhaustedSharedCounters] = await Promise.all([
    queryUserByPhone(firestore, phone).get(),
    listExhaustedCounters(firestore, [addressCounter, unknownPhoneCounter]),
  ]);
  if (exhaustedSharedCounters.includes(addressCounter)) {
    throw createTemporaryRefusal('rate_limited', addressCounter.windowEnd, clock());
  }
  const isKnownPhone = !users.empty;

  const code = generateCode();
  const loginCode = await firestore.runTransaction(async (transaction) => {
    const [snapshot, exhaustedCounters] = await Promise.all([
      transaction.get(reference),
      listExhaustedCounters(transaction, phoneCounters),
    ]);
    const now = clock();
    const previous = snapshot.data();
    assertNotLocked(previous, now);
    if (previous && previous.resend_available_at > now) {
      throw createTemporaryRefusal('resend_too_soon', previous.resend_available_at, now);
    }
    assertNoneExhausted(exhaustedCounters, now);

    const next = createLoginCode(calculateHmac(context, phone, code), previous, now);
    transaction.set(reference, next);
    incrementCounters(transaction, [...phoneCounters, addressCounter]);
    if (!isKnownPhone) incrementCounters(transaction, [unknownPhoneCounter]);
    return next;
  });

  if (exhaustedSharedCounters.includes(unknownPhoneCounter)) {
    logger.error('Login codes are not sent to unknown phones until window_end', {
      event: 'unknown_phone_limit_reached',
      window_end: unknownPhoneCounter.windowEnd.toISOString(),
    });
    // Only known phones reach the gateway now, so its failure or latency would identify them.
    await Promise.all([
      isKnownPhone && sendCode(context, phone, code),
      waitForTimeout(CONCEALED_RESPONSE_DELAY_MS),
    ]);
  } else if (!(await sendCode(context, phone, code))) {
    // The code stays valid: after a timeout the gateway may still deliver it.
    throw createTemporaryRefusal('sms_unavailable', loginCode.resend_available_at, clock());
  }
  return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}
