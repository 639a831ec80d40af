import type { Employer, EmployerSettings } from '@poluchka/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getEmployers, getEmployerSettings, getRequiredData } from '../platform/collections';
import { getEmployerId } from '../platform/documentIds';

export interface EmployerRecord {
  employerId: string;
  employer: Employer;
  settings: EmployerSettings;
}

async function findEmployer(
  firestore: Firestore,
  employerId: string,
): Promise<EmployerRecord | undefined> {
  const [employerSnapshot, settingsSnapshot] = await Promise.all([
    getEmployers(firestore).doc(employerId).get(),
    getEmployerSettings(firestore).doc(employerId).get(),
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
