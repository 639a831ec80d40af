import { readFile } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '@poluchka/domain';
import { expect, it } from 'vitest';
import { SEVERITY_BY_EVENT } from '../../../functions/src/withdrawals/payoutLog';
import { createPayoutScenario, TIMEOUT } from './payoutScenario';

it('logs each step with the withdrawal id and no personal data', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);

  const withdrawalId = await scenario.submitWithdrawal();
  await scenario.runReconciler();

  const timeoutFields = { processor_status: 'unknown', cause: 'timeout' };
  expect(scenario.logs).toEqual(
    [
      { severity: 'INFO', event: 'withdrawal_accepted' },
      { severity: 'WARNING', event: 'payout_unresolved', attempt_count: 1, ...timeoutFields },
      { severity: 'WARNING', event: 'payout_resent', attempt_count: 2 },
      { severity: 'INFO', event: 'payout_succeeded', attempt_count: 2 },
    ].map((entry) => ({ ...entry, message: entry.event, withdrawal_id: withdrawalId })),
  );
});

it('logs an error when a payout is unresolved after 15 minutes', async () => {
  const scenario = await createPayoutScenario('pending');
  await scenario.submitWithdrawal();

  await scenario.runReconciler(15 * MINUTE_MS);
  expect(scenario.listErrorEvents()).toEqual([]);
  await scenario.runReconciler(MINUTE_MS);
  expect(scenario.listErrorEvents()).toEqual(['payout_overdue']);
});

it('logs an error when a request expires', async () => {
  const scenario = await createPayoutScenario();
  await scenario.requestWithdrawal();

  await scenario.runReconciler(HOUR_MS);

  expect(scenario.listErrorEvents()).toEqual(['request_expired']);
});

it('logs an error for an empty payout account but not for a declined card', async () => {
  const scenario = await createPayoutScenario('decline');
  await scenario.submitWithdrawal();
  expect(scenario.listErrorEvents()).toEqual([]);

  const decline = { status: 'declined', reason: 'insufficient_funds', reference: null } as const;
  scenario.processor.createPayout.mockResolvedValueOnce(decline);
  await scenario.submitWithdrawal();

  expect(scenario.listErrorEvents()).toEqual(['payout_account_empty']);
});

it.each([{ amount_kopecks: 1_000_00.5 }, { card_id: 'cards/1' }])(
  'logs an error for a request with %j and asks for no redelivery',
  async (changes) => {
    const scenario = await createPayoutScenario();

    await scenario.submitWithdrawal(changes);

    expect(scenario.listErrorEvents()).toEqual(['withdrawal_error']);
    expect(JSON.stringify(scenario.logs)).not.toContain(String(Object.values(changes)[0]));
    expect(scenario.processor.createPayout).not.toHaveBeenCalled();
  },
);

it('has a runbook entry for each error event', async () => {
  const runbook = await readFile(new URL('../../../docs/runbook.md', import.meta.url), 'utf8');

  const undocumentedEvents = Object.entries(SEVERITY_BY_EVENT).filter(
    ([event, severity]) => severity === 'ERROR' && !runbook.includes(`\`${event}\``),
  );

  expect(undocumentedEvents).toEqual([]);
});
