import type { Firestore, Query } from 'firebase-admin/firestore';
import { getFakePayouts } from '../../test/fakes/fakePayoutProcessor';
import { createRandomProjectId } from '../../test/support/randomData';
import { createTestBackend, type TestBackend } from '../../test/support/testBackend';

async function copyDocuments(source: Firestore, target: Firestore): Promise<void> {
  const collections: Query[] = [...(await source.listCollections()), getFakePayouts(source)];
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const batch = target.batch();
  for (const document of snapshots.flatMap((snapshot) => snapshot.docs)) {
    batch.set(target.doc(document.ref.path), document.data());
  }
  await batch.commit();
}

/**
 * Builds data in an empty project that has no triggers, then copies it to `target`. The withdrawal
 * trigger of the dev project would process a backdated request with the system time.
 */
export async function buildInStagingProject<Result>(
  target: TestBackend,
  buildData: (staging: TestBackend) => Promise<Result>,
): Promise<Result> {
  const staging = createTestBackend({ projectId: createRandomProjectId(), now: target.clock() });
  try {
    const result = await buildData(staging);
    await copyDocuments(staging.firestore, target.firestore);
    return result;
  } finally {
    await staging.close();
  }
}
