import type { Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../global/i18n/useFormatters';
import { FittedText, type FittedTextProps } from '../FittedText/FittedText';

interface MoneyTextProps extends Omit<FittedTextProps, 'children'> {
  amount: Kopecks;
  /** Adds `+` before a positive amount. */
  isSigned?: boolean;
}

/** A standalone amount that never wraps. Inside a sentence, use `useFormatters` instead. */
export function MoneyText({
  amount,
  isSigned = false,
  variant = 'bodyStrong',
  color = 'primary',
  ...textProps
}: MoneyTextProps): ReactElement {
  const { t } = useTranslation();
  const { areAmountsHidden, formatMoney, formatSignedMoney } = useFormatters();
  return (
    <FittedText
      variant={variant}
      color={color}
      {...(areAmountsHidden && { role: 'img', 'aria-label': t('hiddenAmount') })}
      {...textProps}
    >
      {isSigned ? formatSignedMoney(amount) : formatMoney(amount)}
    </FittedText>
  );
}
