import * as z from 'zod';
import { addDuration, DAY_MS } from '../calendar/durations';
import { instantSchema, percentSchema } from '../documents/fields';

/** A null `limit_pct` means that only the limit of the employer applies. */
export const personalLimitSchema = z.object({
  limit_pct: percentSchema.nullable(),
  pending_raise: z
    .object({ limit_pct: percentSchema.nullable(), effective_at: instantSchema })
    .nullable(),
});
type PersonalLimit = z.infer<typeof personalLimitSchema>;

export const NO_PERSONAL_LIMIT: PersonalLimit = { limit_pct: null, pending_raise: null };
const RAISE_DELAY_MS = DAY_MS;

/** Applies a pending raise that is due at `now`. */
export function resolvePersonalLimit(limit: PersonalLimit, now: Date): PersonalLimit {
  const raise = limit.pending_raise;
  return raise && raise.effective_at <= now
    ? { limit_pct: raise.limit_pct, pending_raise: null }
    : limit;
}

export function getEffectiveLimitPct(limit: PersonalLimit, employerPct: number, now: Date): number {
  return Math.min(employerPct, resolvePersonalLimit(limit, now).limit_pct ?? employerPct);
}

/** Lowering applies at once and cancels a pending raise. Raising or turning off takes 24 hours. */
export function changePersonalLimit(
  limit: PersonalLimit,
  requestedPct: number | null,
  now: Date,
): PersonalLimit {
  const current = resolvePersonalLimit(limit, now);
  if ((requestedPct ?? Infinity) <= (current.limit_pct ?? Infinity)) {
    return { limit_pct: requestedPct, pending_raise: null };
  }
  // A repeated request keeps the original effective time.
  if (current.pending_raise?.limit_pct === requestedPct) return current;
  return {
    limit_pct: current.limit_pct,
    pending_raise: { limit_pct: requestedPct, effective_at: addDuration(now, RAISE_DELAY_MS) },
  };
}
