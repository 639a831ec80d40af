import { EMPTY_RESULT, startDocumentReadCounter } from './support/documentReads';
import { expect, test } from './support/fixtures';
import { visitLinkedScreens } from './support/linkedScreens';

const MAX_SCREEN_READ_COUNT = 75;

for (const monthCount of [1, 60]) {
  test(`with ${monthCount} months of history, Home's figures take 4 reads and each screen at most 75`, async ({
    page,
    createEmployeeWithHistory,
    signIn,
  }) => {
    test.slow();
    const employee = await createEmployeeWithHistory({ monthCount });
    const counter = await startDocumentReadCounter(page);
    await signIn(employee.phone);
    await expect(page.getByTestId('available-amount')).toBeVisible();

    const homeReads = await counter.takeReads();
    const latestOperationPattern = /^(accruals|withdrawals|settlements)\//;
    const accountReads = homeReads.filter((path) => !latestOperationPattern.test(path));
    expect(accountReads.sort()).toEqual([
      // The withdrawal at the next sequence does not exist yet.
      EMPTY_RESULT,
      `employers/${employee.employer.employerId}`,
      `employments/${employee.employmentId}`,
      `users/${employee.userId}`,
    ]);
    expect(homeReads.length).toBeLessThanOrEqual(MAX_SCREEN_READ_COUNT);

    await visitLinkedScreens(page, async (screenName) => {
      const reads = await counter.takeReads();
      if (screenName === 'TransactionDetail') expect(reads).toHaveLength(1);
      // Each screen also uses the account, so its count includes those reads.
      expect(accountReads.length + reads.length, `reads of ${screenName}`).toBeLessThanOrEqual(
        MAX_SCREEN_READ_COUNT,
      );
    });
  });
}
