import { addCalendarDays, getPayPeriod } from '@poluchka/domain';
import { createFormatters } from '../../app/src/global/i18n/formatters';
import { getEmployments } from '../../functions/src/platform/collections';
import { configureDaytimeEmployer } from './support/daytimeEmployer';
import { auditScreen, expect, test } from './support/fixtures';
import { expectSinglePayout, listWithdrawals } from './support/payouts';
import {
  enterAmount,
  getAmountField,
  getConfirmButton,
  getWithdrawButton,
} from './support/withdrawScreen';

configureDaytimeEmployer();

const TEXTS = {
  ru: {
    amount: '1 250,50',
    confirmCaption: 'На карту •• 4242 · комиссия 100,00 ₽ (8%)',
    feePercentage: '8% от суммы',
    monthFees: 'в этом месяце: 100,00 ₽',
    paid: 'Деньги отправлены',
    estimates: ['около 6 000 ₽', 'около 4 000 ₽'],
    singleChange: 'придёт около 4 900 ₽ вместо 6 000 ₽',
    splitChanges: ['придёт около 3 000 ₽ вместо 6 000 ₽', 'придёт около 2 900 ₽ вместо 4 000 ₽'],
  },
  en: {
    amount: '1 250.50',
    confirmCaption: 'To card •• 4242 · fee 100.00 ₽ (8%)',
    feePercentage: '8% of the amount',
    monthFees: 'this month: 100.00 ₽',
    paid: 'Money sent',
    estimates: ['about 6,000 ₽', 'about 4,000 ₽'],
    singleChange: 'you will get about 4,900 ₽ instead of 6,000 ₽',
    splitChanges: [
      'you will get about 3,000 ₽ instead of 6,000 ₽',
      'you will get about 2,900 ₽ instead of 4,000 ₽',
    ],
  },
};

test('the slider, the presets and the field stay in step, and a drag sends no request', async ({
  page,
  employee,
  signIn,
}) => {
  await signIn(employee.phone);
  await expect(page.getByRole('button', { name: 'Все операции' })).toBeAttached();
  await getWithdrawButton(page).click();
  const field = getAmountField(page);
  const slider = page.getByRole('slider', { name: 'Выбор суммы' });
  await expect(field).toHaveValue('');
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toHaveText('Введите сумму');

  await field.fill('2 000,5');
  await expect(slider).toHaveAttribute('aria-valuenow', '200050');
  await slider.press('ArrowRight');
  await expect(field).toHaveValue('2 050');
  await page.getByRole('radio', { name: '3 000 ₽' }).click();
  await expect(slider).toHaveAttribute('aria-valuenow', '300000');
  await slider.click();
  await expect(field).toHaveValue('2 700');

  // The open listeners poll with GET; every new read, write or call is a POST.
  const postedUrls: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 10 });
  await expect(field).toHaveValue('4 900');
  await expect(page.getByTestId('confirm-caption')).toContainText('100,00 ₽ (2,04%)');
  await expect(page.getByTestId('cost-total')).toContainText('5 000,00 ₽');
  const maximumForecast = await page.getByTestId('forecast-change').textContent();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(field).toHaveValue('500');
  await expect(page.getByTestId('forecast-change')).not.toHaveText(maximumForecast!);
  expect(postedUrls).toEqual([]);
});

test('the amount field accepts each usual notation, and names the fault of any other text', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  await signIn(employee.phone);
  await getWithdrawButton(page).click();
  const field = getAmountField(page);

  for (const [text, expectedAmount] of Object.entries({
    '4900': '4 900,00 ₽',
    '3 900,5': '3 900,50 ₽',
    '2900.50': '2 900,50 ₽',
  })) {
    await field.clear();
    await field.pressSequentially(text);
    await expect(page.getByTestId('cost-amount')).toHaveText(`На карту${expectedAmount}`);
  }
  await field.fill('9 000');
  await field.press('Backspace');
  await expect(page.getByTestId('cost-amount')).toHaveText('На карту900,00 ₽');

  for (const [text, expectedError] of Object.entries({
    '499,99': 'Минимальная сумма — 500,00 ₽',
    '1,500': 'Не отделяйте тысячи',
    '-1000': 'Минимальная сумма — 500,00 ₽',
    '1000,555': 'не больше двух цифр',
    '1e3': 'Введите сумму цифрами',
    '999999999': 'превышает доступную',
  })) {
    await field.fill(text);
    await field.blur();
    await expect(page.getByRole('alert')).toContainText(expectedError);
    await expect(getConfirmButton(page)).toBeDisabled();
  }
  expect(await listWithdrawals(backend, employee)).toEqual([]);
});

