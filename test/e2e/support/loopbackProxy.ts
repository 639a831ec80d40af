import { once } from 'node:events';
import { createServer, request as sendRequest, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { getEmulatorPorts, getPortOffset, LOOPBACK_HOST } from '../../../dev/emulatorConfig';

export interface LoopbackProxy {
  url: string;
  /** False also drops the open connections to the emulators, such as Firestore listeners. */
  setBackendReachable(isReachable: boolean): void;
  close(): void;
}

/** Starts the HTTP proxy of a browser context. It forwards only requests to the loopback host. */
export async function startLoopbackProxy(): Promise<LoopbackProxy> {
  const backendPorts = Object.values(getEmulatorPorts(getPortOffset()));
  const backendResponses = new Set<ServerResponse>();
  let isBackendReachable = true;

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '');
    const isBackendRequest = backendPorts.includes(Number(url.port));
    if (url.hostname !== LOOPBACK_HOST || (isBackendRequest && !isBackendReachable)) {
      response.destroy();
      return;
    }
    if (isBackendRequest) backendResponses.add(response);
    const { method, headers } = request;
    const upstreamRequest = sendRequest(url, { method, headers, agent: false }, (upstream) => {
      response.writeHead(upstream.statusCode ?? 502, upstream.headers).flushHeaders();
      // On an error, pipeline destroys the response, which is how the browser learns of it.
      pipeline(upstream, response, () => {});
    });
    upstreamRequest.on('error', () => response.destroy());
    response.on('close', () => {
      backendResponses.delete(response);
      upstreamRequest.destroy();
    });
    request.pipe(upstreamRequest);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setBackendReachable(isReachable) {
      isBackendReachable = isReachable;
      if (!isReachable) backendResponses.forEach((response) => response.destroy());
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
