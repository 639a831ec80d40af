import { readXlsx } from 'hucre/xlsx';
import { expect } from 'vitest';
import { MEDIA_TYPES } from '../../../functions/src/payroll/files/fileFormats';
import { test } from './feedFixture';
import { createIndebtedEmployee } from './payrollRows';

const QUERY = { period_end: '2026-12-15' };
const FORMULA_NAME = '=СУММ(1;2) "Ветрова" <М&О>';

test('the CSV has a BOM, semicolons and decimal commas, and a formula stays text', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 6234.5, { fullName: FORMULA_NAME });

  const response = await feed.fetchRegister('GET', QUERY, { Accept: 'text/csv' });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': expect.stringContaining('withholding-register-2026-12-15.csv'),
    'cache-control': 'no-store',
  });
  expect(
    Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\uFEFFpersonnel_no;full_name;withholding_rub;carry_over_rub;in_flight_rub;refund_due_rub',
    `0042;"'=СУММ(1;2) ""Ветрова"" <М&О>";5000,00;1234,50;0,00;0,00`,
    '',
  ]);
});

test('the workbook has text cells for people and number cells for amounts', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 6234.5, { fullName: FORMULA_NAME });

  const headers = { Accept: MEDIA_TYPES.xlsx, 'Accept-Language': 'ru-RU' };
  const response = await feed.fetchRegister('POST', QUERY, headers);

  const [sheet] = (await readXlsx(await response.arrayBuffer(), { readStyles: true })).sheets;
  expect(sheet?.rows).toEqual([
    [
      'Табельный номер',
      'ФИО',
      'К удержанию',
      'Остаток долга',
      'Выплата в обработке',
      'К возврату сотруднику',
    ],
    ['0042', FORMULA_NAME, 5000, 1234.5, 0, 0],
  ]);
  expect(sheet?.cells?.get('1,1')).toMatchObject({ type: 'string', style: { numFmt: '@' } });
  expect(sheet?.cells?.get('1,2')?.style?.numFmt).toBe('#,##0.00');
});

test('an empty register keeps its header', async ({ feed }) => {
  const headers = { Accept: 'text/csv; charset=utf-8', 'Accept-Language': 'ru' };
  const response = await feed.fetchRegister('GET', QUERY, headers);

  expect(await response.text()).toMatch(/^Табельный номер;ФИО;К удержанию;.*\r\n$/);
});

test('an unacceptable format is refused before the period closes', async ({
  backend,
  employee,
  feed,
}) => {
  const response = await feed.fetchRegister('POST', QUERY, { Accept: 'application/pdf' });

  expect(response.status).toBe(406);
  expect((await backend.getAccountSummary(employee)).employment.period_start).toBe('2026-12-01');
});
