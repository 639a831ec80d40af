import { formatNumericDate } from '@poluchka/domain';
import type { Page } from '@playwright/test';
import { matchEmployment } from '../../functions/src/employments/matchEmployment';
import { RATE_LIMITS } from '../../functions/src/rateLimits/rateLimits';
import type { TestEmployer } from '../support/payrollBuilders';
import { createRandomDigits, createRandomInn, createRandomPhone } from '../support/randomData';
import type { TestBackend } from '../support/testBackend';
import { expect, test } from './support/fixtures';

test.use({ locale: 'en-US' });

const getSearchInput = (page: Page) => page.getByRole('textbox', { name: 'INN or name' });
const getResultCards = (page: Page) => page.getByRole('button', { name: /INN \d{10}/ });
const getRequestButton = (page: Page) => page.getByRole('button', { name: 'Leave a request' });
/** Specs share one project, so a searched name needs a word that no other employer has. */
const createUniqueWord = () => `Цех${createRandomDigits(9)}`;

async function countInterestRequests({ firestore }: TestBackend, inn: string) {
  return (await firestore.collection('interestRequests').where('employer_inn', '==', inn).get())
    .size;
}

async function openMatchScreen(page: Page, employer: TestEmployer) {
  await getSearchInput(page).fill(employer.inn);
  await getResultCards(page).filter({ hasText: 'Connected' }).click();
}

