import type { FailureReason } from '@poluchka/domain';

const ru: Record<FailureReason, string> = {
  employment_inactive:
    'Работодатель закрыл вам доступ к выплатам. Уточните причину в отделе кадров.',
  payouts_paused: 'Выплаты в вашей компании временно приостановлены. Попробуйте позже.',
  settlement_overdue:
    'Работодатель ещё не прислал расчёт по прошлой зарплате. Напомните о нём бухгалтерии.',
  withdrawal_in_flight: 'Предыдущий перевод ещё выполняется. Дождитесь его и повторите.',
  card_missing: 'Карту удалили до отправки перевода. Выберите другую карту и повторите.',
  card_on_hold:
    'Новая карта начинает работать через 24 часа после входа по коду. Выберите прежнюю карту или подождите.',
  fee_changed: 'Комиссия изменилась. Проверьте новую и подтвердите перевод ещё раз.',
  below_minimum: 'Сумма меньше минимальной. Укажите сумму побольше.',
  exceeds_available: 'Сумма с комиссией больше доступной. Укажите сумму поменьше.',
  card_expired: 'Срок действия карты истёк. Добавьте новую карту и повторите.',
  card_blocked: 'Карта заблокирована. Выберите другую карту или позвоните в свой банк.',
  card_invalid: 'Банк не принял данные карты. Добавьте её заново или выберите другую.',
  card_limit_exceeded:
    'Превышен лимит пополнения карты. Укажите сумму поменьше или выберите другую карту.',
  issuer_unavailable: 'Ваш банк не отвечает. Повторите позже или выберите карту другого банка.',
  insufficient_funds:
    'Сервис выплат сейчас не может отправить деньги. С вашей картой всё в порядке, повторите позже.',
  declined: 'Банк отклонил перевод. Выберите другую карту или уточните причину в своём банке.',
  request_expired: 'Мы не успели обработать заявку за час и отменили её. Отправьте новую.',
  cancelled_by_operator:
    'Банк не подтвердил перевод, и служба поддержки отменила его. Отправьте новую заявку.',
};

const en: typeof ru = {
  employment_inactive: 'Your employer has turned off your access to payouts. Ask HR why.',
  payouts_paused: 'Payouts at your company are paused for now. Try again later.',
  settlement_overdue:
    'Your employer has not reported your last salary yet. Remind the payroll office about it.',
  withdrawal_in_flight: 'Your previous withdrawal is still in progress. Wait for it and try again.',
  card_missing:
    'The card was deleted before the money was sent. Choose another card and try again.',
  card_on_hold:
    'A new card starts working 24 hours after you sign in with a code. Choose an earlier card or wait.',
  fee_changed: 'The fee has changed. Check the new fee and confirm again.',
  below_minimum: 'The amount is below the minimum. Enter a larger amount.',
  exceeds_available: 'The amount with the fee exceeds available. Enter a smaller amount.',
  card_expired: 'The card has expired. Add a new card and try again.',
  card_blocked: 'The card is blocked. Choose another card or call your bank.',
  card_invalid: 'The bank did not accept the card details. Add the card again or choose another.',
  card_limit_exceeded:
    'The card has reached its top-up limit. Enter a smaller amount or choose another card.',
  issuer_unavailable: 'Your bank is not responding. Try later or choose a card from another bank.',
  insufficient_funds:
    'The payout service cannot send money right now. Your card is fine, so try again later.',
  declined: 'The bank declined the transfer. Choose another card or ask your bank why.',
  request_expired:
    'We could not process the request within an hour and cancelled it. Send a new one.',
  cancelled_by_operator:
    'The bank did not confirm the transfer, so support cancelled it. Send a new request.',
};

export const failuresMessages = { ru, en };
