import {
  addCalendarDays,
  getLocalDate,
  listDates,
  MINUTE_MS,
  toCalendarDate,
  type CalendarDate,
  type PayDays,
  type RosterStatus,
  type TimeZone,
} from '@poluchka/domain';
import { createEmployer as handleCreateEmployer } from '../../functions/src/employers/createEmployer';
import { importRows } from '../../functions/src/payroll/importRows';
import { getEmploymentId } from '../../functions/src/platform/documentIds';
import { createRandomDigits, createRandomInn, createRandomPhone } from './randomData';
import type { TestContext } from './testContext';

export interface EmployerOptions {
  inn: string;
  name: string;
  payDays: PayDays;
  timeZone: TimeZone;
  limitPct: number;
  feeKopecks: number;
  minWithdrawKopecks: number;
  isConnected: boolean;
  requireRosterPhone: boolean;
}

export interface TestEmployer extends EmployerOptions {
  employerId: string;
  apiKey: string;
}

interface RosterValues {
  personnelNo: string;
  fullName: string;
  birthDate: string;
  phone: string;
  status: RosterStatus;
}
export type RosterOverrides = Partial<RosterValues>;

export interface TestEmployee extends RosterValues {
  employer: TestEmployer;
  employmentId: string;
  birthDate: CalendarDate;
}

type Rubles = number | string;

export type AccrualRow = {
  work_date: string;
  gross_rub: Rubles;
  tax_rub: Rubles;
  pension_rub: Rubles;
  net_rub?: Rubles;
};

export type SettlementRow = {
  pay_date: string;
  period_end?: string;
  gross_rub: Rubles;
  withheld_advances_rub: Rubles;
  paid_rub: Rubles;
};

/** With the default pay days, at least the nine days before any date are in the open period. */
export async function createEmployer(
  context: TestContext,
  overrides: Partial<EmployerOptions> = {},
): Promise<TestEmployer> {
  const options: EmployerOptions = {
    inn: createRandomInn(),
    name: 'ООО «Кедровая падь»',
    payDays: [15, 30],
    timeZone: 'Europe/Moscow',
    limitPct: 50,
    feeKopecks: 100_00,
    minWithdrawKopecks: 500_00,
    isConnected: true,
    requireRosterPhone: true,
    ...overrides,
  };
  const { employer_id, api_key } = await handleCreateEmployer(context, {
    inn: options.inn,
    name: options.name,
    pay_days: options.payDays,
    time_zone: options.timeZone,
    withdraw_limit_pct: options.limitPct,
    fee_fixed_kopecks: options.feeKopecks,
    min_withdraw_kopecks: options.minWithdrawKopecks,
    connected: options.isConnected,
    require_roster_phone: options.requireRosterPhone,
  });
  return { ...options, employerId: employer_id, apiKey: api_key };
}

const latestExportTimes = new WeakMap<TestContext, number>();

/** A correction needs a later export time than the row it replaces, also while the clock is fixed. */
function getNextExportTime(context: TestContext): Date {
  const now = context.clock().getTime();
  const latestTime = latestExportTimes.get(context) ?? 0;
  const isClockUnchanged = now <= latestTime && latestTime < now + MINUTE_MS;
  const exportTime = isClockUnchanged ? latestTime + 1 : now;
  latestExportTimes.set(context, exportTime);
  return new Date(exportTime);
}

async function importValidRows(
  context: TestContext,
  { employer, personnelNo }: TestEmployee,
  kind: 'roster' | 'accruals' | 'settlements',
  rows: object[],
): Promise<void> {
  const report = await importRows(context, {
    employerId: employer.employerId,
    kind,
    rows: rows.map((row) => ({ personnel_no: personnelNo, ...row })),
    exportedAt: getNextExportTime(context),
  });
  if (report.rejected_count > 0 || report.stale_count > 0) {
    throw new Error(`The import of kind=${kind} skipped rows: ${JSON.stringify(report)}`);
  }
}

/** Imports the roster row of `employee` again with `changes`, and returns the changed employee. */
export async function updateRosterEntry<Employee extends TestEmployee>(
  context: TestContext,
  employee: Employee,
  changes: Omit<RosterOverrides, 'personnelNo'>,
): Promise<Employee> {
  const updated = { ...employee, ...changes };
  const { fullName, birthDate, phone, status } = updated;
  await importValidRows(context, employee, 'roster', [
    { full_name: fullName, birth_date: birthDate, phone, status },
  ]);
  return updated;
}

/** Adds a roster entry that no user has matched yet. An empty `phone` leaves it without one. */
export async function enrollEmployee(
  context: TestContext,
  employer: TestEmployer,
  {
    personnelNo = `ТН-${createRandomDigits(8)}`,
    fullName = 'Ветрова Мария Олеговна',
    birthDate = '1990-03-15',
    phone = createRandomPhone(),
    status = 'active',
  }: RosterOverrides = {},
): Promise<TestEmployee> {
  const employmentId = getEmploymentId(employer.employerId, personnelNo);
  const values = { personnelNo, fullName, birthDate: toCalendarDate(birthDate), phone, status };
  return updateRosterEntry(context, { ...values, employer, employmentId }, {});
}

export async function importAccruals(
  context: TestContext,
  employee: TestEmployee,
  rows: AccrualRow[],
): Promise<void> {
  await importValidRows(context, employee, 'accruals', rows);
}

export async function importSettlements(
  context: TestContext,
  employee: TestEmployee,
  rows: SettlementRow[],
): Promise<void> {
  await importValidRows(context, employee, 'settlements', rows);
}

export function getToday({ clock }: TestContext, employer: TestEmployer): CalendarDate {
  return getLocalDate(clock(), employer.timeZone);
}

/** Imports a net of 2,000 ₽ for each of the `dayCount` days before today, and returns their dates. */
export async function importRecentAccruals(
  context: TestContext,
  employee: TestEmployee,
  dayCount = 5,
): Promise<CalendarDate[]> {
  const today = getToday(context, employee.employer);
  const dates = listDates(addCalendarDays(today, -dayCount), addCalendarDays(today, -1));
  const amounts = { gross_rub: '2299.00', tax_rub: '299.00', pension_rub: '502.10' };
  await importAccruals(
    context,
    employee,
    dates.map((date) => ({ work_date: date, ...amounts })),
  );
  return dates;
}
