import { assertIndexCoverage } from '../indexes/assertIndexCoverage';
import * as accountBuilders from './accountBuilders';
import * as payrollBuilders from './payrollBuilders';
import { createRandomProjectId } from './randomData';
import { createTestContext, type TestContext } from './testContext';
import * as withdrawalBuilders from './withdrawalBuilders';

const builders = { ...payrollBuilders, ...accountBuilders, ...withdrawalBuilders };

type WithoutContext<Builder> = Builder extends (
  context: TestContext,
  ...rest: infer Parameters
) => infer Result
  ? (...parameters: Parameters) => Result
  : never;
type BoundBuilders = { [Name in keyof typeof builders]: WithoutContext<(typeof builders)[Name]> };

/** A context for any handler, with builders that create data through the real handlers. */
export type TestBackend = TestContext & BoundBuilders;

interface TestBackendOptions {
  /**
   * Defaults to a new project, in which no trigger fires. `close` then also checks that
   * firestore.indexes.json covers each query that the project received.
   */
  projectId?: string;
  /** Fixes the clock. */
  now?: Date;
}

function bindBuilders(context: TestContext): BoundBuilders {
  const entries = Object.entries<(context: TestContext, ...rest: never[]) => unknown>(builders);
  return Object.fromEntries(
    entries.map(([name, builder]) => [name, builder.bind(null, context)]),
  ) as BoundBuilders;
}

export function createTestBackend({ projectId, now }: TestBackendOptions = {}): TestBackend {
  const context = createTestContext(projectId ?? createRandomProjectId(), now);
  return {
    ...context,
    ...bindBuilders(context),
    async close() {
      await context.close();
      if (!projectId) await assertIndexCoverage(context.projectId);
    },
  };
}
