const LEGAL_FORM_ABBREVIATIONS = new Set(['ооо', 'оао', 'зао', 'пао', 'ао', 'нао', 'ooo', 'llc']);
const LEGAL_FORM_PHRASES =
  /общество с ограниченной ответственностью|((не)?публичное |открытое |закрытое )?акционерное общество/g;
const MAX_TOKEN_LENGTH = 20;

/** Splits a name or a search query into words, ignoring case, ё, punctuation and the legal form. */
export function splitEmployerName(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(LEGAL_FORM_PHRASES, ' ')
    .split(/[^0-9a-z\u0400-\u04FF]+/)
    .filter((word) => word !== '' && !LEGAL_FORM_ABBREVIATIONS.has(word))
    .map((word) => word.slice(0, MAX_TOKEN_LENGTH));
}

/** Returns `name_tokens`: every prefix of every word, so that a partly typed word matches. */
export function createNameTokens(name: string): string[] {
  const prefixes = splitEmployerName(name).flatMap((word) =>
    Array.from(word, (_, index) => word.slice(0, index + 1)),
  );
  return [...new Set(prefixes)];
}
