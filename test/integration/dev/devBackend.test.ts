import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getEmulatorPorts, getPortOffset, LOOPBACK_HOST } from '../../../dev/emulatorConfig';
import { requireFreePort } from '../../../dev/scripts/prerequisites';
import { TEST_LOGINS } from '../../../dev/testLogins';

// Beside the emulators of this test run.
const PORT_OFFSET = getPortOffset() + 2;
const ports = getEmulatorPorts(PORT_OFFSET);

function startCommand(command: string, commandArguments: string[], environment = {}) {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, EMULATOR_PORT_OFFSET: String(PORT_OFFSET), ...environment },
  });
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  onTestFinished(async () => {
    child.kill();
    await run.closed;
  });
  return run;
}

const startDevBackend = () => startCommand('npm', ['run', '--silent', 'dev:backend']);

describe('npm run dev:backend', () => {
  it('explains a missing Firebase CLI in one line', async () => {
    const scriptArguments = ['--import', 'tsx', 'dev/scripts/dev.ts', '--no-app'];
    const run = startCommand(process.execPath, scriptArguments, { PATH: '' });

    expect(await run.closed).toEqual([1, null]);
    expect(run.output).toMatch(/^The Firebase CLI is not on PATH\..*\n$/);
  });

  it('explains a busy port in one line', async () => {
    const server = createServer().listen(ports.firestore, LOOPBACK_HOST);
    onTestFinished(() => void server.close());
    const run = startDevBackend();

    expect(await run.closed).toEqual([1, null]);
    expect(run.output).toMatch(new RegExp(`^Port ${ports.firestore} .* is in use\\..*\n$`));
  });

  it('prints the test logins and each sign-in code, and frees its ports on SIGTERM', async () => {
    const run = startDevBackend();
    await expect.poll(() => run.output, { timeout: 240_000 }).toContain('Backend ready');
    expect(run.output).toContain('+7 900 000-00-01');

    const [feedUrl] = /http:\S+importPayroll/.exec(run.output)!;
    await fetch(new URL('requestCode', feedUrl), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { phone: TEST_LOGINS.withHistory.phone } }),
    });
    await expect
      .poll(() => run.output, { timeout: 30_000 })
      .toMatch(/Sign-in code for \+7 900 000-00-01: \d{6}/);

    run.child.kill('SIGTERM');
    await run.closed;
    for (const [name, port] of Object.entries(ports)) {
      await expect(requireFreePort(LOOPBACK_HOST, port, name)).resolves.toBeUndefined();
    }
  }, 360_000);
});
