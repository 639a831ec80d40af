import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

interface RecordedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

export type Responder = (response: ServerResponse) => void;

interface LoopbackServer {
  baseUrl: string;
  requests: RecordedRequest[];
  close(): Promise<void>;
}

export function createJsonResponder(body: unknown, statusCode = 200): Responder {
  return (response) =>
    response
      .writeHead(statusCode, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
}

/** Starts a gateway on a free loopback port that records each request before `sendResponse` runs. */
export async function startLoopbackServer(sendResponse: Responder): Promise<LoopbackServer> {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const bodyText = await readText(request);
    requests.push({ method, url, headers, body: bodyText ? JSON.parse(bodyText) : undefined });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
