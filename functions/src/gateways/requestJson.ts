import { SECOND_MS } from '@poluchka/domain';
import type * as z from 'zod';

export const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

export interface GatewayConfig {
  baseUrl: string;
  secret: string;
  /** Bounds the whole call, including the response body. Defaults to `GATEWAY_TIMEOUT_MS`. */
  timeoutMs?: number;
}

interface JsonRequest<Data> {
  method: 'GET' | 'POST';
  /** Starts with a slash and is appended to `baseUrl`. */
  path: string;
  headers?: Record<string, string>;
  body?: unknown;
  responseSchema: z.ZodType<Data>;
}

type GatewayErrorCode =
  'insecure_base_url' | 'timeout' | 'network_error' | 'malformed_body' | `http_${number}`;

/** Safe to log: it contains no part of the request or the response body. */
export class GatewayError extends Error {
  override readonly name = 'GatewayError';

  constructor(readonly code: GatewayErrorCode) {
    super(`The gateway request failed with code=${code}`);
  }
}

function toGatewayError(error: unknown): GatewayError {
  if (error instanceof GatewayError) return error;
  if (error instanceof SyntaxError) return new GatewayError('malformed_body');
  const isTimeout = error instanceof Error && error.name === 'TimeoutError';
  return new GatewayError(isTimeout ? 'timeout' : 'network_error');
}

/** Sends one request and never retries. Any result but a valid 2xx body is a `GatewayError`. */
export async function requestJson<Data>(
  { baseUrl, secret, timeoutMs = GATEWAY_TIMEOUT_MS }: GatewayConfig,
  { method, path, headers, body, responseSchema }: JsonRequest<Data>,
): Promise<Data> {
  // The secret travels without TLS only on the loopback interface.
  if (!/^(https:\/\/|http:\/\/127\.0\.0\.1:\d+(\/|$))/.test(baseUrl)) {
    throw new GatewayError('insecure_base_url');
  }
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        ...headers,
        Accept: 'application/json',
        Authorization: `Bearer ${secret}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseText = await response.text();
    if (!response.ok) throw new GatewayError(`http_${response.status}`);
    const result = responseSchema.safeParse(JSON.parse(responseText));
    if (!result.success) throw new GatewayError('malformed_body');
    return result.data;
  } catch (error) {
    throw toGatewayError(error);
  }
}
