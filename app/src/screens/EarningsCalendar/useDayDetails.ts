import {
  formatTruncatedAmount,
  type CalendarDate,
  type EarningsDay,
  type Kopecks,
} from '@poluchka/domain';
import { useTranslation } from 'react-i18next';
import type { DayDetails } from '../../components/MonthCalendar/MonthCalendar';
import { useFormatters } from '../../global/i18n/useFormatters';
import { MARK_COLORS } from './markColors';

/** Six digits of rubles do not fit a cell. */
const THOUSANDS_CAPTION_KOPECKS = 10_000_000;

export function useDayDetails(
  days: EarningsDay[],
  reportedThrough: CalendarDate | null,
): Record<CalendarDate, DayDetails> {
  const { t } = useTranslation('insights', { keyPrefix: 'calendar.marks' });
  const { language, areAmountsHidden, formatMoney } = useFormatters();

  function formatCaption(net: Kopecks): string {
    const unit = Math.abs(net) >= THOUSANDS_CAPTION_KOPECKS ? 'thousands' : 'rubles';
    return areAmountsHidden ? '•••' : formatTruncatedAmount(net, language, unit);
  }

  return Object.fromEntries(
    days.map(({ date, accrual, marks }) => {
      const labels = [accrual && formatMoney(accrual.net_kopecks), ...marks.map((mark) => t(mark))];
      const details: DayDetails = {
        caption: accrual ? formatCaption(accrual.net_kopecks) : undefined,
        dotColors: marks.map((mark) => MARK_COLORS[mark]),
        isMuted: date > (reportedThrough ?? ''),
        description: labels.filter(Boolean).join(', '),
      };
      return [date, details];
    }),
  );
}
