import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@poluchka/domain';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { calculateHmac } from '../../../functions/src/auth/loginCodes';
import { requestCode } from '../../../functions/src/auth/requestCode';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import { getCounter, getRateLimits } from '../../../functions/src/rateLimits/counters';
import type { RateLimitName } from '../../../functions/src/rateLimits/rateLimits';
import { createRandomPhone } from '../../support/randomData';
import {
  createSmsGatewayMock,
  DAILY_WINDOW_REMAINING_SECONDS,
  getRefusal,
  receiveCode,
  setUpBackend,
} from './accountFixtures';

vi.mock('firebase-functions/logger');

const CLIENT_ADDRESS = '203.0.113.7';
const backend = setUpBackend();
const rateLimits = getRateLimits(backend.firestore);

afterEach(async () => {
  vi.clearAllMocks();
  const batch = backend.firestore.batch();
  for (const { ref } of (await rateLimits.get()).docs) batch.delete(ref);
  await batch.commit();
});

/** Sets the remaining capacity of the shard that counts the requests of `phone`. */
async function setRemainingCapacity(
  limitName: RateLimitName,
  subject: string,
  phone: string,
  remainingCapacity: number,
) {
  const counter = getCounter(backend, limitName, subject, calculateHmac(backend, phone));
  await counter.reference.set({
    limit_name: limitName,
    count: counter.capacity - remainingCapacity,
    delete_at: counter.windowEnd,
  });
}

async function getTotalCount(limitName: RateLimitName) {
  const { docs } = await rateLimits.where('limit_name', '==', limitName).get();
  return docs.reduce((total, counter) => total + counter.data().count, 0);
}

async function createPhones() {
  const knownPhone = createRandomPhone();
  await backend.signIn(knownPhone);
  return [knownPhone, createRandomPhone()] as const;
}

test('a phone receives 10 codes an hour and 20 a day, from any address', async () => {
  const phone = createRandomPhone();
  async function getRefusalAfterTenCodes() {
    for (let index = 0; index < 10; index += 1) {
      await receiveCode(backend, phone);
      backend.clock.advance(MINUTE_MS);
    }
    return getRefusal(receiveCode(backend, phone));
  }

  expect(await getRefusalAfterTenCodes()).toEqual({
    code: 'rate_limited',
    retryAfterSeconds: 3000,
  });
  backend.clock.advance(3000 * SECOND_MS);
  const retryAfterSeconds = DAILY_WINDOW_REMAINING_SECONDS - (HOUR_MS + 10 * MINUTE_MS) / SECOND_MS;
  expect(await getRefusalAfterTenCodes()).toEqual({ code: 'rate_limited', retryAfterSeconds });
  backend.clock.advance(retryAfterSeconds * SECOND_MS);
  expect(await getRefusal(receiveCode(backend, phone))).toBeNull();
});

describe('the limit per address', () => {
  test('lets 300 employees behind one address sign up, 50 at a time', async () => {
    const phones = Array.from({ length: 300 }, (_, index) => `+${79120000000 + index}`);
    async function signUp(phone: string) {
      const code = await receiveCode(backend, phone, CLIENT_ADDRESS);
      return (await verifyCode(backend, { phone, code })).userId;
    }
    const userIds = await pMap(phones, signUp, { concurrency: 50 });

    expect(new Set(userIds).size).toBe(300);
    expect(await getTotalCount('codesPerAddress')).toBe(300);
  });

  test('refuses known and unknown phones alike, and only from that address', async () => {
    const addressHash = calculateHmac(backend, CLIENT_ADDRESS);
    for (const phone of await createPhones()) {
      await setRemainingCapacity('codesPerAddress', addressHash, phone, 1);
      await verifyCode(backend, { phone, code: await receiveCode(backend, phone, CLIENT_ADDRESS) });

      expect(await getRefusal(receiveCode(backend, phone, CLIENT_ADDRESS))).toEqual({
        code: 'rate_limited',
        retryAfterSeconds: DAILY_WINDOW_REMAINING_SECONDS,
      });
      expect(await getRefusal(receiveCode(backend, phone, '203.0.113.8'))).toBeNull();
    }
  });

  test('does not count a refused request', async () => {
    const phone = createRandomPhone();
    await receiveCode(backend, phone, CLIENT_ADDRESS);
    expect(await getRefusal(receiveCode(backend, phone, CLIENT_ADDRESS))).not.toBeNull();
    expect(await getTotalCount('codesPerAddress')).toBe(1);
  });
});

