const ru = {
  title: 'Карта для выплат',
  description: 'Нужен только номер. Срок действия и код с оборота вводить не надо.',
  numberLabel: 'Номер карты',
  incompleteNumber: 'Введите все цифры номера карты',
  invalidNumber: 'В номере ошибка. Сверьте его с картой',
  submit: 'Сохранить карту',
  testCardsTitle: 'Тестовые карты',
  testCardsHint:
    'Это тестовая форма, деньги не переводятся. Нажмите на карту, чтобы подставить номер.',
  behaviors: {
    succeed: 'Выплата проходит сразу',
    decline: 'Банк отклоняет выплату',
    pending: 'Выплата остаётся в обработке',
    hang: 'Банк не отвечает',
    timeout_after_payout: 'Деньги уходят, ответ теряется',
  },
};

const en: typeof ru = {
  title: 'Card for payouts',
  description: 'Only the number is needed, with no expiry date or security code.',
  numberLabel: 'Card number',
  incompleteNumber: 'Enter all digits of the card number',
  invalidNumber: 'The number has a mistake. Check it against your card',
  submit: 'Save card',
  testCardsTitle: 'Test cards',
  testCardsHint: 'This is a test form and no money moves. Tap a card to fill in its number.',
  behaviors: {
    succeed: 'Pays at once',
    decline: 'The bank declines',
    pending: 'Stays in processing',
    hang: 'The bank does not answer',
    timeout_after_payout: 'Pays, but the answer is lost',
  },
};

export const CARD_FORM_MESSAGES = { ru, en };
