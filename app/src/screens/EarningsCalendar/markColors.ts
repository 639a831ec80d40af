import type { DayMark } from '@poluchka/domain';
import { colors, tones } from '../../global/theme';

export const MARK_COLORS: Record<DayMark, string> = {
  accrual: tones.success.border,
  correction: tones.warning.border,
  withdrawal: tones.processing.border,
  payDate: colors.primary,
};
