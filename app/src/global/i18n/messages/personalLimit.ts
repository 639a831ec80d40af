import { defineMessages } from '../defineMessages';

export const personalLimitMessages = defineMessages({
  ru: {
    description:
      'Работодатель разрешает получать заранее до {{percent}}% заработанного. Выберите долю поменьше, чтобы больше оставалось на день зарплаты.',
    valueCaption: 'заработанного можно получить заранее',
    offCaption: 'Действует только лимит работодателя',
    slider: 'Личный лимит',
    presets: 'Быстрый выбор лимита',
    off: 'Выключен',
    preview: 'При лимите {{percent}}%',
    captions: {
      unchanged: 'Снижение действует сразу, повышение — через 24 часа',
      lowering: 'Лимит начнёт действовать сразу. Повышение займёт 24 часа.',
      raising: 'Лимит повысится через 24 часа',
      offline: 'Чтобы изменить лимит, нужен интернет',
    },
    save: 'Сохранить',
    saved: 'Лимит сохранён',
    scheduled: 'Повышение запланировано',
    pendingRaise: {
      title: 'Лимит повысится до {{percent}}%',
      message: 'Это произойдёт {{time}}. Пока действует {{percent}}%.',
      cancel: 'Отменить повышение',
    },
  },
  en: {
    description:
      'Your employer lets you withdraw up to {{percent}}% of what you have earned. Choose a lower share to keep more for your pay date.',
    valueCaption: 'of your earnings can be withdrawn early',
    offCaption: 'Only your employer’s limit applies',
    slider: 'Personal limit',
    presets: 'Quick limits',
    off: 'Off',
    preview: 'With a {{percent}}% limit',
    captions: {
      unchanged: 'Lowering applies at once, raising after 24 hours',
      lowering: 'The limit applies at once. Raising it will take 24 hours.',
      raising: 'The limit will go up in 24 hours',
      offline: 'You need an internet connection to change the limit',
    },
    save: 'Save',
    saved: 'Limit saved',
    scheduled: 'Raise scheduled',
    pendingRaise: {
      title: 'The limit will go up to {{percent}}%',
      message: 'This happens on {{time}}. Until then it is {{percent}}%.',
      cancel: 'Cancel the raise',
    },
  },
});
