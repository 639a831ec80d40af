import type { WithdrawalRefusal } from '../errorCodes';
import type { AccountSummary } from '../ledger/accountSummary';
import {
  calculateMaximumAmount,
  findAccountRefusal,
  getMinimumAmount,
} from '../ledger/withdrawalValidation';
import { KOPECKS_PER_RUBLE, toKopecks, type Kopecks } from '../money/kopecks';

const PRESET_COUNT = 3;
const MAX_SLIDER_STEP_COUNT = 100;

function convertRubles(rubles: number): Kopecks {
  return toKopecks(rubles * KOPECKS_PER_RUBLE);
}

const PRESET_AMOUNTS = [100, 300, 500, 1000, 3000, 5000].map(convertRubles);
const SLIDER_STEPS = [1, 10, 50, 100, 500, 1000, 5000].map(convertRubles);
const MAX_SLIDER_STEP = convertRubles(10_000);

export interface AmountOptions {
  minimumKopecks: Kopecks;
  /** Below `minimumKopecks` when no amount is valid. */
  maximumKopecks: Kopecks;
  stepKopecks: Kopecks;
  /** Round valid amounts below the maximum, ascending. */
  presets: Kopecks[];
  /** The last paid amount, or null when it is invalid now. The maximum is never preselected. */
  initialKopecks: Kopecks | null;
}

/** Returns the refusal that disables the Withdraw button, before a card and an amount are chosen. */
export function findAvailabilityRefusal(summary: AccountSummary): WithdrawalRefusal | null {
  const isBelowMinimum = summary.balance.availableKopecks < getMinimumAmount(summary.employer);
  return findAccountRefusal(summary) ?? (isBelowMinimum ? 'below_minimum' : null);
}

export function getAmountOptions(summary: AccountSummary): AmountOptions {
  const minimumKopecks = getMinimumAmount(summary.employer);
  const maximumKopecks = calculateMaximumAmount(summary);
  const canSuggest = (amount: Kopecks): boolean =>
    amount >= minimumKopecks && amount < maximumKopecks;
  const lastAmount = summary.employment.last_withdrawal_kopecks;
  const range = maximumKopecks - minimumKopecks;
  return {
    minimumKopecks,
    maximumKopecks,
    stepKopecks:
      SLIDER_STEPS.find((step) => range <= step * MAX_SLIDER_STEP_COUNT) ?? MAX_SLIDER_STEP,
    presets: PRESET_AMOUNTS.filter(canSuggest).slice(-PRESET_COUNT),
    initialKopecks: lastAmount !== null && canSuggest(lastAmount) ? lastAmount : null,
  };
}
