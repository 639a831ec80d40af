import { defineMessages } from '../defineMessages';

export const withdrawMessages = defineMessages({
  ru: {
    amount: {
      label: 'Сумма',
      hint: 'От {{minimum}} до {{maximum}}',
      hintWithFee: 'От {{minimum}} до {{maximum}} плюс\u00A0комиссия',
      slider: 'Выбор суммы',
      presets: 'Готовые суммы',
      maximum: 'Всё',
    },
    amountErrors: {
      required: 'Введите сумму',
      invalid_amount: 'Введите сумму цифрами, например 1500 или 1500,50',
      ambiguous_amount: 'Не отделяйте тысячи точкой или запятой: например, 1500',
      fractional_kopecks: 'После запятой — не больше двух цифр',
      below_minimum: 'Минимальная сумма — {{minimum}}',
      exceeds_available: 'Сумма с комиссией превышает доступную. Можно\u00A0до\u00A0{{maximum}}',
    },
    forecast: {
      change: '{{date}} придёт около {{after}} вместо\u00A0{{before}}',
      carryOver: 'Ещё {{amount}} удержат из следующих зарплат',
    },
    destination: 'Куда перевести',
    noCards: 'Добавьте свою карту. Введённая сумма сохранится.',
    cost: {
      amount: 'На карту',
      fee: 'Комиссия',
      feePercentage: '{{percent}} от суммы',
      total: 'Удержат из зарплаты',
      monthFees: 'Уже уплачено в этом месяце: {{amount}}',
    },
    footer: {
      fee: 'Комиссия {{fee}}',
      cardAndFee: 'На карту ••\u00A0{{last4}} · комиссия {{fee}}',
      invalidAmount: 'Исправьте сумму, чтобы продолжить',
      cardsNotLoaded: 'Ваши карты ещё не загрузились',
    },
    confirm: 'Подтвердить',
    goHome: 'На главную',
    insufficient: {
      title: 'Не хватает {{amount}}',
      message:
        'Доступной суммы должно хватить на минимальный перевод {{minimum}} и комиссию {{fee}}. Она вырастет после следующего рабочего дня.',
    },
    submission: {
      unknown: {
        title: 'Проверяем, дошла ли заявка',
        message:
          'Связь оборвалась во время отправки. Мы узнаем результат, как только она появится, и ничего не отправим без вас.',
      },
      submitted: { title: 'Заявка на {{amount}} дошла', message: 'Посмотрите, что с переводом.' },
      not_sent: {
        title: 'Заявка на {{amount}} не отправлена',
        message: 'Пропала связь. Ничего не списано, сама заявка не отправится.',
      },
      rejected: {
        title: 'Заявка на {{amount}} не принята',
        message: 'Изменились условия или карта. Проверьте их и подтвердите ещё раз.',
      },
      conflict: {
        title: 'Заявка на {{amount}} не принята',
        message: 'Перед ней пришла другая ваша заявка. Проверьте последние операции.',
      },
    },
    resend: 'Отправить ещё раз',
    resendNote: 'Отправлять ещё раз безопасно: по этой заявке деньги придут только один раз.',
    result: {
      pending: {
        title: 'Переводим деньги',
        message: 'Можно закрыть приложение: перевод\u00A0продолжится.',
      },
      delayed: {
        title: 'Перевод задерживается',
        message:
          'Повторять не нужно. Если перевод не пройдёт, сумма снова станет доступна, а\u00A0комиссии не будет.',
      },
      paid: {
        title: 'Деньги отправлены',
        message: 'На вашу карту',
        toCard: 'На карту ••\u00A0{{last4}}',
      },
      failed: {
        title: 'Перевод не прошёл',
        message: 'Ни сумму, ни комиссию из\u00A0зарплаты не\u00A0удержат.',
      },
      tryAgain: 'Попробовать снова',
    },
    steps: {
      request: 'Заявка принята',
      transfer: 'Передача в банк',
      credit: 'Зачисление на карту',
    },
    stepStates: {
      completed: 'Готово',
      active: 'Выполняется',
      delayed: 'Задерживается',
      failed: 'Не выполнено',
      notStarted: 'Не начато',
    },
  },
  en: {
    amount: {
      label: 'Amount',
      hint: 'From {{minimum}} to {{maximum}}',
      hintWithFee: 'From {{minimum}} to {{maximum}} plus\u00A0the\u00A0fee',
      slider: 'Choose the amount',
      presets: 'Quick amounts',
      maximum: 'All',
    },
    amountErrors: {
      required: 'Enter an amount',
      invalid_amount: 'Enter the amount in digits, such as 1500 or 1500.50',
      ambiguous_amount: 'Leave out the thousands separator, as in 1500',
      fractional_kopecks: 'Use at most two decimal places',
      below_minimum: 'The minimum amount is {{minimum}}',
      exceeds_available: 'The amount with the fee exceeds available. You can get up to {{maximum}}',
    },
    forecast: {
      change: 'On {{date}} you will get about {{after}} instead\u00A0of\u00A0{{before}}',
      carryOver: 'Another {{amount}} will be withheld from later salaries',
    },
    destination: 'Send to',
    noCards: 'Add your own card. The amount you entered will be kept.',
    cost: {
      amount: 'To the card',
      fee: 'Fee',
      feePercentage: '{{percent}} of the amount',
      total: 'Deducted from salary',
      monthFees: 'Already paid this month: {{amount}}',
    },
    footer: {
      fee: 'Fee {{fee}}',
      cardAndFee: 'To card ••\u00A0{{last4}} · fee {{fee}}',
      invalidAmount: 'Correct the amount to continue',
      cardsNotLoaded: 'Your cards have not loaded yet',
    },
    confirm: 'Confirm',
    goHome: 'Go to Home',
    insufficient: {
      title: 'You are {{amount}} short',
      message:
        'The available amount must cover the {{minimum}} minimum and the {{fee}} fee. It will grow after your next worked day.',
    },
    submission: {
      unknown: {
        title: 'Checking whether your request arrived',
        message:
          'The connection dropped while sending. We will find out as soon as it is back, and will send nothing without you.',
      },
      submitted: {
        title: 'Your request for {{amount}} arrived',
        message: 'See how the withdrawal is going.',
      },
      not_sent: {
        title: 'Your request for {{amount}} was not sent',
        message: 'The connection dropped. Nothing was charged, and it will not be sent by itself.',
      },
      rejected: {
        title: 'Your request for {{amount}} was not accepted',
        message: 'The terms or the card changed. Check them and confirm again.',
      },
      conflict: {
        title: 'Your request for {{amount}} was not accepted',
        message: 'Another request of yours came first. Check your latest transactions.',
      },
    },
    resend: 'Send again',
    resendNote: 'Sending again is safe: this request can be paid only once.',
    result: {
      pending: {
        title: 'Withdrawal pending',
        message: 'You can close the app. The transfer will continue.',
      },
      delayed: {
        title: 'Withdrawal delayed',
        message:
          'There is no need to repeat it. If it fails, the amount becomes available again with no fee.',
      },
      paid: { title: 'Money sent', message: 'To your card', toCard: 'To card ••\u00A0{{last4}}' },
      failed: {
        title: 'Withdrawal failed',
        message: 'Nothing will be deducted from your salary for it, and there is no fee.',
      },
      tryAgain: 'Try again',
    },
    steps: {
      request: 'Request received',
      transfer: 'Sending to the bank',
      credit: 'Crediting the card',
    },
    stepStates: {
      completed: 'Done',
      active: 'In progress',
      delayed: 'Delayed',
      failed: 'Failed',
      notStarted: 'Not started',
    },
  },
});
