import {
  accrualSchema,
  auditEventSchema,
  employerApiKeySchema,
  employerSchema,
  employerSettingsSchema,
  employmentSchema,
  interestRequestSchema,
  payoutCardSchema,
  periodClosureSchema,
  rosterEntrySchema,
  settlementSchema,
  userSchema,
  withdrawalSchema,
} from '@poluchka/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

/** Returns an accessor of a collection whose `snapshot.data()` parses with `schema` on each call. */
export function defineCollection<Data extends DocumentData>(
  path: string,
  schema: z.ZodType<Data>,
): (firestore: Firestore) => CollectionReference<Data> {
  return (firestore) =>
    firestore.collection(path).withConverter<Data>({
      toFirestore: (data: DocumentData) => data,
      fromFirestore: (snapshot) => schema.parse(snapshot.data()),
    });
}

export const getUsers = defineCollection('users', userSchema);
export const getEmployers = defineCollection('employers', employerSchema);
export const getEmployerSettings = defineCollection('employerSettings', employerSettingsSchema);
export const getEmployerApiKeys = defineCollection('employerApiKeys', employerApiKeySchema);
export const getEmployments = defineCollection('employments', employmentSchema);
export const getRosterEntries = defineCollection('rosterEntries', rosterEntrySchema);
export const getAccruals = defineCollection('accruals', accrualSchema);
export const getSettlements = defineCollection('settlements', settlementSchema);
export const getPeriodClosures = defineCollection('periodClosures', periodClosureSchema);
export const getWithdrawals = defineCollection('withdrawals', withdrawalSchema);
export const getPayoutCards = defineCollection('payoutCards', payoutCardSchema);
export const getInterestRequests = defineCollection('interestRequests', interestRequestSchema);
export const getAuditEvents = defineCollection('auditEvents', auditEventSchema);

/** Returns the data of a document that another stored document refers to. */
export function getRequiredData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (data === undefined) throw new Error(`Document path=${snapshot.ref.path} does not exist`);
  return data;
}
