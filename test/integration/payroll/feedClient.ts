import type * as z from 'zod';
import type { FeedErrorBody } from '../../../functions/src/payroll/FeedError';
import type { ImportReport } from '../../../functions/src/payroll/importReport';
import type { registerSchema } from '../../../functions/src/payroll/register/formatRegister';
import type { ImportKind } from '../../../functions/src/payroll/rows/rowSchemas';
import { createJsonFile, type PayrollFile } from './payrollFiles';

type StringRecord = Record<string, string>;
type Register = z.infer<typeof registerSchema>;

async function readJsonResponse<Body>(request: Promise<Response>) {
  const response = await request;
  return {
    status: response.status,
    body: (await response.json()) as Body & Partial<FeedErrorBody>,
  };
}

/** An HTTP client of `importPayroll`. `exported_at` defaults to the time of `clock`. */
export function createFeedClient(baseUrl: string, apiKey: string, clock: () => Date) {
  function sendRequest(method: string, path: string, headers: StringRecord = {}, body?: Buffer) {
    return fetch(`${baseUrl}${path}`, {
      method,
      headers: { Authorization: `Bearer ${apiKey}`, Connection: 'close', ...headers },
      body: body && new Uint8Array(body),
    });
  }

  function postFile(
    kind: ImportKind,
    { body, contentType }: PayrollFile,
    parameters?: StringRecord,
  ) {
    const query = new URLSearchParams({ exported_at: clock().toISOString(), ...parameters });
    return readJsonResponse<ImportReport>(
      sendRequest('POST', `/${kind}?${query}`, { 'Content-Type': contentType }, body),
    );
  }

  function fetchRegister(method: string, parameters: StringRecord, headers?: StringRecord) {
    return sendRequest(method, `/withholding-register?${new URLSearchParams(parameters)}`, headers);
  }

  return {
    sendRequest,
    postFile,
    fetchRegister,
    postRows: (kind: ImportKind, rows: unknown[], parameters?: StringRecord) =>
      postFile(kind, createJsonFile(rows), parameters),
    previewRegister: (parameters: StringRecord) =>
      readJsonResponse<Register>(fetchRegister('GET', parameters)),
    closeRegister: (parameters: StringRecord) =>
      readJsonResponse<Register>(fetchRegister('POST', parameters)),
  };
}
export type FeedClient = ReturnType<typeof createFeedClient>;
