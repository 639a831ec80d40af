import type { CallableRequest } from 'firebase-functions/https';
import { expect, test } from 'vitest';
import { createAccountFunctions } from '../../../functions/src/accounts/accountFunctions';
import { createAuthFunctions } from '../../../functions/src/auth/authFunctions';
import { calculateHmac } from '../../../functions/src/auth/loginCodes';
import { createEmploymentFunctions } from '../../../functions/src/employments/employmentFunctions';
import { getCounter } from '../../../functions/src/rateLimits/counters';
import { createRandomInn, createRandomPhone } from '../../support/randomData';
import {
  createSmsGatewayMock,
  getMatchData,
  getRefusal,
  getUser,
  setUpBackend,
} from './accountFixtures';

const backend = setUpBackend();
const smsGateway = createSmsGatewayMock();
const callables = {
  ...createAuthFunctions({ ...backend, smsGateway }),
  ...createEmploymentFunctions(backend),
  ...createAccountFunctions(backend),
};

function callFunction(
  name: keyof typeof callables,
  data: unknown,
  { uid, forwardedFor }: { uid?: string; forwardedFor?: string } = {},
) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  const request = { data, auth: uid && { uid }, rawRequest };
  return callables[name].run(request as unknown as CallableRequest);
}

const MATCH_DATA = { inn: createRandomInn(), personnelNo: '1', birthDate: '1990-03-15' };

test('differently formatted phones are one account, and verifyCode returns only a token', async () => {
  await callFunction('requestCode', { phone: '8 (912) 345-67-89' });
  const [phone, code] = smsGateway.sendLoginCode.mock.lastCall ?? [];

  expect(phone).toBe('+79123456789');
  expect(await callFunction('verifyCode', { phone: '+7 912 345 67 89', code })).toEqual({
    token: expect.any(String),
  });
});

test('requestCode counts the address that the front end appended', async () => {
  const phone = createRandomPhone();
  await callFunction('requestCode', { phone }, { forwardedFor: '198.51.100.1, 203.0.113.7' });

  const addressHash = calculateHmac(backend, '203.0.113.7');
  const counter = getCounter(
    backend,
    'codesPerAddress',
    addressHash,
    calculateHmac(backend, phone),
  );
  expect((await counter.reference.get()).data()?.count).toBe(1);
});

test('the uid of the ID token is matched, limited and deleted', async () => {
  const employee = await backend.enrollEmployee(await backend.createEmployer());
  const { userId: uid } = await backend.signIn(employee.phone);

  expect([
    await callFunction('matchEmployment', getMatchData(employee), { uid }),
    await callFunction('setPersonalLimit', { limitPct: 10 }, { uid }),
    await callFunction('deleteAccount', null, { uid }),
  ]).toEqual([{ employmentId: employee.employmentId }, { effectiveAt: null }, {}]);
  expect((await getUser(backend, uid)).status).toBe('deleted');
});

test.each([
  ['requestCode', { phone: '+77012345678' }, 'invalid_phone'],
  ['requestCode', { phone: '+74951234567' }, 'invalid_phone'],
  ['requestCode', { phone: '+14155550123' }, 'invalid_phone'],
  ['requestCode', { phone: '+7912345' }, 'invalid_phone'],
  ['requestCode', { phone: 79123456789 }, 'invalid_request'],
  ['requestCode', null, 'invalid_request'],
  ['verifyCode', { phone: '+79123456789', code: '12345' }, 'invalid_request'],
  ['verifyCode', { phone: '+79123456789', code: 123456 }, 'invalid_request'],
  ['matchEmployment', { ...MATCH_DATA, inn: '1234567890' }, 'invalid_inn'],
  ['matchEmployment', { ...MATCH_DATA, birthDate: '1990-02-30' }, 'invalid_request'],
  ['matchEmployment', { ...MATCH_DATA, personnelNo: ' ' }, 'invalid_request'],
  ['matchEmployment', MATCH_DATA, 'unauthenticated'],
  ['setPersonalLimit', { limitPct: 0 }, 'invalid_request'],
  ['setPersonalLimit', { limitPct: 10.5 }, 'invalid_request'],
  ['setPersonalLimit', {}, 'invalid_request'],
  ['setPersonalLimit', { limitPct: 10 }, 'unauthenticated'],
  ['deleteAccount', null, 'unauthenticated'],
] as const)('%s without an ID token refuses %j with %s', async (name, data, code) => {
  expect(await getRefusal(callFunction(name, data))).toEqual({ code });
});
