/** Converts `21 100,40 ₽` to `21 100 ₽`, for an estimate. A masked amount does not change. */
export function omitKopecks(formattedMoney: string): string {
  return formattedMoney.replace(/[.,]\d\d(?=\s₽$)/, '');
}
