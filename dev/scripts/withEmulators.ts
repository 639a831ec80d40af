import { parseArgs } from 'node:util';
import { runWithEmulators } from './emulators';
import { runScript, startProcess } from './processes';

const USAGE =
  'Usage: npm run with-emulators -- [--port-offset N] [--no-functions] [--functions-entry FILE] [--logs] -- COMMAND';

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'port-offset': { type: 'string' },
      'no-functions': { type: 'boolean' },
      'functions-entry': { type: 'string' },
      logs: { type: 'boolean' },
    },
  });
  const [command, ...commandArguments] = positionals;
  if (!command) throw new Error(USAGE);
  if (values['port-offset']) process.env.EMULATOR_PORT_OFFSET = values['port-offset'];
  return runWithEmulators(
    {
      functionsEntry: values['no-functions'] ? null : values['functions-entry'],
      isLogVisible: values.logs,
    },
    () => startProcess(command, commandArguments).exitCode,
  );
});
