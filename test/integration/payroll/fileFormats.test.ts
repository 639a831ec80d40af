import { describe, expect, test } from 'vitest';
import { readSourceRows } from '../../../functions/src/payroll/files/readSourceRows';
import { toRowProblem } from '../../../functions/src/payroll/rows/cellSchemas';
import { ROW_SCHEMAS } from '../../../functions/src/payroll/rows/rowSchemas';
import {
  createCsvFile,
  createJsonFile,
  createXlsxFile,
  rewriteXlsxParts,
  type PayrollFile,
} from './payrollFiles';

const HEADER = ['personnel_no', 'work_date', 'gross_rub', 'tax_rub', 'pension_rub'];
const CSV_HEADER = HEADER.join(';');
const CSV_ROW = '00ЗК-7;2026-01-23;7000.00;0;1109.71';
const CSV = `${CSV_HEADER}\n${CSV_ROW}\n`;
const SHEET_ROW = ['00ЗК-7', new Date('2026-01-23T00:00:00Z'), 7000, null, 1109.7100000000003];
const EXPECTED_ROW = {
  personnel_no: '00ЗК-7',
  work_date: '2026-01-23',
  gross_rub: 7000_00,
  tax_rub: 0,
  pension_rub: 1109_71,
};

/** Returns the parsed values of each row, or its error messages with the row number. */
async function parseAccruals({ body, contentType }: PayrollFile) {
  return (await readSourceRows('accruals', body, contentType)).flatMap<unknown>((row) => {
    if ('problem' in row) return `${row.rowNumber}: ${row.problem.message}`;
    const { data, error } = ROW_SCHEMAS.accruals.safeParse(row.cells);
    return data ?? error.issues.map((issue) => `${row.rowNumber}: ${toRowProblem(issue).message}`);
  });
}