describe('responses for a known and an unknown phone', () => {
  /** Returns what a caller without access to the SMS receives for a request, a resend and a code. */
  async function listResponses(smsGateway: typeof backend.smsGateway, phone: string) {
    const context = { ...backend, smsGateway };
    return [
      await getRefusal(requestCode(context, { phone }, CLIENT_ADDRESS)),
      await getRefusal(requestCode(context, { phone }, CLIENT_ADDRESS)),
      await getRefusal(verifyCode(context, { phone, code: 'incorrect' })),
    ];
  }
  const LATER_RESPONSES = [
    { code: 'resend_too_soon', retryAfterSeconds: 60 },
    { code: 'code_incorrect', remainingAttempts: 4 },
  ];

  test.each([
    { isLimitReached: false, isGatewayDown: false, firstResponse: null },
    {
      isLimitReached: false,
      isGatewayDown: true,
      firstResponse: { code: 'sms_unavailable', retryAfterSeconds: 60 },
    },
    { isLimitReached: true, isGatewayDown: false, firstResponse: null },
    { isLimitReached: true, isGatewayDown: true, firstResponse: null },
  ])(
    'are equal with isLimitReached=$isLimitReached and isGatewayDown=$isGatewayDown',
    async ({ isLimitReached, isGatewayDown, firstResponse }) => {
      const phones = await createPhones();
      const smsGateway = createSmsGatewayMock();
      if (isGatewayDown) smsGateway.sendLoginCode.mockRejectedValue(new Error('timeout'));
      for (const phone of phones) {
        await setRemainingCapacity('codesToUnknownPhones', 'all', phone, isLimitReached ? 0 : 2);
      }
      const responses = await Promise.all(phones.map((phone) => listResponses(smsGateway, phone)));

      expect(responses).toEqual(Array(2).fill([firstResponse, ...LATER_RESPONSES]));
      const recipients = smsGateway.sendLoginCode.mock.calls.map(([phone]) => phone);
      expect(new Set(recipients)).toEqual(new Set(isLimitReached ? [phones[0]] : phones));

      const logText = JSON.stringify(vi.mocked(logger.error).mock.calls);
      expect(logText.includes('unknown_phone_limit_reached')).toBe(isLimitReached);
      expect(logText.includes('sms_send_failed')).toBe(isGatewayDown);
      expect(logText).not.toMatch(/\d{6}/);
    },
  );
});

describe('the daily limit for unknown phones', () => {
  test('does not count known phones', async () => {
    const [knownPhone, unknownPhone] = await createPhones();
    await receiveCode(backend, knownPhone);
    expect(await getTotalCount('codesToUnknownPhones')).toBe(1);
    await receiveCode(backend, unknownPhone);
    expect(await getTotalCount('codesToUnknownPhones')).toBe(2);
  });

  test('ends with the day', async () => {
    const phone = createRandomPhone();
    await setRemainingCapacity('codesToUnknownPhones', 'all', phone, 0);
    backend.clock.advance(DAY_MS);
    expect(await receiveCode(backend, phone)).toMatch(/^\d{6}$/);
  });
});

test('a code that is delivered after a gateway timeout is accepted', async () => {
  const phone = createRandomPhone();
  const smsGateway = createSmsGatewayMock();
  smsGateway.sendLoginCode.mockRejectedValue(new Error('timeout'));
  await getRefusal(requestCode({ ...backend, smsGateway }, { phone }, CLIENT_ADDRESS));

  const code = smsGateway.sendLoginCode.mock.lastCall?.[1] ?? '';
  expect(await getRefusal(verifyCode(backend, { phone, code }))).toBeNull();
});
