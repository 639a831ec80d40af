import type { Page } from '@playwright/test';
import { createRandomPhone } from '../support/randomData';
import { readDeviceStorage, waitForSavedFigures } from './support/deviceStorage';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';

async function signOutFromMenu(page: Page) {
  await openFromMenu(page, 'Выйти');
  await page.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
}

async function expectSignedOut(page: Page, userId: string) {
  await expect(page.getByRole('textbox', { name: 'Номер телефона' })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(userId);
}

test('an unmatched user reaches only Employer check and Profile', async ({ page, signIn }) => {
  await signIn(createRandomPhone());
  await expect(page.getByRole('textbox', { name: 'ИНН или название' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Открыть меню' })).toHaveCount(0);

  await page.getByRole('button', { name: 'Профиль' }).click();
  await expect(page.getByText('Не выбран')).toBeVisible();
  await expect(page.getByTestId('profile-screen').getByRole('button')).toHaveText([
    /Выйти/,
    /Удалить аккаунт/,
  ]);
  await auditScreen(page);
});

test.describe('a linked employee', () => {
  test.beforeEach(async ({ page, employee, signIn }) => {
    await signIn(employee.phone);
    await waitForSavedFigures(page, employee);
  });

  test('stays signed in after a restart, with live figures', async ({
    page,
    backend,
    employee,
  }) => {
    await page.reload();
    await backend.importRecentAccruals(employee, 6);
    await expect(page.getByTestId('available-amount')).toHaveText('6 000,00 ₽');
  });

  test('signs out offline, which removes the session, the cache and the generated statement', async ({
    page,
    employee,
    network,
  }) => {
    await openFromMenu(page, 'Выписка');
    await page.getByRole('button', { name: 'Поделиться PDF' }).click();
    await expect(page.locator('#statement-frame')).toBeAttached();

    await network.setOffline(true);
    await signOutFromMenu(page);
    await expectSignedOut(page, employee.userId);
    await expect(page.locator('#statement-frame')).not.toBeAttached();
  });

  test('leaves nothing for the next user, who never sees the previous figures', async ({
    page,
    backend,
    employee,
    employer,
    signIn,
  }) => {
    const colleague = await backend.linkEmployee(
      await backend.enrollEmployee(employer, { fullName: 'Ракитин Глеб Ильич' }),
    );
    await signOutFromMenu(page);
    await expectSignedOut(page, employee.userId);

    const renderedTexts = await page.evaluateHandle(() => {
      const texts: string[] = [];
      new MutationObserver(() => texts.push(document.body.textContent)).observe(document.body, {
        subtree: true,
        childList: true,
        characterData: true,
      });
      return texts;
    });
    await signIn(colleague.phone);
    await expect(page.getByTestId('available-amount')).toHaveText('0,00 ₽');
    await openFromMenu(page, 'Профиль');

    const renderedText = (await renderedTexts.jsonValue()).join('\n');
    expect(renderedText).toContain(colleague.fullName);
    expect(renderedText).not.toContain(employee.fullName);
    expect(renderedText).not.toMatch(/5\s000,00/);
    await waitForSavedFigures(page, colleague);
    expect(await readDeviceStorage(page)).not.toContain(employee.employmentId);
  });

  test('is signed out on the next start when the app was terminated during sign-out', async ({
    page,
    employee,
  }) => {
    // Only the first removal reaches the storage.
    await page.evaluate(() => {
      const { removeItem } = Storage.prototype;
      Storage.prototype.removeItem = function (key) {
        Storage.prototype.removeItem = () => {};
        removeItem.call(this, key);
      };
    });
    await signOutFromMenu(page);
    await expect(page.getByRole('textbox', { name: 'Номер телефона' })).toBeVisible();
    expect(await readDeviceStorage(page)).toContain(employee.personnelNo);

    await page.reload();
    await expectSignedOut(page, employee.userId);
  });

  test('is signed out on start when Firebase Auth has disabled the user', async ({
    page,
    backend,
    employee,
  }) => {
    await backend.auth.updateUser(employee.userId, { disabled: true });
    await page.reload();
    await expectSignedOut(page, employee.userId);
  });

  test('is moved to Employer check when the roster phone changes, and the cache loses the employment', async ({
    page,
    backend,
    employee,
  }) => {
    await openFromMenu(page, 'Операции');
    await expect.poll(() => readDeviceStorage(page)).toContain('firstPage');

    await backend.updateRosterEntry(employee, { phone: createRandomPhone() });
    // When one commit changes the user and revokes another listener, the emulator omits the marker
    // on which the SDK raises a snapshot. Any later write to the user sends that marker.
    await expect
      .poll(async () => {
        await backend.firestore
          .doc(`users/${employee.userId}`)
          .update({ last_sign_in_at: new Date() });
        return page.getByRole('textbox', { name: 'ИНН или название' }).isVisible();
      })
      .toBe(true);
    await expect(page.getByText('₽')).toHaveCount(0);
    await expect.poll(() => readDeviceStorage(page)).not.toContain(employee.employmentId);
    expect(await readDeviceStorage(page)).not.toContain(employee.fullName);
  });

  test('links a new employer after a dismissal and keeps the previous history', async ({
    page,
    backend,
    employee,
  }) => {
    const newEmployer = await backend.createEmployer({ name: 'ООО «Янтарный причал»' });
    const { personnelNo, birthDate } = await backend.enrollEmployee(newEmployer, {
      phone: employee.phone,
    });
    await backend.updateRosterEntry(employee, { status: 'ended' });

    await page.getByRole('button', { name: 'Найти нового работодателя' }).click();
    await page.getByRole('textbox', { name: 'ИНН или название' }).fill(newEmployer.inn);
    await page.getByRole('button', { name: newEmployer.name }).click();
    await page.getByRole('textbox', { name: 'Табельный номер' }).fill(personnelNo);
    await page.getByRole('textbox', { name: 'Дата рождения' }).fill(birthDate);
    await page.getByRole('button', { name: 'Подтвердить' }).click();
    await expect(page.getByText(/^Начисления появятся/)).toBeVisible();

    await openFromMenu(page, 'Профиль');
    await expect(page.getByTestId('profile-screen')).toContainText(newEmployer.name);
    const previousEmployer = page.getByTestId('previous-employer');
    await expect(previousEmployer).toContainText(employee.employer.name);
    await auditScreen(page);

    await previousEmployer.getByRole('button', { name: 'Операции' }).click();
    await expect(page.getByTestId(/^transaction:accrual/).first()).toBeVisible();
    await page.getByRole('button', { name: 'Назад' }).click();
    await previousEmployer.getByRole('button', { name: 'Выписка' }).click();
    await page.getByRole('button', { name: 'Поделиться PDF' }).click();
    await expect(page.locator('#statement-frame')).toHaveAttribute(
      'srcdoc',
      new RegExp(employee.employer.inn),
    );
  });
});
