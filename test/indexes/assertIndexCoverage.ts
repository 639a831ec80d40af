import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import indexConfiguration from '../../firestore.indexes.json';

/** The subcollections of `dev`, which only the fakes use. */
const FAKE_COLLECTION_GROUPS = ['messages', 'payouts'];

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
type IndexField = z.infer<typeof indexFieldSchema>;

// The endpoint is undocumented. A strict schema makes a changed format fail instead of pass.
const indexUsageSchema = z.strictObject({
  reports: z
    .array(
      z.object({
        index: z.object({
          name: z.string(),
          queryScope: z.string(),
          fields: z.array(indexFieldSchema),
        }),
      }),
    )
    .default([]),
});

/** An entry of `indexes` in firestore.indexes.json. */
interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** Firestore appends `__name__` to an index, in the direction of the last field. */
function removeImplicitNameField(fields: IndexField[]): IndexField[] {
  const implicitField = { fieldPath: '__name__', order: fields.at(-2)?.order ?? 'ASCENDING' };
  return isDeepStrictEqual(fields.at(-1), implicitField) ? fields.slice(0, -1) : fields;
}

async function listRequiredIndexes(projectId: string): Promise<Index[]> {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage` +
      `?database=projects/${projectId}/databases/(default)`,
  );
  const { reports } = indexUsageSchema.parse(await response.json());
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/^.*\/collectionGroups\/([^/]+)\/.*$/, '$1'),
    queryScope: index.queryScope,
    fields: removeImplicitNameField(index.fields),
  }));
}

/**
 * Throws when `projectId` has received a query whose composite index is not declared.
 *
 * The emulator reports two equality filters like one filter with an ascending order, so a query
 * with only equality filters needs a declared index too.
 */
export async function assertIndexCoverage(projectId: string): Promise<void> {
  const missingIndexes = (await listRequiredIndexes(projectId)).filter(
    (index) =>
      !FAKE_COLLECTION_GROUPS.includes(index.collectionGroup) &&
      !indexConfiguration.indexes.some((declared) => isDeepStrictEqual(declared, index)),
  );
  if (missingIndexes.length > 0) {
    const entries = missingIndexes.map((index) => JSON.stringify(index)).join(',\n');
    throw new Error(
      `Queries of projectId=${projectId} need these entries in firestore.indexes.json:\n${entries}`,
    );
  }
}
