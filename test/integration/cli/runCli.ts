import { CommanderError } from 'commander';
import { createProgram } from '../../../functions/src/cli/createProgram';
import type { ServerContext } from '../../../functions/src/platform/serverContext';

/** Runs the CLI in this process, as the operator `tester`, with the clock of `context`. */
export async function runCli(context: ServerContext, ...args: string[]) {
  const result = { exitCode: 0, stdout: '', stderr: '' };
  const program = createProgram({
    connectContext: async () => ({ ...context, actor: 'tester' }),
    writeOut: (text) => (result.stdout += text),
    writeErr: (text) => (result.stderr += text),
  });
  try {
    await program.parseAsync(args, { from: 'user' });
    result.exitCode = Number(process.exitCode ?? 0);
  } catch (error) {
    if (!(error instanceof CommanderError)) throw error;
    result.exitCode = error.exitCode;
  } finally {
    process.exitCode = undefined;
  }
  return result;
}

export async function runCliForJson(context: ServerContext, ...args: string[]) {
  const { exitCode, stdout, stderr } = await runCli(context, ...args, '--json');
  if (exitCode !== 0) throw new Error(`The CLI exited with code=${exitCode}: ${stderr}`);
  return JSON.parse(stdout);
}
