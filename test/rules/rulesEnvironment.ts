import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { FirebaseError } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { createTestBackend } from '../support/testBackend';
import { readRules } from './sourceFiles';

/** Creates a project with the production rules, which is closed after the tests of the file. */
export async function setUpRulesEnvironment() {
  setLogLevel('silent');
  const backend = createTestBackend();
  const environment = await initializeTestEnvironment({
    projectId: backend.projectId,
    firestore: { rules: readRules() },
  });
  afterAll(async () => {
    await environment.cleanup();
    await backend.close();
  });

  /** Returns a client SDK instance. A null `userId` means that the client is signed out. */
  function createClient(userId: string | null) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  return { backend, createClient };
}

/** Rethrows any error but a denial by the rules. */
export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
    throw error;
  }
}
