import { defineMessages } from '../defineMessages';

export const personalLimitMessages = defineMessages({
  ru: {
    description:
      'Работодатель разрешает получать заранее до {{percent}}% заработанного. Выберите долю поменьше, чтобы больше оставалось на день зарплаты.',
    valueCaption: 'заработанного можно получить\u00A0заранее',
    slider: 'Личный лимит',
    presets: 'Быстрый выбор лимита',
    off: 'Выключен',
    preview: 'При лимите {{percent}}%',
    captions: {
      unchanged: 'Снижение действует сразу, повышение\u00A0— через\u00A024\u00A0часа',
      lowering: 'Лимит снизится сразу. Чтобы повысить его снова, придётся подождать 24\u00A0часа.',
      raising: 'Лимит повысится через 24 часа',
      offline: 'Чтобы изменить лимит, нужен интернет',
    },
    save: 'Сохранить',
    saved: 'Лимит сохранён',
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
    slider: 'Personal limit',
    presets: 'Quick limits',
    off: 'Off',
    preview: 'With a {{percent}}% limit',
    captions: {
      unchanged: 'Lowering applies at once, raising after 24 hours',
      lowering: 'The limit applies at once. Raising it will take\u00A024\u00A0hours.',
      raising: 'The limit will go up in 24 hours',
      offline: 'You need an internet connection to change the limit',
    },
    save: 'Save',
    saved: 'Limit saved',
    pendingRaise: {
      title: 'The limit will go up to {{percent}}%',
      message: 'This happens on {{time}}. Until then it is {{percent}}%.',
      cancel: 'Cancel the raise',
    },
  },
});
