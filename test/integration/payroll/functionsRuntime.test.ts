import { expect, onTestFinished, test } from 'vitest';
import { DEV_PROJECT_ID, getFunctionUrl } from '../../../dev/emulatorConfig';
import { FILE_FORMATS, MEDIA_TYPES } from '../../../functions/src/payroll/files/fileFormats';
import { createTestBackend } from '../../support/testBackend';
import { createFeedClient } from './feedClient';
import { encodeRows } from './payrollFiles';
import { createAccrualRow } from './payrollRows';

test('the bundled function reads and writes every format behind the body parsers of the runtime', async () => {
  const backend = createTestBackend({ projectId: DEV_PROJECT_ID });
  onTestFinished(() => backend.close());
  const employer = await backend.createEmployer();
  const feed = createFeedClient(getFunctionUrl('importPayroll'), employer.apiKey, backend.clock);
  const today = backend.getToday(employer);

  for (const format of FILE_FORMATS) {
    const employee = await backend.enrollEmployee(employer);
    const file = await encodeRows(
      [createAccrualRow(today, { personnel_no: employee.personnelNo })],
      format,
    );
    const body = Buffer.concat([Buffer.from(format === 'xlsx' ? '' : '\uFEFF'), file.body]);

    expect((await feed.postFile('accruals', { ...file, body })).status).toBe(200);
    expect((await backend.getAccountSummary(employee)).balance.periodNetKopecks).toBe(2000_00);
    expect((await feed.postFile('accruals', { ...file, body: Buffer.alloc(0) })).status).toBe(400);
    const register = await feed.fetchRegister(
      'GET',
      { period_end: today },
      { Accept: MEDIA_TYPES[format] },
    );
    expect([register.status, (await register.blob()).type]).toEqual([
      200,
      expect.stringContaining(MEDIA_TYPES[format]),
    ]);
  }
});
