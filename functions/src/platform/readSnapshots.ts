import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/** `transaction.getAll` for documents of different types: one round trip, typed by position. */
export async function readSnapshots<DataTypes extends unknown[]>(
  transaction: Transaction,
  references: [...{ [Index in keyof DataTypes]: DocumentReference<DataTypes[Index]> }],
): Promise<{ [Index in keyof DataTypes]: DocumentSnapshot<DataTypes[Index]> }> {
  const snapshots = await transaction.getAll(...(references as DocumentReference<unknown>[]));
  return snapshots as { [Index in keyof DataTypes]: DocumentSnapshot<DataTypes[Index]> };
}
