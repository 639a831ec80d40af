import { execFileSync } from 'node:child_process';
import { createStatement, formatNumericDate, listDates } from '@poluchka/domain';
import { i18n } from '../../app/src/global/i18n';
import { renderStatement } from '../../app/src/services/statement/renderStatement';
import {
  createAccrualRecord,
  createSettlementRecord,
  createWithdrawalRecord,
} from '../fixtures/sourceRecords';
import { expect, test } from './support/fixtures';
import { listOperationLines, printStatement } from './support/statementPdf';

const HEADER = {
  employment: { full_name: 'Ветрова Мария Олеговна', personnel_no: '00ЗК-00040' },
  employer: { name: 'ООО «Кедровая падь»', inn: '0012345673', time_zone: 'Asia/Vladivostok' },
  range: { start: '2026-01-01', end: '2026-12-31' },
  issuedAt: new Date('2026-12-31T14:05:00Z'),
};

function renderHtml(records, { language = 'ru', header = HEADER } = {}) {
  const t = i18n.getFixedT(language, 'statement');
  return renderStatement({ statement: createStatement(header, records), language, t }).html;
}

test('a statement with 0 operations is one A4 page that identifies both parties', async ({
  page,
}) => {
  const pageTexts = await printStatement(page, renderHtml([]));

  expect(pageTexts).toHaveLength(1);
  for (const expectedText of [
    'за период с 01.01.2026 по 31.12.2026',
    'Сотрудник Ветрова Мария Олеговна',
    'Табельный номер 00ЗК-00040',
    'Работодатель ООО «Кедровая падь»',
    'ИНН работодателя 0012345673',
    'Сформирована 01.01.2027 00:05 (UTC+10)',
    'Начислено 0,00 ₽',
    'За этот период операций нет.',
    'Страница 1 из 1',
  ]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
  const pdfPath = test.info().outputPath('statement.pdf');
  expect(execFileSync('pdfinfo', [pdfPath], { encoding: 'utf8' })).toContain('(A4)');
});

test('a statement with 1 operation lists it and totals it, in English', async ({ page }) => {
  const records = [createSettlementRecord('2026-12-25', '2026-12-15')];

  const pageTexts = await printStatement(page, renderHtml(records, { language: 'en' }));

  expect(listOperationLines(pageTexts)).toEqual(['1 25.12.2026 Salary settlement 21,100.00']);
  expect(pageTexts[0]).toContain('Paid on pay dates 21,100.00 ₽');
  expect(pageTexts[0]).toContain('Withdrawals and fees withheld 5,000.00 ₽');
  expect(pageTexts[0]).toContain('Total operations: 1.');
});

test('a statement with 700 operations repeats the table header and numbers each page', async ({
  page,
}) => {
  const dates = listDates('2026-01-01', '2026-12-16');
  const records = dates.map((date) => createAccrualRecord(date)).reverse();

  const pageTexts = await printStatement(page, renderHtml(records));

  const expectedLines = dates
    .map(formatNumericDate)
    .flatMap((date, index) => [
      `${2 * index + 1} ${date} Начисление заработной платы 2 300,00`,
      `${2 * index + 2} ${date} Удержание НДФЛ 299,00`,
    ]);
  expect(expectedLines).toHaveLength(700);
  expect(listOperationLines(pageTexts)).toEqual(expectedLines);
  expect(pageTexts[0]).toContain('Заработано после удержаний 700 350,00 ₽');
  pageTexts.forEach((pageText, index) => {
    expect(pageText).toContain('№ Дата Операция Начислено Удержано Выплачено');
    expect(pageText).toContain(`Страница ${index + 1} из ${pageTexts.length}`);
  });
});

test('failed and unfinished withdrawals are listed and not counted', async ({ page }) => {
  const largeAmounts = {
    gross_kopecks: 100_000_000,
    tax_kopecks: 13_000_000,
    net_kopecks: 65_250_000,
  };
  const records = [
    createWithdrawalRecord(3, '2026-12-26T01:00:00Z', { status: 'processing' }),
    createSettlementRecord('2026-12-25', '2026-12-15'),
    createWithdrawalRecord(2, '2026-12-23T15:00:00Z'),
    createWithdrawalRecord(1, '2026-12-23T14:00:00Z', { status: 'failed' }),
    createAccrualRecord('2026-12-22', largeAmounts),
  ];

  const [text] = await printStatement(page, renderHtml(records));

  expect(listOperationLines([text])).toEqual([
    '1 22.12.2026 Начисление заработной платы 1 000 000,00',
    '2 22.12.2026 Удержания из заработной платы 347 500,00',
    '3 24.12.2026 00:00 Перевод заработанного на карту •• 4242 4 900,00',
    '4 24.12.2026 01:00 Перевод заработанного на карту •• 4242 4 900,00',
    '5 24.12.2026 01:00 Комиссия за перевод 100,00',
    '6 25.12.2026 Выплата заработной платы 21 100,00',
    '7 26.12.2026 11:00 Перевод заработанного на карту •• 4242 4 900,00',
    '8 26.12.2026 11:00 Комиссия за перевод 100,00',
  ]);
  expect(text.match(/Не выполнен, в итоги не входит/g)).toHaveLength(1);
  expect(text.match(/В обработке, в итоги не входит/g)).toHaveLength(2);
  expect(text).toContain('Переведено на карту до зарплаты 4 900,00 ₽');
  expect(text).toContain('Комиссии за переводы 100,00 ₽');
  expect(text).toContain('Другие удержания 217 500,00 ₽');
});

test('markup in names stays text, and a long name wraps', async ({ page }) => {
  const header = {
    ...HEADER,
    employment: {
      full_name: "</td><script>document.body.remove()</script> O'Нил &amp;",
      personnel_no: '<!-- {{start}} $t(share) $&',
    },
    employer: {
      ...HEADER.employer,
      name: `"><img alt="x"><style>*{display:none}</style> ${'Щ'.repeat(200)}`,
    },
  };
  const records = [createWithdrawalRecord('<hr>', '2026-12-23T15:00:00Z', { last4: '<hr>' })];

  const [text] = await printStatement(page, renderHtml(records, { header }));

  expect(text).toContain(header.employment.full_name);
  expect(text).toContain(header.employment.personnel_no);
  expect(text).toContain('"><img alt="x"><style>*{display:none}</style>');
  expect(text.match(/Щ/g)).toHaveLength(200);
  await expect(page.locator('body :is(script, img, style, hr)')).toHaveCount(0);
});