test('Withdraw says what is missing when the available amount covers the minimum but not the fee', async ({
  page,
  backend,
  signIn,
}) => {
  const employer = await backend.createEmployer({ minWithdrawKopecks: 4_960_00 });
  await signIn((await backend.createFundedEmployee({ employer })).phone);
  await getWithdrawButton(page).click();

  await expect(page.getByRole('heading', { name: 'Не хватает 60,00 ₽' })).toBeVisible();
  await expect(page.getByText('перевод 4 960,00 ₽ и комиссию 100,00 ₽')).toBeVisible();
  await expect(getConfirmButton(page)).toBeHidden();
});

for (const language of ['ru', 'en'] as const) {
  test.describe(`language=${language}`, () => {
    const texts = TEXTS[language];
    test.use({ locale: language, viewport: { width: 320, height: 568 } });

    test('a repeat withdrawal takes two taps and shows its fee and the fees of the month', async ({
      page,
      backend,
      employee,
      signIn,
    }) => {
      await backend.addCard(employee.userId, { last4: '7777', isDefault: false });
      await backend.payWithdrawal(employee, 1_250_50);
      await expectSinglePayout(backend, employee, 1_250_50);
      await signIn(employee.phone);

      await getWithdrawButton(page).click();
      await expect(getAmountField(page)).toHaveValue(texts.amount);
      await expect(page.getByTestId('cost-fee')).toContainText(texts.feePercentage);
      await expect(page.getByTestId('withdrawal-cost')).toContainText(texts.monthFees);
      await expect(page.getByText(texts.confirmCaption)).toBeInViewport({ ratio: 1 });
      await auditScreen(page);
      await getConfirmButton(page).click();

      await expect(page.getByRole('heading', { name: texts.paid })).toBeVisible();
      const expected = { status: 'paid', amount_kopecks: 1_250_50, card_id: employee.cardId };
      expect(await listWithdrawals(backend, employee)).toMatchObject([expected, expected]);
    });

    test('the forecast shows each pay date, and a large withdrawal lowers two of them', async ({
      page,
      backend,
      employer,
      employee,
      signIn,
    }) => {
      const { employment } = await backend.getAccountSummary(employee);
      const workDates = [employment.period_end, addCalendarDays(employment.period_end, 1)] as const;
      // Written directly: on some dates only one open half-month has begun, and imports refuse
      // a future work date.
      await getEmployments(backend.firestore)
        .doc(employee.employmentId)
        .update({
          open_days: {
            [workDates[0]]: { net_kopecks: 6_000_00, is_worked: true },
            [workDates[1]]: { net_kopecks: 4_000_00, is_worked: true },
          },
        });
      const [firstDate, secondDate] = workDates.map((date) =>
        createFormatters(language).formatDate(getPayPeriod(date, employer.payDays).payDate),
      );
      await signIn(employee.phone);

      const forecast = page.getByTestId('pay-date-forecast');
      await expect(forecast).toContainText(`${firstDate}${texts.estimates[0]}`);
      await expect(forecast).toContainText(`${secondDate}${texts.estimates[1]}`);

      const change = page.getByTestId('forecast-change');
      await enterAmount(page, '1000');
      await expect(change).toContainText(`${firstDate} ${texts.singleChange}`);
      await expect(change).not.toContainText(secondDate!);
      await getAmountField(page).fill('4000');
      await expect(change).toContainText(`${firstDate} ${texts.splitChanges[0]}`);
      await expect(change).toContainText(`${secondDate} ${texts.splitChanges[1]}`);
    });
  });
}
