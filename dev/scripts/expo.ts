import type { SpawnOptions } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY, startProcess, type ManagedProcess } from './processes';

type ExpoWorkspace = 'app' | 'dev';

export interface ExpoOptions extends Pick<SpawnOptions, 'stdio'> {
  /** Added to the environment of this process. */
  env?: Record<string, string>;
}

const APP_BASE_PORT = 8081;

export function getAppPort(portOffset: number): number {
  return APP_BASE_PORT + portOffset;
}

/** Returns the variables through which the dev entry of the app finds the emulators. */
export function getAppEnvironment(host: string, portOffset: number): Record<string, string> {
  return { EXPO_PUBLIC_EMULATOR_HOST: host, EXPO_PUBLIC_EMULATOR_PORT_OFFSET: String(portOffset) };
}

/** Runs the Expo CLI in a workspace, without any request to the servers of Expo. */
export function startExpo(
  workspace: ExpoWorkspace,
  commandArguments: string[],
  { env: environment, ...spawnOptions }: ExpoOptions,
): ManagedProcess {
  const options: SpawnOptions = {
    ...spawnOptions,
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
      ...environment,
    },
  };
  return startProcess(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    commandArguments,
    options,
  );
}

/** Builds an optimised bundle in `outputPath`, relative to the workspace. Returns its absolute path. */
export async function exportApp(
  workspace: ExpoWorkspace,
  platform: 'android' | 'ios' | 'web',
  outputPath: string,
  options: ExpoOptions = {},
): Promise<string> {
  const commandArguments = ['export', `--platform=${platform}`, `--output-dir=${outputPath}`];
  // As in a release build, Hermes then writes its debug information to the map, not to the bundle.
  if (platform !== 'web') commandArguments.push('--source-maps');
  const exitCode = await startExpo(workspace, commandArguments, {
    ...options,
    // A test runner sets NODE_ENV=test, which changes what Babel emits.
    env: { NODE_ENV: 'production', ...options.env },
  }).exitCode;
  if (exitCode !== 0)
    throw new Error(`expo export for platform=${platform} exited with code ${exitCode}`);
  return path.join(ROOT_DIRECTORY, workspace, outputPath);
}
