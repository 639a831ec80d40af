import { addDuration, CONSENT_VERSION, DAY_MS, formatPhone, MINUTE_MS } from '@poluchka/domain';
import type { Page } from '@playwright/test';
import { getLoginCodeReference } from '../../functions/src/auth/loginCodes';
import { getRequiredData, getUsers } from '../../functions/src/platform/collections';
import { createRandomPhone } from '../support/randomData';
import type { TestBackend } from '../support/testBackend';
import { auditScreen, expect, test } from './support/fixtures';
import { getLatestLoginCode } from './support/signIn';

test.use({ locale: 'en-US' });

const getPhoneInput = (page: Page) => page.getByRole('textbox', { name: 'Phone number' });
const getCodeInput = (page: Page) => page.getByRole('textbox', { name: 'SMS code' });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getEmployerCheckTitle = (page: Page) => page.getByRole('heading', { name: 'Employer check' });
const getIncorrectCode = (code: string) => (code === '000000' ? '111111' : '000000');

async function fillPhoneForm(page: Page, phone: string) {
  await page.goto('/');
  await getPhoneInput(page).fill(phone);
  await page.getByRole('checkbox').check();
}

async function requestCode(page: Page, backend: TestBackend, phone: string) {
  await fillPhoneForm(page, phone);
  await getButton(page, 'Get code').click();
  await expect(getCodeInput(page)).toBeFocused();
  return getLatestLoginCode(backend, phone);
}

async function backdateLoginCode(backend: TestBackend, phone: string, durationMs: number) {
  const reference = getLoginCodeReference(backend, phone);
  const loginCode = getRequiredData(await reference.get());
  await reference.update({
    code_expires_at: addDuration(loginCode.code_expires_at, -durationMs),
    resend_available_at: addDuration(loginCode.resend_available_at, -durationMs),
    locked_until: loginCode.locked_until && addDuration(loginCode.locked_until, -durationMs),
  });
}

test('acceptance check 1: a new phone signs in with a code and lands on Employer check', async ({
  page,
  backend,
}) => {
  const phone = createRandomPhone();
  const code = await requestCode(page, backend, phone);
  await getCodeInput(page).pressSequentially(code);

  await expect(getEmployerCheckTitle(page)).toBeVisible();
  const users = await getUsers(backend.firestore).where('phone', '==', phone).get();
  expect(users.docs.map((user) => user.data())).toMatchObject([
    { employment_id: null, consent_version: CONSENT_VERSION },
  ]);
});

test('acceptance check 12: five wrong codes lock the sign-in, and the correct code is accepted after 10 minutes', async ({
  page,
  backend,
}) => {
  const phone = createRandomPhone();
  const code = await requestCode(page, backend, phone);
  for (const remainingAttempts of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await getCodeInput(page).fill(getIncorrectCode(code));
    await expect(page.getByRole('alert')).toContainText(`Wrong code. ${remainingAttempts} left.`);
  }
  await getCodeInput(page).fill(getIncorrectCode(code));
  await expect(page.getByRole('alert')).toContainText('Sign-in is temporarily locked');
  await expect(page.getByText(/You can enter the code in (10:00|9:\d\d)/)).toBeVisible();
  await auditScreen(page);

  await getCodeInput(page).fill(code);
  await expect(getCodeInput(page)).toHaveValue('');
  await expect(page.getByRole('alert')).toContainText('Sign-in is temporarily locked');

  await backdateLoginCode(backend, phone, 10 * MINUTE_MS);
  await getCodeInput(page).fill(code);
  await expect(getEmployerCheckTitle(page)).toBeVisible();
});

