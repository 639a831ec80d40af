import assert from 'node:assert/strict';
import { formatDecimalRubles } from '@poluchka/domain';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { updateEmployer } from '../../functions/src/employers/updateEmployer';
import { closeDuePeriods } from '../../functions/src/payroll/closeDuePeriods';
import { FeedError } from '../../functions/src/payroll/FeedError';
import { importRows } from '../../functions/src/payroll/importRows';
import { closeRegister } from '../../functions/src/payroll/register/withholdingRegister';
import type { ImportKind } from '../../functions/src/payroll/rows/rowSchemas';
import { createTestBackend } from '../support/testBackend';
import type { Operation, SystemFactory } from './ledgerSystem';
import { createPayoutDriver, type Mutation } from './payoutDriver';
import { readSystemState } from './readSystemState';

/** A generated `period_end` can lie inside a closed period. Every other rejection is a defect. */
const EXPECTED_REJECTION = 'period_end_mismatch';

/** The real handlers, each scenario in a new project of the emulator. */
export function defineHandlerSystem(mutation: Mutation = {}): SystemFactory {
  return async (terms, clock) => {
    const backend = createTestBackend({ now: clock() });
    const employer = await backend.createEmployer(terms);
    const { employerId, inn } = employer;
    let employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
    const payouts = createPayoutDriver(backend, mutation);

    async function importRow(kind: ImportKind, exportedAt: Date, cells: object) {
      const rows = [{ personnel_no: employee.personnelNo, ...cells }];
      const { errors } = await importRows(backend, { employerId, kind, rows, exportedAt });
      assert.deepEqual(
        errors.filter(({ code }) => code !== EXPECTED_REJECTION),
        [],
      );
    }

    async function runHandlers(operation: Operation): Promise<unknown> {
      switch (operation.kind) {
        case 'importAccrual':
          return importRow('accruals', operation.exportedAt, {
            work_date: operation.accrual.work_date,
            gross_rub: formatDecimalRubles(operation.accrual.gross_kopecks),
            tax_rub: formatDecimalRubles(operation.accrual.tax_kopecks),
            pension_rub: formatDecimalRubles(operation.accrual.pension_kopecks),
          });
        case 'importSettlement':
          return importRow('settlements', operation.exportedAt, {
            pay_date: operation.row.pay_date,
            period_end: operation.row.period_end,
            gross_rub: formatDecimalRubles(operation.row.gross_kopecks),
            withheld_advances_rub: formatDecimalRubles(operation.row.withheld_advances_kopecks),
            paid_rub: formatDecimalRubles(operation.row.paid_kopecks),
          });
        case 'importRoster':
          return importRow('roster', operation.exportedAt, {
            full_name: employee.fullName,
            birth_date: employee.birthDate,
            phone: employee.phone,
            status: operation.status,
          });
        case 'closeDuePeriods':
          return closeDuePeriods(backend);
        case 'closeRegister':
          return closeRegister(backend, { employerId, periodEnd: operation.periodEnd }).catch(
            (error) => {
              if (!(error instanceof FeedError) || error.code !== EXPECTED_REJECTION) throw error;
            },
          );
        case 'setLimit':
          return updateEmployer(backend, inn, { withdraw_limit_pct: operation.limitPct });
        case 'recreateAccount':
          await deleteAccount(backend, employee.userId);
          employee = await backend.linkEmployee(employee);
          return;
        case 'withdraw':
          await payouts.storeRequests(employee, operation);
          return Promise.all([
            payouts.deliverEvents(employee, operation),
            operation.concurrentImport && runHandlers(operation.concurrentImport),
          ]);
        case 'reconcile':
          return payouts.runReconcilers(operation.runCount, operation.fault);
        case 'resolvePendingPayout':
          return payouts.resolvePendingPayout(employee, operation.status);
        case 'resolveAsOperator':
          return payouts.resolveAsOperator(employee);
      }
    }

    return {
      async executeOperation(operation) {
        backend.clock.set(clock());
        await payouts.deliverDueRequests();
        await runHandlers(operation);
      },
      readState: () => readSystemState(backend.firestore, employee),
      close: () => backend.close(),
    };
  };
}
