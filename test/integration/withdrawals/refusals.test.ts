import { DAY_MS, HOUR_MS, MINUTE_MS, toKopecks, type FailureReason } from '@poluchka/domain';
import { describe, expect, it } from 'vitest';
import { setPersonalLimit } from '../../../functions/src/employments/setPersonalLimit';
import { getPayoutCards, getUsers } from '../../../functions/src/platform/collections';
import { createFakeCardToken } from '../../fakes/fakeCards';
import { createRandomPhone } from '../../support/randomData';
import { createPayoutScenario, RELEASED, type PayoutScenario } from './payoutScenario';

async function expectRefusal(scenario: PayoutScenario, id: string, reason: FailureReason) {
  expect(await scenario.readOutcome(id)).toMatchObject({
    ...RELEASED,
    failure_reason: reason,
    nextSequence: 2,
  });
  expect(scenario.processor.createPayout).not.toHaveBeenCalled();
  expect(await scenario.listLedgerMismatches()).toEqual([]);
}

/** Returns the failure reason of a new withdrawal, or its status when it has none. */
async function submitAmount(scenario: PayoutScenario, amountKopecks: number, cardId?: string) {
  const withdrawalId = await scenario.submitWithdrawal({
    amount_kopecks: amountKopecks,
    card_id: cardId ?? scenario.employee.cardId,
  });
  const { failure_reason, status } = await scenario.backend.getWithdrawal(withdrawalId);
  return failure_reason ?? status;
}

describe('between Confirm and processing', () => {
  it.each<[string, FailureReason, (scenario: PayoutScenario) => unknown]>([
    [
      'the card is deleted',
      'card_missing',
      ({ context, employee }) => getPayoutCards(context.firestore).doc(employee.cardId).delete(),
    ],
    [
      'the fee changes',
      'fee_changed',
      (scenario) => scenario.updateEmployer({ fee_fixed_kopecks: toKopecks(99_99) }),
    ],
    [
      'the employee is suspended',
      'employment_inactive',
      ({ backend, employee }) => backend.updateRosterEntry(employee, { status: 'suspended' }),
    ],
    [
      'a new roster phone unlinks the user',
      'employment_inactive',
      ({ backend, employee }) =>
        backend.updateRosterEntry(employee, { phone: createRandomPhone() }),
    ],
    [
      'the user is marked as deleted',
      'employment_inactive',
      ({ context, employee }) =>
        getUsers(context.firestore).doc(employee.userId).update({ status: 'deleted' }),
    ],
    [
      'the employer is disconnected',
      'employment_inactive',
      (scenario) => scenario.updateEmployer({ connected: false }),
    ],
    [
      'payouts are paused',
      'payouts_paused',
      (scenario) => scenario.updateEmployer({ payouts_paused: true }),
    ],
    ['an hour passes', 'request_expired', ({ backend }) => backend.clock.advance(HOUR_MS)],
  ])('%s: fails with %s and sends nothing', async (_name, expectedReason, changeState) => {
    const scenario = await createPayoutScenario();
    const withdrawalId = await scenario.requestWithdrawal();

    await changeState(scenario);
    await scenario.deliverEvent(withdrawalId);

    await expectRefusal(scenario, withdrawalId, expectedReason);
  });
});

describe('the request document is not trusted', () => {
  it.each<[object, FailureReason]>([
    [{ amount_kopecks: 4_900_01 }, 'exceeds_available'],
    [{ amount_kopecks: 499_99 }, 'below_minimum'],
    [{ amount_kopecks: -1_000_00 }, 'below_minimum'],
    [{ fee_kopecks: 0 }, 'fee_changed'],
  ])('%j fails with %s', async (changes, expectedReason) => {
    const scenario = await createPayoutScenario();

    await expectRefusal(scenario, await scenario.submitWithdrawal(changes), expectedReason);
  });

  it('refuses the employment of another user', async () => {
    const scenario = await createPayoutScenario();
    const { userId, cardId } = await scenario.backend.createFundedEmployee();

    const withdrawalId = await scenario.submitWithdrawal({ user_id: userId, card_id: cardId });

    await expectRefusal(scenario, withdrawalId, 'employment_inactive');
  });

  it('refuses the card of another user and does not reveal its digits', async () => {
    const scenario = await createPayoutScenario();
    const { cardId } = await scenario.backend.createFundedEmployee();

    const withdrawalId = await scenario.submitWithdrawal({ card_id: cardId });

    await expectRefusal(scenario, withdrawalId, 'card_missing');
    expect((await scenario.readOutcome(withdrawalId)).last4).toBeNull();
  });

  it('pays nothing to a card that holds the token of another customer', async () => {
    const scenario = await createPayoutScenario();
    await getPayoutCards(scenario.context.firestore)
      .doc(scenario.employee.cardId)
      .update({ processor_token: createFakeCardToken('succeed', 'another-user') });

    expect(await scenario.readOutcome(await scenario.submitWithdrawal())).toMatchObject({
      ...RELEASED,
      failure_reason: 'card_invalid',
    });
  });

  it('refuses a second withdrawal while one is in flight', async () => {
    const scenario = await createPayoutScenario('pending');

    expect(await submitAmount(scenario, 1_000_00)).toBe('processing');
    expect(await submitAmount(scenario, 1_000_00)).toBe('withdrawal_in_flight');
    expect(await scenario.listLedgerMismatches()).toEqual([]);
  });
});

it('pays only to cards saved before a code sign-in for the next 24 hours', async () => {
  const scenario = await createPayoutScenario();
  const { backend, employee } = scenario;
  expect(await submitAmount(scenario, 500_00)).toBe('paid');
  backend.clock.advance(HOUR_MS);
  await backend.signIn(employee.phone);
  backend.clock.advance(MINUTE_MS);
  const newCardId = await backend.addCard(employee.userId);

  expect(await submitAmount(scenario, 500_00, newCardId)).toBe('card_on_hold');
  expect(await submitAmount(scenario, 500_00, employee.cardId)).toBe('paid');
  backend.clock.advance(DAY_MS - MINUTE_MS - 1);
  expect(await submitAmount(scenario, 500_00, newCardId)).toBe('card_on_hold');
  backend.clock.advance(1);
  expect(await submitAmount(scenario, 500_00, newCardId)).toBe('paid');
});

it('enforces a lower personal limit at once and a raised one after 24 hours', async () => {
  const scenario = await createPayoutScenario();
  const { backend, employee } = scenario;

  await setPersonalLimit(backend, employee.userId, { limitPct: 20 });
  expect(await submitAmount(scenario, 1_900_01)).toBe('exceeds_available');
  expect(await submitAmount(scenario, 1_900_00)).toBe('paid');

  await setPersonalLimit(backend, employee.userId, { limitPct: null });
  backend.clock.advance(DAY_MS - 1);
  expect(await submitAmount(scenario, 2_900_00)).toBe('exceeds_available');
  backend.clock.advance(1);
  expect(await submitAmount(scenario, 2_900_00)).toBe('paid');
});
