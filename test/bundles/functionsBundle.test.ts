import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEV_FUNCTIONS_ENTRY } from '../../dev/scripts/emulators';
import {
  buildFunctionsBundle,
  PRODUCTION_FUNCTIONS_ENTRY,
} from '../../functions/scripts/functionsBundle';
import * as productionFunctions from '../../functions/src';
import { listDevMarkers } from './devMarkers';

const runCommand = promisify(execFile);

async function buildOutsideCheckout(entryPath: string) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'poluchka-functions-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await buildFunctionsBundle(entryPath, outputDirectory);
  return { outputDirectory, bundle: await readFile(path.join(outputDirectory, 'index.js')) };
}

describe('the functions bundle', () => {
  it('contains fakes only when it is built from the dev entry', async () => {
    const production = await buildOutsideCheckout(PRODUCTION_FUNCTIONS_ENTRY);
    const development = await buildOutsideCheckout(DEV_FUNCTIONS_ENTRY);

    expect(listDevMarkers(production.bundle)).toEqual([]);
    expect(listDevMarkers(development.bundle)).toContain('dev/processor');
  });

  it('loads outside the checkout after its own install', async () => {
    const { outputDirectory } = await buildOutsideCheckout(PRODUCTION_FUNCTIONS_ENTRY);
    const options = { cwd: outputDirectory };
    await runCommand('npm', ['install', '--prefer-offline', '--no-audit'], options);

    const { stdout } = await runCommand(
      process.execPath,
      ['--print', 'JSON.stringify(Object.keys(require("./")))'],
      options,
    );

    expect(JSON.parse(stdout).sort()).toEqual(Object.keys(productionFunctions).sort());
  });
});
