import { expect } from 'vitest';
import { closeDuePeriods } from '../../../functions/src/payroll/closeDuePeriods';
import type { TestBackend } from '../../support/testBackend';
import { test } from './feedFixture';
import { createIndebtedEmployee, readCollection } from './payrollRows';

async function listClosures(backend: TestBackend) {
  const closures = await readCollection(backend, 'periodClosures');
  return closures
    .map((closure) => [closure.period_end, closure.requested_withholding_kopecks, closure.is_final])
    .sort();
}

test('closes once, at the start of the pay date in the time zone of each employer', async ({
  backend,
  employer,
}) => {
  await backend.enrollEmployee(employer);
  await backend.enrollEmployee(
    await backend.createEmployer({ payDays: [10, 25], timeZone: 'Asia/Vladivostok' }),
  );
  function closeAt(time: string) {
    backend.clock.set(new Date(time));
    return closeDuePeriods(backend);
  }

  expect(await closeAt('2026-12-24T23:59:59+10:00')).toBe(0);
  expect(await closeAt('2026-12-25T00:00:00+10:00')).toBe(1);
  expect(await closeAt('2026-12-24T23:59:59+03:00')).toBe(0);
  expect(await closeAt('2026-12-25T00:00:00+03:00')).toBe(1);
});

test('closes an ended employment once, and resumes after a rehire', async ({
  backend,
  employer,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 7000);
  await backend.updateRosterEntry(employee, { status: 'ended' });
  backend.clock.set(new Date('2026-12-26T12:00:00+03:00'));
  await closeDuePeriods(backend);
  expect(await listClosures(backend)).toEqual([['2026-12-15', 7000_00, true]]);

  await backend.updateRosterEntry(employee, { status: 'active' });
  backend.clock.set(new Date('2027-01-26T12:00:00+03:00'));
  await closeDuePeriods(backend);
  await backend.updateRosterEntry(employee, { status: 'ended' });
  backend.clock.set(new Date('2027-06-01T12:00:00+03:00'));
  await closeDuePeriods(backend);

  expect((await listClosures(backend)).slice(1)).toEqual([
    ['2026-12-31', 0, false],
    ['2027-01-15', 0, false],
    ['2027-01-31', 0, true],
  ]);
  expect(await closeDuePeriods(backend)).toBe(0);
});

test('a dismissal after the pay date does not make the overdue close final', async ({
  backend,
  employer,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 7000);
  backend.clock.set(new Date('2026-12-26T12:00:00+03:00'));

  await backend.updateRosterEntry(employee, { status: 'ended' });

  expect(await listClosures(backend)).toEqual([['2026-12-15', 5000_00, false]]);
});

test('a failure for one employer is reported after the others are closed', async ({
  backend,
  employer,
}) => {
  await createIndebtedEmployee(backend, employer, 3000);
  const { employerId } = await backend.createEmployer();
  await backend.firestore.doc(`employerSettings/${employerId}`).delete();
  backend.clock.set(new Date('2026-12-26T12:00:00+03:00'));

  await expect(closeDuePeriods(backend)).rejects.toMatchObject({
    errors: [{ message: expect.stringContaining(employerId) }],
  });
  expect(await listClosures(backend)).toEqual([['2026-12-15', 3000_00, false]]);
});
