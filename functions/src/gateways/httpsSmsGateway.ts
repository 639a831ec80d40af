import * as z from 'zod';
import { requestJson, type GatewayConfig } from './requestJson';
import type { SmsGateway } from './SmsGateway';

const messageResultSchema = z.object({ status: z.enum(['accepted', 'declined']) });

/** Implements the SMS contract of docs/gateways.md. */
export function createHttpsSmsGateway(getConfig: () => GatewayConfig): SmsGateway {
  return {
    async sendLoginCode(phone, code) {
      const { status } = await requestJson(getConfig(), {
        method: 'POST',
        path: '/messages',
        // One Cyrillic SMS segment holds 70 characters.
        body: { phone, text: `Код для входа в Получку: ${code}. Никому его не сообщайте.` },
        responseSchema: messageResultSchema,
      });
      if (status !== 'accepted') throw new Error(`The SMS gateway answered status=${status}`);
    },
  };
}