async function submitMatch(page: Page, personnelNo: string, birthDateText: string) {
  await page.getByRole('textbox', { name: 'Personnel number' }).fill(personnelNo);
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(birthDateText);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test('acceptance check 2: an unconnected employer shows "not connected yet", saves the interest request and keeps money screens locked', async ({
  page,
  backend,
  signIn,
}) => {
  const employer = await backend.createEmployer({ isConnected: false });
  await signIn(createRandomPhone());
  await getSearchInput(page).fill(employer.inn);
  await expect(page.getByText(`${employer.name} is not connected yet`)).toBeVisible();

  await getRequestButton(page).click();
  await expect(page.getByText('Request saved')).toBeVisible();
  expect(await countInterestRequests(backend, employer.inn)).toBe(1);

  await page.reload();
  await getSearchInput(page).fill(employer.inn);
  await expect(page.getByText('Request saved')).toBeVisible();
  const buttonLabels = await page
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  expect(buttonLabels.sort()).toEqual(['Profile', 'Sign out']);
});

test('acceptance check 3: a correct personnel number and birth date activate the employment, and Home shows 0.00 with the empty note', async ({
  page,
  backend,
  employer,
  signIn,
}) => {
  const employee = await backend.enrollEmployee(employer);
  await signIn(employee.phone);
  await openMatchScreen(page, employer);
  await submitMatch(page, employee.personnelNo, formatNumericDate(employee.birthDate));

  await expect(page.getByTestId('available-amount')).toHaveText('0.00 ₽');
  await expect(
    page.getByText('Accruals appear after your first worked day is reported'),
  ).toBeVisible();
  expect((await backend.getAccountSummary(employee)).employment.status).toBe('active');
});

test('an unknown name leads to an interest request by INN, which survives a failed save, and to sign-out', async ({
  page,
  backend,
  network,
  signIn,
}) => {
  const inn = createRandomInn();
  await signIn(createRandomPhone());
  await getSearchInput(page).fill(createUniqueWord());
  await expect(page.getByText('This employer is not connected yet')).toBeVisible();
  await page.getByRole('button', { name: 'Enter INN' }).click();
  await expect(getSearchInput(page)).toBeFocused();

  await getSearchInput(page).pressSequentially(inn.slice(0, 9));
  await expect(page.getByText('1 more digit')).toBeVisible();
  await getSearchInput(page).press(String((Number(inn[9]) + 1) % 10));
  await expect(page.getByRole('alert')).toContainText('This INN is not valid');

  await getSearchInput(page).fill(inn);
  await expect(getRequestButton(page)).toBeVisible();
  network.setBackendReachable(false);
  await getRequestButton(page).click();
  await expect(page.getByRole('alert')).toContainText('try again');

  network.setBackendReachable(true);
  await getRequestButton(page).click();
  await expect(page.getByText('Request saved')).toBeVisible();
  expect(await countInterestRequests(backend, inn)).toBe(1);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
});

test('the name search ignores case, ё, quotes, the legal form and the word order', async ({
  page,
  backend,
  signIn,
}) => {
  const word = createUniqueWord();
  const connectedEmployer = await backend.createEmployer({ name: `ООО «Зелёный ${word}»` });
  const unconnectedEmployer = await backend.createEmployer({
    name: `АО «Белый ${word}»`,
    isConnected: false,
  });
  await signIn(createRandomPhone());

  for (const text of [`ооо "ЗЕЛЕНЫЙ ${word.toUpperCase()}"`, `${word} зелё`]) {
    await getSearchInput(page).fill(text);
    await expect(getResultCards(page)).toHaveText([new RegExp(connectedEmployer.inn)]);
  }

  await getSearchInput(page).fill(word);
  await expect(getResultCards(page)).toHaveText([/Connected/, /Not connected yet/]);
  await getResultCards(page).last().click();
  await expect(getSearchInput(page)).toHaveValue(unconnectedEmployer.inn);
  await expect(getRequestButton(page)).toBeVisible();
});

test('finds every employer whose longest word matches more than one page', async ({
  page,
  backend,
  signIn,
}) => {
  const commonWord = createUniqueWord();
  const employers = await Promise.all(
    Array.from({ length: 21 }, () =>
      backend.createEmployer({ name: `${commonWord} Ф${createRandomDigits(8)}` }),
    ),
  );
  await signIn(createRandomPhone());
  await getSearchInput(page).fill(commonWord);
  await expect(page.getByText('There are many similar names')).toBeVisible();
  await expect(getResultCards(page)).toHaveCount(20);

  const listedText = (await getResultCards(page).allTextContents()).join();
  const omittedEmployer = employers.find(({ inn }) => !listedText.includes(inn))!;
  await getSearchInput(page).fill(omittedEmployer.name);
  await expect(getResultCards(page)).toHaveText([new RegExp(omittedEmployer.inn)]);
});

test('an offline search does not report "not connected", and recovers by itself', async ({
  page,
  employer,
  network,
  signIn,
}) => {
  await signIn(createRandomPhone());
  await expect(getSearchInput(page)).toBeVisible();
  await network.setOffline(true);
  await getSearchInput(page).fill(employer.inn);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(page.getByText('not connected yet')).toBeHidden();

  await network.setOffline(false);
  await expect(getResultCards(page)).toContainText(employer.name);
});

test('the match validates its fields, gives one refusal for every mismatch and explains the rate limit', async ({
  page,
  backend,
  employer,
  signIn,
}) => {
  const { phone, personnelNo, birthDate } = await backend.enrollEmployee(employer);
  const colleague = await backend.enrollEmployee(employer);
  const { userId } = await backend.signIn(phone);
  await signIn(phone);
  await openMatchScreen(page, employer);

  await submitMatch(page, ' ', '31021990');
  await expect(page.getByRole('alert')).toHaveText([/personnel number/, /date of birth/]);

  const mismatches = [
    ['ТН-0', birthDate],
    [personnelNo, '01.01.1970'],
    [colleague.personnelNo, colleague.birthDate],
  ] as const;
  for (const [enteredNumber, enteredDate] of mismatches) {
    await submitMatch(page, enteredNumber, enteredDate);
    await expect(page.getByRole('alert')).toContainText('We found no employee with these details');
    await expect(page.getByRole('textbox', { name: 'Personnel number' })).toHaveValue(
      enteredNumber,
    );
  }

  // The next window is exhausted too, because the current one can end during the test.
  const { capacity, windowMs } = RATE_LIMITS.failedMatchesPerUser;
  const request = { inn: employer.inn, personnelNo: 'ТН-0', birthDate };
  for (const timeMs of [Date.now(), Date.now() + windowMs]) {
    backend.clock.set(new Date(timeMs));
    for (let attemptIndex = 0; attemptIndex < capacity; attemptIndex++) {
      await expect(matchEmployment(backend, userId, request)).rejects.toThrow();
    }
  }
  await submitMatch(page, personnelNo, birthDate);
  await expect(page.getByRole('alert')).toContainText(
    /Too many attempts\. Try again in \d+\s(hour|minute)/,
  );
});
