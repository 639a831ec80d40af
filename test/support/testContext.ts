import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFakeDependencies } from '../../dev/functions/fakeDependencies';
import type { FunctionsContext } from '../../functions/src/createFunctions';
import type { PayoutContext } from '../../functions/src/withdrawals/payoutContext';
import { createTestClock, type TestClock } from './testClock';

const PROCESSOR_TIMEOUT_MS = 0;

/** A context that every handler accepts, connected to the emulators and the fake gateways. */
export interface TestContext extends FunctionsContext, PayoutContext {
  projectId: string;
  clock: TestClock;
  close(): Promise<void>;
}

export function createTestContext(projectId: string, now?: Date): TestContext {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) {
      throw new Error(`${name} is not set. Use: npm run with-emulators -- <command>`);
    }
  }
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  const clock = createTestClock(now);
  return {
    ...createFakeDependencies(firestore, clock, PROCESSOR_TIMEOUT_MS),
    writeLog: () => {},
    projectId,
    firestore,
    auth: getAuth(app),
    clock,
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
