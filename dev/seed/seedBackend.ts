import type { TestEmployee, TestEmployer } from '../../test/support/payrollBuilders';
import type { TestBackend } from '../../test/support/testBackend';
import { SEED_EMPLOYERS, TEST_LOGINS, UNMATCHED_ROSTER_ENTRIES } from '../testLogins';
import { replayHistory } from './replayHistory';
import { buildInStagingProject } from './stagingProject';

type EmployeeKey = keyof typeof TEST_LOGINS | keyof typeof UNMATCHED_ROSTER_ENTRIES;

export interface SeedData {
  employer: TestEmployer;
  employees: Record<EmployeeKey, TestEmployee>;
}

async function buildSeedData(backend: TestBackend): Promise<SeedData> {
  await backend.createEmployer({ ...SEED_EMPLOYERS.unconnected, isConnected: false });
  const employer = await backend.createEmployer({
    ...SEED_EMPLOYERS.connected,
    requireRosterPhone: false,
  });
  const { withoutAccruals, withFiveDays } = UNMATCHED_ROSTER_ENTRIES;
  const employees = {
    withHistory: await replayHistory(backend, employer, {
      ...TEST_LOGINS.withHistory,
      monthCount: 14,
    }),
    suspended: await replayHistory(backend, employer, { ...TEST_LOGINS.suspended, monthCount: 1 }),
    withoutAccruals: await backend.enrollEmployee(employer, { ...withoutAccruals, phone: '' }),
    withFiveDays: await backend.enrollEmployee(employer, { ...withFiveDays, phone: '' }),
  };
  await backend.updateRosterEntry(employees.suspended, { status: 'suspended' });
  await backend.importRecentAccruals(employees.withFiveDays);
  return { employer, employees };
}

/** Creates the data of `testLogins.ts` as of the time on the clock of `backend`. */
export function seedBackend(backend: TestBackend): Promise<SeedData> {
  return buildInStagingProject(backend, buildSeedData);
}
