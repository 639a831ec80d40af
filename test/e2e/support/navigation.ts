import { expect, type Page } from '@playwright/test';

/** Opens the screen titled `label` from the side menu, in either language. */
export async function openFromMenu(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: /^(Открыть меню|Open menu)$/ }).click();
  const menu = page.getByRole('dialog', { name: /^(Меню|Menu)$/ });
  await menu.getByText(label, { exact: true }).click();
  await expect(menu).toBeHidden();
}
