import { addDuration, DAY_MS } from '../calendar/durations';

// Mobile operators reissue phone numbers. Each code sign-in to an account that has been paid is a
// cutoff: for the next 24 hours, a card saved after it receives no payout.
const CARD_HOLD_MS = DAY_MS;

function listActiveCutoffs(cutoffs: Date[], now: Date): Date[] {
  return cutoffs.filter((cutoff) => addDuration(cutoff, CARD_HOLD_MS) > now);
}

/** Adds a cutoff and drops expired ones. Active cutoffs stay, so a later sign-in releases no card. */
export function addCardCutoff(cutoffs: Date[], signedInAt: Date, now: Date): Date[] {
  return listActiveCutoffs([...cutoffs, signedInAt], now);
}

/** Returns the instant from which the card receives payouts, or null when it already does. */
export function getCardHoldEnd(cutoffs: Date[], cardCreatedAt: Date, now: Date): Date | null {
  const cutoffTimes = listActiveCutoffs(cutoffs, now)
    .filter((cutoff) => cutoff <= cardCreatedAt)
    .map((cutoff) => cutoff.getTime());
  return cutoffTimes.length === 0 ? null : new Date(Math.max(...cutoffTimes) + CARD_HOLD_MS);
}
