import { listDates, toCalendarDate } from '@poluchka/domain';
import type { ImportReport } from '../../../functions/src/payroll/importReport';
import type { TestEmployee, TestEmployer } from '../../support/payrollBuilders';
import type { TestBackend } from '../../support/testBackend';
import type { FundedEmployeeOptions } from '../../support/withdrawalBuilders';

export function createRosterRow(employee: TestEmployee, overrides: object = {}) {
  const { personnelNo, fullName, birthDate, phone } = employee;
  return {
    personnel_no: personnelNo,
    full_name: fullName,
    birth_date: birthDate,
    phone,
    ...overrides,
  };
}

/** The net is 2,000 ₽. */
export function createAccrualRow(workDate: string, overrides: object = {}) {
  const amounts = { gross_rub: '2299.00', tax_rub: '299.00', pension_rub: '502.10' };
  return { personnel_no: '0042', work_date: workDate, ...amounts, ...overrides };
}

export function createAccrualRows(start: string, end: string, overrides: object = {}) {
  return listDates(toCalendarDate(start), toCalendarDate(end)).map((date) =>
    createAccrualRow(date, overrides),
  );
}

export function createSettlementRow(
  payDate: string,
  withheldRubles: number,
  overrides: object = {},
) {
  return {
    personnel_no: '0042',
    pay_date: payDate,
    gross_rub: 11_495,
    withheld_advances_rub: withheldRubles,
    paid_rub: 10_000 - withheldRubles,
    ...overrides,
  };
}

/** Has 10,000 ₽ net in each half of December 2026, and owes `debtRubles`, the fee included. */
export async function createIndebtedEmployee(
  backend: TestBackend,
  employer: TestEmployer,
  debtRubles: number,
  options: FundedEmployeeOptions = {},
) {
  const employee = await backend.createFundedEmployee({
    employer,
    personnelNo: '0042',
    ...options,
  });
  const rows = createAccrualRows('2026-12-07', '2026-12-11', {
    personnel_no: employee.personnelNo,
  });
  await backend.importAccruals(employee, rows);
  await backend.payWithdrawal(employee, debtRubles * 100 - employer.feeKopecks);
  return employee;
}

export function listErrorCodes({ errors }: ImportReport) {
  return errors.map(({ row_number, column, code }) => [row_number, column, code]);
}

/** Returns each row as `personnel_no withholding carry_over in_flight refund_due`. */
export function listRegisterLines({ body }: { body: { rows: Record<string, string>[] } }) {
  return body.rows.map((row) =>
    [
      row.personnel_no,
      row.withholding_rub,
      row.carry_over_rub,
      row.in_flight_rub,
      row.refund_due_rub,
    ].join(' '),
  );
}

export async function readCollection({ firestore }: TestBackend, name: string) {
  return (await firestore.collection(name).get()).docs.map((doc) => doc.data());
}

/** Returns the update time of each document by path. Defaults to every collection. */
export async function readUpdateTimes({ firestore }: TestBackend, collectionNames?: string[]) {
  const collections =
    collectionNames?.map((name) => firestore.collection(name)) ??
    (await firestore.listCollections());
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.updateTime.valueOf()])),
  );
}
