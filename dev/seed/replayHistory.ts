import {
  addCalendarDays,
  addCalendarMonths,
  calculateMaximumAmount,
  formatDecimalRubles,
  getDayStartInstant,
  getFirstUnpaidPeriod,
  getLocalDate,
  KOPECKS_PER_RUBLE,
  listDates,
  MINUTE_MS,
  subtractKopecks,
  sumKopecks,
  toKopecks,
  type CalendarDate,
  type PayPeriod,
} from '@poluchka/domain';
import type { AccrualRow, RosterOverrides, TestEmployer } from '../../test/support/payrollBuilders';
import type { TestBackend } from '../../test/support/testBackend';
import type { EmployeeWithCard } from '../../test/support/withdrawalBuilders';
import { listHistoryEvents, type HistoryEvent } from './historyEvents';
import { createAccrualRow, createShiftRow, selectByDate } from './shiftSchedule';

const WITHDRAWAL_SHARES = [0.2, 0.25, 0.3, 0.4];
const WITHDRAWAL_STEP_KOPECKS = 500_00;
const CORRECTED_OVERTIME_HOURS = 2;

export interface HistoryOptions extends RosterOverrides {
  monthCount: number;
}

interface Replay {
  backend: TestBackend;
  employee: EmployeeWithCard;
  decliningCardId: string;
  today: CalendarDate;
  firstUnreportedDate: CalendarDate;
  rowsByDate: Map<string, AccrualRow>;
}

async function reportAccruals(replay: Replay, rows: AccrualRow[]): Promise<void> {
  for (const row of rows) replay.rowsByDate.set(row.work_date, row);
  if (rows.length > 0) await replay.backend.importAccruals(replay.employee, rows);
}

async function reportDaysBefore(replay: Replay, date: CalendarDate): Promise<void> {
  const rows = listDates(replay.firstUnreportedDate, addCalendarDays(date, -1)).flatMap(
    (workDate) => createAccrualRow(workDate, replay.today) ?? [],
  );
  replay.firstUnreportedDate = date;
  await reportAccruals(replay, rows);
}

/** Pays the salary of `period`, withholding what the ledger requests. */
async function settlePeriod(
  { backend, employee, rowsByDate }: Replay,
  period: PayPeriod,
): Promise<void> {
  const { employment } = await backend.getAccountSummary(employee);
  const pending = employment.pending_settlements.find((entry) => entry.period_end === period.end);
  if (!pending) throw new Error(`No pending settlement has period_end=${period.end}`);
  const grossAmounts = listDates(period.start, period.end).map((date) =>
    toKopecks(Math.round(Number(rowsByDate.get(date)?.gross_rub ?? 0) * KOPECKS_PER_RUBLE)),
  );
  const withheld = pending.requested_withholding_kopecks;
  await backend.importSettlements(employee, [
    {
      pay_date: period.payDate,
      period_end: period.end,
      gross_rub: formatDecimalRubles(sumKopecks(grossAmounts)),
      withheld_advances_rub: formatDecimalRubles(withheld),
      paid_rub: formatDecimalRubles(subtractKopecks(pending.net_kopecks, withheld)),
    },
  ]);
}

/** Withdraws a round part of the available amount, so that some always remains. */
async function withdrawShare(replay: Replay, date: CalendarDate, cardId: string): Promise<void> {
  const { backend, employee } = replay;
  const maximum = calculateMaximumAmount(await backend.getAccountSummary(employee));
  const stepCount = Math.ceil(
    (maximum * selectByDate(WITHDRAWAL_SHARES, date)) / WITHDRAWAL_STEP_KOPECKS,
  );
  await backend.payWithdrawal({ ...employee, cardId }, stepCount * WITHDRAWAL_STEP_KOPECKS);
}

async function replayEvent(replay: Replay, event: HistoryEvent): Promise<unknown> {
  const { backend, employee, today } = replay;
  backend.clock.set(event.instant);
  await reportDaysBefore(replay, event.date);
  switch (event.kind) {
    case 'daily_import':
      return;
    case 'settlement':
      return settlePeriod(replay, event.period);
    case 'withdrawal':
      return withdrawShare(replay, event.date, employee.cardId);
    case 'declined_withdrawal':
      return withdrawShare(replay, event.date, replay.decliningCardId);
    case 'correction':
      return reportAccruals(replay, [
        createShiftRow(event.workDate, today, CORRECTED_OVERTIME_HOURS),
      ]);
    case 'sign_in':
      return backend.signIn(employee.phone, employee.birthDate);
  }
}

/**
 * Creates an employee by running the real handlers in date order, up to the time on the clock of
 * `backend`. The project of `backend` must have no triggers: they would use the system time.
 */
export async function replayHistory(
  backend: TestBackend,
  employer: TestEmployer,
  { monthCount, ...rosterOverrides }: HistoryOptions,
): Promise<EmployeeWithCard> {
  const now = backend.clock();
  const today = getLocalDate(now, employer.timeZone);
  const enrolledOn = addCalendarMonths(today, -monthCount);
  backend.clock.set(getDayStartInstant(enrolledOn, employer.timeZone));
  const employee = await backend.linkEmployee(
    await backend.enrollEmployee(employer, rosterOverrides),
  );
  const cardId = await backend.addCard(employee.userId, { last4: '4417' });
  backend.clock.advance(MINUTE_MS);
  const replay: Replay = {
    backend,
    employee: { ...employee, cardId },
    decliningCardId: await backend.addCard(employee.userId, {
      behavior: 'decline',
      last4: '9052',
      isDefault: false,
    }),
    today,
    firstUnreportedDate: getFirstUnpaidPeriod(enrolledOn, employer.payDays).start,
    rowsByDate: new Map(),
  };
  for (const event of listHistoryEvents(employer, enrolledOn, now)) {
    await replayEvent(replay, event);
  }
  backend.clock.set(now);
  return replay.employee;
}
