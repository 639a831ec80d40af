import { getAmountOptions, parseRubles, toKopecks } from '@poluchka/domain';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card/Card';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { FormField } from '../../components/FormField/FormField';
import { Slider } from '../../components/Slider/Slider';
import { useFormatters } from '../../global/i18n/useFormatters';
import { colors, spacing, typography } from '../../global/theme';
import { formatAmountText, useEnteredAmount, type AmountFormProps } from './amountForm';
import { AmountPresets } from './AmountPresets';
import { applyAmountMask } from './applyAmountMask';
import { ForecastChangeNotice } from './ForecastChangeNotice';

const MAX_INPUT_LENGTH = 14;

export function AmountCard({ account, form }: AmountFormProps): ReactElement {
  const { t } = useTranslation(['withdraw', 'home']);
  const { language, formatMoney, formatVisibleMoney } = useFormatters();
  const { text, amountKopecks, errorCode } = useEnteredAmount({ account, form });
  const options = useMemo(() => getAmountOptions(account), [account]);
  const { control, setValue } = form;
  const parsed = parseRubles(text);
  const sliderKopecks = parsed.isValid ? parsed.kopecks : options.minimumKopecks;
  const hasFee = account.employer.fee_fixed_kopecks > 0;
  const bounds = {
    minimum: formatVisibleMoney(options.minimumKopecks),
    maximum: formatMoney(options.maximumKopecks),
  };
  const selectedPreset = [...options.presets, options.maximumKopecks].find(
    (preset) => preset === amountKopecks,
  );

  const setAmount = useCallback(
    (amount: number) => setValue('amount', formatAmountText(toKopecks(amount), language)),
    [language, setValue],
  );

  return (
    <Card style={styles.card}>
      <DetailRow label={t('home:available')} value={account.balance.availableKopecks} />
      <FormField
        control={control}
        name="amount"
        label={t('amount.label')}
        icon="currency-rub"
        inputMode="decimal"
        returnKeyType="done"
        autoComplete="off"
        maxLength={MAX_INPUT_LENGTH}
        applyMask={applyAmountMask}
        hint={t(hasFee ? 'amount.hintWithFee' : 'amount.hint', bounds)}
        error={errorCode ? t(`amountErrors.${errorCode}`, bounds) : undefined}
        contentStyle={styles.input}
      />
      <Slider
        label={t('amount.slider')}
        minimum={options.minimumKopecks}
        maximum={options.maximumKopecks}
        step={options.stepKopecks}
        value={sliderKopecks}
        valueText={formatVisibleMoney(sliderKopecks)}
        onChange={setAmount}
      />
      <AmountPresets options={options} selectedKopecks={selectedPreset} onSelect={setAmount} />
      {amountKopecks !== null && (
        <ForecastChangeNotice account={account} amountKopecks={amountKopecks} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  input: {
    color: colors.primary,
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
    fontVariant: ['tabular-nums'],
  },
});
