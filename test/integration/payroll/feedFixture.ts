import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { expect, test as baseTest } from 'vitest';
import { auditLedger } from '../../../functions/src/audit/auditLedger';
import { createPayrollFunctions } from '../../../functions/src/payroll/payrollFunctions';
import type { ServerContext } from '../../../functions/src/platform/serverContext';
import type { TestEmployee, TestEmployer } from '../../support/payrollBuilders';
import { createTestBackend, type TestBackend } from '../../support/testBackend';
import { createFeedClient, type FeedClient } from './feedClient';

/** A Monday. With pay days 10 and 25, the period from 1 December is open until 25 December. */
const START_TIME = new Date('2026-12-21T18:00:00+03:00');

/** Serves the function in this process, because the Functions emulator cannot use a test clock. */
async function serveFeed(
  context: ServerContext,
  useUrl: (url: string) => Promise<void>,
): Promise<void> {
  const { importPayroll } = createPayrollFunctions(context);
  const server = express()
    .use(express.raw({ type: () => true, limit: '32mb' }))
    .use((request, response) =>
      importPayroll(Object.assign(request, { rawBody: request.body }), response),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  await useUrl(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  server.close().closeAllConnections();
}

interface FeedFixtures {
  startTime: Date;
  /** An empty project. Its ledger is audited after the test. */
  backend: TestBackend;
  employer: TestEmployer;
  /** Personnel number 0042, unmatched and without accruals. */
  employee: TestEmployee;
  feedUrl: string;
  feed: FeedClient;
}

export const test = baseTest.extend<FeedFixtures>({
  startTime: START_TIME,
  backend: async ({ startTime }, use) => {
    const backend = createTestBackend({ now: startTime });
    await use(backend);
    const { mismatches } = await auditLedger(backend);
    await backend.close();
    expect(mismatches).toEqual([]);
  },
  employer: async ({ backend }, use) => use(await backend.createEmployer({ payDays: [10, 25] })),
  employee: async ({ backend, employer }, use) =>
    use(await backend.enrollEmployee(employer, { personnelNo: '0042' })),
  feedUrl: ({ backend }, use) => serveFeed(backend, use),
  feed: ({ backend, employer, feedUrl }, use) =>
    use(createFeedClient(feedUrl, employer.apiKey, backend.clock)),
});
