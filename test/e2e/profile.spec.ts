import { formatPhone } from '@poluchka/domain';
import type { Page } from '@playwright/test';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { getUsers } from '../../functions/src/platform/collections';
import { readDeviceStorage, waitForSavedFigures } from './support/deviceStorage';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

async function openDeletionDialog(page: Page) {
  await page.getByRole('button', { name: 'Профиль' }).click();
  await page.getByRole('button', { name: 'Удалить аккаунт' }).click();
  const dialog = page.getByRole('dialog', { name: 'Удалить аккаунт?' });
  return { dialog, deleteButton: dialog.getByRole('button', { name: 'Удалить' }) };
}

test('shows the name, employer, personnel number and phone, at both widths in both languages', async ({
  page,
  backend,
  signIn,
}) => {
  const employer = await backend.createEmployer({
    name: 'АО «Верхнекедровский деревообрабатывающий комбинат»',
  });
  const employee = await backend.createFundedEmployee({
    employer,
    fullName: 'Константинопольская-Ветрова Александра Вениаминовна',
  });
  await signIn(employee.phone);
  await openFromMenu(page, 'Профиль');
  for (const text of [
    employee.fullName,
    employer.name,
    employee.personnelNo,
    formatPhone(employee.phone),
  ]) {
    await expect(page.getByTestId('profile-screen')).toContainText(text);
  }

  for (const languageName of ['Русский', 'English']) {
    await page.getByRole('radio', { name: languageName }).click();
    for (const width of [320, 390]) {
      await page.setViewportSize({ width, height: 844 });
      await auditScreen(page);
    }
  }
});

test('keeps the language and the hidden amounts after a restart', async ({
  page,
  employee,
  signIn,
}) => {
  await signIn(employee.phone);
  await openFromMenu(page, 'Профиль');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await expect(page.getByRole('switch', { name: 'Hide amounts' })).toBeChecked();

  await page.reload();
  await expect(page.getByTestId('available-amount')).toHaveText('•••• ₽');
  await page.getByRole('button', { name: 'Show amounts' }).click();
  await expect(page.getByTestId('available-amount')).toHaveText('5,000.00 ₽');
});

test('deletion says what is kept and owed, needs a connection, and ends the session', async ({
  page,
  backend,
  employee,
  network,
  signIn,
}) => {
  await backend.requestWithdrawal(employee, 1_900_00);
  await signIn(employee.phone);
  const { dialog, deleteButton } = await openDeletionDialog(page);
  await expect(dialog).toContainText('Осталось удержать 2 000,00 ₽');
  await expect(dialog).toContainText('их нужно хранить по закону');
  await page.setViewportSize({ width: 320, height: 568 });
  await auditScreen(page);

  await network.setOffline(true);
  await expect(dialog).toContainText('нужен интернет');
  await expect(deleteButton).toBeDisabled();
  await network.setOffline(false);

  await deleteButton.click();
  await expect(page.getByTestId('toast')).toContainText('Аккаунт удалён');
  await expect(page.getByRole('textbox', { name: 'Номер телефона' })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(employee.userId);
  const user = await getUsers(backend.firestore).doc(employee.userId).get();
  expect(user.data()).toMatchObject({ status: 'deleted', phone: null, full_name: null });
  const { employment } = await backend.getAccountSummary(employee);
  expect(employment).toMatchObject({ user_id: null, debt_kopecks: 2_000_00 });
});

test('deletion is refused while a withdrawal is in flight', async ({ page, backend, signIn }) => {
  const employee = await backend.createFundedEmployee({ behavior: 'pending' });
  await signIn(employee.phone);
  const { dialog, deleteButton } = await openDeletionDialog(page);
  await expect(dialog).toContainText('вы ничего не должны');
  await expect(deleteButton).toBeEnabled();

  await backend.requestWithdrawal(employee, 1_900_00);
  await expect(dialog).toContainText('Сейчас идёт перевод на карту');
  await expect(deleteButton).toBeDisabled();
});

test('deletion on another device signs this one out and removes its cache', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  await signIn(employee.phone);
  await waitForSavedFigures(page, employee);
  await deleteAccount(backend, employee.userId);
  await expect(page.getByRole('textbox', { name: 'Номер телефона' })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(employee.userId);
});
