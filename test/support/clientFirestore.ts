import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';

/** Connects the SDK that the app uses to the emulator as `userId`. Release it with `terminate`. */
export function connectClientFirestore(projectId: string, userId: string): Firestore {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken: { sub: userId } });
  return firestore;
}
