import { setTimeout as sleep } from 'node:timers/promises';
import { formatPhone, MINUTE_MS, SECOND_MS } from '@poluchka/domain';
import { closeDuePeriods } from '../../functions/src/payroll/closeDuePeriods';
import { reconcileWithdrawals } from '../../functions/src/withdrawals/reconcileWithdrawals';
import { SMS_OUTBOX_PATH } from '../../test/fakes/fakeSmsGateway';
import { createTestBackend, type TestBackend } from '../../test/support/testBackend';
import { DEV_PROJECT_ID } from '../emulatorConfig';
import { seedBackend } from '../seed/seedBackend';
import { startEmulators, type EmulatorOptions, type Emulators } from './emulators';

const RECONCILIATION_INTERVAL_MS = 2 * SECOND_MS;
const CLOSING_INTERVAL_MS = 5 * MINUTE_MS;

function printLoginCodes({ firestore }: TestBackend): void {
  firestore.collection(SMS_OUTBOX_PATH).onSnapshot((snapshot) => {
    for (const change of snapshot.docChanges()) {
      const { phone, code } = change.doc.data();
      if (change.type === 'added') console.log(`Sign-in code for ${formatPhone(phone)}: ${code}`);
    }
  });
}

/** The Functions emulator ignores `onSchedule`. */
async function scheduleHandler(
  runHandler: () => Promise<unknown>,
  intervalMs: number,
): Promise<never> {
  for (;;) {
    await sleep(intervalMs);
    await runHandler().catch(console.error);
  }
}

/** Starts and seeds the emulators. Returns them with the API key of the seeded employer. */
export async function startDevBackend(
  options: EmulatorOptions,
): Promise<{ emulators: Emulators; apiKey: string }> {
  const emulators = await startEmulators({ ...options, isLogVisible: true });
  console.log('Seeding the emulators…');
  const backend = createTestBackend({ projectId: DEV_PROJECT_ID });
  const { employer } = await seedBackend(backend);
  printLoginCodes(backend);
  void scheduleHandler(() => reconcileWithdrawals(backend), RECONCILIATION_INTERVAL_MS);
  void scheduleHandler(() => closeDuePeriods(backend), CLOSING_INTERVAL_MS);
  return { emulators, apiKey: employer.apiKey };
}
