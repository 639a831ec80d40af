import { employmentSchema, type CalendarMonth } from '@poluchka/domain';
import { defineCollection } from '../platform/collections';

// `monthly_totals` grows with history, so a bulk operation reads only the months that it changes.
// Such an employment must be written as a difference: see `writeLedgerUpdate`.
const FIXED_SIZE_FIELDS = employmentSchema.omit({ monthly_totals: true }).keyof().options;

/** Parses an employment that was read with `listEmploymentFields`. */
export const partialEmploymentSchema = employmentSchema.extend({
  monthly_totals: employmentSchema.shape.monthly_totals.default({}),
});
export const getPartialEmployments = defineCollection('employments', partialEmploymentSchema);

export function listEmploymentFields(months: CalendarMonth[] = []): string[] {
  return [...FIXED_SIZE_FIELDS, ...new Set(months.map((month) => `monthly_totals.${month}`))];
}
