import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const STOP_TIMEOUT_MS = 30_000;

export interface ManagedProcess {
  child: ChildProcess;
  /** Resolves with the exit code; termination by a signal counts as 1. */
  exitCode: Promise<number>;
  stop(): Promise<void>;
}

const runningProcesses = new Set<ManagedProcess>();
let receivedSignal: NodeJS.Signals | null = null;

async function stopAllAndExit(exitCode: number): Promise<never> {
  await Promise.allSettled([...runningProcesses].map((managedProcess) => managedProcess.stop()));
  process.exit(receivedSignal ? 128 + constants.signals[receivedSignal] : exitCode);
}

function handleStopSignal(signal: NodeJS.Signals): void {
  receivedSignal = signal;
  void stopAllAndExit(1);
}

/**
 * Starts a child that stops when this process receives a stop signal. The child has its own process
 * group, so Ctrl-C reaches it exactly once: a second SIGINT makes the Firebase CLI exit without
 * stopping the Firestore emulator.
 */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ManagedProcess {
  if (receivedSignal) throw new Error(`Cannot start command=${command} after ${receivedSignal}`);
  for (const signal of STOP_SIGNALS) {
    if (!process.listeners(signal).includes(handleStopSignal)) process.on(signal, handleStopSignal);
  }
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    detached: true,
    ...options,
  });
  let isStopping = false;

  function signalProcessGroup(signal: NodeJS.Signals): void {
    if (child.pid && runningProcesses.has(managedProcess)) process.kill(-child.pid, signal);
  }

  const managedProcess: ManagedProcess = {
    child,
    exitCode: once(child, 'exit')
      .then(() => child.exitCode ?? 1)
      .finally(() => runningProcesses.delete(managedProcess)),
    async stop() {
      if (!isStopping) signalProcessGroup('SIGINT');
      isStopping = true;
      setTimeout(() => signalProcessGroup('SIGKILL'), STOP_TIMEOUT_MS).unref();
      await managedProcess.exitCode;
    },
  };
  runningProcesses.add(managedProcess);
  return managedProcess;
}

/** Runs a script to its exit code, prints a failure without a stack trace, and stops its children. */
export function runScript(main: () => Promise<number>): void {
  void main().then(stopAllAndExit, (error: unknown) => {
    if (!receivedSignal) console.error(error instanceof Error ? error.message : error);
    return stopAllAndExit(1);
  });
}