describe('CSV', () => {
  test.for(
    Object.entries({
      'a BOM and CRLF': `\uFEFF${CSV.replaceAll('\n', '\r\n')}`,
      commas: CSV.replaceAll(';', ','),
      tabs: CSV.replaceAll(';', '\t'),
      'quoted decimal commas': `${HEADER.join()}\n00ЗК-7,23.01.2026,"7000,00",,"1\u00A0109,71"`,
      'padded cells': CSV.replaceAll(';', ' ;\u00A0'),
      'padded quoted cells': CSV.replace(/[^;\n]+/g, ' "$&"'),
      'other header cases and order':
        'ндфл;PENSION_RUB;Work Date;Отдел;НАЧИСЛЕНО;Табельный  номер\n;1 109.71;2026-01-23T00:00:00;Цех "А";7000;00ЗК-7',
      'titles and blank rows': `sep=;\n"Сад", ООО: январь, 2026\n\n;;;;\n${CSV}\n;;;;\n`,
      'subtotals, a repeated header and a total': `${CSV}Итого по цеху;;7000\n${CSV_HEADER}\n;ИТОГО:;7000;;`,
      'a trailing delimiter': `${CSV_HEADER}\n${CSV_ROW};`,
    }),
  )('reads a file with %s', async ([, text]) => {
    expect(await parseAccruals(createCsvFile(text))).toEqual([EXPECTED_ROW]);
  });

  test('reads units in headers and the currency formats of Excel', async () => {
    const text = [
      'Табельный номер;Дата;Начислено, руб.;НДФЛ (₽);Пенсионные взносы;К выплате, руб.',
      '00ЗК-7;23.01.2026; 7 000,00 ₽ ; -   ₽ ;1 109,71р.;5 250,00 ₽',
    ].join('\r\n');

    expect(await parseAccruals(createCsvFile(text))).toEqual([
      { ...EXPECTED_ROW, net_rub: 5250_00 },
    ]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const text = `"Отчёт\nза январь"\n\n${CSV_HEADER}\n\n;;;;\n7;01/02/2026;1,234;0;0`;

    expect(await parseAccruals(createCsvFile(text))).toEqual([
      expect.stringContaining('6: work_date="01/02/2026" is ambiguous'),
      expect.stringContaining('6: gross_rub="1,234" is ambiguous'),
    ]);
  });

  test('rejects shifted and truncated rows instead of misreading their amounts', async () => {
    const text = `${HEADER.join()}\n7,2026-01-23,7000,50,,\n7,2026-01-24,7000,9`;

    expect(await parseAccruals(createCsvFile(text))).toEqual([
      expect.stringContaining('2: The row has 6 cells and the header has 5'),
      '3: pension_rub is required',
    ]);
  });

  test('decodes windows-1251 only when the charset says so', async () => {
    const body = Buffer.from(CSV.replace('ЗК', '\xC7\xCA'), 'latin1');

    await expect(parseAccruals({ body, contentType: 'text/csv' })).rejects.toThrow(
      'charset=windows-1251',
    );
    expect(await parseAccruals({ body, contentType: 'Text/CSV; charset="Windows-1251"' })).toEqual([
      EXPECTED_ROW,
    ]);
  });

  test.for([
    [CSV.replace('tax_rub', 'tax'), /missing: tax_rub \(НДФЛ\)$/],
    [`${CSV_HEADER};НДФЛ\n`, /row 1 has tax_rub twice/],
    [`${CSV}personnel_no;work_date;tax_rub;gross_rub;pension_rub`, /Row 3 starts a table/],
    [`${CSV}"7;2026-01-24;1;0;0\n${CSV_ROW}`, /Invalid CSV/],
  ] as const)('refuses the file %j', async ([text, expectedMessage]) => {
    await expect(parseAccruals(createCsvFile(text))).rejects.toThrow(expectedMessage);
  });
});

describe('JSON', () => {
  test('reads the keys and values of a 1C export', async () => {
    const row = {
      ТабельныйНомер: '00ЗК-7 ',
      Дата: '2026-01-23T00:00:00',
      Начислено: 7000,
      НДФЛ: '',
      ПенсионныеВзносы: 1109.71,
      Отдел: {},
    };

    expect(await parseAccruals(createJsonFile([row]))).toEqual([EXPECTED_ROW]);
    expect(await parseAccruals(createJsonFile([{ ...row, tax_rub: 1 }]))).toEqual([
      '1: The row has tax_rub twice',
    ]);
  });

  test('refuses a body that is not an array', async () => {
    await expect(parseAccruals(createJsonFile({ rows: [] }))).rejects.toThrow('must be an array');
  });
});

describe('XLSX', () => {
  const table = { name: 'Январь', rows: [['Отчёт'], [], HEADER, SHEET_ROW, ['Итого', null, 7000]] };

  test.for([undefined, '1904'] as const)(
    'reads date and number cells in date system %s',
    async (dateSystem) => {
      const sheets = [
        { name: 'Титул', rows: [['Отчёт']] },
        table,
        { ...table, name: 'Черновик', hidden: true },
      ];

      expect(await parseAccruals(await createXlsxFile(sheets, dateSystem))).toEqual([EXPECTED_ROW]);
    },
  );

  test.for(['sharedStrings.xml', 'SharedStrings.xml'])(
    'reads the part SharedStrings.xml of 1C when the workbook refers to it as %s',
    async (reference) => {
      const file = rewriteXlsxParts(await createXlsxFile([table]), (name, xml) => [
        name.replace('sharedStrings', 'SharedStrings'),
        xml.replace('sharedStrings.xml', reference),
      ]);

      expect(file.body.includes('xl/SharedStrings.xml')).toBe(true);
      expect(await parseAccruals(file)).toEqual([EXPECTED_ROW]);
    },
  );

  const formulaError = expect.stringContaining('4: tax_rub is a formula without a saved result');
  test.for([
    ['><f>C4*0.13</f><v>910</v>', { ...EXPECTED_ROW, tax_rub: 910_00 }],
    [' t="str"><f>""</f><v></v>', EXPECTED_ROW],
    ['><f>C4*0.13</f>', formulaError],
    ['><f>C4*0.13</f><v></v>', formulaError],
    ['><f>C4*0.13</f><v />', formulaError],
  ])('reads a tax formula only by its saved result: <c%s</c>', async ([cellXml, expected]) => {
    const rows = [['Отчёт'], [], HEADER, SHEET_ROW.with(3, 777), ['Итого', null, null, 777]];
    const file = rewriteXlsxParts(await createXlsxFile([{ ...table, rows }]), (name, xml) => [
      name,
      xml.replaceAll('><v>777</v>', cellXml),
    ]);

    expect(await parseAccruals(file)).toEqual([expected]);
  });

  test('reads a long sheet with empty formula results and a cell in the last column', async () => {
    const rows = [HEADER, ...Array(5000).fill(SHEET_ROW.with(3, 777))];
    const file = rewriteXlsxParts(await createXlsxFile([{ ...table, rows }]), (name, xml) => [
      name,
      xml
        .replaceAll('><v>777</v>', ' t="str"><f>""</f><v></v>')
        .replace('</row>', '<c r="XFD1"/></row>'),
    ]);

    expect(await parseAccruals(file)).toEqual(Array(5000).fill(EXPECTED_ROW));
  });

  test('rejects an error cell and an amount that Excel turned into a date', async () => {
    const rows = [
      [],
      HEADER,
      [],
      [],
      [7, '23.01.2026', new Date('2026-05-12T00:00:00Z'), '#N/A', 1.234],
    ];

    expect(await parseAccruals(await createXlsxFile([{ name: 'Январь', rows }]))).toEqual([
      expect.stringContaining('5: gross_rub="2026-05-12" is not an amount'),
      expect.stringContaining('5: tax_rub="#N/A" is not an amount'),
      expect.stringContaining('5: pension_rub=1.234 has a fraction of a kopeck'),
    ]);
  });

  test('refuses two sheets with rows, and a body that is not a workbook', async () => {
    const file = await createXlsxFile([table, { ...table, name: 'Февраль' }]);

    await expect(parseAccruals(file)).rejects.toThrow('Sheets "Январь", "Февраль" each have rows');
    for (const body of [Buffer.from(CSV), file.body.subarray(0, 1000)]) {
      await expect(parseAccruals({ ...file, body })).rejects.toMatchObject({
        code: 'invalid_file',
      });
    }
  });
});
