import { expect, it } from 'vitest';
import { createHttpsSmsGateway } from '../../../functions/src/gateways/httpsSmsGateway';
import { createJsonResponder } from '../../fakes/loopbackServer';
import { GATEWAY_FAULTS, GATEWAY_SECRET, startGateway } from './gatewayFixtures';

const PHONE = '+79001234567';
const CODE = '042917';

it('sends the code in one SMS segment, with the secret', async () => {
  const sendResponse = createJsonResponder({ status: 'accepted' });
  const { getConfig, requests } = await startGateway({ sendResponse });

  await createHttpsSmsGateway(getConfig).sendLoginCode(PHONE, CODE);

  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/v1/messages',
      headers: expect.objectContaining({ authorization: `Bearer ${GATEWAY_SECRET}` }),
      body: { phone: PHONE, text: expect.stringContaining(CODE) },
    },
  ]);
  expect(requests[0]?.body).toMatchObject({ text: expect.stringMatching(/^.{1,70}$/) });
});

it('rejects when HTTP 200 carries a decline', async () => {
  const sendResponse = createJsonResponder({ status: 'declined' });
  const { getConfig } = await startGateway({ sendResponse });

  await expect(createHttpsSmsGateway(getConfig).sendLoginCode(PHONE, CODE)).rejects.toThrow(
    'status=declined',
  );
});

it.each(GATEWAY_FAULTS)('rejects $name with $code and without the phone or code', async (fault) => {
  const { getConfig, requests } = await startGateway(fault);

  await expect(createHttpsSmsGateway(getConfig).sendLoginCode(PHONE, CODE)).rejects.toMatchObject({
    code: fault.code,
    message: `The gateway request failed with code=${fault.code}`,
  });
  expect(requests.length).toBeLessThanOrEqual(1);
});
