import { getEffectiveLimitPct } from '../accounts/personalLimit';
import type { CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timeZones';
import type { Employer } from '../documents/employer';
import type { Employment } from '../documents/employment';
import { calculateBalance, type Balance } from './balance';
import { applyDueClosures, type LedgerUpdate } from './closing';

/** An employment at one instant, with due closures and the personal limit applied. */
export interface AccountSummary extends LedgerUpdate {
  employer: Employer;
  now: Date;
  today: CalendarDate;
  /** The lower of the limit of the employer and the personal limit. */
  limitPct: number;
  balance: Balance;
}

/** The app displays this summary, and the server validates a withdrawal against it. */
export function summarizeAccount(
  employment: Employment,
  employer: Employer,
  now: Date,
): AccountSummary {
  const today = getLocalDate(now, employer.time_zone);
  const update = applyDueClosures(employment, employer, today);
  const limitPct = getEffectiveLimitPct(
    employment.personal_limit,
    employer.withdraw_limit_pct,
    now,
  );
  const balance = calculateBalance(update.employment, limitPct);
  return { ...update, employer, now, today, limitPct, balance };
}
