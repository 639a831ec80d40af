import { randomBytes, randomInt } from 'node:crypto';
import { calculateInnCheckDigit } from '@poluchka/domain';

export function createRandomDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Returns an INN with a valid check digit. Region code 00 belongs to no real organisation. */
export function createRandomInn(): string {
  const digits = `00${createRandomDigits(7)}`;
  return `${digits}${calculateInnCheckDigit(digits)}`;
}

/** Returns a Russian mobile number in E.164 form. */
export function createRandomPhone(): string {
  return `+79${createRandomDigits(9)}`;
}

/** Returns a private IPv4 address, for use as the key of a rate limit. */
export function createRandomClientAddress(): string {
  return `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

export function createRandomProjectId(): string {
  return `demo-${randomBytes(8).toString('hex')}`;
}
