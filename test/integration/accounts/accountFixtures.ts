import { callableErrorDetailsSchema } from '@poluchka/domain';
import { HttpsError } from 'firebase-functions/https';
import { afterAll, beforeEach, vi } from 'vitest';
import { requestCode } from '../../../functions/src/auth/requestCode';
import type { SmsGateway } from '../../../functions/src/gateways/SmsGateway';
import { getRequiredData, getUsers } from '../../../functions/src/platform/collections';
import type { TestEmployee } from '../../support/payrollBuilders';
import { createRandomClientAddress } from '../../support/randomData';
import { createTestBackend, type TestBackend } from '../../support/testBackend';

/** The start of an hourly rate limit window, 18 hours before the end of the daily one. */
export const START_TIME = new Date('2027-03-04T06:00:00Z');
export const DAILY_WINDOW_REMAINING_SECONDS = 18 * 3600;

/** Creates the backend of a test file. Its clock is at `START_TIME` when each test starts. */
export function setUpBackend() {
  const backend = createTestBackend({ now: START_TIME });
  beforeEach(() => backend.clock.set(START_TIME));
  afterAll(() => backend.close());
  return backend;
}

export function createSmsGatewayMock() {
  return { sendLoginCode: vi.fn<SmsGateway['sendLoginCode']>() };
}

/** Returns the code that the handler sent. */
export async function receiveCode(
  backend: TestBackend,
  phone: string,
  clientAddress = createRandomClientAddress(),
) {
  const smsGateway = createSmsGatewayMock();
  await requestCode({ ...backend, smsGateway }, { phone }, clientAddress);
  const code = smsGateway.sendLoginCode.mock.lastCall?.[1];
  if (!code) throw new Error(`requestCode sent no code to phone=${phone}`);
  return code;
}

export function getIncorrectCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

/** Returns the `details` of a refusal, or null when the call succeeds. */
export async function getRefusal(call: Promise<unknown>) {
  try {
    await call;
    return null;
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return callableErrorDetailsSchema.parse(error.details);
  }
}

export function getMatchData({ employer, personnelNo, birthDate }: TestEmployee) {
  return { inn: employer.inn, personnelNo, birthDate };
}

export async function getUser({ firestore }: TestBackend, userId: string) {
  return getRequiredData(await getUsers(firestore).doc(userId).get());
}
