import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages({
  ru: {
    available: 'Доступно сейчас',
    openExplainer: 'Как считается сумма',
    hideAmounts: 'Скрыть суммы',
    showAmounts: 'Показать суммы',
    withdraw: 'Получить деньги',
    offline: 'Чтобы получить деньги, нужен интернет',
    noAccruals: 'Начисления появятся, когда работодатель передаст ваш первый отработанный день',
    belowMinimum: 'Получить можно от {{amount}}. Сумма растёт с каждым отработанным днём.',
    belowMinimumWithLimit:
      'Получить можно от {{amount}}. Сейчас действует ваш личный лимит {{percent}}%.',
    statistics: {
      earned: 'Заработано',
      since: 'с {{date}}',
      workedDays: 'Отработано дней',
      reportedThrough: 'данные по {{date}}',
      withdrawn: 'Получено заранее',
      withdrawnCaption: 'включая комиссии',
      nextPayDate: 'День зарплаты',
      today: 'сегодня',
      inDays_one: 'через {{count}} день',
      inDays_few: 'через {{count}} дня',
      inDays_many: 'через {{count}} дней',
    },
    inFlight: {
      title: 'Переводим {{amount}}',
      delayedTitle: 'Перевод {{amount}} задерживается',
      message: 'Новый перевод можно сделать, когда завершится\u00A0этот.',
    },
    suspended: {
      title: 'Ваши выплаты приостановлены',
      message:
        'Работодатель временно закрыл вам доступ к\u00A0выплатам. Уточните причину в отделе кадров.',
    },
    disconnected: {
      title: 'Работодатель отключился от Получки',
      message: 'Получить деньги заранее сейчас нельзя. Зарплата придёт как обычно.',
    },
    paused: {
      title: 'Выплаты временно не работают',
      message:
        'Они приостановлены для всей компании. Попробуйте позже. Зарплата придёт как обычно.',
    },
    overdue: {
      title: 'Ждём расчёт от работодателя',
      message:
        'Он ещё не сообщил, сколько удержал из зарплаты {{date}}. Пока получить деньги нельзя. Напомните об этом бухгалтерии.',
    },
    ended: {
      title: 'Вы больше не работаете в этой компании',
      message:
        'Получать деньги заранее здесь больше нельзя. История операций и выписки остаются у вас.',
      withDebt:
        'Полученные заранее {{amount}} удержат при окончательном расчёте. История операций и выписки остаются у вас.',
      withDebtAfterSettlement:
        'После окончательного расчёта за вами осталось {{amount}}. Как их вернуть, уточните в бухгалтерии.',
      linkEmployer: 'Найти нового работодателя',
    },
    pendingNet: {
      title: '{{amount}} уже в расчёте',
      message: 'Это зарплата за {{range}}. Её выплатит работодатель, получить её заранее нельзя.',
      withDebt:
        'Это зарплата за {{range}}. Работодатель удержит из неё {{debt}}, которые вы уже получили, и выплатит остальное.',
    },
    refund: {
      title: 'Вам вернут {{amount}}',
      message:
        'Из зарплаты удержали больше, чем вы получили заранее. Работодатель вернёт разницу в день зарплаты.',
      afterDismissal:
        'Из зарплаты удержали больше, чем вы получили заранее. Срок возврата уточните в бухгалтерии.',
    },
    carryOver: {
      title: '{{amount}} удержат позже',
      message:
        'Эту часть полученных заранее денег ещё не удержали. Она переходит на следующие зарплаты без процентов и уменьшает доступную сумму.',
    },
    forecast: {
      title: 'В день зарплаты',
      estimate: 'около {{amount}}',
      period: 'За {{range}}',
      withholding: 'после удержания {{amount}}',
      refund: 'с возвратом {{amount}}',
      note: 'Считаем по дням, которые уже передал работодатель.',
      noteWithDebt:
        'Считаем по дням, которые уже передал работодатель. Что не удержали из одной зарплаты, переходит на следующую.',
    },
    latest: {
      title: 'Последние операции',
      showAll: 'Все операции',
      emptyTitle: 'Операций пока нет',
      emptyMessage: 'Загляните после первой смены: здесь будут начисления и переводы.',
    },
  },
  en: {
    available: 'Available now',
    openExplainer: 'How the amount is calculated',
    hideAmounts: 'Hide amounts',
    showAmounts: 'Show amounts',
    withdraw: 'Withdraw',
    offline: 'You need an internet connection to withdraw',
    noAccruals: 'Accruals appear after your first worked day is reported',
    belowMinimum: 'The minimum withdrawal is {{amount}}. The amount grows with each day you work.',
    belowMinimumWithLimit:
      'The minimum withdrawal is {{amount}}. Your personal limit of {{percent}}% applies.',
    statistics: {
      earned: 'Earned this period',
      since: 'since {{date}}',
      workedDays: 'Days worked',
      reportedThrough: 'reported to {{date}}',
      withdrawn: 'Withdrawn early',
      withdrawnCaption: 'including fees',
      nextPayDate: 'Next pay date',
      today: 'today',
      inDays_one: 'in {{count}} day',
      inDays_other: 'in {{count}} days',
    },
    inFlight: {
      title: 'Sending {{amount}}',
      delayedTitle: 'Your {{amount}} is delayed',
      message: 'You can withdraw again when this withdrawal finishes.',
    },
    suspended: {
      title: 'Your withdrawals are suspended',
      message: 'Your employer has turned off your access to payouts for now. Ask HR why.',
    },
    disconnected: {
      title: 'Your employer has left Poluchka',
      message: 'You cannot withdraw early now. Your salary will arrive as usual.',
    },
    paused: {
      title: 'Payouts are paused',
      message:
        'They are paused for the whole company. Try again later. Your salary will arrive as usual.',
    },
    overdue: {
      title: 'Waiting for your employer',
      message:
        'They have not reported what they withheld from your {{date}} salary. You cannot withdraw until they do. Remind the payroll office.',
    },
    ended: {
      title: 'You no longer work at this company',
      message: 'You can no longer withdraw here. You keep your transactions and statements.',
      withDebt:
        'The {{amount}} you withdrew early will be withheld from your final pay. You keep your transactions and statements.',
      withDebtAfterSettlement:
        'You still owe {{amount}} after your final pay. Ask the payroll office how to repay it.',
      linkEmployer: 'Link a new employer',
    },
    pendingNet: {
      title: '{{amount}} is with payroll',
      message:
        'This is your pay for {{range}}. Your employer will pay it, so it cannot be withdrawn early.',
      withDebt:
        'This is your pay for {{range}}. Your employer will withhold the {{debt}} you already withdrew and pay the rest.',
    },
    refund: {
      title: 'You will get {{amount}} back',
      message:
        'More was withheld from your salary than you withdrew. Your employer will return the difference on a pay date.',
      afterDismissal:
        'More was withheld from your salary than you withdrew. Ask the payroll office when it will be returned.',
    },
    carryOver: {
      title: '{{amount}} will be withheld later',
      message:
        'This part of what you withdrew has not been withheld yet. It carries over to later salaries with no interest and lowers the available amount.',
    },
    forecast: {
      title: 'On your pay date',
      estimate: 'about {{amount}}',
      period: 'For {{range}}',
      withholding: 'after {{amount}} is withheld',
      refund: 'with a {{amount}} refund',
      note: 'Based on the days your employer has reported so far.',
      noteWithDebt:
        'Based on the days your employer has reported so far. What is not withheld from one salary carries over to the next.',
    },
    latest: {
      title: 'Latest transactions',
      showAll: 'All transactions',
      emptyTitle: 'No transactions yet',
      emptyMessage: 'Come back after your first shift to see accruals and withdrawals here.',
    },
  },
});
