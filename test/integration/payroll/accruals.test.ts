import { expect } from 'vitest';
import { test } from './feedFixture';
import { createCsvFile } from './payrollFiles';
import {
  createAccrualRow,
  createAccrualRows,
  listErrorCodes,
  readCollection,
  readUpdateTimes,
} from './payrollRows';

function getExportQuery(hour: number) {
  return { exported_at: `2026-12-21T${hour}:00:00+03:00` };
}

test('imports a 1C report with a BOM, a title and a total row', async ({
  backend,
  employer,
  feed,
}) => {
  await backend.enrollEmployee(employer, { personnelNo: '00зк-00040' });
  backend.clock.set(new Date('2026-12-23T18:00:00+03:00'));
  const lines = [
    '\uFEFFНачисления за 23.12.2026;;;;',
    ';;;;',
    'Табельный номер;Дата;Начислено;НДФЛ;Пенсионные взносы',
    '00ЗК-00040 ;23.12.2026;2 300,00;299;502,32',
    'Итого;;2 300,00;299;502,32',
  ];

  const response = await feed.postFile('accruals', createCsvFile(lines.join('\r\n')));

  const counts = {
    row_count: 1,
    created_count: 1,
    updated_count: 0,
    unchanged_count: 0,
    stale_count: 0,
    rejected_count: 0,
  };
  expect(response).toEqual({
    status: 200,
    body: { import_id: expect.any(String), ...counts, errors: [] },
  });
  expect(await readCollection(backend, 'accruals')).toMatchObject([
    {
      work_date: '2026-12-23',
      gross_kopecks: 2300_00,
      pension_kopecks: 502_32,
      net_kopecks: 2001_00,
    },
  ]);
  expect(await readCollection(backend, 'payrollImports')).toContainEqual(
    expect.objectContaining({ kind: 'accruals', employer_id: employer.employerId, ...counts }),
  );
});

test('applies the valid rows and reports each other row', async ({ backend, employee, feed }) => {
  const { status, body } = await feed.postRows('accruals', [
    createAccrualRow('2026-12-01', { personnel_no: 42 }),
    createAccrualRow('2026-12-02', { personnel_no: '43' }),
    createAccrualRow('2026-12-22'),
    createAccrualRow('2026-12-03', { gross_rub: '1000000.01', tax_rub: 0.005 }),
    createAccrualRow('2026-12-04', { net_rub: '2000.01' }),
    createAccrualRow('2026-12-07', { tax_rub: undefined }),
    createAccrualRow('2026-12-08'),
    createAccrualRow('2026-12-08', { gross_rub: 1000 }),
    createAccrualRow('2026-12-09', { net_rub: 1500 }),
    createAccrualRow('2026-12-01'),
    null,
  ]);

  expect(status).toBe(422);
  expect(body).toMatchObject({
    row_count: 11,
    created_count: 2,
    unchanged_count: 1,
    rejected_count: 8,
  });
  expect(listErrorCodes(body)).toEqual([
    [2, 'personnel_no', 'unknown_personnel_no'],
    [3, 'work_date', 'future_date'],
    [4, 'gross_rub', 'amount_out_of_range'],
    [4, 'tax_rub', 'fractional_kopecks'],
    [5, 'net_rub', 'net_too_high'],
    [6, 'tax_rub', 'missing_value'],
    [7, 'personnel_no', 'conflicting_rows'],
    [8, 'personnel_no', 'conflicting_rows'],
    [11, null, 'invalid_row'],
  ]);
  expect((await backend.getAccountSummary(employee)).balance.periodNetKopecks).toBe(3500_00);
});

test('reports the first 1,000 errors and counts all rejected rows', async ({ feed }) => {
  const { body } = await feed.postRows(
    'accruals',
    Array(1200).fill(createAccrualRow('2027-01-01')),
  );

  expect(body.rejected_count).toBe(1200);
  expect(body.errors).toHaveLength(1000);
  expect(body.errors.at(-1)?.row_number).toBe(1000);
});

