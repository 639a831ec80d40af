import { CONSENT_VERSION, DAY_MS, MINUTE_MS, SECOND_MS } from '@poluchka/domain';
import { describe, expect, test } from 'vitest';
import { getLoginCodeReference } from '../../../functions/src/auth/loginCodes';
import { requestCode } from '../../../functions/src/auth/requestCode';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import { SMS_OUTBOX_PATH } from '../../fakes/fakeSmsGateway';
import { createRandomClientAddress, createRandomPhone } from '../../support/randomData';
import {
  getIncorrectCode,
  getRefusal,
  getUser,
  receiveCode,
  setUpBackend,
  START_TIME,
} from './accountFixtures';

const backend = setUpBackend();

async function startSignIn(phone = createRandomPhone()) {
  const code = await receiveCode(backend, phone);
  return {
    phone,
    code,
    submitCorrectCode: () => getRefusal(verifyCode(backend, { phone, code })),
    submitIncorrectCode: () =>
      getRefusal(verifyCode(backend, { phone, code: getIncorrectCode(code) })),
  };
}

describe('signing in', () => {
  test('with the code from the outbox creates an unmatched user with a consent record', async () => {
    const phone = createRandomPhone();
    const response = await requestCode(backend, { phone }, createRandomClientAddress());
    const { docs } = await backend.firestore.collection(SMS_OUTBOX_PATH).get();
    expect(response).toEqual({ resendAfterSeconds: 60 });
    expect(docs.map((message) => message.data())).toMatchObject([
      { phone, code: expect.stringMatching(/^\d{6}$/) },
    ]);

    const { userId } = await verifyCode(backend, { phone, code: docs[0]?.get('code') });
    expect(await getUser(backend, userId)).toMatchObject({
      status: 'active',
      phone,
      employment_id: null,
      consent_version: CONSENT_VERSION,
      consent_accepted_at: START_TIME,
    });
  });

  test('again returns the same user and keeps the time of the consent', async () => {
    const phone = createRandomPhone();
    const { userId } = await backend.signIn(phone);
    backend.clock.advance(DAY_MS);

    expect((await backend.signIn(phone)).userId).toBe(userId);
    expect(await getUser(backend, userId)).toMatchObject({
      last_sign_in_at: backend.clock(),
      consent_accepted_at: START_TIME,
    });
  });

  test('records the consent to a new version of the text', async () => {
    const phone = createRandomPhone();
    const { userId } = await backend.signIn(phone);
    await backend.firestore.doc(`users/${userId}`).update({ consent_version: '0' });
    backend.clock.advance(DAY_MS);
    await backend.signIn(phone);

    expect(await getUser(backend, userId)).toMatchObject({
      consent_version: CONSENT_VERSION,
      consent_accepted_at: backend.clock(),
    });
  });
});

describe('a code', () => {
  test('is stored as a hash, under an id that depends on the secret', async () => {
    const { phone, code } = await startSignIn();
    const { id, path } = getLoginCodeReference(backend, phone);
    const stored = (await backend.firestore.doc(path).get()).data() ?? {};
    const otherContext = { ...backend, getLoginCodeSecret: () => 'another secret' };
    await backend.firestore.doc(getLoginCodeReference(otherContext, phone).path).create(stored);

    const storedStrings = [id, ...Object.values(stored)].filter(
      (value) => typeof value === 'string',
    );
    expect(storedStrings).toEqual(Array(2).fill(expect.stringMatching(/^[0-9a-f]{64}$/)));
    expect(await getRefusal(verifyCode(otherContext, { phone, code }))).toMatchObject({
      code: 'code_incorrect',
    });
  });

  test('is accepted once among concurrent calls', async () => {
    const { submitCorrectCode } = await startSignIn();
    const refusals = await Promise.all(Array.from({ length: 10 }, submitCorrectCode));
    expect(refusals.filter(Boolean)).toEqual(Array(9).fill({ code: 'code_expired' }));
  });

  test.each([
    [15 * MINUTE_MS - 1, null],
    [15 * MINUTE_MS, { code: 'code_expired' }],
  ])('submitted after %i ms gives %j', async (delayMs, expectedRefusal) => {
    const { submitCorrectCode } = await startSignIn();
    backend.clock.advance(delayMs);
    expect(await submitCorrectCode()).toEqual(expectedRefusal);
  });

  test('is not accepted for another phone', async () => {
    const { code } = await startSignIn();
    const call = verifyCode(backend, { phone: createRandomPhone(), code });
    expect(await getRefusal(call)).toEqual({ code: 'code_expired' });
  });

  test('is sent again only after 60 seconds', async () => {
    const { phone } = await startSignIn();
    backend.clock.advance(59 * SECOND_MS);
    expect(await getRefusal(receiveCode(backend, phone))).toEqual({
      code: 'resend_too_soon',
      retryAfterSeconds: 1,
    });

    backend.clock.advance(SECOND_MS);
    expect(await (await startSignIn(phone)).submitCorrectCode()).toBeNull();
  });

  test('is sent once for concurrent requests', async () => {
    const phone = createRandomPhone();
    const refusals = await Promise.all(
      Array.from({ length: 10 }, () => getRefusal(receiveCode(backend, phone))),
    );
    expect(refusals.filter(Boolean)).toEqual(
      Array(9).fill({ code: 'resend_too_soon', retryAfterSeconds: 60 }),
    );
  });
});

describe('incorrect codes', () => {
  const FIRST_REFUSALS = [4, 3, 2, 1].map((remainingAttempts) => ({
    code: 'code_incorrect',
    remainingAttempts,
  }));
  const LOCK_REFUSAL = { code: 'code_locked', retryAfterSeconds: 600 };

  test('lock the phone after five attempts; the correct code works 10 minutes later', async () => {
    const { phone, submitCorrectCode, submitIncorrectCode } = await startSignIn();
    for (const expectedRefusal of [...FIRST_REFUSALS, LOCK_REFUSAL]) {
      expect(await submitIncorrectCode()).toEqual(expectedRefusal);
    }

    backend.clock.advance(10 * MINUTE_MS - SECOND_MS);
    const lastSecondRefusal = { code: 'code_locked', retryAfterSeconds: 1 };
    expect(await submitCorrectCode()).toEqual(lastSecondRefusal);
    expect(await getRefusal(receiveCode(backend, phone))).toEqual(lastSecondRefusal);

    backend.clock.advance(SECOND_MS);
    expect(await submitIncorrectCode()).toEqual(FIRST_REFUSALS[0]);
    expect(await submitCorrectCode()).toBeNull();
  });

  test.each([
    ['still count after a resend', MINUTE_MS, 3],
    ['no longer count a day later', DAY_MS, 4],
  ])('%s', async (_description, delayMs, remainingAttempts) => {
    const { phone, submitIncorrectCode } = await startSignIn();
    await submitIncorrectCode();
    backend.clock.advance(delayMs);

    const refusal = await (await startSignIn(phone)).submitIncorrectCode();
    expect(refusal).toEqual({ code: 'code_incorrect', remainingAttempts });
  });

  test('use up five attempts when 50 are submitted concurrently', async () => {
    const { submitCorrectCode, submitIncorrectCode } = await startSignIn();
    const refusals = await Promise.all(Array.from({ length: 50 }, submitIncorrectCode));

    expect(refusals).toEqual(expect.arrayContaining(FIRST_REFUSALS));
    expect(refusals.filter((refusal) => refusal?.code === 'code_locked')).toHaveLength(46);
    expect(await submitCorrectCode()).toEqual(LOCK_REFUSAL);
  });
});
