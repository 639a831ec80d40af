import { expect, type Page } from '@playwright/test';
import { SMS_OUTBOX_PATH } from '../../fakes/fakeSmsGateway';
import type { TestBackend } from '../../support/testBackend';

/** Returns the latest code that the fake SMS gateway received for `phone`. */
export async function getLatestLoginCode(
  { firestore }: TestBackend,
  phone: string,
): Promise<string> {
  const { docs } = await firestore.collection(SMS_OUTBOX_PATH).where('phone', '==', phone).get();
  const [latest] = docs.sort(
    (first, second) => second.createTime.toMillis() - first.createTime.toMillis(),
  );
  if (!latest) throw new Error(`The outbox has no message for phone=${phone}`);
  return latest.get('code');
}

/** Works in both languages. Opens the app unless `page` already shows it. */
export async function signInThroughUi(
  page: Page,
  backend: TestBackend,
  phone: string,
): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('textbox', { name: /телефон|phone/i }).fill(phone);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: /Получить код|Get (a |the )?code/ }).click();
  const codeInput = page.getByRole('textbox', { name: /код|code/i });
  await expect(codeInput).toBeAttached();
  await codeInput.fill(await getLatestLoginCode(backend, phone));
  await expect(codeInput).not.toBeAttached();
}
