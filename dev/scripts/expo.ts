import type { SpawnOptions } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY, startProcess, type ManagedProcess } from './processes';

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
  workspace: 'app' | 'dev',
  commandArguments: string[],
  environment: Record<string, string> = {},
): ManagedProcess {
  const options: SpawnOptions = {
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
