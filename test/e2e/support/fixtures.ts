import { test as baseTest, expect } from '@playwright/test';
import { DEV_PROJECT_ID } from '../../../dev/emulatorConfig';
import { replayHistory, type HistoryOptions } from '../../../dev/seed/replayHistory';
import { buildInStagingProject } from '../../../dev/seed/stagingProject';
import type { TestEmployer } from '../../support/payrollBuilders';
import { createTestBackend, type TestBackend } from '../../support/testBackend';
import type { EmployeeWithCard } from '../../support/withdrawalBuilders';
import { startLoopbackProxy, type LoopbackProxy } from './loopbackProxy';
import { signInThroughUi } from './signIn';

export { expect };
export { auditScreen } from './auditScreen';

interface Fixtures {
  /** The project that the app uses. Its withdrawal trigger fires; its schedules do not run. */
  backend: TestBackend;
  /** A new employer: fee 100 ₽, minimum 500 ₽, limit 50%. */
  employer: TestEmployer;
  /** A linked employee of `employer`, with a card and 5,000 ₽ available. */
  employee: EmployeeWithCard;
  /** Creates an employee of a new employer, with the same kind of history as the seed. */
  createEmployeeWithHistory(options: HistoryOptions): Promise<EmployeeWithCard>;
  /** Signs in on `page`, and returns when the sign-in screen has closed. */
  signIn(phone: string): Promise<void>;
  network: Pick<LoopbackProxy, 'setBackendReachable'> & {
    /** Airplane mode. The page itself cannot reload in it. */
    setOffline(isOffline: boolean): Promise<void>;
  };
  loopbackProxy: LoopbackProxy;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  loopbackProxy: async ({}, use) => {
    const proxy = await startLoopbackProxy();
    await use(proxy);
    proxy.close();
  },
  proxy: ({ loopbackProxy }, use) => use({ server: loopbackProxy.url, bypass: '<-loopback>' }),
  context: async ({ context }, use) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (event) => uncaughtErrors.push(event.error().stack ?? 'Unknown error'));
    // Metro would reload the page when a source file changes during the test.
    if (process.env.E2E_DEV_SERVER) await context.routeWebSocket(/.*/, () => {});
    await use(context);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
  network: ({ context, loopbackProxy: { setBackendReachable } }, use) =>
    use({
      setBackendReachable,
      async setOffline(isOffline) {
        setBackendReachable(!isOffline);
        await context.setOffline(isOffline);
      },
    }),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  backend: async ({}, use) => {
    const backend = createTestBackend({ projectId: DEV_PROJECT_ID });
    await use(backend);
    await backend.close();
  },
  employer: async ({ backend }, use) => use(await backend.createEmployer()),
  employee: async ({ backend, employer }, use) =>
    use(await backend.createFundedEmployee({ employer })),
  createEmployeeWithHistory: ({ backend }, use) =>
    use((options) =>
      buildInStagingProject(backend, async (staging) =>
        replayHistory(staging, await staging.createEmployer(), options),
      ),
    ),
  signIn: ({ page, backend }, use) => use((phone) => signInThroughUi(page, backend, phone)),
});
