import type { CallableResponses } from '@poluchka/domain';
import { onDocumentCreated, type DocumentOptions } from 'firebase-functions/firestore';
import type { CallableFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import * as z from 'zod';
import { defineCallable, requireUserId } from '../platform/callable';
import { createCardSession } from './createCardSession';
import type { PayoutContext } from './payoutContext';
import { logPayoutEvent } from './payoutLog';
import { processWithdrawal } from './processWithdrawal';
import { reconcileWithdrawals } from './reconcileWithdrawals';

const WITHDRAWAL_PATH = 'withdrawals/{withdrawalId}';

export interface WithdrawalFunctions {
  createCardSession: CallableFunction<unknown, Promise<CallableResponses['createCardSession']>>;
  processWithdrawal: ReturnType<typeof onDocumentCreated<typeof WITHDRAWAL_PATH>>;
  reconcileWithdrawals: ScheduleFunction;
}

export function createWithdrawalFunctions(
  context: PayoutContext,
  options: Pick<DocumentOptions, 'region' | 'secrets'>,
): WithdrawalFunctions {
  return {
    createCardSession: defineCallable('createCardSession', options, (_data, request) =>
      createCardSession(context, requireUserId(request)),
    ),

    processWithdrawal: onDocumentCreated<typeof WITHDRAWAL_PATH>(
      { ...options, document: WITHDRAWAL_PATH, retry: true, timeoutSeconds: 60 },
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
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: 120 },
      () => reconcileWithdrawals(context),
    ),
  };
}
