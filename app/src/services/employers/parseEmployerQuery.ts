import { INN_LENGTH, isValidInn, splitEmployerName } from '@poluchka/domain';

const MIN_NAME_LENGTH = 2;

type EmployerQuery =
  | { kind: 'empty' }
  | { kind: 'partialInn'; missingDigitCount: number }
  | { kind: 'invalidInn' }
  | EmployerSearchQuery;

export type EmployerSearchQuery = { kind: 'inn'; inn: string } | { kind: 'name'; words: string[] };

/** Digits, optionally with spaces and an "ИНН" prefix, are an INN. Any other text is a name. */
export function parseEmployerQuery(text: string): EmployerQuery {
  const inn = /^(?:инн|inn)?:?(\d+)$/.exec(text.toLowerCase().replace(/\s/g, ''))?.[1];
  if (inn === undefined) {
    const words = splitEmployerName(text);
    return words.join('').length < MIN_NAME_LENGTH ? { kind: 'empty' } : { kind: 'name', words };
  }
  if (inn.length < INN_LENGTH) {
    return { kind: 'partialInn', missingDigitCount: INN_LENGTH - inn.length };
  }
  return isValidInn(inn) ? { kind: 'inn', inn } : { kind: 'invalidInn' };
}
