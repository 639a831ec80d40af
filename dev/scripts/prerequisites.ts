import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

export function requireEmulatorTools(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14',
    );
  }
  // macOS has a `java` executable even when no runtime is installed, so it must be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export async function requireFreePort(host: string, port: number, purpose: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} (${purpose}) is in use. Stop its process, or set EMULATOR_PORT_OFFSET to use other ports.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}
