import { addDuration, HOUR_MS } from '@poluchka/domain';
import { getEmployments } from '../../functions/src/platform/collections';
import { auditScreen, expect, test } from './support/fixtures';
import { openExplainer } from './support/withdrawScreen';

const TEXTS = [
  {
    locale: 'ru',
    open: 'Настроить личный лимит',
    off: 'Выключен',
    save: 'Сохранить',
    explanation: 'Ваш личный лимит× 30%Работодатель разрешает 50%',
    belowMinimum: 'действует ваш личный лимит 1%',
    pendingRaise: 'Лимит повысится до 50%',
    cancelRaise: 'Отменить повышение',
  },
  {
    locale: 'en',
    open: 'Set a personal limit',
    off: 'Off',
    save: 'Save',
    explanation: 'Your personal limit× 30%Your employer allows 50%',
    belowMinimum: 'Your personal limit of 1% applies',
    pendingRaise: 'The limit will go up to 50%',
    cancelRaise: 'Cancel the raise',
  },
];

for (const texts of TEXTS) {
  test.describe(`language=${texts.locale}`, () => {
    test.use({ locale: texts.locale, viewport: { width: 320, height: 568 } });

    test('lowering the personal limit applies at once, and raising it after 24 hours', async ({
      page,
      backend,
      employee,
      signIn,
    }) => {
      async function saveLimit(name: string) {
        await page.getByRole('radio', { name }).click();
        await page.getByRole('button', { name: texts.save }).click();
      }
      const availableAmount = page.getByTestId('available-amount');
      const raiseNotice = page.getByTestId('pending-raise-notice');
      await signIn(employee.phone);
      await openExplainer(page);
      await page.getByRole('button', { name: texts.open }).click();
      await expect(page.getByRole('radio', { name: texts.off })).toBeChecked();

      await saveLimit('30%');
      await expect(availableAmount).toHaveText(/^3.000.00/);
      await expect(page.getByTestId('formula-percentage')).toContainText(texts.explanation);

      await saveLimit(texts.off);
      await page.getByRole('button', { name: texts.cancelRaise }).click();
      await expect(raiseNotice).toBeHidden();
      await expect(page.getByRole('radio', { name: '30%' })).toBeChecked();

      await saveLimit(texts.off);
      await expect(raiseNotice).toContainText(texts.pendingRaise);
      await expect(availableAmount).toHaveText(/^3.000.00/);
      await auditScreen(page);

      await getEmployments(backend.firestore)
        .doc(employee.employmentId)
        .update('personal_limit.pending_raise.effective_at', addDuration(new Date(), -HOUR_MS));
      await expect(availableAmount).toHaveText(/^5.000.00/);
      await expect(raiseNotice).toBeHidden();

      await page.getByRole('slider').click({ position: { x: 1, y: 22 } });
      await page.getByRole('button', { name: texts.save }).click();
      await expect(page.getByTestId('home-screen')).toContainText(texts.belowMinimum);
    });
  });
}
