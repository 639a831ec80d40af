import * as z from 'zod';
import { DEV_PROJECT_ID } from '../emulatorConfig';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddress';

const OUTBOX_QUERY_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents/dev/outbox:runQuery`;

const stringFieldSchema = z.object({ stringValue: z.string() });
const queryResponseSchema = z.array(
  z.object({
    document: z
      .object({
        name: z.string(),
        fields: z.object({ phone: stringFieldSchema, code: stringFieldSchema }),
      })
      .optional(),
  }),
);

export interface LoginCodeMessage {
  id: string;
  phone: string;
  code: string;
}

/** Reads the outbox of the fake SMS gateway. The rules deny it to the app. */
export async function fetchLatestLoginCode(): Promise<LoginCodeMessage | null> {
  const response = await fetch(OUTBOX_QUERY_URL, {
    method: 'POST',
    // The administrator token of the emulator.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ collectionId: 'messages' }],
        orderBy: [{ field: { fieldPath: 'created_at' }, direction: 'DESCENDING' }],
        limit: 1,
      },
    }),
  });
  const document = queryResponseSchema.parse(await response.json())[0]?.document;
  if (!document) return null;
  const { phone, code } = document.fields;
  return { id: document.name, phone: phone.stringValue, code: code.stringValue };
}
