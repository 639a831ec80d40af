import {
  applyAccrual,
  calendarDateSchema,
  formatDecimalRubles,
  getCalendarMonth,
  instantSchema,
  subtractKopecks,
  type Accrual,
  type AccrualValues,
  type CalendarDate,
} from '@poluchka/domain';
import * as z from 'zod';
import { defineCollection, getAccruals } from '../../platform/collections';
import { getAccrualId } from '../../platform/documentIds';
import { readDocuments } from '../batchedTransactions';
import { ROW_SCHEMAS, type AccrualRow } from '../rows/rowSchemas';
import { compareExports, hasSameValues, rejectUnknownEmployee } from './rowChecks';
import type { RowImporter } from './RowImporter';

/**
 * `accrualConfirmations/{employment_id}_{month}`: the latest export that repeated each accrual.
 * A daily export of the month to date thus costs one write per employee, not one per day.
 */
const confirmationSchema = z.object({
  exported_at_by_date: z.record(calendarDateSchema, instantSchema),
});
type Confirmation = z.infer<typeof confirmationSchema>;
const getAccrualConfirmations = defineCollection('accrualConfirmations', confirmationSchema);

function getConfirmationId(employmentId: string, workDate: CalendarDate): string {
  return `${employmentId}_${getCalendarMonth(workDate)}`;
}

function getPreviousNet(
  values: AccrualValues,
  stored: Accrual | undefined,
): Accrual['previous_net_kopecks'] {
  if (!stored) return null;
  return stored.net_kopecks === values.net_kopecks
    ? stored.previous_net_kopecks
    : stored.net_kopecks;
}

export const accrualImporter: RowImporter<AccrualRow, AccrualValues> = {
  rowSchema: ROW_SCHEMAS.accruals,

  validateRow(row, { today, employer }) {
    if (row.work_date > today) {
      return {
        column: 'work_date',
        code: 'future_date',
        message: `work_date=${row.work_date} is after today, ${today} in ${employer.time_zone}`,
      };
    }
    // A report that prints deductions with a minus sign would raise the net above the gross.
    if (row.gross_rub > 0 && row.tax_rub < 0 && row.net_rub === undefined) {
      return {
        column: 'tax_rub',
        code: 'ambiguous_amount',
        message: `tax_rub=${formatDecimalRubles(row.tax_rub)} is negative and gross_rub is positive; remove the minus sign, or confirm a tax refund with net_rub`,
      };
    }
    const maximumNet = subtractKopecks(row.gross_rub, row.tax_rub);
    const net = row.net_rub ?? maximumNet;
    if (net > maximumNet) {
      return {
        column: 'net_rub',
        code: 'net_too_high',
        message: `net_rub=${formatDecimalRubles(net)} exceeds gross_rub minus tax_rub, ${formatDecimalRubles(maximumNet)}`,
      };
    }
    return {
      key: row.work_date,
      values: {
        work_date: row.work_date,
        gross_kopecks: row.gross_rub,
        tax_kopecks: row.tax_rub,
        pension_kopecks: row.pension_rub,
        net_kopecks: net,
      },
    };
  },

  listChangedMonths: ({ work_date }) => [getCalendarMonth(work_date)],

  async loadApplier({ firestore, exportedAt, importedAt }, transaction, employees) {
    const accruals = getAccruals(firestore);
    const confirmations = getAccrualConfirmations(firestore);
    // No accrual exists after `reported_through`, so a new day needs no read.
    const reportedDays = employees.flatMap(({ employmentId, employment, rows }) =>
      rows
        .filter(({ values }) => values.work_date <= (employment?.reported_through ?? ''))
        .map(({ values }) => [employmentId, values.work_date] as const),
    );
    const [storedAccruals, storedConfirmations] = await Promise.all([
      readDocuments(
        transaction,
        accruals,
        reportedDays.map((day) => getAccrualId(...day)),
      ),
      readDocuments(
        transaction,
        confirmations,
        reportedDays.map((day) => getConfirmationId(...day)),
      ),
    ]);
    const changedConfirmations = new Map<string, Confirmation>();

    function confirmAccrual(confirmationId: string, workDate: CalendarDate): void {
      const current =
        changedConfirmations.get(confirmationId) ?? storedConfirmations.get(confirmationId);
      changedConfirmations.set(confirmationId, {
        exported_at_by_date: { ...current?.exported_at_by_date, [workDate]: exportedAt },
      });
    }

    return {
      applyRow(values, { employmentId, employment, personnelNumber }) {
        if (!employment) return rejectUnknownEmployee(personnelNumber);
        const workDate = values.work_date;
        const accrualId = getAccrualId(employmentId, workDate);
        const stored = storedAccruals.get(accrualId);
        if (stored) {
          const confirmationId = getConfirmationId(employmentId, workDate);
          const confirmedAt =
            storedConfirmations.get(confirmationId)?.exported_at_by_date[workDate];
          const effect = compareExports({
            exportedAt,
            storedExportedAt:
              confirmedAt && confirmedAt > stored.exported_at ? confirmedAt : stored.exported_at,
            isUnchanged: hasSameValues(values, stored),
            confirmRecord: () => confirmAccrual(confirmationId, workDate),
          });
          if (effect) return effect;
        }
        return {
          outcome: stored ? 'updated' : 'created',
          ledgerUpdate: {
            employment: applyAccrual(employment, values, stored ?? null),
            closures: [],
          },
          write: () =>
            transaction.set(accruals.doc(accrualId), {
              employment_id: employmentId,
              ...values,
              previous_net_kopecks: getPreviousNet(values, stored),
              exported_at: exportedAt,
              imported_at: importedAt,
            }),
        };
      },

      flushWrites() {
        for (const [id, confirmation] of changedConfirmations) {
          transaction.set(confirmations.doc(id), confirmation);
        }
      },
    };
  },
};
