import { defineMessages } from '../defineMessages';

export const explainerMessages = defineMessages({
  ru: {
    formulaTitle: 'Ваш расчёт на сегодня',
    earnedCaption_one: 'За {{count}} рабочий день с\u00A0{{date}}, после\u00A0налога',
    earnedCaption_few: 'За {{count}} рабочих дня с\u00A0{{date}}, после\u00A0налога',
    earnedCaption_many: 'За {{count}} рабочих дней с\u00A0{{date}}, после\u00A0налога',
    employerLimit: 'Лимит работодателя',
    personalLimit: 'Ваш личный лимит',
    personalLimitCaption: 'Работодатель разрешает {{percent}}%',
    limit: 'Лимит в рублях',
    withdrawn: 'Уже получено',
    withdrawnCaption: 'Переводы и комиссии, которые ещё не\u00A0удержали из\u00A0зарплаты',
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
      payDaysCaption: 'Если это выходной, зарплата придёт раньше',
      withholding:
        'В день зарплаты работодатель удержит то, что вы получили заранее, и комиссии, но не больше {{percent}}% этой зарплаты. Остаток перейдёт на следующую. Процентов нет.',
    },
    openPersonalLimit: 'Настроить личный лимит',
  },
  en: {
    formulaTitle: 'Your calculation today',
    earnedCaption_one: '{{count}} day worked since {{date}}, after\u00A0tax',
    earnedCaption_other: '{{count}} days worked since {{date}}, after\u00A0tax',
    employerLimit: 'Employer’s limit',
    personalLimit: 'Your personal limit',
    personalLimitCaption: 'Your employer allows {{percent}}%',
    limit: 'Limit in rubles',
    withdrawn: 'Already withdrawn',
    withdrawnCaption: 'Withdrawals and fees not yet withheld from a salary',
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
      payDaysCaption: 'If it is a day off, you are paid earlier',
      withholding:
        'On a pay date your employer withholds what you withdrew and its fees, up to {{percent}}% of that salary. The rest carries over to the next one. There is no interest.',
    },
    openPersonalLimit: 'Set a personal limit',
  },
});