test('requires a Russian mobile number and the consent, whose text is readable', async ({
  page,
}) => {
  await page.goto('/');
  await getPhoneInput(page).fill('+7 701 123 45 67');
  await getButton(page, 'Get code').click();
  await expect(page.getByRole('alert')).toHaveText([/Russian mobile number/, /need your consent/]);

  await getPhoneInput(page).fill('8 (900) 000 12 34');
  await expect(getPhoneInput(page)).toHaveValue('+7 900 000-12-34');
  await getButton(page, 'Read the consent').click();
  await expect(page.getByRole('dialog')).toContainText('How to withdraw consent');
  await getButton(page, 'I consent').click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('changes the number, and accepts a code pasted with other text', async ({ page, backend }) => {
  const [firstPhone, secondPhone] = [createRandomPhone(), createRandomPhone()];
  await requestCode(page, backend, firstPhone);
  await getButton(page, 'Change number').click();
  await expect(getPhoneInput(page)).toHaveValue(formatPhone(firstPhone));

  await getPhoneInput(page).clear();
  await getPhoneInput(page).pressSequentially(secondPhone.replace('+7', '8'));
  await getPhoneInput(page).press('Enter');
  await expect(page.getByText(`by SMS at ${formatPhone(secondPhone)}`)).toBeVisible();
  const code = await getLatestLoginCode(backend, secondPhone);
  await getCodeInput(page).fill(`Code: ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getEmployerCheckTitle(page)).toBeVisible();
});

test('resumes the resend timer after a restart, and replaces an expired code', async ({
  page,
  backend,
}) => {
  const phone = createRandomPhone();
  const expiredCode = await requestCode(page, backend, phone);
  await expect(page.getByText(/New code in (1:00|0:[3-5]\d)/)).toBeVisible();
  await expect(getButton(page, 'Resend code')).toBeHidden();

  await fillPhoneForm(page, phone);
  await getButton(page, 'Get code').click();
  await expect(page.getByText(/New code in/)).toBeVisible();
  expect(await getLatestLoginCode(backend, phone)).toBe(expiredCode);

  // The countdown is state of the page, so backdating the document does not end it.
  await backdateLoginCode(backend, phone, 15 * MINUTE_MS);
  await page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await expect(getButton(page, 'Resend code')).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await getCodeInput(page).fill(expiredCode);
  await expect(page.getByRole('alert')).toContainText('This code has expired');

  await getButton(page, 'Resend code').click();
  await expect(page.getByText(/New code in/)).toBeVisible();
  await getCodeInput(page).fill(await getLatestLoginCode(backend, phone));
  await expect(getEmployerCheckTitle(page)).toBeVisible();
});

test('an unreachable server shows "try again", and keeps the input and the resend timer', async ({
  page,
  backend,
  network,
}) => {
  const phone = createRandomPhone();
  await fillPhoneForm(page, phone);
  network.setBackendReachable(false);
  await getButton(page, 'Get code').click();
  await expect(page.getByRole('alert')).toContainText('try again');

  network.setBackendReachable(true);
  await getButton(page, 'Get code').click();
  await expect(getCodeInput(page)).toBeFocused();
  const code = await getLatestLoginCode(backend, phone);
  network.setBackendReachable(false);
  await getCodeInput(page).fill(code);
  await expect(page.getByRole('alert')).toContainText('try again');
  await expect(getCodeInput(page)).toHaveValue(code);
  await expect(page.getByText(/New code in 0:\d\d/)).toBeVisible();

  network.setBackendReachable(true);
  await getButton(page, 'Try again').click();
  await expect(getEmployerCheckTitle(page)).toBeVisible();
});

test('an account unused for 90 days also needs its birth date', async ({
  page,
  backend,
  employee,
}) => {
  await getUsers(backend.firestore)
    .doc(employee.userId)
    .update({ last_sign_in_at: addDuration(backend.clock(), -91 * DAY_MS) });
  await getCodeInput(page).fill(await requestCode(page, backend, employee.phone));

  const birthDateInput = page.getByRole('textbox', { name: 'Date of birth' });
  await birthDateInput.pressSequentially('01011970');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('does not match. 4 attempts left.');
  await auditScreen(page);

  await birthDateInput.fill(employee.birthDate);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
