import { FUNCTIONS_REGION } from '@poluchka/domain';
import * as z from 'zod';
import {
  feedErrorBodySchema,
  STATUS_BY_FEED_ERROR,
  type FeedErrorCode,
} from '../src/payroll/FeedError';
import { MEDIA_TYPES } from '../src/payroll/files/fileFormats';
import { FILE_LIMITS } from '../src/payroll/files/fileLimits';
import {
  importQuerySchema,
  REGISTER_PATH,
  registerQuerySchema,
} from '../src/payroll/http/querySchemas';
import { importReportSchema } from '../src/payroll/importReport';
import { registerSchema } from '../src/payroll/register/formatRegister';
import { IMPORT_KINDS, ROW_SCHEMAS, type ImportKind } from '../src/payroll/rows/rowSchemas';

const IMPORT_OPERATIONS: Record<ImportKind, { operationId: string; summary: string }> = {
  roster: { operationId: 'importRoster', summary: 'Add or update employees' },
  accruals: { operationId: 'importAccruals', summary: 'Add or correct daily pay and deductions' },
  settlements: { operationId: 'importSettlements', summary: 'Report what a pay date paid' },
};

const COMMON_ERRORS: FeedErrorCode[] = ['invalid_parameter', 'invalid_api_key', 'internal_error'];
const IMPORT_ERRORS: FeedErrorCode[] = [
  'invalid_encoding',
  'invalid_file',
  'invalid_header',
  'limit_exceeded',
  'unsupported_media_type',
];
const REGISTER_ERRORS: FeedErrorCode[] = [
  'future_period_end',
  'unknown_personnel_no',
  'not_acceptable',
  'period_end_mismatch',
];

const SPREADSHEET_CONTENT = {
  [MEDIA_TYPES.csv]: { schema: { type: 'string' } },
  [MEDIA_TYPES.xlsx]: {},
};

function toJsonSchema(schema: z.ZodType): object {
  const jsonSchema = z.toJSONSchema(schema, {
    io: 'input',
    override({ jsonSchema: node }) {
      if (node.format) delete node.pattern;
      if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum;
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

function createJsonContent(componentName: string): object {
  return { [MEDIA_TYPES.json]: { schema: { $ref: `#/components/schemas/${componentName}` } } };
}

function listQueryParameters(querySchema: z.ZodObject<Record<string, z.ZodType>>): object[] {
  return Object.entries(querySchema.shape).map(([name, schema]) => ({
    name,
    in: 'query',
    required: !schema.safeParse(undefined).success,
    schema: toJsonSchema(schema),
  }));
}

function createErrorResponses(operationErrors: FeedErrorCode[]): object {
  const codes = [...COMMON_ERRORS, ...operationErrors];
  return Object.fromEntries(
    codes
      .map((code) => STATUS_BY_FEED_ERROR[code])
      .map((status) => [
        status,
        {
          description: codes.filter((code) => STATUS_BY_FEED_ERROR[code] === status).join(', '),
          content: createJsonContent('Error'),
        },
      ]),
  );
}

function createImportOperation(kind: ImportKind): object {
  const content = createJsonContent('ImportReport');
  return {
    ...IMPORT_OPERATIONS[kind],
    parameters: listQueryParameters(importQuerySchema),
    requestBody: {
      required: true,
      description: 'A CSV or XLSX file has a header row with the property names or their titles.',
      content: {
        [MEDIA_TYPES.json]: {
          schema: toJsonSchema(z.array(ROW_SCHEMAS[kind]).max(FILE_LIMITS.rowCount.maximum)),
        },
        ...SPREADSHEET_CONTENT,
      },
    },
    responses: {
      200: { description: 'Every row is valid', content },
      422: { description: 'Some rows are rejected; the others are applied', content },
      ...createErrorResponses(IMPORT_ERRORS),
    },
  };
}

function createRegisterOperation(operationId: string, summary: string): object {
  return {
    operationId,
    summary,
    parameters: listQueryParameters(registerQuerySchema),
    responses: {
      200: {
        description:
          'Employees with any non-zero amount. Accept-Language: ru gives a file Russian headers.',
        content: { ...createJsonContent('Register'), ...SPREADSHEET_CONTENT },
      },
      ...createErrorResponses(REGISTER_ERRORS),
    },
  };
}

export function createOpenApiDocument(): object {
  const limits = Object.values(FILE_LIMITS).map(({ description }) => description);
  return {
    openapi: '3.1.0',
    info: {
      title: 'Poluchka payroll feed',
      version: '1.0.0',
      description: `Amounts are rubles. Dates in rows are YYYY-MM-DD or DD.MM.YYYY. Limits: ${limits.join('; ')}.`,
    },
    servers: [
      {
        url: `https://${FUNCTIONS_REGION}-{project_id}.cloudfunctions.net/importPayroll`,
        variables: { project_id: { default: 'PROJECT_ID' } },
      },
    ],
    security: [{ apiKey: [] }],
    paths: {
      ...Object.fromEntries(
        IMPORT_KINDS.map((kind) => [`/${kind}`, { post: createImportOperation(kind) }]),
      ),
      [REGISTER_PATH]: {
        get: createRegisterOperation('previewRegister', 'Preview what to withhold'),
        post: createRegisterOperation('closeRegister', 'Close the period and fix what to withhold'),
      },
    },
    components: {
      securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } },
      schemas: {
        ImportReport: toJsonSchema(importReportSchema),
        Register: toJsonSchema(registerSchema),
        Error: toJsonSchema(feedErrorBodySchema),
      },
    },
  };
}
