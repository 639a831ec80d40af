import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as z from 'zod';

/** Returns the E.164 form of a Russian mobile number, or null. Kazakhstan shares +7. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'RU', extract: false });
  const isRussianMobile = phone?.country === 'RU' && phone.getType() === 'MOBILE' && !phone.ext;
  return isRussianMobile ? phone.number : null;
}

/** Formats an E.164 Russian number as `+7 912 345-67-89`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

export const phoneSchema = z.string().transform(normalizePhone).pipe(z.string('invalid_phone'));
