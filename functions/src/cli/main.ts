import { userInfo } from 'node:os';
import { SECOND_MS } from '@poluchka/domain';
import { CommanderError } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getEmployers } from '../platform/collections';
import type { OperatorContext } from './commandRunner';
import { createProgram } from './createProgram';

const CONNECTION_TIMEOUT_SECONDS = 20;

async function connectContext(): Promise<OperatorContext> {
  const { GCLOUD_PROJECT: projectId, FIRESTORE_EMULATOR_HOST: emulatorHost = '' } = process.env;
  if (!projectId) throw new Error('GCLOUD_PROJECT is not set; set it to the Firebase project id');
  const firestore = getFirestore(initializeApp({ projectId }));

  // The SDK retries an unreachable server for minutes without output, and cannot be cancelled.
  const timer = setTimeout(() => {
    console.error(
      `error: Firestore did not respond in ${CONNECTION_TIMEOUT_SECONDS} s (GCLOUD_PROJECT=${projectId}, FIRESTORE_EMULATOR_HOST=${emulatorHost})`,
    );
    process.exit(1);
  }, CONNECTION_TIMEOUT_SECONDS * SECOND_MS);
  try {
    await getEmployers(firestore).select().limit(1).get();
  } finally {
    clearTimeout(timer);
  }
  return { firestore, clock: () => new Date(), actor: userInfo().username };
}

createProgram({
  connectContext,
  writeOut: (text) => process.stdout.write(text),
  writeErr: (text) => process.stderr.write(text),
})
  .parseAsync()
  .catch((error: unknown) => {
    if (!(error instanceof CommanderError)) throw error;
    process.exitCode = error.exitCode;
  });
