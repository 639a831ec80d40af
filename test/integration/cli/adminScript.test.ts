import { exec } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { test } from '../payroll/feedFixture';

function runShellCommand(command: string, projectId: string) {
  return promisify(exec)(command, { env: { ...process.env, GCLOUD_PROJECT: projectId } });
}

test('the example of the CLI guide creates an employer', async ({ backend }) => {
  const guide = await readFile('docs/operator-cli.md', 'utf8');
  const [command = ''] = /npm run -s admin -- create-employer[^`]+/.exec(guide) ?? [];

  const { stdout } = await runShellCommand(command, backend.projectId);

  expect(stdout).toMatch(/^employer_id {2}[\da-f-]{36}\napi_key {6}poluchka_[\da-f]{64}\n$/);
});

test('without GCLOUD_PROJECT, help works and a command names the variable', async () => {
  const [help, command] = await Promise.allSettled([
    runShellCommand('npm run -s admin -- update-employer --help', ''),
    runShellCommand('npm run -s admin -- list-interest-requests', ''),
  ]);

  expect(help).toMatchObject({
    value: { stdout: expect.stringMatching(/--payouts-paused.*--json/s) },
  });
  expect(command).toMatchObject({
    reason: { code: 1, stderr: expect.stringContaining('GCLOUD_PROJECT is not set') },
  });
});
