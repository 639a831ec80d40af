import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../emulatorConfig';
import { getAppEnvironment, getAppPort, startExpo } from './expo';
import { ROOT_DIRECTORY } from './processes';

/** Exports an optimised web build of the dev entry, and serves it on `getAppPort(portOffset)`. */
export async function serveWebBuild(portOffset: number): Promise<Server> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist', String(portOffset));
  const exitCode = await startExpo(
    'dev',
    ['export', '--platform=web', `--output-dir=${outputDirectory}`],
    getAppEnvironment(LOOPBACK_HOST, portOffset),
  ).exitCode;
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(getAppPort(portOffset), LOOPBACK_HOST), 'listening');
  return server;
}
