import type { CallableRequest } from 'firebase-functions/https';
import { expect, it } from 'vitest';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { GatewayError } from '../../../functions/src/gateways/requestJson';
import { createPayoutScenario, type PayoutScenario } from './payoutScenario';

function callCreateCardSession(scenario: PayoutScenario, uid?: string) {
  const request = { data: null, auth: uid && { uid } } as CallableRequest;
  return scenario.createFunctions().createCardSession.run(request);
}

it('returns a card form for the signed-in user', async () => {
  const scenario = await createPayoutScenario();
  const { userId } = scenario.employee;

  expect(await callCreateCardSession(scenario, userId)).toEqual({
    formUrl: `https://processor.example/form?customer_id=${userId}`,
  });
});

it('refuses a signed-out caller and the token of a deleted account', async () => {
  const scenario = await createPayoutScenario();
  await deleteAccount(scenario.backend, scenario.employee.userId);

  for (const uid of [undefined, scenario.employee.userId]) {
    await expect(callCreateCardSession(scenario, uid)).rejects.toMatchObject({
      details: { code: 'unauthenticated' },
    });
  }
  expect(scenario.processor.createCardSession).not.toHaveBeenCalled();
});

it('reports an unavailable processor to the app and the operator', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createCardSession.mockRejectedValueOnce(new GatewayError('timeout'));

  await expect(callCreateCardSession(scenario, scenario.employee.userId)).rejects.toMatchObject({
    details: { code: 'processor_unavailable' },
  });
  expect(scenario.listErrorEvents()).toEqual(['card_session_failed']);
});
