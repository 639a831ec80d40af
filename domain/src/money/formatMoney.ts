import { KOPECKS_PER_RUBLE, type Kopecks } from './kopecks';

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
