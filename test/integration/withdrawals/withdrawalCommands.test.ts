import { MINUTE_MS } from '@poluchka/domain';
import type { CommanderError } from 'commander';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createProgram } from '../../../functions/src/cli/createProgram';
import { PAYOUT_LEASE_MS } from '../../../functions/src/withdrawals/payoutJobs';
import { createRandomInn } from '../../support/randomData';
import { createPayoutScenario, RELEASED, type PayoutScenario } from './payoutScenario';

async function runCli({ context }: PayoutScenario, commandLine: string) {
  const output = { stdout: '', stderr: '' };
  const program = createProgram({
    connectContext: async () => ({ ...context, actor: 'operator' }),
    writeOut: (text) => (output.stdout += text),
    writeErr: (text) => (output.stderr += text),
  });
  const exitCode = await program.parseAsync(commandLine.split(' '), { from: 'user' }).then(
    () => process.exitCode ?? 0,
    (error: CommanderError) => error.exitCode,
  );
  process.exitCode = undefined;
  return { ...output, exitCode };
}

it('lists the withdrawals of one status with their age', async () => {
  const scenario = await createPayoutScenario('pending');
  const withdrawalIds = [];
  for (let index = 0; index < 3; index++) {
    withdrawalIds.push(await scenario.submitWithdrawal());
    scenario.backend.clock.advance(10 * MINUTE_MS);
  }

  const processing = await runCli(scenario, 'list-withdrawals --status processing --json');
  const failed = await runCli(scenario, 'list-withdrawals --status failed --limit 1 --json');

  expect(JSON.parse(processing.stdout)).toMatchObject([
    { id: withdrawalIds[0], age_minutes: 30, amount_kopecks: 4_900_00 },
  ]);
  expect(JSON.parse(failed.stdout)).toMatchObject([
    { id: withdrawalIds[2], age_minutes: 10, failure_reason: 'withdrawal_in_flight' },
  ]);
});

it('waits for the lease of a send, resolves the withdrawal, and refuses to do it twice', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockRejectedValueOnce(new Error('Injected crash'));
  const id = await scenario.requestWithdrawal();
  await expect(scenario.deliverEvent(id)).rejects.toThrow('Injected crash');
  const printWaitNotice = vi
    .spyOn(console, 'error')
    .mockImplementation(() => scenario.backend.clock.advance(PAYOUT_LEASE_MS));
  onTestFinished(() => printWaitNotice.mockRestore());
  const commandLine = `resolve-withdrawal --id ${id} --status failed --reason ticket-17`;

  expect(await runCli(scenario, commandLine)).toMatchObject({ exitCode: 0 });

  expect(printWaitNotice).toHaveBeenCalledOnce();
  expect(await scenario.readOutcome(id)).toMatchObject(RELEASED);
  expect(await runCli(scenario, commandLine)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`id=${id} has status=failed`),
  });
});

it('exits with 0 for a consistent ledger and with 1 for a mismatch', async () => {
  const scenario = await createPayoutScenario();
  const { employmentId, employer } = scenario.employee;
  await scenario.submitWithdrawal();
  expect(await runCli(scenario, 'audit-ledger')).toMatchObject({ exitCode: 0 });

  await scenario.context.firestore.doc(`employments/${employmentId}`).update({ debt_kopecks: 1 });

  expect(await runCli(scenario, `audit-ledger --inn ${employer.inn}`)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringMatching(`${employmentId} +debt_kopecks +1 +500000`),
  });
});

it('explains invalid arguments', async () => {
  const scenario = await createPayoutScenario();

  for (const [commandLine, expectedMessage] of [
    ['list-withdrawals --status delayed', 'requested, processing, paid, failed'],
    ['list-withdrawals --status paid --limit 0', 'Expected an integer'],
    ['resolve-withdrawal --id a_1 --status failed', '--reason'],
    ['resolve-withdrawal --id a/1 --status failed --reason x', 'Expected an id'],
    ['resolve-withdrawal --id a_1 --status failed --reason x', 'No withdrawal has id=a_1'],
    [`audit-ledger --inn ${createRandomInn()}`, 'No employer has inn='],
  ] as const) {
    expect(await runCli(scenario, commandLine)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  }
});
