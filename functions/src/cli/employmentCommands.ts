import { personnelNumberSchema, summarizeAccount } from '@poluchka/domain';
import type { Command } from 'commander';
import { loadEmployerByInn } from '../employers/loadEmployer';
import { getEmployments } from '../platform/collections';
import { getEmploymentId } from '../platform/documentIds';
import type { ServerContext } from '../platform/serverContext';
import type { CommandRunner } from './commandRunner';
import { createInnOption, createOptionParser } from './options';

interface EmploymentOptions {
  inn: string;
  personnelNo: string;
}

async function describeEmployment(
  { firestore, clock }: ServerContext,
  { inn, personnelNo }: EmploymentOptions,
): Promise<object> {
  const { employerId, employer } = await loadEmployerByInn(firestore, inn);
  const employmentId = getEmploymentId(employerId, personnelNo);
  const stored = (await getEmployments(firestore).doc(employmentId).get()).data();
  if (!stored) throw new Error(`personnel_no=${personnelNo} is not in the roster of inn=${inn}`);

  const { employment, balance } = summarizeAccount(stored, employer, clock());
  return {
    employment_id: employmentId,
    status: employment.status,
    period_start: employment.period_start,
    period_net_kopecks: balance.periodNetKopecks,
    pending_net_kopecks: balance.pendingNetKopecks,
    outstanding_kopecks: balance.outstandingKopecks,
    available_kopecks: balance.availableKopecks,
  };
}

export function registerEmploymentCommands(program: Command, runCommand: CommandRunner): void {
  program
    .command('show-employment')
    .description('print the balance of an employee as the app computes it')
    .addOption(createInnOption().makeOptionMandatory())
    .requiredOption(
      '--personnel-no <number>',
      'personnel number',
      createOptionParser(personnelNumberSchema),
    )
    .action((options: EmploymentOptions) =>
      runCommand((context) => describeEmployment(context, options)),
    );
}
