import { defineMessages } from '../defineMessages';

export const cardsMessages = defineMessages({
  ru: {
    cardTitle: 'Карта ••\u00A0{{last4}}',
    addedOn: 'Добавлена {{date}}',
    default: 'Основная',
    makeDefault: 'Сделать основной',
    add: 'Добавить карту',
    offline: 'Чтобы изменить карты, нужен интернет',
    securityNote: 'Номер карты получает только платёжный сервис. Мы видим лишь последние 4 цифры.',
    empty: {
      title: 'Карт пока нет',
      message: 'Добавьте свою карту, чтобы получать на неё заработанное.',
    },
    hold: {
      caption: 'Начнёт работать {{time}}',
      message:
        'Для защиты ваших денег новая карта начинает работать через 24 часа после входа по коду.',
    },
    deletion: {
      label: 'Удалить карту {{last4}}',
      title: 'Удалить карту ••\u00A0{{last4}}?',
      message: 'Переводы, уже переданные в\u00A0банк, не\u00A0отменятся.',
      onlyCard:
        'Это ваша единственная карта. Чтобы снова получить деньги, нужно будет добавить другую.',
      confirm: 'Удалить',
    },
    form: {
      saving: 'Сохраняем карту…',
      saved: 'Карта ••\u00A0{{last4}} сохранена',
      loadFailed: 'Форма карты не открылась',
      saveFailed: 'Не удалось сохранить карту',
      checkConnection: 'Проверьте интернет и попробуйте ещё раз.',
    },
  },
  en: {
    cardTitle: 'Card ••\u00A0{{last4}}',
    addedOn: 'Added {{date}}',
    default: 'Default',
    makeDefault: 'Make default',
    add: 'Add card',
    offline: 'You need an internet connection to change cards',
    securityNote: 'Only the payment service gets the card number. We see just the last 4 digits.',
    empty: { title: 'No cards yet', message: 'Add your own card to receive what you have earned.' },
    hold: {
      caption: 'Works from {{time}}',
      message:
        'To protect your money, a new card starts working 24 hours after you sign in with a code.',
    },
    deletion: {
      label: 'Delete card {{last4}}',
      title: 'Delete card ••\u00A0{{last4}}?',
      message: 'This does not cancel transfers that are already with the bank.',
      onlyCard: 'This is your only card. You will need to add another to withdraw again.',
      confirm: 'Delete',
    },
    form: {
      saving: 'Saving the card…',
      saved: 'Card ••\u00A0{{last4}} saved',
      loadFailed: 'The card form did not open',
      saveFailed: 'Could not save the card',
      checkConnection: 'Check your internet connection and try again.',
    },
  },
});
