import type { Firestore } from 'firebase-admin/firestore';

export type Clock = () => Date;

/** What every handler needs. A handler that calls a gateway or Auth extends it. */
export interface ServerContext {
  firestore: Firestore;
  clock: Clock;
}
