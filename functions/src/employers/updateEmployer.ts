import { isDeepStrictEqual } from 'node:util';
import { createNameTokens, getLocalDate, type Employer } from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { closeEmployerDuePeriods } from '../payroll/closeDuePeriods';
import { getEmployers, getEmployerSettings, getRequiredData } from '../platform/collections';
import { readSnapshots } from '../platform/readSnapshots';
import type { ServerContext } from '../platform/serverContext';
import { employerFieldsSchema, SYSTEM_ACTOR, type EmployerChanges } from './employerInput';
import { loadEmployerByInn } from './loadEmployer';
import { rebuildMonthlyTotals } from './rebuildMonthlyTotals';
import { writeAuditEvent } from './writeAuditEvent';

type EmployerFields = z.infer<typeof employerFieldsSchema>;

async function writeChanges(
  context: ServerContext,
  transaction: Transaction,
  { employerId, changes, actor }: { employerId: string; changes: EmployerChanges; actor: string },
): Promise<EmployerFields> {
  const [employerSnapshot, settingsSnapshot] = await readSnapshots(transaction, [
    getEmployers(context.firestore).doc(employerId),
    getEmployerSettings(context.firestore).doc(employerId),
  ]);
  const employer = getRequiredData(employerSnapshot);
  const settings = getRequiredData(settingsSnapshot);
  const before = employerFieldsSchema.parse({ ...employer, ...settings });
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const after = employerFieldsSchema.parse({ ...before, ...Object.fromEntries(definedChanges) });
  const changedNames = employerFieldsSchema
    .keyof()
    .options.filter((name) => !isDeepStrictEqual(before[name], after[name]));
  if (changedNames.length === 0) return after;

  const { require_roster_phone, ...terms } = after;
  const updated: Employer = { ...employer, ...terms, name_tokens: createNameTokens(terms.name) };
  const today = getLocalDate(context.clock(), employer.time_zone);
  transaction.set(employerSnapshot.ref, updated);
  transaction.set(settingsSnapshot.ref, {
    require_roster_phone,
    previous_pay_days: changedNames.includes('pay_days')
      ? [...settings.previous_pay_days, { pay_days: employer.pay_days, replaced_on: today }]
      : settings.previous_pay_days,
  });
  writeAuditEvent(context, transaction, {
    action: 'update-employer',
    actor,
    subject_id: employerId,
    details: Object.fromEntries(
      changedNames.map((name) => [name, { before: before[name], after: after[name] }]),
    ),
  });
  return after;
}

/** Returns every field after the change. Repeating an interrupted update completes it. */
export async function updateEmployer(
  context: ServerContext,
  inn: string,
  changes: EmployerChanges,
  actor: string = SYSTEM_ACTOR,
): Promise<{ employer_id: string } & EmployerFields> {
  const { firestore } = context;
  const { employerId } = await loadEmployerByInn(firestore, inn);
  // The app already shows a due period as closed under the current terms.
  if (changes.pay_days || changes.withdraw_limit_pct || changes.time_zone) {
    await closeEmployerDuePeriods(context, employerId);
  }
  const fields = await firestore.runTransaction((transaction) =>
    writeChanges(context, transaction, { employerId, changes, actor }),
  );
  if (changes.time_zone) await rebuildMonthlyTotals(firestore, employerId, fields.time_zone);
  return { employer_id: employerId, ...fields };
}
