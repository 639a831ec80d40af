// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@poluchka/domain';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { messagesByNamespace } from './messagesByNamespace';

type MessagesByNamespace = typeof messagesByNamespace;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof MessagesByNamespace]: MessagesByNamespace[Name]['ru'] };
  }
}

function getResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(messagesByNamespace).map(([name, messages]) => [name, messages[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ru',
  fallbackLng: 'ru',
  defaultNS: 'common',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, getResources(language)])),
  initAsync: false,
  showSupportNotice: false,
  // React renders strings as text. Code that builds HTML escapes the translated string itself.
  interpolation: { escapeValue: false },
});
