import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createAccrualRecord,
  createSettlementRecord,
  createWithdrawalRecord,
} from '../../../test/fixtures/sourceRecords';
import { addCalendarDays } from '../calendar/calendarDate';
import { createSourceCursors, readRecordPage, replaceFirstPage } from './recordPages';
import { TRANSACTION_SOURCES } from './sourceRecords';

const TIME_ZONE = 'Asia/Vladivostok';
// Few distinct times give many equal timestamps, on both sides of local and UTC midnight.
const LOCAL_TIMES = ['00:00:00.000', '09:59:59.999', '10:00:00.000', '23:59:59.999'];

const daysArbitrary = fc.array(
  fc.record({
    hasAccrual: fc.boolean(),
    settlementCount: fc.constantFrom(0, 0, 0, 1, 2),
    withdrawalTimes: fc.array(fc.constantFrom(...LOCAL_TIMES), { maxLength: 8 }),
  }),
  { maxLength: 25, size: 'max' },
);
const batchSizeArbitrary = fc.integer({ min: 1, max: 12 });

/** Returns the records of `days` in their expected order, independently of `mergeRecords`. */
function createHistory(days) {
  let sequence = 0;
  return days
    .flatMap(({ hasAccrual, settlementCount, withdrawalTimes }, dayIndex) => {
      const date = addCalendarDays('2026-12-20', dayIndex);
      return [
        ...(hasAccrual ? [createAccrualRecord(date)] : []),
        ...Array.from({ length: settlementCount }, (_, index) =>
          createSettlementRecord(date, addCalendarDays(date, index - 5)),
        ),
        ...withdrawalTimes
          .toSorted()
          .map((time) => createWithdrawalRecord(++sequence, `${date}T${time}+10:00`)),
      ];
    })
    .reverse();
}

function createReader(history, batchSize) {
  const readCounts = [];
  async function readBatch(source, position, limit) {
    const sourceRecords = history.filter((record) => record.source === source);
    const startIndex = sourceRecords.findIndex(({ id }) => id === position) + 1;
    const records = sourceRecords.slice(startIndex, startIndex + limit);
    readCounts[readCounts.length - 1] += records.length;
    return { records, lastPosition: records.at(-1)?.id ?? null };
  }
  function readPage(cursors = createSourceCursors(TRANSACTION_SOURCES)) {
    readCounts.push(0);
    return readRecordPage(cursors, { readBatch, batchSize, timeZone: TIME_ZONE });
  }
  async function appendPages(loaded, maxPageCount = Infinity) {
    if (loaded.cursors.length === 0 || maxPageCount === 0) return loaded;
    const { records, cursors } = await readPage(loaded.cursors);
    if (cursors.length > 0) expect(records.length).toBeGreaterThanOrEqual(batchSize);
    return appendPages({ records: [...loaded.records, ...records], cursors }, maxPageCount - 1);
  }
  return { readCounts, readPage, appendPages };
}

function listIds(records) {
  return records.map(({ id }) => id);
}

test('pages of any sources hold each record once, in order, and read each record once', async () => {
  await fc.assert(
    fc.asyncProperty(
      daysArbitrary,
      batchSizeArbitrary,
      fc.subarray([...TRANSACTION_SOURCES], { minLength: 1 }),
      async (days, batchSize, sources) => {
        const history = createHistory(days);
        const { readCounts, appendPages } = createReader(history, batchSize);

        const { records } = await appendPages({
          records: [],
          cursors: createSourceCursors(sources),
        });

        const expectedRecords = history.filter(({ source }) => sources.includes(source));
        expect(listIds(records)).toEqual(listIds(expectedRecords));
        expect(readCounts.reduce((total, count) => total + count)).toBe(records.length);
        expect(Math.max(...readCounts)).toBeLessThanOrEqual(batchSize * sources.length);
      },
    ),
    { seed: 20261220, numRuns: 500 },
  );
});

test('a refresh between pages adds the new records and loses or repeats none', async () => {
  await fc.assert(
    fc.asyncProperty(
      daysArbitrary,
      batchSizeArbitrary,
      fc.nat(20),
      fc.nat(4),
      async (days, batchSize, newRecordCount, extraPageCount) => {
        const history = createHistory(days);
        const earlierReader = createReader(history.slice(newRecordCount), batchSize);
        const loaded = await earlierReader.appendPages(
          await earlierReader.readPage(),
          extraPageCount,
        );

        const reader = createReader(history, batchSize);
        const refreshed = replaceFirstPage(loaded, await reader.readPage());

        expect(listIds((await reader.appendPages(refreshed)).records)).toEqual(listIds(history));
      },
    ),
    { seed: 20261221, numRuns: 500 },
  );
});

test('a refresh updates the first page and keeps the pages loaded after it', async () => {
  const history = [5, 4, 3, 2, 1].map((day) => createAccrualRecord(`2026-12-0${day}`));
  const reader = createReader(history, 2);
  const loaded = await reader.appendPages(await reader.readPage());
  const correctedHistory = history.with(0, createAccrualRecord('2026-12-05', { net_kopecks: 1 }));

  const firstPage = await createReader(correctedHistory, 2).readPage();

  expect(replaceFirstPage(loaded, firstPage)).toEqual({ records: correctedHistory, cursors: [] });
});

test('a failed read of one source fails the page', async () => {
  async function readBatch(source) {
    if (source === 'settlements') throw new Error('source=settlements is unavailable');
    return { records: [], lastPosition: null };
  }
  const options = { readBatch, batchSize: 5, timeZone: TIME_ZONE };
  await expect(readRecordPage(createSourceCursors(TRANSACTION_SOURCES), options)).rejects.toThrow(
    'source=settlements',
  );
});
