import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';
import type { ServerContext } from '../platform/serverContext';
import { closeDuePeriods } from './closeDuePeriods';
import { handlePayrollRequest } from './http/handlePayrollRequest';

export interface PayrollFunctions {
  importPayroll: HttpsFunction;
  closeDuePeriods: ScheduleFunction;
}

export function createPayrollFunctions(
  context: ServerContext,
  options: Pick<ScheduleOptions, 'region'>,
): PayrollFunctions {
  // One request at the size limits can use most of the memory of an instance.
  const bulkOptions = { ...options, memory: '1GiB', concurrency: 1, timeoutSeconds: 1800 } as const;
  return {
    importPayroll: onRequest({ ...bulkOptions, cors: false }, (request, response) =>
      handlePayrollRequest(context, request, response),
    ),

    // A day starts on the hour in every Russian time zone.
    closeDuePeriods: onSchedule({ ...bulkOptions, schedule: '1 * * * *' }, async () => {
      logger.info('Closed due periods', { employment_count: await closeDuePeriods(context) });
    }),
  };
}
