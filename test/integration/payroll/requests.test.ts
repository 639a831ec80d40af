import { expect } from 'vitest';
import { createFeedClient } from './feedClient';
import { test } from './feedFixture';
import {
  createAccrualRow,
  createIndebtedEmployee,
  createRosterRow,
  createSettlementRow,
  listErrorCodes,
  listRegisterLines,
  readUpdateTimes,
} from './payrollRows';
import { createCsvFile } from './payrollFiles';

const EXPORTED_AT = 'exported_at=2026-12-21T18:00:00%2B03:00';
const REGISTER = '/withholding-register?period_end=2026-12-15';

test('refuses a malformed request with a status and a message that names the cause', async ({
  backend,
  employee,
  feed,
}) => {
  const body = Buffer.from(
    JSON.stringify([createAccrualRow('2026-12-18', { personnel_no: employee.personnelNo })]),
  );
  const updateTimes = await readUpdateTimes(backend);
  const cases: [path: string, headers: Record<string, string>, status: number, message: string][] =
    [
      [`/accruals?${EXPORTED_AT}`, { Authorization: '' }, 401, 'Authorization: Bearer'],
      [`/accruals?${EXPORTED_AT}`, { Authorization: 'Bearer a/b' }, 401, 'api_key is unknown'],
      [`/accrual?${EXPORTED_AT}`, {}, 404, '/accruals'],
      ['/accruals', {}, 400, 'exported_at is required'],
      ['/accruals?exported_at=2026-12-21T18:00:00', {}, 400, 'with an offset'],
      ['/accruals?exported_at=2026-12-21T15:05:01Z', {}, 400, 'more than 5 minutes'],
      ['/accruals?exported_at=0001-01-01T00:00:00%2B03:00', {}, 400, 'before 1970'],
      [`/accruals?${EXPORTED_AT}&dryrun=true`, {}, 400, '"dryrun" is not exported_at or dry_run'],
      [`/accruals?${EXPORTED_AT}&dry_run=maybe`, {}, 400, 'dry_run="maybe"'],
      [`/accruals?${EXPORTED_AT}`, { 'Content-Type': 'application/vnd.ms-excel' }, 415, 'text/csv'],
      [`${REGISTER}&personnel_no=`, {}, 400, 'personnel_no=""'],
      [`${REGISTER}&dry_run=true`, {}, 400, '"dry_run"'],
      ['/withholding-register?period_end=2026-11-31', {}, 400, 'YYYY-MM-DD'],
    ];

  for (const [path, headers, status, message] of cases) {
    const response = await feed.sendRequest(
      'POST',
      path,
      { 'Content-Type': 'application/json', ...headers },
      body,
    );
    expect([response.status, await response.json()], path).toMatchObject([
      status,
      { error: { message: expect.stringContaining(message) } },
    ]);
  }
  const response = await feed.sendRequest('DELETE', REGISTER);
  expect([response.status, response.headers.get('Allow')]).toEqual([405, 'GET, POST']);
  expect(await readUpdateTimes(backend)).toEqual(updateTimes);
});

test('answers 413 past a limit', async ({ feed }) => {
  const { status, body } = await feed.postFile(
    'roster',
    createCsvFile(' '.repeat(20 * 2 ** 20 + 1)),
  );

  expect([status, body.error?.message]).toEqual([413, expect.stringContaining('20 MB')]);
});

test('accepts an offset whose plus sign is not percent-encoded', async ({ feed }) => {
  const path = '/roster/?exported_at=2026-12-21T18:05+03:00';
  const response = await feed.sendRequest(
    'POST',
    path,
    { 'Content-Type': 'application/json' },
    Buffer.from('[]'),
  );

  expect([response.status, await response.json()]).toMatchObject([200, { row_count: 0 }]);
});

test('a dry run writes nothing and reports what the import then does', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 3000);
  backend.clock.set(new Date('2026-12-25T12:00:00+03:00'));
  const imports = [
    [
      'accruals',
      [
        createAccrualRow('2026-12-07'),
        createAccrualRow('2026-12-24'),
        createAccrualRow('2026-12-26'),
      ],
    ],
    ['settlements', [createSettlementRow('2026-12-25', 3000)]],
    [
      'roster',
      [
        createRosterRow(employee, { phone: '+79125550142' }),
        createRosterRow(employee, { personnel_no: '7' }),
      ],
    ],
  ] as const;

  for (const [kind, rows] of imports) {
    const updateTimes = await readUpdateTimes(backend);
    const dryRun = await feed.postRows(kind, [...rows], { dry_run: 'true' });
    expect(await readUpdateTimes(backend)).toEqual(updateTimes);
    expect(dryRun.body.created_count).toBe(1);
    expect(await feed.postRows(kind, [...rows], { dry_run: 'false' })).toEqual({
      status: dryRun.status,
      body: { ...dryRun.body, import_id: expect.any(String) },
    });
  }
});

test('the key of one employer neither reads nor changes the data of another', async ({
  backend,
  employer,
  feed,
  feedUrl,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 3000);
  const query = { period_end: '2026-12-15' };
  await feed.closeRegister(query);
  const summary = await backend.getAccountSummary(employee);
  const otherFeed = createFeedClient(
    feedUrl,
    (await backend.createEmployer({ payDays: [10, 25] })).apiKey,
    backend.clock,
  );
  const ids = { employer_id: employer.employerId, employment_id: employee.employmentId };

  const accruals = await otherFeed.postRows('accruals', [createAccrualRow('2026-12-21', ids)]);
  const settlements = await otherFeed.postRows('settlements', [
    createSettlementRow('2026-12-25', 3000, ids),
  ]);
  for (const { body } of [accruals, settlements]) {
    expect(listErrorCodes(body)).toEqual([[1, 'personnel_no', 'unknown_personnel_no']]);
  }
  expect((await otherFeed.previewRegister({ ...query, personnel_no: '0042' })).status).toBe(404);
  const roster = await otherFeed.postRows('roster', [
    createRosterRow(employee, { ...ids, status: 'ended' }),
  ]);
  expect(roster.body.created_count).toBe(1);
  expect(listRegisterLines(await otherFeed.closeRegister(query))).toEqual([]);

  expect(await backend.getAccountSummary(employee)).toEqual(summary);
});
