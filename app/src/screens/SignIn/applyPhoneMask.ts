const COUNTRY_PREFIX = '+7';
const NATIONAL_DIGIT_COUNT = 10;

function getNationalDigits(text: string): string {
  const digits = text.replace(COUNTRY_PREFIX, '').replace(/\D/g, '');
  // A mobile number starts with 9, so a leading 7 or 8 is the country code or the trunk prefix.
  return /^[78](\d{10})?$/.test(digits) ? digits.slice(1) : digits;
}

/**
 * Formats a partly typed or pasted number as `+7 912 345-67-89`. A foreign or overlong number stays
 * as it is and fails validation: truncating it would produce the number of another person.
 */
export function applyPhoneMask(text: string, previousValue: string): string {
  if (/\+(?!7)/.test(text)) return text.trim();
  if (!/\d/.test(text)) return '';
  const digits = getNationalDigits(text);
  if (digits.length > NATIONAL_DIGIT_COUNT) {
    const isExtraKeystroke = text.length === previousValue.length + 1;
    return isExtraKeystroke ? previousValue : text.trim();
  }
  const subscriberNumber = [digits.slice(3, 6), digits.slice(6, 8), digits.slice(8)]
    .filter(Boolean)
    .join('-');
  return [COUNTRY_PREFIX, digits.slice(0, 3), subscriberNumber].filter(Boolean).join(' ');
}
