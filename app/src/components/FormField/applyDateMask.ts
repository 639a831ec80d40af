const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const SEPARATED_DATE_PATTERN = /^(\d{0,2})\D(\d{0,2})\D(\d{1,4})$/;

/** Formats typed digits or a pasted date as `DD.MM.YYYY`. */
export function applyDateMask(text: string): string {
  const dateText = text.trim().replace(ISO_DATE_PATTERN, '$3.$2.$1');
  // Keeping the parts lets the user edit the day or the month without shifting later digits.
  const parts = SEPARATED_DATE_PATTERN.exec(dateText);
  if (parts) return parts.slice(1).join('.');
  const digits = dateText.replace(/\D/g, '');
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('.');
}
