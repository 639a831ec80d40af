import { onTestFinished } from 'vitest';
import {
  createJsonResponder,
  startLoopbackServer,
  type Responder,
} from '../../fakes/loopbackServer';

export const GATEWAY_SECRET = 'gateway-secret';

interface GatewayBehavior {
  sendResponse: Responder;
  timeoutMs?: number;
}

/** Starts a server for the current test and returns the configuration that points an adapter at it. */
export async function startGateway({ sendResponse, timeoutMs }: GatewayBehavior) {
  const server = await startLoopbackServer(sendResponse);
  onTestFinished(() => server.close());
  return {
    requests: server.requests,
    getConfig: () => ({ baseUrl: `${server.baseUrl}/v1/`, secret: GATEWAY_SECRET, timeoutMs }),
  };
}

/** Failures that every adapter call must report with `code`. */
export const GATEWAY_FAULTS: (GatewayBehavior & { name: string; code: string })[] = [
  { name: 'no response', code: 'timeout', timeoutMs: 50, sendResponse: () => {} },
  {
    name: 'a body that never ends',
    code: 'timeout',
    timeoutMs: 200,
    sendResponse: (response) => response.writeHead(200).write('{"status":'),
  },
  { name: 'a reset', code: 'network_error', sendResponse: (response) => response.destroy() },
  ...[401, 404, 429, 500].map((statusCode) => ({
    name: `HTTP ${statusCode}`,
    code: `http_${statusCode}`,
    sendResponse: createJsonResponder({ status: 'declined', reason: 'declined' }, statusCode),
  })),
  {
    name: 'a redirect',
    code: 'http_307',
    sendResponse: (response) => response.writeHead(307, { Location: '/other' }).end(),
  },
  { name: 'an HTML body', code: 'malformed_body', sendResponse: (response) => response.end('<p>') },
  { name: 'an empty body', code: 'malformed_body', sendResponse: (response) => response.end() },
  {
    name: 'an undefined status',
    code: 'malformed_body',
    sendResponse: createJsonResponder({ status: 'maybe' }),
  },
];
