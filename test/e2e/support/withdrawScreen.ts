import type { Locator, Page } from '@playwright/test';
import { TEST_CARD_NUMBERS, type FakeCardBehavior } from '../../fakes/fakeCards';

// These helpers work in both languages.

/** Excludes the screens lower in the stack, which stay in the page. */
export function getVisibleElement(page: Page, testId: string): Locator {
  return page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);
}

export function getWithdrawButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Получить деньги|Withdraw)$/ });
}

export function getConfirmButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Подтвердить|Confirm)$/ });
}

export function getAmountField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Сумма|Amount)$/ });
}

/** Opens Withdraw from Home and enters `amountText`. */
export async function enterAmount(page: Page, amountText: string): Promise<void> {
  await getWithdrawButton(page).click();
  await getAmountField(page).fill(amountText);
}

export async function confirmAmount(page: Page, amountText: string): Promise<void> {
  await enterAmount(page, amountText);
  await getConfirmButton(page).click();
}

export async function returnToHome(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(На главную|Go to Home)$/ }).click();
}

export async function openExplainer(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Как считается|How the amount is calculated/ }).click();
}

/** Presses "Add card" and completes the form of the fake processor. */
export async function addCardThroughForm(page: Page, behavior: FakeCardBehavior): Promise<void> {
  await page.getByRole('button', { name: /^(Добавить карту|Add card)$/ }).click();
  const form = page.getByTestId('card-form').contentFrame();
  await form.getByRole('textbox').fill(TEST_CARD_NUMBERS[behavior]);
  await form.getByRole('button', { name: /Сохранить карту|Save card/ }).click();
}
