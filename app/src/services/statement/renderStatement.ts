import {
  formatMoney,
  formatNumericDate,
  getLocalDate,
  getLocalTime,
  getUtcOffsetHours,
  type Statement,
  type StatementTotals,
} from '@poluchka/domain';
import escapeHtml from 'escape-html';
import { renderOperationsTable, type RenderContext } from './operationsTable';
import { createStatementStyles } from './statementStyles';

export interface StatementDocument {
  html: string;
  fileName: string;
}

const TOTALS_BY_SECTION = {
  earningsTotals: [
    'grossKopecks',
    'taxKopecks',
    'otherDeductionsKopecks',
    'netKopecks',
    'pensionKopecks',
  ],
  payoutTotals: [
    'withdrawnKopecks',
    'feeKopecks',
    'settlementPaidKopecks',
    'settlementWithheldKopecks',
  ],
} as const satisfies Record<string, (keyof StatementTotals)[]>;

function formatIssueTime({ issuedAt, employer: { time_zone: timeZone } }: Statement): string {
  const date = formatNumericDate(getLocalDate(issuedAt, timeZone));
  return `${date} ${getLocalTime(issuedAt, timeZone)} (UTC+${getUtcOffsetHours(timeZone)})`;
}

function renderParties({ statement, t }: RenderContext): string {
  const rows = [
    [t('document.employee'), statement.employment.full_name],
    [t('document.personnelNumber'), statement.employment.personnel_no],
    [t('document.employer'), statement.employer.name],
    [t('document.inn'), statement.employer.inn],
    [t('document.currency'), t('document.ruble')],
    [t('document.issuedAt'), formatIssueTime(statement)],
  ].map(([label, value]) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`);
  return `<table class="parties">${rows.join('')}</table>`;
}

function renderTotals(section: keyof typeof TOTALS_BY_SECTION, context: RenderContext): string {
  const { statement, language, t } = context;
  const rows = TOTALS_BY_SECTION[section].map(
    (name) => `<tr>
      <th>${t(`document.totals.${name}`)}</th>
      <td class="amount">${formatMoney(statement.totals[name], language)}</td>
    </tr>`,
  );
  return `<section><h2>${t(`document.${section}`)}</h2><table>${rows.join('')}</table></section>`;
}

/** Returns a self-contained A4 document. The hide-amounts preference does not apply to it. */
export function renderStatement(context: RenderContext): StatementDocument {
  const { statement, language, t } = context;
  const { start, end } = statement.range;
  const range = t('document.range', {
    start: formatNumericDate(start),
    end: formatNumericDate(end),
  });
  const title = `${t('document.title')} ${range}`;
  const labels = { title, page: t('document.page'), pageOf: t('document.pageOf') };
  const html = `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <title>${title}</title>
    <style>${createStatementStyles(labels)}</style>
  </head>
  <body>
    <header>
      <div class="brand">${t('document.brand')}</div>
      <h1>${t('document.title')}</h1>
      <p>${range}</p>
    </header>
    ${renderParties(context)}
    <p class="note">${t('document.origin')}</p>
    <div class="totals">
      ${renderTotals('earningsTotals', context)}
      ${renderTotals('payoutTotals', context)}
    </div>
    <p class="note">${t('document.totalsNote')}</p>
    <h2>${t('document.operations')}</h2>
    ${renderOperationsTable(context)}
  </body>
</html>`;
  return { html, fileName: `${t('document.fileName', { start, end })}.pdf` };
}
