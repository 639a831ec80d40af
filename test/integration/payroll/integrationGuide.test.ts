import { exec } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { toCalendarDate } from '@poluchka/domain';
import { expect } from 'vitest';
import { createOpenApiDocument } from '../../../functions/scripts/openApiDocument';
import { STATUS_BY_FEED_ERROR } from '../../../functions/src/payroll/FeedError';
import { listColumns } from '../../../functions/src/payroll/files/columns';
import { ROW_ERROR_CODES } from '../../../functions/src/payroll/importReport';
import { IMPORT_KINDS } from '../../../functions/src/payroll/rows/rowSchemas';
import { getEmploymentId } from '../../../functions/src/platform/documentIds';
import type { TestEmployer } from '../../support/payrollBuilders';
import type { TestBackend } from '../../support/testBackend';
import { test } from './feedFixture';
import { readCollection } from './payrollRows';

const SAMPLE_DIRECTORY = 'docs/samples';
const GUIDE = readFileSync('docs/payroll-integration.md', 'utf8');
const EXAMPLE_PATTERN = /```sh\n(curl [^`]+)```\s+```(json|csv)\n([^`]+)```/g;

async function withdrawAsSampleEmployee(backend: TestBackend, employer: TestEmployer) {
  const personnelNo = '00ЗК-00040';
  const employee = await backend.linkEmployee({
    employer,
    employmentId: getEmploymentId(employer.employerId, personnelNo),
    personnelNo,
    fullName: 'Ветрова Мария Олеговна',
    birthDate: toCalendarDate('1990-03-15'),
    phone: '+79000000040',
    status: 'active',
  });
  await backend.payWithdrawal(
    { ...employee, cardId: await backend.addCard(employee.userId) },
    4900_00,
  );
}

test('each curl command of the guide prints the response below it', async ({
  backend,
  employer,
  feedUrl,
}) => {
  const examples = [...GUIDE.matchAll(EXAMPLE_PATTERN)];
  expect(examples).toHaveLength(GUIDE.split('\ncurl ').length - 1);
  const env = { PATH: process.env.PATH, FEED_URL: feedUrl, API_KEY: employer.apiKey };

  for (const [, command = '', format, expectedOutput = ''] of examples) {
    const exportedAt = /exported_at=([^"&]+)/.exec(command)?.[1];
    if (exportedAt) backend.clock.set(new Date(decodeURIComponent(exportedAt)));
    const isPreview = !exportedAt && !command.includes('-X POST');
    if (isPreview) await withdrawAsSampleEmployee(backend, employer);

    const { stdout } = await promisify(exec)(command, { cwd: SAMPLE_DIRECTORY, env });

    if (format === 'json') {
      expect({ ...JSON.parse(stdout), import_id: '…' }, command).toMatchObject(
        JSON.parse(expectedOutput),
      );
    } else {
      expect(stdout, command).toBe(`\uFEFF${expectedOutput.replaceAll('\n', '\r\n')}`);
    }
  }
  expect(await readCollection(backend, 'employments')).toMatchObject([
    { debt_kopecks: 0 },
    { debt_kopecks: 0 },
  ]);
});

test('the guide names every sample file, column and error code', () => {
  const expectedNames = [
    ...readdirSync(SAMPLE_DIRECTORY).map((fileName) => `@${fileName}`),
    ...IMPORT_KINDS.flatMap(listColumns).flatMap(({ name, russianHeader }) => [
      name,
      russianHeader,
    ]),
    ...ROW_ERROR_CODES,
    ...Object.keys(STATUS_BY_FEED_ERROR),
  ];

  expect(expectedNames.filter((name) => !GUIDE.includes(name))).toEqual([]);
});

test('docs/openapi.json is current; `npm run openapi` regenerates it', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(createOpenApiDocument());
});
