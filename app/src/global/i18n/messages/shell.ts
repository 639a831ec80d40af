import { defineMessages } from '../defineMessages';

export const shellMessages = defineMessages({
  ru: {
    routes: {
      SignIn: 'Вход',
      EmployerCheck: 'Ваш работодатель',
      EmployeeMatch: 'Подтверждение',
      Home: 'Главная',
      Explainer: 'Как считается сумма',
      Withdraw: 'Получить деньги',
      WithdrawalResult: 'Перевод',
      PayoutCards: 'Мои карты',
      AddCard: 'Новая карта',
      PersonalLimit: 'Личный лимит',
      Transactions: 'Операции',
      TransactionDetail: 'Операция',
      Statement: 'Выписка',
      EarningsCalendar: 'Календарь',
      Deductions: 'Налоги и взносы',
      Analytics: 'Аналитика',
      Profile: 'Профиль',
    },
    signOut: {
      title: 'Выйти из аккаунта?',
      message:
        'Сохранённые суммы и выписки удалятся из приложения. Чтобы войти снова, понадобится код из СМС.',
    },
    lock: {
      title: 'Вход защищён',
      message: 'Подтвердите, что это вы: отпечатком, лицом или кодом телефона.',
      unlock: 'Разблокировать',
      prompt: 'Подтвердите, что это вы',
      unavailable:
        'На телефоне отключена блокировка экрана. Включите её или выйдите и войдите по коду из СМС.',
    },
    crash: {
      title: 'Что-то пошло не так',
      message: 'Экран не открылся. Ваши деньги и данные в сохранности.',
      restart: 'Вернуться в начало',
    },
  },
  en: {
    routes: {
      SignIn: 'Sign in',
      EmployerCheck: 'Employer check',
      EmployeeMatch: 'Employee match',
      Home: 'Home',
      Explainer: 'How it is calculated',
      Withdraw: 'Withdraw',
      WithdrawalResult: 'Withdrawal',
      PayoutCards: 'Payout cards',
      AddCard: 'New card',
      PersonalLimit: 'Personal limit',
      Transactions: 'Transactions',
      TransactionDetail: 'Transaction',
      Statement: 'Statement',
      EarningsCalendar: 'Calendar',
      Deductions: 'Deductions',
      Analytics: 'Analytics',
      Profile: 'Profile',
    },
    signOut: {
      title: 'Sign out?',
      message:
        'Saved figures and statements will be removed from the app. You will need an SMS code to sign in again.',
    },
    lock: {
      title: 'The app is locked',
      message: 'Confirm that it is you with your fingerprint, face or phone passcode.',
      unlock: 'Unlock',
      prompt: 'Confirm that it is you',
      unavailable:
        'Screen lock is off on this phone. Turn it on, or sign out and sign in with an SMS code.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'The screen did not open. Your money and data are safe.',
      restart: 'Back to start',
    },
  },
});
