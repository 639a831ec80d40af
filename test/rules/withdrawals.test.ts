import { getWithdrawalId } from '@poluchka/domain';
import { doc, getDoc, runTransaction, setDoc, writeBatch } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { processWithdrawal } from '../../functions/src/withdrawals/processWithdrawal';
import type { EmployeeWithCard } from '../support/withdrawalBuilders';
import { createCardData, createWithdrawalData, listMalformedVariants } from './clientDocuments';
import { isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { backend, createClient } = await setUpRulesEnvironment();
const employer = await backend.createEmployer();
const owner = await backend.createFundedEmployee({ employer });
const colleague = await backend.createFundedEmployee({ employer });
const ownerClient = createClient(owner.userId);

function getPath({ employmentId }: EmployeeWithCard, sequence = 1) {
  return `withdrawals/${getWithdrawalId(employmentId, sequence)}`;
}

function canRequestWithdrawal(employee: EmployeeWithCard, sequence = 1) {
  const reference = doc(createClient(employee.userId), getPath(employee, sequence));
  return isAllowed(setDoc(reference, createWithdrawalData(employee)));
}

test('a request created in a transaction that reads the missing document is paid', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  const reference = doc(createClient(employee.userId), getPath(employee));
  await runTransaction(reference.firestore, async (transaction) => {
    expect((await transaction.get(reference)).exists()).toBe(false);
    transaction.set(reference, createWithdrawalData(employee));
  });
  await processWithdrawal(backend, reference.id);

  expect((await getDoc(reference)).get('status')).toBe('paid');
});

test('another user cannot learn that a withdrawal does not exist', async () => {
  expect(await isAllowed(getDoc(doc(ownerClient, getPath(colleague))))).toBe(false);
});

describe('a request is denied', () => {
  const data = createWithdrawalData(owner);

  test.each([
    ...listMalformedVariants(data),
    ['a zero amount', { ...data, amount_kopecks: 0 }],
    ['a negative amount', { ...data, amount_kopecks: -1_000_00 }],
    ['a fractional amount', { ...data, amount_kopecks: 1_000_00.5 }],
    ['a NaN amount', { ...data, amount_kopecks: NaN }],
    ['an amount that overflows with the fee', { ...data, amount_kopecks: Number.MAX_SAFE_INTEGER }],
    ['a zero fee', { ...data, fee_kopecks: 0 }],
    ['a negative fee', { ...data, fee_kopecks: -100_00 }],
    ['a fractional fee', { ...data, fee_kopecks: 100_00.5 }],
    ['status=processing', { ...data, status: 'processing' }],
    ['status=paid', { ...data, status: 'paid' }],
    ['a field of the server', { ...data, processor_reference: 'reference' }],
    ['an empty request_id', { ...data, request_id: '' }],
    ['a request_id of 129 characters', { ...data, request_id: 'a'.repeat(129) }],
    ['a missing card', { ...data, card_id: 'missing' }],
    ['a path as card_id', { ...data, card_id: `${owner.cardId}/cards/1` }],
    ['the card of another user', { ...data, card_id: colleague.cardId }],
    ['the uid of another user', { ...data, user_id: colleague.userId }],
    ['the employment of another user', { ...data, employment_id: colleague.employmentId }],
  ])('with %s', async (_description, variant) => {
    expect(await isAllowed(setDoc(doc(ownerClient, getPath(owner)), variant))).toBe(false);
  });

  test('at the next id of the employment of another user', async () => {
    const employee = { ...owner, employmentId: colleague.employmentId };
    expect(await canRequestWithdrawal(employee)).toBe(false);
  });

  test.each([0, 2])('at sequence=%i when the next sequence is 1', async (sequence) => {
    expect(await canRequestWithdrawal(owner, sequence)).toBe(false);
  });

  test('in one batch with the request at the following sequence', async () => {
    const batch = writeBatch(ownerClient)
      .set(doc(ownerClient, getPath(owner, 1)), data)
      .set(doc(ownerClient, getPath(owner, 2)), data);
    expect(await isAllowed(batch.commit())).toBe(false);
  });

  test('while another withdrawal is requested or processing', async () => {
    const employee = await backend.createFundedEmployee({ employer, behavior: 'pending' });
    const withdrawalId = await backend.requestWithdrawal(employee, 1_000_00);
    expect(await canRequestWithdrawal(employee, 1)).toBe(false);
    expect(await canRequestWithdrawal(employee, 2)).toBe(false);

    await processWithdrawal(backend, withdrawalId);
    expect(await canRequestWithdrawal(employee, 2)).toBe(false);
  });

  test.each(['suspended', 'ended'] as const)('when the employment is %s', async (status) => {
    const employee = await backend.createFundedEmployee({ employer });
    await backend.updateRosterEntry(employee, { status });
    expect(await canRequestWithdrawal(employee)).toBe(false);
  });
});

// A processor token is opaque to the rules. The payout names the uid, and the processor declines.
test('a card saved with the processor token of another user receives no payout', async () => {
  const employee = { ...(await backend.createFundedEmployee({ employer })), cardId: 'copied' };
  await setDoc(doc(createClient(employee.userId), 'payoutCards', employee.cardId), {
    ...createCardData(colleague.userId),
    user_id: employee.userId,
  });
  const withdrawalId = await backend.payWithdrawal(employee, 1_000_00);

  expect(await backend.getWithdrawal(withdrawalId)).toMatchObject({
    status: 'failed',
    failure_reason: 'card_invalid',
  });
  expect((await backend.getAccountSummary(employee)).balance.availableKopecks).toBe(5_000_00);
});
