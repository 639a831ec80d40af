import { DAY_MS } from '@poluchka/domain';
import { expect, test, vi } from 'vitest';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import {
  getIncorrectCode,
  getRefusal,
  getUser,
  receiveCode,
  setUpBackend,
} from './accountFixtures';

const backend = setUpBackend();
const employer = await backend.createEmployer();

/** Runs `runConcurrentCalls` between the reads and the commit of the next handler. */
function interceptNextCommit(runConcurrentCalls: () => Promise<void>) {
  const batch = backend.firestore.batch();
  vi.spyOn(batch, 'commit').mockImplementationOnce(async () => {
    await runConcurrentCalls();
    return batch.commit();
  });
  vi.spyOn(backend.firestore, 'batch').mockReturnValueOnce(batch);
}

test.each(['new', 'active', 'dormant'])(
  'a lock that starts while the correct code is verified refuses the %s account',
  async (accountState) => {
    const employee = await backend.enrollEmployee(employer);
    if (accountState !== 'new') await backend.linkEmployee(employee);
    if (accountState === 'dormant') backend.clock.advance(90 * DAY_MS);
    const { phone } = employee;
    const code = await receiveCode(backend, phone);
    interceptNextCommit(async () => {
      for (let index = 0; index < 5; index += 1) {
        await getRefusal(verifyCode(backend, { phone, code: getIncorrectCode(code) }));
      }
    });

    const refusal = await getRefusal(verifyCode(backend, { phone, code }));
    expect(refusal).toEqual({ code: 'code_locked', retryAfterSeconds: 600 });
  },
);

test('a sign-in that overlaps the deletion of its account creates a new account', async () => {
  const { phone, userId: deletedUserId } = await backend.linkEmployee(
    await backend.enrollEmployee(employer),
  );
  const code = await receiveCode(backend, phone);
  interceptNextCommit(() => deleteAccount(backend, deletedUserId));
  const { userId } = await verifyCode(backend, { phone, code });

  expect(await getUser(backend, userId)).toMatchObject({ status: 'active', phone });
  expect(await getUser(backend, deletedUserId)).toMatchObject({ status: 'deleted', phone: null });
});
