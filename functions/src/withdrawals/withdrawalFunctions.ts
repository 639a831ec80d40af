import { FUNCTIONS_REGION } from '@poluchka/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import * as z from 'zod';
import { defineCallable, requireUserId } from '../platform/callable';
import { SCHEDULER_REGION, type Secrets } from '../platform/functionOptions';
import { createCardSession } from './createCardSession';
import type { PayoutContext } from './payoutContext';
import { logPayoutEvent } from './payoutLog';
import { processWithdrawal } from './processWithdrawal';
import { reconcileWithdrawals } from './reconcileWithdrawals';

const WITHDRAWAL_PATH = 'withdrawals/{withdrawalId}';

interface WithdrawalFunctions {
  createCardSession: ReturnType<typeof defineCallable<'createCardSession'>>;
  processWithdrawal: ReturnType<typeof onDocumentCreated<typeof WITHDRAWAL_PATH>>;
  reconcileWithdrawals: ScheduleFunction;
}

export function createWithdrawalFunctions(
  context: PayoutContext,
  { payoutProcessor: secrets = [] }: Secrets = {},
): WithdrawalFunctions {
  return {
    createCardSession: defineCallable(
      'createCardSession',
      (_data, request) => createCardSession(context, requireUserId(request)),
      secrets,
    ),

    processWithdrawal: onDocumentCreated<typeof WITHDRAWAL_PATH>(
      {
        region: FUNCTIONS_REGION,
        secrets,
        document: WITHDRAWAL_PATH,
        retry: true,
        timeoutSeconds: 60,
      },
      async ({ params: { withdrawalId }, data: snapshot }) => {
        try {
          await processWithdrawal(context, withdrawalId, snapshot?.data());
        } catch (error) {
          const fields = { withdrawal_id: withdrawalId, cause: String(error) };
          logPayoutEvent(context, 'withdrawal_error', fields);
          // Throwing requests another delivery, which cannot repair a malformed document.
          if (!(error instanceof z.ZodError)) throw error;
        }
      },
    ),

    reconcileWithdrawals: onSchedule(
      { region: SCHEDULER_REGION, secrets, schedule: 'every 1 minutes', timeoutSeconds: 120 },
      () => reconcileWithdrawals(context),
    ),
  };
}
