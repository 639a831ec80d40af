import type { Firestore } from 'firebase-admin/firestore';
import type { SmsGateway } from '../../functions/src/gateways/SmsGateway';
import type { Clock } from '../../functions/src/platform/serverContext';

export const SMS_OUTBOX_PATH = 'dev/outbox/messages';

/** Stores each message as `{phone, code, created_at}` in `SMS_OUTBOX_PATH`. */
export function createFakeSmsGateway(firestore: Firestore, clock: Clock): SmsGateway {
  return {
    async sendLoginCode(phone, code) {
      await firestore.collection(SMS_OUTBOX_PATH).add({ phone, code, created_at: clock() });
    },
  };
}
