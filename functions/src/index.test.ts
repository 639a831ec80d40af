import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFunctions } from './createFunctions';
import * as productionFunctions from './index';

vi.mock('./createFunctions', { spy: true });

const [dependencies] = vi.mocked(createFunctions).mock.calls[0];
const endpoints = Object.entries(productionFunctions).map(([name, cloudFunction]) => ({
  // The Firebase CLI deploys this manifest, which it receives as JSON.
  ...JSON.parse(JSON.stringify(cloudFunction.__endpoint)),
  name,
}));

afterEach(() => vi.unstubAllEnvs());

describe('the production entry', () => {
  it('exports every function that createFunctions defines', () => {
    expect({ ...productionFunctions }).toEqual(vi.mocked(createFunctions).mock.results[0].value);
  });

  it('deploys to europe-north1, except where a function needs Cloud Scheduler', () => {
    for (const { name, region, scheduleTrigger } of endpoints) {
      expect(region, name).toEqual([scheduleTrigger ? 'europe-west1' : 'europe-north1']);
    }
  });

  it('binds each function to only the secrets that it reads', () => {
    const secretsByFunction = Object.fromEntries(
      endpoints.map(({ name, secretEnvironmentVariables }) => [
        name,
        secretEnvironmentVariables?.map(({ key }) => key) ?? [],
      ]),
    );

    expect(secretsByFunction).toEqual({
      requestCode: ['LOGIN_CODE_SECRET', 'SMS_GATEWAY_SECRET'],
      verifyCode: ['LOGIN_CODE_SECRET'],
      matchEmployment: [],
      setPersonalLimit: [],
      deleteAccount: [],
      createCardSession: ['PAYOUT_PROCESSOR_SECRET'],
      processWithdrawal: ['PAYOUT_PROCESSOR_SECRET'],
      reconcileWithdrawals: ['PAYOUT_PROCESSOR_SECRET'],
      importPayroll: [],
      closeDuePeriods: [],
    });
  });

  const sendCode = () => dependencies.smsGateway.sendLoginCode('+79001234567', '123456');
  const createCardSession = () => dependencies.payoutProcessor.createCardSession('user');

  it.each([
    ['LOGIN_CODE_SECRET', async () => dependencies.getLoginCodeSecret()],
    ['SMS_GATEWAY_URL', sendCode],
    ['SMS_GATEWAY_SECRET', sendCode],
    ['PAYOUT_PROCESSOR_URL', createCardSession],
    ['PAYOUT_PROCESSOR_SECRET', createCardSession],
  ])('names %s when it is not set', async (parameterName, callDependency) => {
    for (const prefix of ['SMS_GATEWAY', 'PAYOUT_PROCESSOR']) {
      vi.stubEnv(`${prefix}_URL`, 'unused');
      vi.stubEnv(`${prefix}_SECRET`, 'unused');
    }
    vi.stubEnv(parameterName, '');

    await expect(callDependency()).rejects.toThrow(`Parameter ${parameterName} is not set`);
  });
});
