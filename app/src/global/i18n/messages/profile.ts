import { defineMessages } from '../defineMessages';

export const profileMessages = defineMessages({
  ru: {
    details: {
      title: 'Ваши данные',
      employer: 'Работодатель',
      inn: 'ИНН работодателя',
      personnelNumber: 'Табельный номер',
      phone: 'Телефон',
      noEmployer: 'Не выбран',
      source:
        'Имя и табельный номер передаёт работодатель. Если в них ошибка, обратитесь в отдел кадров.',
    },
    status: {
      suspended: 'Выплаты приостановлены',
      ended: 'Работа завершена',
    },
    personalLimit: {
      off: 'Выключен',
      value: '{{percent}}% от заработанного',
    },
    previousEmployers: {
      title: 'Прежние места работы',
      notice: 'Прежнее место работы',
      personnelNumber: 'Табельный номер {{number}}',
    },
    settings: {
      title: 'Настройки',
      language: 'Язык',
      hideAmounts: 'Скрывать суммы',
      hideAmountsHint: 'Вместо сумм на экране будут точки',
      appLock: 'Защита входа',
      appLockHint: 'Отпечаток, лицо или код телефона при запуске и после {{minutes}} минут в фоне',
      appLockUnavailable: 'Сначала включите блокировку экрана в настройках телефона.',
    },
    deletion: {
      open: 'Удалить аккаунт',
      title: 'Удалить аккаунт?',
      removedTitle: 'Что удалим',
      removed: 'Профиль, вход по номеру телефона и карты. Вернуть их не получится.',
      keptTitle: 'Что останется',
      kept: 'Начисления, переводы и кадровые данные от работодателя: их нужно хранить по закону.',
      owedTitle: 'Осталось удержать {{amount}}',
      owed: 'Это полученные заранее деньги и комиссии. Работодатель удержит их из зарплаты и после удаления аккаунта.',
      nothingOwed: 'Удерживать из зарплаты нечего: вы ничего не должны.',
      withdrawalInFlight:
        'Сейчас идёт перевод на карту. Удалить аккаунт можно будет, когда он завершится.',
      offline: 'Чтобы удалить аккаунт, нужен интернет.',
      balanceError: 'Не удалось проверить, сколько осталось удержать. Нажмите, чтобы повторить.',
      confirm: 'Удалить',
      done: 'Аккаунт удалён',
    },
    version: 'Получка, версия {{version}}',
  },
  en: {
    details: {
      title: 'Your details',
      employer: 'Employer',
      inn: 'Employer INN',
      personnelNumber: 'Personnel number',
      phone: 'Phone',
      noEmployer: 'Not linked',
      source:
        'Your employer provides your name and personnel number. If they are wrong, contact HR.',
    },
    status: {
      suspended: 'Withdrawals suspended',
      ended: 'Employment ended',
    },
    personalLimit: {
      off: 'Off',
      value: '{{percent}}% of earnings',
    },
    previousEmployers: {
      title: 'Previous employers',
      notice: 'Previous employer',
      personnelNumber: 'Personnel number {{number}}',
    },
    settings: {
      title: 'Settings',
      language: 'Language',
      hideAmounts: 'Hide amounts',
      hideAmountsHint: 'Shows dots in place of amounts',
      appLock: 'App lock',
      appLockHint:
        'Fingerprint, face or phone passcode on start and after {{minutes}} minutes in the background',
      appLockUnavailable: 'First turn on screen lock in your phone settings.',
    },
    deletion: {
      open: 'Delete account',
      title: 'Delete your account?',
      removedTitle: 'What we delete',
      removed: 'Your profile, phone sign-in and cards. This cannot be undone.',
      keptTitle: 'What is kept',
      kept: 'Accruals, withdrawals and the HR data from your employer, as the law requires.',
      owedTitle: 'You still owe {{amount}}',
      owed: 'This is pay you received early, plus fees. Your employer will withhold it from your salary even after deletion.',
      nothingOwed: 'You owe nothing, so nothing will be withheld from your salary.',
      withdrawalInFlight:
        'A withdrawal is in progress. You can delete your account once it finishes.',
      offline: 'You need an internet connection to delete your account.',
      balanceError: 'Could not check how much you owe. Tap to try again.',
      confirm: 'Delete',
      done: 'Account deleted',
    },
    version: 'Poluchka, version {{version}}',
  },
});
