import {
  calendarDateSchema,
  employerSettingsSchema,
  payDaysSchema,
  type Employer,
} from '@poluchka/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { defineCollection, getEmployers, getRequiredData } from '../platform/collections';
import { getEmployerId } from '../platform/documentIds';

const payrollSettingsSchema = employerSettingsSchema.extend({
  /** Oldest first. A settlement is keyed by the pay days that were in effect on its pay date. */
  previous_pay_days: z
    .array(z.object({ pay_days: payDaysSchema, replaced_on: calendarDateSchema }))
    .default([]),
});
export type PayrollSettings = z.infer<typeof payrollSettingsSchema>;

/** `employerSettings` with the fields that only the payroll feed reads. */
export const getPayrollSettings = defineCollection('employerSettings', payrollSettingsSchema);

export interface EmployerRecord {
  employerId: string;
  employer: Employer;
  settings: PayrollSettings;
}

async function findEmployer(
  firestore: Firestore,
  employerId: string,
): Promise<EmployerRecord | undefined> {
  const [employerSnapshot, settingsSnapshot] = await Promise.all([
    getEmployers(firestore).doc(employerId).get(),
    getPayrollSettings(firestore).doc(employerId).get(),
  ]);
  const employer = employerSnapshot.data();
  return employer && { employerId, employer, settings: getRequiredData(settingsSnapshot) };
}

export async function loadEmployer(
  firestore: Firestore,
  employerId: string,
): Promise<EmployerRecord> {
  const record = await findEmployer(firestore, employerId);
  if (!record) throw new Error(`No employer has employer_id=${employerId}`);
  return record;
}

export async function loadEmployerByInn(
  firestore: Firestore,
  inn: string,
): Promise<EmployerRecord> {
  const record = await findEmployer(firestore, getEmployerId(inn));
  if (!record) throw new Error(`No employer has inn=${inn}; add it with create-employer`);
  return record;
}
