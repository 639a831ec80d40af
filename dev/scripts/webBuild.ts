import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../emulatorConfig';
import { exportApp, getAppEnvironment, getAppPort, type ExpoOptions } from './expo';

/** Exports an optimised web build of the dev entry, and serves it on `getAppPort(portOffset)`. */
export async function serveWebBuild(portOffset: number, options?: ExpoOptions): Promise<Server> {
  const environment = getAppEnvironment(LOOPBACK_HOST, portOffset);
  const outputDirectory = await exportApp('dev', 'web', `dist/${portOffset}`, {
    ...options,
    env: environment,
  });
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(getAppPort(portOffset), LOOPBACK_HOST), 'listening');
  return server;
}
