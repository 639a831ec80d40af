import {
  createSourceCursors,
  getRecordDate,
  listDates,
  listFilterSources,
  TRANSACTION_SOURCES,
} from '@poluchka/domain';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import superjson from 'superjson';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  fetchRecordPage,
  fetchRecordsInRange,
} from '../../../app/src/services/transactions/recordQueries';
import {
  createAccrualRecord,
  createSettlementRecord,
  createWithdrawalRecord,
} from '../../fixtures/sourceRecords';
import { connectClientFirestore } from '../../support/clientFirestore';
import { storeSourceRecords } from '../../support/storeSourceRecords';
import { createTestBackend } from '../../support/testBackend';

const TIME_ZONE = 'Asia/Vladivostok';
/** Equal timestamps, timestamps within one millisecond, and both ends of the local day. */
const WITHDRAWAL_TIMES = [
  ['00:00:00', 0],
  ['12:00:00', 0],
  ['12:00:00', 0],
  ['12:00:00', 0],
  ['12:00:00', 100_000],
  ['12:00:00', 200_000],
  ['23:59:59', 999_999_000],
];

const backend = createTestBackend();
let scope;
let history;

/** Returns the records in their expected order. */
function createHistory(employmentId) {
  const owner = { employment_id: employmentId };
  let sequence = 100;
  function createWithdrawals(date) {
    return WITHDRAWAL_TIMES.map(([time, nanoseconds]) => {
      const instantMs = Date.parse(`${date}T${time}+10:00`);
      const created_at = new Timestamp(instantMs / 1000, nanoseconds);
      return createWithdrawalRecord(++sequence, instantMs, { ...owner, created_at });
    });
  }
  return listDates('2025-12-29', '2026-01-03')
    .flatMap((date) => [
      createAccrualRecord(date, owner),
      createSettlementRecord(date, '2025-12-15', owner),
      createSettlementRecord(date, '2025-12-31', owner),
      ...createWithdrawals(date),
    ])
    .reverse();
}

function listIds(records) {
  return records.map(({ id }) => id);
}

beforeAll(async () => {
  const employer = await backend.createEmployer({ timeZone: TIME_ZONE });
  const { employmentId, userId } = await backend.linkEmployee(
    await backend.enrollEmployee(employer),
  );
  history = createHistory(employmentId);
  await storeSourceRecords(backend, [...history, ...createHistory('other-employment')]);

  const firestore = connectClientFirestore(backend.projectId, userId);
  scope = { firestore, employmentId, timeZone: TIME_ZONE };
});

afterAll(async () => {
  await terminate(scope.firestore);
  await backend.close();
});

test.each([
  ['all', 1],
  ['all', 2],
  ['all', 15],
  ['withdrawal', 3],
  ['settlement', 3],
  ['accrual', 6],
])(
  'pages of filter=%s with batchSize=%i hold each record once, in order',
  async (filter, batchSize) => {
    const sources = listFilterSources(filter);
    const records = [];
    let cursors = createSourceCursors(sources);
    while (cursors.length > 0) {
      const page = await fetchRecordPage(scope, cursors, batchSize);
      records.push(...page.records);
      // The persisted query cache stores cursors in this format.
      cursors = superjson.parse(superjson.stringify(page.cursors));
    }

    expect(listIds(records)).toEqual(
      listIds(history.filter(({ source }) => sources.includes(source))),
    );
  },
);

test('a range holds whole days in the time zone of the employer', async () => {
  const dates = ['2025-12-31', '2026-01-01'];

  const records = await fetchRecordsInRange(scope, { start: dates[0], end: dates[1] });

  expect(listIds(records)).toEqual(listIds(history.slice(20, 40)));
  expect(new Set(records.map((record) => getRecordDate(record, TIME_ZONE)))).toEqual(
    new Set(dates),
  );
});

test('offline, a page and a range are errors and never empty lists', async () => {
  await disableNetwork(scope.firestore);
  onTestFinished(() => enableNetwork(scope.firestore));
  const expectedError = { code: 'unavailable' };
  const range = { start: '2025-12-01', end: '2025-12-31' };

  await expect(fetchRecordsInRange(scope, range)).rejects.toMatchObject(expectedError);
  await expect(
    fetchRecordPage(scope, createSourceCursors(TRANSACTION_SOURCES), 15),
  ).rejects.toMatchObject(expectedError);
});
