import { normalizePersonnelNumber, type CalendarDate } from '@poluchka/domain';
import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

// Part of the stored data format: another namespace or key would orphan existing documents.
const NAMESPACE = parseUuid('6f1d3c0e-58a4-4b7e-9d52-2c8e7a41b903');

/** Hashed ids make repeated writes idempotent and spread them over the key range. */
function createDocumentId(...keyParts: string[]): string {
  return createUuidV5(Buffer.from(keyParts.join('/')), NAMESPACE);
}

export function getEmployerId(inn: string): string {
  return createDocumentId('employer', inn);
}

/** Also the id of the roster entry. */
export function getEmploymentId(employerId: string, personnelNumber: string): string {
  return createDocumentId('employment', employerId, normalizePersonnelNumber(personnelNumber));
}

export function getAccrualId(employmentId: string, workDate: CalendarDate): string {
  return createDocumentId('accrual', employmentId, workDate);
}

/** `payDate` must be the moved date when the row names the nominal pay date of its period. */
export function getSettlementId(
  employmentId: string,
  periodEnd: CalendarDate,
  payDate: CalendarDate,
): string {
  return createDocumentId('settlement', employmentId, periodEnd, payDate);
}

export function getPeriodClosureId(employmentId: string, periodEnd: CalendarDate): string {
  return createDocumentId('closure', employmentId, periodEnd);
}
