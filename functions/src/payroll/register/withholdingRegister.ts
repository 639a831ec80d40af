import { type CalendarDate, type Employment, type PeriodClosure } from '@poluchka/domain';
import { getEmployments, getPeriodClosures } from '../../platform/collections';
import { getEmploymentId, getPeriodClosureId } from '../../platform/documentIds';
import type { ServerContext } from '../../platform/serverContext';
import { closeEmployments } from '../closeEmployments';
import { FeedError } from '../FeedError';
import { listEmploymentFields, partialEmploymentSchema } from '../partialEmployments';
import {
  describeFuturePeriodEnd,
  loadPayrollContext,
  type PayrollContext,
} from '../payrollContext';
import { describeUnknownEmployee } from '../importers/rowChecks';
import {
  assertPeriodBoundary,
  closeForRegister,
  listRegisterRows,
  toRegisterEntry,
  type RegisterEntry,
  type RegisterRow,
} from './registerRules';

interface RegisterRequest {
  employerId: string;
  periodEnd: CalendarDate;
  /** Limits the register to one employee. */
  personnelNumber?: string;
}

interface ProjectedEntry extends RegisterEntry {
  employmentId: string;
  /** False while the entry has closures that exist only in memory. */
  isStored: boolean;
}

async function loadEmployments(
  { firestore }: ServerContext,
  { employerId, personnelNumber }: RegisterRequest,
): Promise<[string, Employment][]> {
  if (personnelNumber === undefined) {
    const { docs } = await getEmployments(firestore)
      .where('employer_id', '==', employerId)
      .withConverter(null)
      .select(...listEmploymentFields())
      .get();
    return docs.map((doc) => [doc.id, partialEmploymentSchema.parse(doc.data())]);
  }
  const employmentId = getEmploymentId(employerId, personnelNumber);
  const employment = (await getEmployments(firestore).doc(employmentId).get()).data();
  if (!employment) {
    throw new FeedError('unknown_personnel_no', describeUnknownEmployee(personnelNumber));
  }
  return [[employmentId, employment]];
}

async function loadClosures(
  { firestore }: ServerContext,
  { employerId, periodEnd, personnelNumber }: RegisterRequest,
): Promise<PeriodClosure[]> {
  const closures = getPeriodClosures(firestore);
  if (personnelNumber === undefined) {
    const query = closures
      .where('employer_id', '==', employerId)
      .where('period_end', '==', periodEnd);
    return (await query.get()).docs.map((doc) => doc.data());
  }
  const closureId = getPeriodClosureId(getEmploymentId(employerId, personnelNumber), periodEnd);
  const closure = (await closures.doc(closureId).get()).data();
  return closure ? [closure] : [];
}

/** Computes the result of the close in memory, and refuses a `period_end` that cannot be closed. */
async function projectEntries(
  context: PayrollContext,
  request: RegisterRequest,
): Promise<ProjectedEntry[]> {
  const { periodEnd, personnelNumber } = request;
  const refusal = describeFuturePeriodEnd(context, periodEnd);
  if (refusal) throw new FeedError('future_period_end', refusal);

  // In this order, the closure of an employment that is read as closed is always read too.
  const employments = await loadEmployments(context, request);
  const closures = await loadClosures(context, request);
  const closuresById = new Map(closures.map((closure) => [closure.employment_id, closure]));
  const entries = employments.map(([employmentId, stored]): ProjectedEntry => {
    const update = closeForRegister(context, stored, periodEnd);
    const { employment, closure } = toRegisterEntry(update, periodEnd);
    return {
      employmentId,
      employment,
      closure: closuresById.get(employmentId) ?? closure,
      isStored: update.closures.length === 0,
    };
  });
  assertPeriodBoundary(entries, periodEnd, personnelNumber !== undefined);
  return entries;
}

/** Returns what `closeRegister` would return now, and writes nothing. */
export async function previewRegister(
  serverContext: ServerContext,
  request: RegisterRequest,
): Promise<RegisterRow[]> {
  const context = await loadPayrollContext(serverContext, request.employerId);
  return listRegisterRows(context, await projectEntries(context, request), request.periodEnd);
}

/** Closes the days through `periodEnd`. A repeated request returns the amounts of the first. */
export async function closeRegister(
  serverContext: ServerContext,
  request: RegisterRequest,
): Promise<RegisterRow[]> {
  const { employerId, periodEnd } = request;
  const context = await loadPayrollContext(serverContext, employerId);
  const projectedEntries = await projectEntries(context, request);
  const openIds = projectedEntries.flatMap(({ isStored, employmentId }) =>
    isStored ? [] : employmentId,
  );
  const updates = await closeEmployments(context, openIds, (employment) =>
    closeForRegister(context, employment, periodEnd),
  );
  const closedEntries = updates.map((update) => toRegisterEntry(update, periodEnd));
  // A closure is absent when an earlier or a concurrent request stored it.
  const isComplete = closedEntries.filter(({ closure }) => closure).length === openIds.length;
  const entries = isComplete
    ? [...projectedEntries.filter(({ isStored }) => isStored), ...closedEntries]
    : await projectEntries(context, request);
  return listRegisterRows(context, entries, periodEnd);
}
