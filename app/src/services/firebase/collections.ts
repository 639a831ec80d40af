import {
  accrualSchema,
  employerSchema,
  employmentSchema,
  interestRequestSchema,
  payoutCardSchema,
  settlementSchema,
  userSchema,
  withdrawalSchema,
  type WithId,
} from '@poluchka/domain';
import {
  collection,
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';

function defineCollection<Data extends DocumentData>(
  path: string,
  schema: z.ZodType<Data>,
): (firestore: Firestore) => CollectionReference<Data> {
  return (firestore) =>
    collection(firestore, path).withConverter<Data>({
      toFirestore: (data: DocumentData) => data,
      fromFirestore: (snapshot) => schema.parse(snapshot.data({ serverTimestamps: 'estimate' })),
    });
}

export const getUsers = defineCollection('users', userSchema);
export const getEmployers = defineCollection('employers', employerSchema);
export const getEmployments = defineCollection('employments', employmentSchema);
export const getAccruals = defineCollection('accruals', accrualSchema);
export const getSettlements = defineCollection('settlements', settlementSchema);
export const getWithdrawals = defineCollection('withdrawals', withdrawalSchema);
export const getPayoutCards = defineCollection('payoutCards', payoutCardSchema);
export const getInterestRequests = defineCollection('interestRequests', interestRequestSchema);

export function getDataWithId<Data>(snapshot: QueryDocumentSnapshot<Data>): WithId<Data> {
  return { ...snapshot.data(), id: snapshot.id };
}

export function getOptionalData<Data>(snapshot: DocumentSnapshot<Data>): WithId<Data> | null {
  return snapshot.exists() ? getDataWithId(snapshot) : null;
}
