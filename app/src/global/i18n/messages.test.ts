import { describe, expect, it, jest } from '@jest/globals';
import { CALLABLE_ERROR_CODES, LANGUAGES } from '@poluchka/domain';
import type { MessageTree } from './defineMessages';
import { messagesByNamespace } from './messagesByNamespace';
import { formatErrorMessage } from './useErrorMessage';

// Hermes lacks these parts of Intl. They are removed before the polyfill and i18next load.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
jest.resetModules();
const { i18n } = jest.requireActual<typeof import('.')>('.');

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;
const PLURAL_FORMS = { ru: ['one', 'few', 'many'], en: ['one', 'other'] };

function flattenMessages(tree: MessageTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Lists each key without its plural suffix, together with the variables of its text. */
function listSignatures(tree: MessageTree) {
  const signatures = flattenMessages(tree).map(([key, text]) => {
    const variables = [...new Set(text.match(/{{(?!count}}).+?}}/g))].sort();
    return [key.replace(PLURAL_SUFFIX_PATTERN, ''), ...variables].join(' ');
  });
  return [...new Set(signatures)].sort();
}

describe.each(Object.entries(messagesByNamespace))('namespace %s', (_name, messages) => {
  it('has the same keys and variables in both languages', () => {
    expect(listSignatures(messages.en)).toEqual(listSignatures(messages.ru));
  });

  it.each(LANGUAGES)('has every plural form of language %s', (language) => {
    const keys = flattenMessages(messages[language]).map(([key]) => key);
    const expectedKeys = keys.flatMap((key) =>
      PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`)),
    );
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});

describe('plurals without a native Intl.PluralRules', () => {
  it.each([
    [0, '0 дней', '0 days'],
    [1, '1 день', '1 day'],
    [2, '2 дня', '2 days'],
    [5, '5 дней', '5 days'],
    [11, '11 дней', '11 days'],
    [21, '21 день', '21 days'],
    [24, '24 дня', '24 days'],
    [112, '112 дней', '112 days'],
    [1001, '1001 день', '1001 days'],
  ])('selects the form for count=%d', (count, expectedRussian, expectedEnglish) => {
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
    expect(i18n.t('days', { count, lng: 'ru' })).toBe(expectedRussian);
    expect(i18n.t('days', { count, lng: 'en' })).toBe(expectedEnglish);
  });
});

describe('error messages', () => {
  it.each(LANGUAGES)('cover every callable error code in language %s', (language) => {
    expect(Object.keys(messagesByNamespace.errors[language])).toEqual(
      expect.arrayContaining([...CALLABLE_ERROR_CODES, 'network', 'unexpected']),
    );
  });

  it.each([
    [{ code: 'code_incorrect', remainingAttempts: 1 }, 'Неверный код. Осталась 1\u00A0попытка.'],
    [{ code: 'code_incorrect', remainingAttempts: 4 }, 'Неверный код. Осталось 4\u00A0попытки.'],
    [{ code: 'rate_limited', retryAfterSeconds: 5 }, 'через 1\u00A0минуту.'],
    [{ code: 'rate_limited', retryAfterSeconds: 3600 }, 'через 60\u00A0минут.'],
    [{ code: 'rate_limited', retryAfterSeconds: 3601 }, 'через 2\u00A0часа.'],
  ] as const)('include the details of %j', (details, expectedText) => {
    expect(formatErrorMessage(i18n.getFixedT('ru', 'errors'), details)).toContain(expectedText);
  });
});
