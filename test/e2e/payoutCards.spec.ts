import { getCardHoldEnd } from '@poluchka/domain';
import { createFormatters } from '../../app/src/global/i18n/formatters';
import { getPayoutCards } from '../../functions/src/platform/collections';
import type { TestBackend } from '../support/testBackend';
import { auditScreen, expect, test } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { expectSinglePayout } from './support/payouts';
import { addCardThroughForm, enterAmount, getConfirmButton } from './support/withdrawScreen';

/** Returns the stored `is_default` of each card, by `last4`. */
async function getDefaultFlags({ firestore }: TestBackend, userId: string) {
  const { docs } = await getPayoutCards(firestore).where('user_id', '==', userId).get();
  return Object.fromEntries(docs.map((card) => [card.get('last4'), card.get('is_default')]));
}

test('adding, choosing and deleting cards keeps exactly one default, and no request has a card number', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  async function deleteCard(last4: string) {
    await page.getByRole('button', { name: `Удалить карту ${last4}` }).click();
    await page.getByRole('button', { name: 'Удалить', exact: true }).click();
    await expect(page.getByTestId(`card-${last4}`)).toBeHidden();
  }
  await signIn(employee.phone);
  const requestTexts: string[] = [];
  page.on('request', (request) => requestTexts.push(`${request.url()} ${request.postData()}`));
  await openFromMenu(page, 'Мои карты');

  await addCardThroughForm(page, 'succeed');
  await expect(page.getByRole('button', { name: 'Сделать основной' })).toBeVisible();
  expect(await getDefaultFlags(backend, employee.userId)).toEqual({ 4242: true, '0004': false });
  expect(requestTexts.filter((text) => /2200(\W|%20)?0000(\W|%20)?0000/.test(text))).toEqual([]);
  await auditScreen(page);

  await page.getByRole('button', { name: 'Сделать основной' }).click();
  await expect(page.getByTestId('card-0004')).toContainText('Основная');
  expect(await getDefaultFlags(backend, employee.userId)).toEqual({ 4242: false, '0004': true });

  await deleteCard('0004');
  expect(await getDefaultFlags(backend, employee.userId)).toEqual({ 4242: true });
  await deleteCard('4242');
  await expect(page.getByRole('heading', { name: 'Карт пока нет' })).toBeVisible();
});

test('a deletion that fails offline shows an error and is not applied on reconnection', async ({
  page,
  backend,
  employee,
  network,
  signIn,
}) => {
  await signIn(employee.phone);
  await openFromMenu(page, 'Мои карты');
  await page.getByRole('button', { name: 'Удалить карту 4242' }).click();
  await network.setOffline(true);
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.getByRole('button', { name: 'Отмена' }).click();
  await expect(page.getByRole('button', { name: 'Добавить карту' })).toBeDisabled();

  await network.setOffline(false);
  await backend.addCard(employee.userId, { last4: '7777', isDefault: false });
  await expect(page.getByTestId('card-7777')).toBeVisible();
  expect(await getDefaultFlags(backend, employee.userId)).toEqual({ 4242: true, 7777: false });
});

test('the card form can be loaded again after its session fails', async ({
  page,
  employee,
  signIn,
}) => {
  await signIn(employee.phone);
  await openFromMenu(page, 'Мои карты');
  await page.route(/createCardSession/, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Добавить карту' }).click();

  await expect(page.getByRole('heading', { name: 'Форма карты не открылась' })).toBeVisible();
  await page.getByRole('button', { name: 'Повторить' }).click();
  await expect(page.getByTestId('card-form').contentFrame().getByRole('textbox')).toBeVisible();
});

test('a card added after a sign-in to a paid account says from when it works, and an earlier card works now', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  await backend.payWithdrawal(employee, 1_000_00);
  await expectSinglePayout(backend, employee, 1_000_00);
  await signIn(employee.phone);
  await enterAmount(page, '600');
  await addCardThroughForm(page, 'succeed');

  const { employment, now } = await backend.getAccountSummary(employee);
  const holdEnd = getCardHoldEnd(employment.card_cutoffs, now, now)!;
  const newCard = page.getByRole('radio', { name: '0004' });
  await expect(newCard).toBeChecked();
  await expect(newCard).toContainText(
    `Начнёт работать ${createFormatters('ru').formatInstant(holdEnd, 'Europe/Moscow')}`,
  );
  await expect(getConfirmButton(page)).toBeDisabled();
  await expect(page.getByTestId('confirm-caption')).toContainText('через 24 часа после входа');

  await page.getByRole('radio', { name: '4242' }).click();
  await getConfirmButton(page).click();
  await expect(page.getByRole('heading', { name: 'Деньги отправлены' })).toBeVisible();
});
