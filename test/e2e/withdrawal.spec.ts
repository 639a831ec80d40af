import { addDuration, formatNumericDate, MINUTE_MS } from '@poluchka/domain';
import { getWithdrawals } from '../../functions/src/platform/collections';
import { auditScreen, expect, test } from './support/fixtures';
import {
  expectSinglePayout,
  finishPendingPayout,
  getFirstWithdrawalId,
  listWithdrawals,
} from './support/payouts';
import {
  addCardThroughForm,
  confirmAmount,
  enterAmount,
  getAmountField,
  getConfirmButton,
  getVisibleElement,
  getWithdrawButton,
  returnToHome,
} from './support/withdrawScreen';

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a new user signs in, links to the employer, adds a card and receives a payout', async ({
    page,
    backend,
    employer,
    signIn,
  }) => {
    const employee = await backend.enrollEmployee(employer);
    await backend.importRecentAccruals(employee);
    await signIn(employee.phone);
    await page.getByRole('textbox', { name: 'ИНН или название' }).fill(employer.inn);
    await page.getByRole('button', { name: employer.name }).click();
    await page.getByRole('textbox', { name: 'Табельный номер' }).fill(employee.personnelNo);
    await page
      .getByRole('textbox', { name: 'Дата рождения' })
      .fill(formatNumericDate(employee.birthDate));
    await getConfirmButton(page).click();

    await enterAmount(page, '1 500,5');
    await addCardThroughForm(page, 'succeed');
    await expect(page.getByRole('radio', { name: '0004' })).toBeChecked();
    await expect(getAmountField(page)).toHaveValue('1 500,5');
    await getConfirmButton(page).click();

    await expect(page.getByRole('heading', { name: 'Деньги отправлены' })).toBeVisible();
    await expect(page.getByTestId('status-header')).toContainText('1 500,50 ₽');
    await auditScreen(page);
    await returnToHome(page);
    await expect(page.getByTestId('available-amount')).toHaveText('3 399,50 ₽');
    await expectSinglePayout(backend, employee, 1_500_50);
  });
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('acceptance check 5: withdrawing 4,900 with a fee of 100 is pending and leaves 0.00 available', async ({
    page,
    backend,
    signIn,
  }) => {
    const employee = await backend.createFundedEmployee({ behavior: 'pending' });
    await signIn(employee.phone);
    await confirmAmount(page, '4900');

    await expect(page.getByRole('heading', { name: 'Withdrawal pending' })).toBeVisible();
    await expect(getVisibleElement(page, 'cost-total')).toContainText('5,000.00 ₽');
    await returnToHome(page);
    await expect(page.getByTestId('available-amount')).toHaveText('0.00 ₽');

    await page.getByRole('button', { name: 'Sending 4,900.00 ₽' }).click();
    await finishPendingPayout(backend, getFirstWithdrawalId(employee));
    await expect(page.getByRole('heading', { name: 'Money sent' })).toBeVisible();
  });

  test('acceptance check 6: 4,950 with a fee of 100 exceeds the available 5,000 and blocks Confirm', async ({
    page,
    backend,
    employee,
    signIn,
  }) => {
    await signIn(employee.phone);
    await enterAmount(page, '4950');

    await expect(page.getByRole('alert')).toContainText('exceeds available');
    await expect(getConfirmButton(page)).toBeDisabled();
    await auditScreen(page);
    await getAmountField(page).fill('4900');
    await expect(getConfirmButton(page)).toBeEnabled();
    await getAmountField(page).fill('4900.01');
    await expect(getConfirmButton(page)).toBeDisabled();
    expect(await listWithdrawals(backend, employee)).toEqual([]);
  });

  test('acceptance check 7: a failed withdrawal shows its reason on Result and restores the available amount', async ({
    page,
    backend,
    signIn,
  }) => {
    const employee = await backend.createFundedEmployee({ behavior: 'pending' });
    await backend.addCard(employee.userId, { last4: '7777', isDefault: false });
    await signIn(employee.phone);
    await confirmAmount(page, '2000');
    await expect(page.getByTestId('available-amount')).toHaveText('2,900.00 ₽');

    await finishPendingPayout(backend, getFirstWithdrawalId(employee), 'card_expired');
    await expect(page.getByRole('heading', { name: 'Withdrawal failed' })).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('The card has expired. Add a new card');
    await expect(page.getByTestId('available-amount')).toHaveText('5,000.00 ₽');
    await auditScreen(page);

    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(getAmountField(page)).toHaveValue('2 000');
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await page.getByRole('radio', { name: '7777' }).click();
    await getConfirmButton(page).click();
    await expect(page.getByTestId('status-header')).toContainText('4,900.00 ₽To card •• 7777');
  });

  test('acceptance check 8: a second withdrawal is blocked with a message while one is processing', async ({
    page,
    backend,
    signIn,
  }) => {
    const message = 'You can withdraw again when this withdrawal finishes.';
    const employee = await backend.createFundedEmployee({ behavior: 'pending' });
    await signIn(employee.phone);
    await enterAmount(page, '700');

    await backend.payWithdrawal(employee, 1_000_00);
    await expect(getVisibleElement(page, 'in-flight-notice')).toContainText(message);
    await expect(getConfirmButton(page)).toBeHidden();

    await returnToHome(page);
    await expect(page.getByTestId('available-amount')).toHaveText('3,900.00 ₽');
    await expect(getWithdrawButton(page)).toBeDisabled();
    await expect(getVisibleElement(page, 'in-flight-notice')).toContainText(message);
    expect(await listWithdrawals(backend, employee)).toMatchObject([{ status: 'processing' }]);
  });

  test('a withdrawal that is processing for over 15 minutes is delayed on Home and Result', async ({
    page,
    backend,
    signIn,
  }) => {
    const employee = await backend.createFundedEmployee({ behavior: 'pending' });
    const withdrawalId = await backend.payWithdrawal(employee, 1_000_00);
    await getWithdrawals(backend.firestore)
      .doc(withdrawalId)
      .update({ created_at: addDuration(new Date(), -16 * MINUTE_MS) });
    await signIn(employee.phone);

    await page.getByRole('button', { name: 'Your 1,000.00 ₽ is delayed' }).click();
    await expect(page.getByRole('heading', { name: 'Withdrawal delayed' })).toBeVisible();
    await expect(page.getByRole('listitem').last()).toContainText('Crediting the cardDelayed');
  });
});
