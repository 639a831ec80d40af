import * as z from 'zod';
import { calendarDateSchema } from './calendar/calendarDate';
import { percentSchema } from './documents/fields';
import { innSchema } from './identity/inn';
import { personnelNumberSchema } from './identity/personnelNumber';
import { phoneSchema } from './identity/phone';

export const FUNCTIONS_REGION = 'europe-north1';

export const LOGIN_CODE_LENGTH = 6;
export const RESEND_INTERVAL_SECONDS = 60;
/** Version of the personal data consent text on the sign-in screen. */
export const CONSENT_VERSION = '1';

const loginCodeSchema = z.string().length(LOGIN_CODE_LENGTH).regex(/^\d+$/);

export const callableRequestSchemas = {
  requestCode: z.object({ phone: phoneSchema }),
  verifyCode: z.object({
    phone: phoneSchema,
    code: loginCodeSchema,
    birthDate: calendarDateSchema.nullish(),
  }),
  matchEmployment: z.object({
    inn: innSchema,
    personnelNo: personnelNumberSchema,
    birthDate: calendarDateSchema,
  }),
  createCardSession: z.object({}).nullish(),
  /** A null `limitPct` turns the personal limit off. */
  setPersonalLimit: z.object({ limitPct: percentSchema.nullable() }),
  deleteAccount: z.object({}).nullish(),
};

export type CallableName = keyof typeof callableRequestSchemas;
export type CallableInput<Name extends CallableName> = z.input<
  (typeof callableRequestSchemas)[Name]
>;
export type CallableRequestData<Name extends CallableName> = z.output<
  (typeof callableRequestSchemas)[Name]
>;

export interface CallableResponses {
  requestCode: { resendAfterSeconds: number };
  verifyCode: { token: string };
  matchEmployment: { employmentId: string };
  createCardSession: { formUrl: string };
  /** `effectiveAt` is an ISO 8601 instant, or null when the change applies at once. */
  setPersonalLimit: { effectiveAt: string | null };
  deleteAccount: Record<string, never>;
}

/** The JSON message that the card form of the processor posts to its host. */
export const cardFormMessageSchema = z.object({
  type: z.literal('card_tokenized'),
  token: z.string().min(1).max(256),
  last4: z.string().regex(/^\d{4}$/),
});
export type CardFormMessage = z.infer<typeof cardFormMessageSchema>;
