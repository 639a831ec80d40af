import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createHttpsPayoutProcessor } from './gateways/httpsPayoutProcessor';
import { createHttpsSmsGateway } from './gateways/httpsSmsGateway';

const HTTPS_URL_INPUT = {
  text: { validationRegex: '^https://.+', validationErrorMessage: 'Enter an https:// URL' },
};

const smsGatewayUrl = defineString('SMS_GATEWAY_URL', {
  description: 'Base URL of the SMS gateway',
  input: HTTPS_URL_INPUT,
});
const payoutProcessorUrl = defineString('PAYOUT_PROCESSOR_URL', {
  description: 'Base URL of the payout processor',
  input: HTTPS_URL_INPUT,
});
const smsGatewaySecret = defineSecret('SMS_GATEWAY_SECRET');
const payoutProcessorSecret = defineSecret('PAYOUT_PROCESSOR_SECRET');
const loginCodeSecret = defineSecret('LOGIN_CODE_SECRET');

/** The SDK returns an empty string for an unset parameter, which must never serve as a key. */
function getRequiredValue(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (value === '') throw new Error(`Parameter ${parameter.name} is not set`);
  return value;
}

initializeApp();

export const {
  requestCode,
  verifyCode,
  matchEmployment,
  setPersonalLimit,
  deleteAccount,
  createCardSession,
  processWithdrawal,
  reconcileWithdrawals,
  importPayroll,
  closeDuePeriods,
} = createFunctions(
  {
    clock: () => new Date(),
    smsGateway: createHttpsSmsGateway(() => ({
      baseUrl: getRequiredValue(smsGatewayUrl),
      secret: getRequiredValue(smsGatewaySecret),
    })),
    payoutProcessor: createHttpsPayoutProcessor(() => ({
      baseUrl: getRequiredValue(payoutProcessorUrl),
      secret: getRequiredValue(payoutProcessorSecret),
    })),
    getLoginCodeSecret: () => getRequiredValue(loginCodeSecret),
  },
  {
    smsGateway: [smsGatewaySecret],
    payoutProcessor: [payoutProcessorSecret],
    loginCode: [loginCodeSecret],
  },
);
