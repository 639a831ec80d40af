import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

/** `getAll` of Firestore or of a transaction, for documents of different types, typed by index. */
export async function readSnapshots<DataTypes extends unknown[]>(
  reader: Pick<Firestore, 'getAll'>,
  references: [...{ [Index in keyof DataTypes]: DocumentReference<DataTypes[Index]> }],
): Promise<{ [Index in keyof DataTypes]: DocumentSnapshot<DataTypes[Index]> }> {
  const snapshots = await reader.getAll(...(references as DocumentReference[]));
  return snapshots as { [Index in keyof DataTypes]: DocumentSnapshot<DataTypes[Index]> };
}
