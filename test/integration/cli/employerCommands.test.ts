import { getInterestRequestId } from '@poluchka/domain';
import { expect } from 'vitest';
import { createRandomInn } from '../../support/randomData';
import { createFeedClient } from '../payroll/feedClient';
import { test } from '../payroll/feedFixture';
import { createIndebtedEmployee, readCollection, readUpdateTimes } from '../payroll/payrollRows';
import { runCli, runCliForJson } from './runCli';

const INN = createRandomInn();
const CREATE_ARGUMENTS =
  `create-employer --inn ${INN} --name Сад --pay-days 25,10 --fee-rub 99,50 --min-withdraw-rub 500`.split(
    ' ',
  );

test('create-employer applies the defaults and stores the key nowhere', async ({
  backend,
  feedUrl,
}) => {
  const { employer_id, api_key } = await runCliForJson(backend, ...CREATE_ARGUMENTS);

  expect(await readCollection(backend, 'employers')).toEqual([
    {
      inn: INN,
      name: 'Сад',
      name_tokens: ['с', 'са', 'сад'],
      pay_days: [10, 25],
      fee_fixed_kopecks: 99_50,
      min_withdraw_kopecks: 500_00,
      withdraw_limit_pct: 50,
      time_zone: 'Europe/Moscow',
      connected: true,
      payouts_paused: false,
    },
  ]);
  expect(await readCollection(backend, 'employerSettings')).toMatchObject([
    { require_roster_phone: true },
  ]);
  const events = await readCollection(backend, 'auditEvents');
  expect(events).toMatchObject([
    { action: 'create-employer', actor: 'tester', subject_id: employer_id },
  ]);
  const stored = [
    events,
    await readCollection(backend, 'employerApiKeys'),
    await readUpdateTimes(backend),
  ];
  expect(JSON.stringify(stored)).not.toContain(api_key);
  expect(
    (await createFeedClient(feedUrl, api_key, backend.clock).postRows('roster', [])).status,
  ).toBe(200);
  expect((await runCli(backend, ...CREATE_ARGUMENTS)).stderr).toContain(
    `inn=${INN} already exists`,
  );
});

test('an invalid option gets one line that names it, and changes nothing', async ({ backend }) => {
  const cases: [args: string[], message: string][] = [
    [[...CREATE_ARGUMENTS, '--inn', '1234567890'], 'valid checksum'],
    [[...CREATE_ARGUMENTS, '--name', 'ООО «»'], 'besides the legal form'],
    [[...CREATE_ARGUMENTS, '--pay-days', '5,10'], 'one from 16 to 31'],
    [[...CREATE_ARGUMENTS, '--fee-rub', '1,000'], 'two decimals'],
    [[...CREATE_ARGUMENTS, '--min-withdraw-rub', '-1'], 'non-negative'],
    [[...CREATE_ARGUMENTS, '--limit-pct', '101'], 'from 1 to 100'],
    [[...CREATE_ARGUMENTS, '--time-zone', 'MSK'], 'Asia/Vladivostok'],
    [CREATE_ARGUMENTS.slice(0, -2), '--min-withdraw-rub'],
    [['update-employer', '--inn', INN], 'at least one option'],
    [['update-employer', '--inn', INN, '--connected', 'maybe'], 'true or false'],
    [['rotate-key', '--inn', INN], `No employer has inn=${INN}`],
  ];

  for (const [args, message] of cases) {
    const result = await runCli(backend, ...args);
    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/^error: .*\n$/),
    });
    expect(result.stderr).toContain(message);
  }
  expect(await readUpdateTimes(backend)).toEqual({});
});

test('update-employer changes only the given fields and records them', async ({ backend }) => {
  await runCliForJson(
    backend,
    ...CREATE_ARGUMENTS,
    '--no-connected',
    '--no-require-roster-phone',
    '--limit-pct',
    '70',
  );
  const runUpdate = (...args: string[]) =>
    runCliForJson(backend, 'update-employer', '--inn', INN, ...args);

  expect(await runUpdate('--fee-rub', '0', '--payouts-paused')).toMatchObject({
    fee_fixed_kopecks: 0,
    payouts_paused: true,
    connected: false,
    require_roster_phone: false,
    withdraw_limit_pct: 70,
  });
  expect(
    (await readCollection(backend, 'auditEvents')).map(({ details }) => details),
  ).toContainEqual({
    fee_fixed_kopecks: { before: 99_50, after: 0 },
    payouts_paused: { before: false, after: true },
  });

  await runUpdate(
    '--name',
    'Луг',
    '--connected',
    'true',
    '--no-payouts-paused',
    '--require-roster-phone',
  );
  expect(await readCollection(backend, 'employers')).toMatchObject([
    {
      name_tokens: ['л', 'лу', 'луг'],
      connected: true,
      payouts_paused: false,
      fee_fixed_kopecks: 0,
    },
  ]);
  expect(await readCollection(backend, 'employerSettings')).toMatchObject([
    { require_roster_phone: true },
  ]);
});

test('rotate-key revokes only the key of that employer', async ({ backend, employer, feedUrl }) => {
  const otherEmployer = await backend.createEmployer();

  const { api_key } = await runCliForJson(backend, 'rotate-key', '--inn', employer.inn);

  const responses = await Promise.all(
    [employer.apiKey, api_key, otherEmployer.apiKey].map((apiKey) =>
      createFeedClient(feedUrl, apiKey, backend.clock).postRows('roster', []),
    ),
  );
  expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
  expect((await readCollection(backend, 'auditEvents')).map(({ action }) => action)).toContain(
    'rotate-key',
  );
});

test('list-interest-requests ranks the unconnected INNs', async ({ backend, employer }) => {
  expect((await runCli(backend, 'list-interest-requests')).stdout).toBe('No rows.\n');
  const unconnected = await backend.createEmployer({ name: 'Сад', isConnected: false });
  for (const [index, inn] of [employer.inn, unconnected.inn, INN, INN].entries()) {
    backend.clock.advance(1000);
    const request = { user_id: `user${index}`, employer_inn: inn, created_at: backend.clock() };
    await backend.firestore
      .doc(`interestRequests/${getInterestRequestId(request.user_id, inn)}`)
      .set(request);
  }

  expect((await runCli(backend, 'list-interest-requests')).stdout.split('\n')).toEqual([
    'inn         name  request_count  last_requested_at',
    `${INN}  -     2              2026-12-21T15:00:04.000Z`,
    `${unconnected.inn}  Сад   1              2026-12-21T15:00:02.000Z`,
    '',
  ]);
});

test('show-employment applies a close that is due', async ({ backend, employer }) => {
  const { employmentId } = await createIndebtedEmployee(backend, employer, 7000);
  backend.clock.set(new Date('2026-12-25T00:00:00+03:00'));
  const args = ['show-employment', '--inn', employer.inn, '--personnel-no'];

  expect(await runCliForJson(backend, ...args, '42')).toEqual({
    employment_id: employmentId,
    status: 'active',
    period_start: '2026-12-16',
    period_net_kopecks: 10_000_00,
    pending_net_kopecks: 10_000_00,
    outstanding_kopecks: 2000_00,
    available_kopecks: 3000_00,
  });
  expect((await runCli(backend, ...args, '43')).stderr).toContain(
    'personnel_no=43 is not in the roster',
  );
});
