import type { onRequest, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { findEmployerIdByApiKey } from '../../employers/apiKeys';
import type { ServerContext } from '../../platform/serverContext';
import { FeedError, STATUS_BY_FEED_ERROR, type FeedErrorBody } from '../FeedError';
import { FILE_FORMATS, MEDIA_TYPES } from '../files/fileFormats';
import { readSourceRows } from '../files/readSourceRows';
import { importSourceRows } from '../importRows';
import { formatRegister } from '../register/formatRegister';
import { closeRegister, previewRegister } from '../register/withholdingRegister';
import { quoteValue } from '../rows/cellSchemas';
import { IMPORT_KINDS, type ImportKind } from '../rows/rowSchemas';
import { parseImportQuery, parseQuery, REGISTER_PATH, registerQuerySchema } from './querySchemas';

type Response = Parameters<ReturnType<typeof onRequest>>[1];

// With the parameter, both `Accept: text/csv` and `Accept: text/csv; charset=utf-8` match.
const RESPONSE_TYPES = {
  json: `${MEDIA_TYPES.json}; charset=utf-8`,
  csv: `${MEDIA_TYPES.csv}; charset=utf-8`,
  xlsx: MEDIA_TYPES.xlsx,
};

async function authenticateEmployer(
  { firestore }: ServerContext,
  request: Request,
): Promise<string> {
  const apiKey = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const employerId = apiKey && (await findEmployerIdByApiKey(firestore, apiKey));
  if (employerId) return employerId;
  throw new FeedError(
    'invalid_api_key',
    apiKey
      ? 'api_key is unknown or was rotated'
      : 'Send the header Authorization: Bearer <api_key>',
  );
}

function assertMethod(request: Request, response: Response, allowedMethods: string[]): void {
  if (allowedMethods.includes(request.method)) return;
  response.set('Allow', allowedMethods.join(', '));
  throw new FeedError(
    'method_not_allowed',
    `method=${request.method} is not allowed; use ${allowedMethods.join(' or ')}`,
  );
}

async function handleImport(
  context: ServerContext,
  { employerId, kind }: { employerId: string; kind: ImportKind },
  request: Request,
  response: Response,
): Promise<void> {
  assertMethod(request, response, ['POST']);
  const parameters = parseImportQuery(request.query, context.clock());
  // The runtime leaves `rawBody` undefined for a request without a body.
  const body = request.rawBody ?? Buffer.alloc(0);
  const rows = await readSourceRows(kind, body, request.get('Content-Type') ?? '');
  const report = await importSourceRows(context, { employerId, kind, rows, ...parameters });
  response.status(report.rejected_count === 0 ? 200 : 422).json(report);
}

async function handleRegister(
  context: ServerContext,
  employerId: string,
  request: Request,
  response: Response,
): Promise<void> {
  assertMethod(request, response, ['GET', 'POST']);
  const { period_end, personnel_no } = parseQuery(registerQuerySchema, request.query);
  const acceptedType = request.accepts(Object.values(RESPONSE_TYPES));
  const format = FILE_FORMATS.find((name) => RESPONSE_TYPES[name] === acceptedType);
  if (!format) {
    throw new FeedError(
      'not_acceptable',
      `Accept must allow one of ${Object.values(MEDIA_TYPES).join(', ')}`,
    );
  }
  const getRows = request.method === 'POST' ? closeRegister : previewRegister;
  const rows = await getRows(context, {
    employerId,
    periodEnd: period_end,
    personnelNumber: personnel_no,
  });
  const language = request.acceptsLanguages('en', 'ru') === 'ru' ? 'ru' : 'en';
  const body = await formatRegister(rows, format, language);
  if (format !== 'json') response.attachment(`withholding-register-${period_end}.${format}`);
  response.type(RESPONSE_TYPES[format]).send(body);
}

async function routeRequest(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const employerId = await authenticateEmployer(context, request);
  const path = request.path.replace(/\/$/, '');
  const kind = IMPORT_KINDS.find((name) => path === `/${name}`);
  if (kind) return handleImport(context, { employerId, kind }, request, response);
  if (path === REGISTER_PATH) return handleRegister(context, employerId, request, response);
  throw new FeedError(
    'unknown_path',
    `path=${quoteValue(request.path)} is not /${IMPORT_KINDS.join(', /')} or ${REGISTER_PATH}`,
  );
}

function toFeedError(error: unknown): FeedError {
  if (error instanceof FeedError) return error;
  logger.error('importPayroll failed', error);
  return new FeedError(
    'internal_error',
    'The request may be partly applied; send it again unchanged',
  );
}

export async function handlePayrollRequest(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await routeRequest(context, request, response);
  } catch (error) {
    const { code, message } = toFeedError(error);
    if (code === 'invalid_api_key') response.set('WWW-Authenticate', 'Bearer');
    response
      .status(STATUS_BY_FEED_ERROR[code])
      .json({ error: { code, message } } satisfies FeedErrorBody);
  }
}
