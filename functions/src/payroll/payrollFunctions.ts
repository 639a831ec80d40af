import { FUNCTIONS_REGION } from '@poluchka/domain';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { SCHEDULER_REGION } from '../platform/functionOptions';
import type { ServerContext } from '../platform/serverContext';
import { closeDuePeriods } from './closeDuePeriods';
import { handlePayrollRequest } from './http/handlePayrollRequest';

interface PayrollFunctions {
  importPayroll: HttpsFunction;
  closeDuePeriods: ScheduleFunction;
}

export function createPayrollFunctions(context: ServerContext): PayrollFunctions {
  // One request at the size limits can use most of the memory of an instance.
  const bulkOptions = { memory: '1GiB', concurrency: 1, timeoutSeconds: 1800 } as const;
  return {
    importPayroll: onRequest(
      { ...bulkOptions, region: FUNCTIONS_REGION, cors: false },
      (request, response) => handlePayrollRequest(context, request, response),
    ),

    // A day starts on the hour in every Russian time zone.
    closeDuePeriods: onSchedule(
      { ...bulkOptions, region: SCHEDULER_REGION, schedule: '1 * * * *' },
      async () => {
        logger.info('Closed due periods', { employment_count: await closeDuePeriods(context) });
      },
    ),
  };
}
