import {
  calculateOtherDeductions,
  formatAmount,
  formatNumericDate,
  getLocalTime,
  getTransactionCategory,
  isCountedInTotals,
  type Language,
  type Statement,
  type Transaction,
  type TransactionKind,
} from '@poluchka/domain';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

export interface RenderContext {
  statement: Statement;
  language: Language;
  t: TFunction<'statement'>;
}

const AMOUNT_COLUMNS = ['accrued', 'deducted', 'paid'] as const;
const COLUMN_BY_KIND: Record<TransactionKind, (typeof AMOUNT_COLUMNS)[number]> = {
  accrual: 'accrued',
  deduction: 'deducted',
  fee: 'deducted',
  withdrawal: 'paid',
  settlement: 'paid',
};

function formatDetails({ kind, record, source_id }: Transaction, context: RenderContext): string {
  const { language, t } = context;
  if (kind === 'withdrawal') return `${t('document.columns.index')} ${source_id}`;
  if (kind === 'settlement') {
    return t('document.settlementDetails', {
      start: formatNumericDate(record.period_start),
      end: formatNumericDate(record.period_end),
      gross: formatAmount(record.gross_kopecks, language),
      withheld: formatAmount(record.withheld_advances_kopecks, language),
    });
  }
  if (kind === 'deduction' && calculateOtherDeductions(record) !== 0) {
    return t('document.deductionDetails', {
      tax: formatAmount(record.tax_kopecks, language),
      other: formatAmount(calculateOtherDeductions(record), language),
    });
  }
  return '';
}

function renderDescription(transaction: Transaction, context: RenderContext): string {
  const { kind, record, status } = transaction;
  const { t } = context;
  const title = t(`document.descriptions.${getTransactionCategory(transaction)}`);
  const card = kind === 'withdrawal' && record.last4 ? ` •• ${record.last4}` : '';
  const exclusion = isCountedInTotals(transaction)
    ? ''
    : `<div><b>${t(status === 'failed' ? 'document.failed' : 'document.inFlight')}</b></div>`;
  const details = escapeHtml(formatDetails(transaction, context));
  return `${escapeHtml(title + card)}${exclusion}${details && `<div class="note">${details}</div>`}`;
}

function renderRow(transaction: Transaction, index: number, context: RenderContext): string {
  const { kind, status, date, occurred_at, amount_kopecks } = transaction;
  const hasTime = kind === 'withdrawal' || kind === 'fee';
  const time = hasTime ? getLocalTime(occurred_at, context.statement.employer.time_zone) : '';
  const amount = formatAmount(amount_kopecks, context.language);
  const amountCells = AMOUNT_COLUMNS.map(
    (column) => `<td class="amount">${column === COLUMN_BY_KIND[kind] ? amount : ''}</td>`,
  );
  return `<tr class="${isCountedInTotals(transaction) ? '' : `excluded ${status}`}">
    <td class="compact">${index + 1}</td>
    <td class="compact">${formatNumericDate(date)} ${time}</td>
    <td>${renderDescription(transaction, context)}</td>
    ${amountCells.join('')}
  </tr>`;
}

export function renderOperationsTable(context: RenderContext): string {
  const { statement, t } = context;
  if (statement.transactions.length === 0) return `<p>${t('document.noOperations')}</p>`;
  const amountHeaders = AMOUNT_COLUMNS.map(
    (column) => `<th class="amount">${t(`document.columns.${column}`)}</th>`,
  );
  const rows = statement.transactions.map((row, index) => renderRow(row, index, context));
  const closingText = t('document.operationCount', { operationCount: String(rows.length) });
  return `<table class="operations">
    <thead><tr>
      <th class="compact">${t('document.columns.index')}</th>
      <th class="compact">${t('document.columns.date')}</th>
      <th>${t('document.columns.operation')}</th>
      ${amountHeaders.join('')}
    </tr></thead>
    <tbody>
      ${rows.join('')}
      <tr class="closing"><td colspan="6">${closingText}</td></tr>
    </tbody>
  </table>`;
}
