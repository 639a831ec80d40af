import type { Firestore, Query } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';
import { fieldOverrides } from '../../firestore.indexes.json';
import { createTestBackend } from '../support/testBackend';
import { readProductionSources } from './sourceFiles';

describe('closing a test backend', () => {
  async function runQueryAndClose(createQuery: (firestore: Firestore) => Query) {
    const backend = createTestBackend();
    await createQuery(backend.firestore).get();
    await backend.close();
  }

  function queryAccruals(firestore: Firestore) {
    return firestore.collection('accruals').where('employment_id', '==', 'id');
  }

  test('succeeds after a query with a declared index', async () => {
    await expect(
      runQueryAndClose((firestore) => queryAccruals(firestore).orderBy('work_date', 'desc')),
    ).resolves.toBeUndefined();
  });

  test.each([
    ['net_kopecks', 'desc', '{"fieldPath":"net_kopecks","order":"DESCENDING"}'],
    ['work_date', 'asc', '{"fieldPath":"work_date","order":"ASCENDING"}'],
  ] as const)('fails after a query ordered by %s %s', async (field, direction, expectedText) => {
    await expect(
      runQueryAndClose((firestore) => queryAccruals(firestore).orderBy(field, direction)),
    ).rejects.toThrow(expectedText);
  });
});

// The emulator does not report the use of single-field indexes, so this test reads the source.
test('no statement queries only by a field that is exempt from single-field indexes', () => {
  const singleQueryFields = readProductionSources()
    .split(';')
    .flatMap((statement) => {
      const matches = statement.matchAll(/\b(?:where|orderBy)\(\s*['`](\w+)/g);
      const fields = new Set(Array.from(matches, (match) => match[1]));
      return fields.size === 1 ? [...fields] : [];
    });

  expect(singleQueryFields).toContain('phone');
  expect(fieldOverrides.filter(({ fieldPath }) => singleQueryFields.includes(fieldPath))).toEqual(
    [],
  );
});