test('a repeated import writes no accrual, also from a newer export', async ({
  backend,
  employee,
  feed,
}) => {
  const rows = createAccrualRows('2026-11-29', '2026-12-03', {
    personnel_no: employee.personnelNo,
  });
  await feed.postRows('accruals', rows, getExportQuery(10));
  const updateTimes = await readUpdateTimes(backend, ['accruals', 'employments']);

  for (const hour of [10, 11]) {
    backend.clock.advance(1000);
    const { body } = await feed.postRows('accruals', rows, getExportQuery(hour));
    expect(body).toMatchObject({ row_count: 5, unchanged_count: 5 });
  }
  expect(await readUpdateTimes(backend, ['accruals', 'employments'])).toEqual(updateTimes);
});

test('the newest export wins in any order of arrival', async ({ backend, employee, feed }) => {
  async function postNet(hour: number, netRubles: number) {
    const rows = [createAccrualRow('2026-12-18', { net_rub: netRubles })];
    return (await feed.postRows('accruals', rows, getExportQuery(hour))).body;
  }

  expect(await postNet(10, 2000)).toMatchObject({ created_count: 1 });
  expect(await postNet(12, 1200)).toMatchObject({ updated_count: 1 });
  expect(await postNet(10, 2000)).toMatchObject({ stale_count: 1 });
  expect(listErrorCodes(await postNet(12, 1300))).toEqual([[1, null, 'export_conflict']]);
  expect(await postNet(14, 1200)).toMatchObject({ unchanged_count: 1 });
  expect(await postNet(13, 1900)).toMatchObject({ stale_count: 1 });
  expect(listErrorCodes(await postNet(14, 1300))).toEqual([[1, null, 'export_conflict']]);

  expect((await backend.getAccountSummary(employee)).balance.periodNetKopecks).toBe(1200_00);
});

test('keeps the previous net through a correction that does not change the net', async ({
  backend,
  employee,
}) => {
  for (const overrides of [{}, { net_rub: 1200 }, { net_rub: 1200, pension_rub: '' }]) {
    await backend.importAccruals(employee, [createAccrualRow('2026-12-18', overrides)]);
  }

  expect(await readCollection(backend, 'accruals')).toMatchObject([
    { net_kopecks: 1200_00, previous_net_kopecks: 2000_00, pension_kopecks: 0 },
  ]);
});

test('a reversal lowers the net and is not a worked day', async ({ backend, employee }) => {
  await backend.importAccruals(employee, [
    createAccrualRow('2026-12-17'),
    createAccrualRow('2026-12-18', {
      gross_rub: '-1 000,00',
      tax_rub: -130,
      pension_rub: '−218,4',
    }),
  ]);

  expect((await backend.getAccountSummary(employee)).balance).toMatchObject({
    periodNetKopecks: 1130_00,
    workedDayCount: 1,
  });
});

test('a negative tax raises the net above a positive gross only with net_rub', async ({
  backend,
  employee,
  feed,
}) => {
  const { body } = await feed.postRows('accruals', [
    createAccrualRow('2026-12-17', { tax_rub: -299 }),
    createAccrualRow('2026-12-18', { tax_rub: -299, net_rub: 2598 }),
  ]);

  expect(listErrorCodes(body)).toEqual([[1, 'tax_rub', 'ambiguous_amount']]);
  expect((await backend.getAccountSummary(employee)).balance.periodNetKopecks).toBe(2598_00);
});

test('imports years of one employee as history in several transactions', async ({
  backend,
  employee,
  feed,
}) => {
  const { body } = await feed.postRows('accruals', createAccrualRows('2024-03-01', '2026-12-02'));

  expect(body).toMatchObject({ row_count: 1007, created_count: 1007 });
  expect((await backend.getAccountSummary(employee)).balance).toMatchObject({
    periodNetKopecks: 4000_00,
    pendingNetKopecks: 0,
  });
});
