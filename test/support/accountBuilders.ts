import { summarizeAccount, type AccountSummary, type CalendarDate } from '@poluchka/domain';
import { requestCode } from '../../functions/src/auth/requestCode';
import { verifyCode } from '../../functions/src/auth/verifyCode';
import { matchEmployment } from '../../functions/src/employments/matchEmployment';
import {
  getEmployers,
  getEmployments,
  getRequiredData,
} from '../../functions/src/platform/collections';
import type { TestEmployee } from './payrollBuilders';
import { createRandomClientAddress } from './randomData';
import type { TestContext } from './testContext';

interface TestSession {
  userId: string;
  /** A custom token for `signInWithCustomToken`. */
  token: string;
}

export type LinkedEmployee = TestEmployee & TestSession;

/** Signs in with a code that bypasses the outbox, which then holds only the codes of the test. */
export async function signIn(
  context: TestContext,
  phone: string,
  birthDate?: CalendarDate,
): Promise<TestSession> {
  let code = '';
  const smsGateway = {
    async sendLoginCode(_phone: string, sentCode: string) {
      code = sentCode;
    },
  };
  await requestCode({ ...context, smsGateway }, { phone }, createRandomClientAddress());
  return verifyCode(context, { phone, code, birthDate });
}

/** Signs in with the phone of the roster entry and matches it. */
export async function linkEmployee(
  context: TestContext,
  employee: TestEmployee,
): Promise<LinkedEmployee> {
  const { employer, phone, personnelNo, birthDate } = employee;
  const session = await signIn(context, phone);
  await matchEmployment(context, session.userId, { inn: employer.inn, personnelNo, birthDate });
  return { ...employee, ...session };
}

/** Returns what the app would show now. Its `employment` has due closures applied. */
export async function getAccountSummary(
  { firestore, clock }: TestContext,
  { employmentId, employer }: TestEmployee,
): Promise<AccountSummary> {
  const [employment, employerData] = await Promise.all([
    getEmployments(firestore).doc(employmentId).get().then(getRequiredData),
    getEmployers(firestore).doc(employer.employerId).get().then(getRequiredData),
  ]);
  return summarizeAccount(employment, employerData, clock());
}
