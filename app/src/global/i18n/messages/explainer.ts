import { defineMessages } from '../defineMessages';

export const explainerMessages = defineMessages({
  ru: {
    formulaTitle: 'Ваш расчёт на сегодня',
    earnedCaption: '{{days}} с {{date}}, после налога',
    employerLimit: 'Лимит работодателя',
    personalLimit: 'Ваш личный лимит',
    personalLimitCaption: 'Работодатель разрешает {{percent}}%',
    limit: 'Можно получить заранее',
    withdrawn: 'Уже получено',
    withdrawnCaption: 'С комиссиями и остатком с прошлых зарплат',
    inFlight: 'Перевод в пути',
    inFlightCaption: 'Вместе с комиссией',
    excess:
      'Расчёт вышел в минус на {{amount}}, но меньше нуля сумма не бывает. Разницу покроют следующие рабочие дни.',
    terms: {
      title: 'Условия',
      fee: 'Комиссия за перевод',
      minimum: 'Минимальная сумма',
      payDays: 'Дни зарплаты',
      payDaysValue: '{{firstPayDay}} и {{secondPayDay}} числа',
      withholding:
        'В день зарплаты работодатель удержит то, что вы получили заранее, и комиссии, но не больше {{percent}}% этой зарплаты. Остаток перейдёт на следующую. Процентов нет.',
    },
    openPersonalLimit: 'Настроить личный лимит',
  },
  en: {
    formulaTitle: 'Your calculation today',
    earnedCaption: '{{days}} since {{date}}, after tax',
    employerLimit: 'Employer’s limit',
    personalLimit: 'Your personal limit',
    personalLimitCaption: 'Your employer allows {{percent}}%',
    limit: 'Can be withdrawn early',
    withdrawn: 'Already withdrawn',
    withdrawnCaption: 'With fees and any carry-over from past salaries',
    inFlight: 'Withdrawal in progress',
    inFlightCaption: 'Including the fee',
    excess:
      'The result is {{amount}} below zero, and available never goes below zero. Your next worked days will cover the difference.',
    terms: {
      title: 'Terms',
      fee: 'Fee per withdrawal',
      minimum: 'Minimum amount',
      payDays: 'Pay days',
      payDaysValue: 'Days {{firstPayDay}} and {{secondPayDay}}',
      withholding:
        'On a pay date your employer withholds what you withdrew and its fees, up to {{percent}}% of that salary. The rest carries over to the next one. There is no interest.',
    },
    openPersonalLimit: 'Set a personal limit',
  },
});
