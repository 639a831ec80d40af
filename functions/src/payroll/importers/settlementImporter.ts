import {
  applySettlement,
  countDaysBetween,
  findPeriodsPaidOn,
  getCalendarMonth,
  shiftMonth,
  type CalendarDate,
  type PayPeriod,
  type SettlementRow,
} from '@poluchka/domain';
import { getSettlements } from '../../platform/collections';
import { getSettlementId } from '../../platform/documentIds';
import { readDocuments } from '../batchedTransactions';
import { describeFuturePeriodEnd } from '../payrollContext';
import { ROW_SCHEMAS, type SettlementFeedRow } from '../rows/rowSchemas';
import { compareExports, rejectRow, rejectUnknownEmployee } from './rowChecks';
import type { ImportContext, RowImporter } from './RowImporter';

/** The nominal pay date of the current half-month is at most this far ahead. */
const MAX_PAY_DATE_LEAD_DAYS = 31;

interface SettlementImportValues extends SettlementRow {
  /** The moved date when `pay_date` is the nominal pay date of the period; otherwise `pay_date`. */
  canonical_pay_date: CalendarDate;
}

/** Prefers the pay days that were in effect on `payDate`, so that changing them keeps old keys. */
function findScheduledPeriods(
  { employer, settings }: ImportContext,
  payDate: CalendarDate,
): PayPeriod[] {
  for (const { pay_days, replaced_on } of settings.previous_pay_days) {
    const periods = findPeriodsPaidOn(payDate, pay_days);
    if (periods.some((period) => period.payDate <= replaced_on)) return periods;
  }
  return findPeriodsPaidOn(payDate, employer.pay_days);
}

/** The first id is canonical. The second was used if `pay_date` was unscheduled at its first import. */
function listCandidateIds(employmentId: string, row: SettlementImportValues): [string, string] {
  return [
    getSettlementId(employmentId, row.period_end, row.canonical_pay_date),
    getSettlementId(employmentId, row.period_end, row.pay_date),
  ];
}

export const settlementImporter: RowImporter<SettlementFeedRow, SettlementImportValues> = {
  rowSchema: ROW_SCHEMAS.settlements,

  validateRow(row, context) {
    const payDate = row.pay_date;
    if (countDaysBetween(context.today, payDate) > MAX_PAY_DATE_LEAD_DAYS) {
      return {
        column: 'pay_date',
        code: 'future_date',
        message: `pay_date=${payDate} is more than ${MAX_PAY_DATE_LEAD_DAYS} days after today, ${context.today}`,
      };
    }
    const periods = findScheduledPeriods(context, payDate);
    const periodEnd = row.period_end ?? (periods.length === 1 ? periods[0]?.end : undefined);
    if (!periodEnd) {
      const reason = periods.length === 0 ? 'is not a scheduled pay date' : 'pays for two periods';
      return {
        column: 'period_end',
        code: 'period_end_required',
        message: `period_end is required because pay_date=${payDate} ${reason}`,
      };
    }
    const message = describeFuturePeriodEnd(context, periodEnd);
    if (message) return { column: 'period_end', code: 'future_period_end', message };

    const canonicalPayDate = periods.find(({ end }) => end === periodEnd)?.payDate ?? payDate;
    return {
      key: `${periodEnd}/${canonicalPayDate}`,
      values: {
        pay_date: payDate,
        canonical_pay_date: canonicalPayDate,
        period_end: periodEnd,
        gross_kopecks: row.gross_rub,
        withheld_advances_kopecks: row.withheld_advances_rub,
        paid_kopecks: row.paid_rub,
      },
    };
  },

  // A correction keeps the stored pay date, whose nominal form can be in the following month.
  listChangedMonths: ({ pay_date, canonical_pay_date }) =>
    [...new Set([pay_date, canonical_pay_date].map(getCalendarMonth))].flatMap((month) => [
      month,
      shiftMonth(month, 1),
    ]),

  async loadApplier({ firestore, employer, exportedAt, importedAt }, transaction, employees) {
    const settlements = getSettlements(firestore);
    const storedSettlements = await readDocuments(
      transaction,
      settlements,
      employees.flatMap(({ employmentId, rows }) =>
        rows.flatMap(({ values }) => listCandidateIds(employmentId, values)),
      ),
    );

    return {
      applyRow(values, { employmentId, employment, personnelNumber }) {
        if (!employment) return rejectUnknownEmployee(personnelNumber);
        const [canonicalId, literalId] = listCandidateIds(employmentId, values);
        const reference = settlements.doc(
          storedSettlements.has(literalId) ? literalId : canonicalId,
        );
        const stored = storedSettlements.get(reference.id);
        const result = applySettlement(employment, employer, values, stored ?? null);
        const effect =
          stored &&
          compareExports({
            exportedAt,
            storedExportedAt: stored.exported_at,
            isUnchanged: result.outcome === 'unchanged',
            confirmRecord: () => transaction.update(reference, { exported_at: exportedAt }),
          });
        if (effect) return effect;

        switch (result.outcome) {
          case 'unchanged':
            return result;
          case 'period_end_mismatch': {
            const { period_start, period_end } = result.pendingSettlement;
            return rejectRow({
              column: 'period_end',
              code: 'period_end_mismatch',
              message: `period_end=${values.period_end} is inside the closed period ${period_start} to ${period_end}; send period_end=${period_end}`,
            });
          }
          case 'applied':
            return {
              outcome: stored ? 'updated' : 'created',
              ledgerUpdate: result,
              write: () =>
                transaction.set(reference, {
                  employment_id: employmentId,
                  ...result.settlement,
                  exported_at: exportedAt,
                  imported_at: importedAt,
                }),
            };
        }
      },
    };
  },
};
