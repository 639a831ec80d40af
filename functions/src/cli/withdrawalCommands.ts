import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { SECOND_MS, WITHDRAWAL_STATUSES, type WithdrawalStatus } from '@poluchka/domain';
import { Option, type Command } from 'commander';
import * as z from 'zod';
import { auditLedger, type LedgerAudit } from '../audit/auditLedger';
import { loadEmployerByInn } from '../employers/loadEmployer';
import { listWithdrawals } from '../withdrawals/listWithdrawals';
import { resolveWithdrawal, type WithdrawalResolution } from '../withdrawals/resolveWithdrawal';
import type { CommandRunner, OperatorContext } from './commandRunner';
import { createInnOption, createOptionParser } from './options';

const DEFAULT_LIST_LIMIT = 1000;

type ResolveOptions = Pick<WithdrawalResolution, 'status' | 'reason'> & { id: string };

async function runResolution(
  context: OperatorContext,
  { id, status, reason }: ResolveOptions,
): Promise<object> {
  const resolution = { withdrawalId: id, status, reason, actor: context.actor };
  let result = await resolveWithdrawal(context, resolution);
  if (result.outcome === 'lease_active') {
    console.error(`Waiting for the processor call in progress for id=${id}`);
  }
  while (result.outcome === 'lease_active') {
    await waitForTimeout(SECOND_MS);
    result = await resolveWithdrawal(context, resolution);
  }
  if (result.outcome === 'not_found') throw new Error(`No withdrawal has id=${id}`);
  if (result.outcome === 'invalid_transition') {
    throw new Error(
      `Withdrawal id=${id} has status=${result.currentStatus} and cannot be resolved as status=${status}`,
    );
  }
  return { id, status };
}

async function runAudit(context: OperatorContext, inn: string | undefined): Promise<LedgerAudit> {
  const employerId = inn && (await loadEmployerByInn(context.firestore, inn)).employerId;
  const audit = await auditLedger(context, { employerId });
  if (audit.mismatches.length > 0) process.exitCode = 1;
  return audit;
}

export function registerWithdrawalCommands(program: Command, runCommand: CommandRunner): void {
  program
    .command('list-withdrawals')
    .description('list withdrawals with their age: oldest first while in flight, else newest first')
    .addOption(
      new Option('--status <status>', 'status to list')
        .choices(WITHDRAWAL_STATUSES)
        .makeOptionMandatory(),
    )
    .option(
      '--limit <count>',
      'maximum number of rows',
      createOptionParser(
        z.coerce.number().int().min(1).max(100_000),
        'Expected an integer from 1 to 100000',
      ),
      DEFAULT_LIST_LIMIT,
    )
    .action((options: { status: WithdrawalStatus; limit: number }) =>
      runCommand((context) => listWithdrawals(context, options)),
    );

  program
    .command('resolve-withdrawal')
    .description('end a withdrawal that the processor cannot resolve; read docs/runbook.md first')
    .requiredOption(
      '--id <id>',
      'id of the withdrawal',
      createOptionParser(z.string().regex(/^[\w-]+$/), 'Expected an id from list-withdrawals'),
    )
    .addOption(
      new Option('--status <status>', 'paid adds it to the debt; failed releases the amount')
        .choices(['paid', 'failed'])
        .makeOptionMandatory(),
    )
    .requiredOption(
      '--reason <text>',
      'evidence for the audit log; the employee does not see it',
      createOptionParser(z.string().trim().min(1).max(1000), 'Expected 1 to 1000 characters'),
    )
    .action((options: ResolveOptions) => runCommand((context) => runResolution(context, options)));

  program
    .command('audit-ledger')
    .description('recompute every balance from its records; exit with code 1 on a mismatch')
    .addOption(createInnOption())
    .action(({ inn }: { inn?: string }) => runCommand((context) => runAudit(context, inn)));
}
