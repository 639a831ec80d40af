import { expect } from 'vitest';
import { updateEmployer } from '../../../functions/src/employers/updateEmployer';
import { createRandomPhone } from '../../support/randomData';
import { matchEmployment } from '../../../functions/src/employments/matchEmployment';
import { test } from './feedFixture';
import {
  createIndebtedEmployee,
  createRosterRow,
  listErrorCodes,
  readCollection,
} from './payrollRows';

test('starts a new employment on the first unpaid day', async ({ backend, employer, employee }) => {
  expect((await backend.getAccountSummary(employee)).employment).toMatchObject({
    status: 'pending_match',
    user_id: null,
    period_start: '2026-12-01',
  });

  backend.clock.set(new Date('2026-12-25T00:00:00+03:00'));
  const { employment } = await backend.getAccountSummary(await backend.enrollEmployee(employer));
  expect(employment).toMatchObject({ period_start: '2026-12-16', pending_settlements: [] });
});

test('treats other spellings of a number, a phone and a date as unchanged', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await backend.enrollEmployee(employer, {
    personnelNo: '0042',
    phone: '+79125550142',
  });
  const spellings = { personnel_no: 42, phone: '8 (912) 555-01-42', birth_date: '15.03.1990' };

  const { body } = await feed.postRows('roster', [createRosterRow(employee, spellings)]);

  expect(body).toMatchObject({ row_count: 1, unchanged_count: 1 });
});

test('a changed phone unlinks both sides and keeps the debt for the new number', async ({
  backend,
  employer,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 3000);

  const updated = await backend.updateRosterEntry(employee, { phone: createRandomPhone() });

  expect(await readCollection(backend, 'users')).toMatchObject([
    { employment_id: null, full_name: null, birth_date: null },
  ]);
  expect(await readCollection(backend, 'employments')).toMatchObject([
    { user_id: null, status: 'pending_match' },
  ]);
  const { userId } = await backend.linkEmployee(updated);
  expect(await readCollection(backend, 'employments')).toMatchObject([
    { user_id: userId, status: 'active', debt_kopecks: 3000_00 },
  ]);
});

test('a changed phone at a previous employer leaves the current link', async ({
  backend,
  employee,
}) => {
  const { userId, phone } = await backend.linkEmployee(employee);
  const ended = await backend.updateRosterEntry(employee, { status: 'ended' });
  const current = await backend.enrollEmployee(await backend.createEmployer(), { phone });
  await matchEmployment(backend, userId, { ...current, inn: current.employer.inn });

  await backend.updateRosterEntry(ended, { phone: createRandomPhone() });

  expect(await readCollection(backend, 'users')).toMatchObject([
    {
      employment_id: current.employmentId,
      previous_employment_ids: [],
      full_name: current.fullName,
    },
  ]);
  expect((await backend.getAccountSummary(employee)).employment).toMatchObject({
    user_id: null,
    status: 'ended',
  });
});

test('a phone is optional only where the operator allows it', async ({
  backend,
  employer,
  employee,
  feed,
}) => {
  const row = createRosterRow(employee, { personnel_no: '7', phone: '' });
  expect(listErrorCodes((await feed.postRows('roster', [row])).body)).toEqual([
    [1, 'phone', 'missing_value'],
  ]);

  await updateEmployer(backend, employer.inn, { require_roster_phone: false });

  expect((await feed.postRows('roster', [row])).body.created_count).toBe(1);
});

test('adding the phone that the linked user already has keeps the link', async ({ backend }) => {
  const employer = await backend.createEmployer({ requireRosterPhone: false });
  const enrolled = await backend.enrollEmployee(employer, { phone: '' });
  const employee = await backend.linkEmployee({ ...enrolled, phone: createRandomPhone() });

  await backend.updateRosterEntry(employee, { phone: employee.phone });

  expect((await backend.getAccountSummary(employee)).employment.user_id).toBe(employee.userId);
});

test('a new surname reaches the employment and the user', async ({ backend, employer }) => {
  const employee = await backend.createFundedEmployee({ employer });

  await backend.updateRosterEntry(employee, { fullName: 'Озерова Мария Олеговна' });

  for (const name of ['users', 'employments', 'rosterEntries']) {
    expect(await readCollection(backend, name)).toMatchObject([
      { full_name: 'Озерова Мария Олеговна' },
    ]);
  }
});

test('refuses another person under a number only once it has history', async ({
  backend,
  employee,
  feed,
}) => {
  await backend.updateRosterEntry(employee, {
    fullName: 'Лесной Пётр Ильич',
    birthDate: '1985-07-01',
  });
  await backend.importRecentAccruals(employee);
  backend.clock.advance(1000);

  const { body } = await feed.postRows('roster', [createRosterRow(employee)]);

  expect(listErrorCodes(body)).toEqual([[1, 'personnel_no', 'personnel_no_reused']]);
  expect(await readCollection(backend, 'rosterEntries')).toMatchObject([
    { full_name: 'Лесной Пётр Ильич' },
  ]);
});

test('neither an omitted status nor a delayed export reinstates an employee', async ({
  backend,
  employee,
  feed,
}) => {
  await backend.updateRosterEntry(employee, { status: 'suspended' });
  backend.clock.set(new Date('2026-12-21T20:00:00+03:00'));

  const omitted = await feed.postRows('roster', [createRosterRow(employee)]);
  const delayed = await feed.postRows(
    'roster',
    [createRosterRow(employee, { status: 'Работает' })],
    {
      exported_at: '2026-12-21T19:00:00+03:00',
    },
  );

  expect([omitted.body.unchanged_count, delayed.body.stale_count]).toEqual([1, 1]);
  expect((await backend.getAccountSummary(employee)).employment.status).toBe('suspended');
});
