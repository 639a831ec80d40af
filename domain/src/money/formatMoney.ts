import { KOPECKS_PER_RUBLE, toKopecks, type Kopecks } from './kopecks';

export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

interface NumberSymbols {
  minus: string;
  group: string;
  decimal: string;
}

const NO_BREAK_SPACE = '\u00A0';

// Intl.NumberFormat is not used: Hermes implements it differently on iOS and Android.
const SYMBOLS_BY_LANGUAGE: Record<Language, NumberSymbols> = {
  ru: { minus: '−', group: NO_BREAK_SPACE, decimal: ',' },
  en: { minus: '−', group: ',', decimal: '.' },
};

function formatWithSymbols(amount: Kopecks, { minus, group, decimal }: NumberSymbols): string {
  const magnitude = Math.abs(amount);
  const rubles = String(Math.floor(magnitude / KOPECKS_PER_RUBLE));
  const kopecks = String(magnitude % KOPECKS_PER_RUBLE).padStart(2, '0');
  return `${amount < 0 ? minus : ''}${rubles.replace(/\B(?=(\d{3})+$)/g, group)}${decimal}${kopecks}`;
}

/** Returns `5 000,00` in Russian and `5,000.00` in English. */
export function formatAmount(amount: Kopecks, language: Language): string {
  return formatWithSymbols(amount, SYMBOLS_BY_LANGUAGE[language]);
}

/** Returns `5 000,00 ₽` in Russian and `5,000.00 ₽` in English, with no-break spaces. */
export function formatMoney(amount: Kopecks, language: Language): string {
  return `${formatAmount(amount, language)}${NO_BREAK_SPACE}₽`;
}

/** Returns the machine-readable form `5000.00`. */
export function formatDecimalRubles(amount: Kopecks): string {
  return formatWithSymbols(amount, { minus: '-', group: '', decimal: '.' });
}

const THOUSANDS_SUFFIX: Record<Language, string> = { ru: `${NO_BREAK_SPACE}тыс`, en: 'K' };

/** Returns whole rubles, or whole thousands of them, for a chart axis or a calendar cell. */
export function formatTruncatedAmount(
  amount: Kopecks,
  language: Language,
  unit: 'rubles' | 'thousands',
): string {
  const scaledAmount = unit === 'thousands' ? toKopecks(Math.trunc(amount / 1000)) : amount;
  const integerPart = formatAmount(scaledAmount, language).slice(0, -',00'.length);
  return unit === 'thousands' && amount !== 0
    ? integerPart + THOUSANDS_SUFFIX[language]
    : integerPart;
}
