import type { Firestore } from 'firebase-admin/firestore';
import type { FunctionsDependencies } from '../../functions/src/createFunctions';
import type { Clock } from '../../functions/src/platform/serverContext';
import { createFakePayoutProcessor } from '../../test/fakes/fakePayoutProcessor';
import { createFakeSmsGateway } from '../../test/fakes/fakeSmsGateway';
import { getFunctionUrl } from '../emulatorConfig';

/** The fakes keep their state in Firestore, so that functions, scripts and tests share it. */
export function createFakeDependencies(
  firestore: Firestore,
  clock: Clock,
  processorTimeoutMs?: number,
): FunctionsDependencies {
  return {
    clock,
    smsGateway: createFakeSmsGateway(firestore, clock),
    payoutProcessor: createFakePayoutProcessor({
      firestore,
      clock,
      cardFormUrl: getFunctionUrl('fakeCardForm'),
      timeoutMs: processorTimeoutMs,
    }),
    getLoginCodeSecret: () => 'login-code-secret-for-the-emulators-only',
  };
}
