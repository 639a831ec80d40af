import { DECLINE_REASONS, toKopecks } from '@poluchka/domain';
import { describe, expect, it } from 'vitest';
import { createHttpsPayoutProcessor } from '../../../functions/src/gateways/httpsPayoutProcessor';
import { createJsonResponder } from '../../fakes/loopbackServer';
import { GATEWAY_FAULTS, GATEWAY_SECRET, startGateway } from './gatewayFixtures';

const PAYOUT_REQUEST = {
  withdrawalId: 'employment_7',
  customerId: 'user-1',
  cardToken: 'token-1',
  amountKopecks: toKopecks(490_050),
};

async function startProcessor(responseBody: unknown) {
  const gateway = await startGateway({ sendResponse: createJsonResponder(responseBody) });
  return { ...gateway, processor: createHttpsPayoutProcessor(gateway.getConfig) };
}

describe('createPayout', () => {
  it('sends kopecks, the secret, and the withdrawal id as the idempotency key', async () => {
    const { processor, requests } = await startProcessor({ status: 'succeeded', reference: 'R1' });

    const outcome = await processor.createPayout(PAYOUT_REQUEST);

    expect(outcome).toEqual({ status: 'succeeded', reference: 'R1' });
    expect(requests).toEqual([
      {
        method: 'POST',
        url: '/v1/payouts',
        headers: expect.objectContaining({
          authorization: `Bearer ${GATEWAY_SECRET}`,
          'idempotency-key': 'employment_7',
        }),
        body: {
          withdrawal_id: 'employment_7',
          customer_id: 'user-1',
          card_token: 'token-1',
          amount_kopecks: 490_050,
          currency: 'RUB',
        },
      },
    ]);
  });

  it.each<[string | undefined, string]>([
    ...DECLINE_REASONS.map((reason): [string, string] => [reason, reason]),
    ['fraud_suspected', 'declined'],
    [undefined, 'declined'],
  ])('reads HTTP 200 with decline reason %s as %s', async (reason, expectedReason) => {
    const { processor } = await startProcessor({ status: 'declined', reason });

    expect(await processor.createPayout(PAYOUT_REQUEST)).toEqual({
      status: 'declined',
      reason: expectedReason,
      reference: null,
    });
  });

  it.each([{ status: 'succeeded' }, { status: 'not_found' }])(
    'reads %j as unknown',
    async (body) => {
      const { processor } = await startProcessor(body);

      expect(await processor.createPayout(PAYOUT_REQUEST)).toEqual({
        status: 'unknown',
        cause: 'malformed_body',
      });
    },
  );

  it('sends nothing to a plain HTTP URL other than 127.0.0.1', async () => {
    const { getConfig, requests } = await startProcessor({ status: 'pending' });
    const baseUrl = getConfig().baseUrl.replace('127.0.0.1', 'localhost');
    const processor = createHttpsPayoutProcessor(() => ({ ...getConfig(), baseUrl }));

    expect(await processor.createPayout(PAYOUT_REQUEST)).toEqual({
      status: 'unknown',
      cause: 'insecure_base_url',
    });
    expect(requests).toEqual([]);
  });
});

describe('findPayout', () => {
  it.each([
    { status: 'succeeded', reference: 'R1' },
    { status: 'pending', reference: null },
    { status: 'declined', reason: 'card_expired', reference: 'R2' },
    { status: 'not_found' },
  ])('reads status $status', async (body) => {
    const { processor, requests } = await startProcessor(body);

    expect(await processor.findPayout('employment_7')).toEqual(body);
    expect(requests).toMatchObject([{ method: 'GET', url: '/v1/payouts/employment_7' }]);
  });
});

describe('createCardSession', () => {
  it('returns the URL of the form for the customer', async () => {
    const formUrl = 'https://processor.example/form/1';
    const { processor, requests } = await startProcessor({ form_url: formUrl });

    expect(await processor.createCardSession('user-1')).toEqual({ formUrl });
    expect(requests).toMatchObject([{ url: '/v1/card-sessions', body: { customer_id: 'user-1' } }]);
  });

  it('rejects a form without TLS', async () => {
    const { processor } = await startProcessor({ form_url: 'http://processor.example/form/1' });

    await expect(processor.createCardSession('user-1')).rejects.toMatchObject({
      code: 'malformed_body',
    });
  });
});

it.each(GATEWAY_FAULTS)('reports $name as $code, never as declined or not found', async (fault) => {
  const { getConfig, requests } = await startGateway(fault);
  const processor = createHttpsPayoutProcessor(getConfig);
  const expectedOutcome = { status: 'unknown', cause: fault.code };

  expect(await processor.createPayout(PAYOUT_REQUEST)).toEqual(expectedOutcome);
  expect(await processor.findPayout('employment_7')).toEqual(expectedOutcome);
  await expect(processor.createCardSession('user-1')).rejects.toMatchObject({ code: fault.code });
  expect(requests.length).toBeLessThanOrEqual(3);
});
