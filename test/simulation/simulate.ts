import { parseArgs } from 'node:util';
import * as z from 'zod';
import { createDomainSystem } from './domainSystem';
import { defineHandlerSystem } from './handlerSystem';
import type { SystemFactory } from './ledgerSystem';
import { runSimulation, type SimulationOptions } from './runSimulation';

const HANDLER_CONCURRENCY = 8;

const countSchema = z.coerce.number().int().min(0);
const optionsSchema = z.object({
  seed: countSchema.default(1),
  'domain-events': countSchema.default(1_000_000),
  'handler-events': countSchema.default(10_000),
});

async function printSimulation(
  name: string,
  createSystem: SystemFactory,
  options: SimulationOptions,
) {
  console.log(`Running ${options.eventCount} events on the ${name} from seed=${options.seed}`);
  console.time(name);
  console.table(await runSimulation(createSystem, options));
  console.timeEnd(name);
}

async function runSimulations() {
  const { values } = parseArgs({
    options: Object.fromEntries(
      optionsSchema.keyof().options.map((name) => [name, { type: 'string' }]),
    ),
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  const { seed } = options;
  await printSimulation('domain', createDomainSystem, {
    seed,
    eventCount: options['domain-events'],
  });
  await printSimulation('handlers', defineHandlerSystem(), {
    seed,
    eventCount: options['handler-events'],
    concurrency: HANDLER_CONCURRENCY,
  });
}

runSimulations().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
