import { Command } from 'commander';
import type { CommandRunner, OperatorContext } from './commandRunner';
import { registerEmployerCommands } from './employerCommands';
import { registerEmploymentCommands } from './employmentCommands';
import { formatResult } from './formatResult';
import { registerWithdrawalCommands } from './withdrawalCommands';

interface ProgramDependencies {
  /** Called after the options are validated, so that help and usage errors need no database. */
  connectContext(): Promise<OperatorContext>;
  writeOut(text: string): void;
  writeErr(text: string): void;
}

/** `parseAsync` prints any error, then rejects with a `CommanderError` that has the exit code. */
export function createProgram({
  connectContext,
  writeOut,
  writeErr,
}: ProgramDependencies): Command {
  const program = new Command('npm run -s admin --')
    .description(
      'Operator commands. GCLOUD_PROJECT and FIRESTORE_EMULATOR_HOST select the database.',
    )
    .option('--json', 'print the result as JSON')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut, writeErr })
    .exitOverride();

  const runCommand: CommandRunner = async (action) => {
    try {
      const result = await action(await connectContext());
      writeOut(`${program.opts().json ? JSON.stringify(result, null, 2) : formatResult(result)}\n`);
    } catch (error) {
      program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
    }
  };

  registerEmployerCommands(program, runCommand);
  registerEmploymentCommands(program, runCommand);
  registerWithdrawalCommands(program, runCommand);
  return program;
}
