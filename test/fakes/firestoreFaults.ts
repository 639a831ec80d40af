import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** Returns a view of `firestore` whose transactions run through `runTransaction`. */
export function replaceRunTransaction(
  firestore: Firestore,
  runTransaction: Firestore['runTransaction'],
): Firestore {
  return new Proxy(firestore, {
    get(target, name) {
      const value: unknown = name === 'runTransaction' ? runTransaction : Reflect.get(target, name);
      return typeof value === 'function' ? value.bind(target) : value;
    },
  });
}

/** Returns a view of `firestore` whose transactions read without locks and then write a plain batch. */
export function removeTransactions(firestore: Firestore): Firestore {
  return replaceRunTransaction(firestore, async (runUpdate) => {
    const batch = firestore.batch();
    const transaction: unknown = Object.assign(batch, {
      get: (reference: DocumentReference) => reference.get(),
      getAll: (...references: DocumentReference[]) => firestore.getAll(...references),
    });
    const result = await runUpdate(transaction as Transaction);
    await batch.commit();
    return result;
  });
}
