import { rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import { buildFunctionsBundle } from '../../functions/scripts/functionsBundle';
import { DEV_PROJECT_ID, getEmulatorPorts, getPortOffset, LOOPBACK_HOST } from '../emulatorConfig';
import { requireEmulatorTools, requireFreePort } from './prerequisites';
import { ROOT_DIRECTORY, startProcess, type ManagedProcess } from './processes';

export const DEV_FUNCTIONS_ENTRY = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
/** Keeps tests and benchmarks off the ports of `npm run dev`. */
const TEST_PORT_OFFSET = 10_000;

const READY_TEXT = 'All emulators ready';
const DEBUG_LOG_LINE = /^.*"severity":"DEBUG".*\n/gm;

export interface EmulatorOptions {
  /** Added to each port of firebase.dev.json. Defaults to EMULATOR_PORT_OFFSET, then 10000. */
  portOffset?: number;
  /** The entry point of the functions. Null starts only Auth and Firestore. */
  functionsEntry?: string | null;
  /** Listens on all interfaces, and uses this address in the URLs that clients receive. */
  lanAddress?: string;
  /** Prints the logs of the functions. They are always in firebase-debug.log. */
  isLogVisible?: boolean;
  /** Rebuilds and reloads the functions when their source changes. */
  isWatching?: boolean;
}

export interface Emulators extends ManagedProcess {
  portOffset: number;
}

/** Returns the variables that connect the Admin SDK and `getFunctionUrl` to the emulators. */
export function getEmulatorEnvironment(
  portOffset: number,
  publicHost = LOOPBACK_HOST,
): Record<string, string> {
  const ports = getEmulatorPorts(portOffset);
  return {
    EMULATOR_PORT_OFFSET: String(portOffset),
    EMULATOR_PUBLIC_HOST: publicHost,
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Returns the emulator entries of firebase.dev.json moved to `host` and to free, offset ports. */
async function resolveListeners(host: string, portOffset: number): Promise<object> {
  const listeners: Record<string, Record<string, unknown>> = {};
  for (const [name, settings] of Object.entries(firebaseConfig.emulators)) {
    for (const [key, basePort] of Object.entries(settings)) {
      if (typeof basePort !== 'number') continue;
      await requireFreePort(host, basePort + portOffset, `${name} emulator`);
      listeners[name] = { ...listeners[name], host, [key]: basePort + portOffset };
    }
  }
  return listeners;
}

function waitUntilReady({ child, exitCode }: ManagedProcess, isLogVisible: boolean): Promise<void> {
  return new Promise((resolve, reject) => {
    let startupOutput = '';
    let isReady = false;
    function handleOutput(text: string): void {
      if (isReady) {
        if (isLogVisible) process.stdout.write(text.replace(DEBUG_LOG_LINE, ''));
        return;
      }
      startupOutput += text;
      isReady = startupOutput.includes(READY_TEXT);
      if (isReady) resolve();
    }
    child.stdout?.setEncoding('utf8').on('data', handleOutput);
    child.stderr?.setEncoding('utf8').on('data', handleOutput);
    exitCode.then((code) => {
      reject(new Error(`${startupOutput}\nThe emulators exited during startup with code ${code}`));
    }, reject);
  });
}

/** Starts the emulators and points the environment of this process at them. */
export async function startEmulators({
  portOffset = getPortOffset(TEST_PORT_OFFSET),
  functionsEntry = DEV_FUNCTIONS_ENTRY,
  lanAddress,
  isLogVisible = false,
  isWatching = false,
}: EmulatorOptions): Promise<Emulators> {
  requireEmulatorTools();
  const listeners = await resolveListeners(lanAddress ? '0.0.0.0' : LOOPBACK_HOST, portOffset);
  console.error('Starting the Firebase emulators…');
  const source = path.join(firebaseConfig.functions.source, String(portOffset));
  const functionsDirectory = path.join(ROOT_DIRECTORY, source);
  if (functionsEntry)
    await buildFunctionsBundle(functionsEntry, functionsDirectory, { isWatching });

  // The CLI takes ports only from a config file, which must be beside firestore.rules.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${portOffset}.generated.json`);
  const config = {
    ...firebaseConfig,
    functions: { ...firebaseConfig.functions, source },
    emulators: { ...firebaseConfig.emulators, ...listeners },
  };
  await writeFile(configPath, JSON.stringify(config));
  process.once('exit', () => rmSync(configPath, { force: true }));

  Object.assign(process.env, getEmulatorEnvironment(portOffset, lanAddress));
  const emulatorProcess = startProcess(
    'firebase',
    [
      'emulators:start',
      `--config=${configPath}`,
      `--project=${DEV_PROJECT_ID}`,
      `--only=auth,firestore${functionsEntry ? ',functions' : ''}`,
      '--log-verbosity=QUIET',
      '--non-interactive',
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        // Discovery through a file is several seconds faster than through a temporary server.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  await waitUntilReady(emulatorProcess, isLogVisible);
  return { ...emulatorProcess, portOffset };
}

export async function runWithEmulators<Result>(
  options: EmulatorOptions,
  runTask: (emulators: Emulators) => Promise<Result>,
): Promise<Result> {
  const emulators = await startEmulators(options);
  try {
    return await runTask(emulators);
  } finally {
    await emulators.stop();
  }
}
