import type { AmountOptions, Kopecks } from '@poluchka/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { ChipGroup } from '../../components/Chip/ChipGroup';
import { useAppDependencies } from '../../global/AppDependencies';
import { omitKopecks } from '../../global/i18n/omitKopecks';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';

interface AmountPresetsProps {
  options: AmountOptions;
  selectedKopecks: Kopecks | undefined;
  onSelect: (amount: Kopecks) => void;
}

/** Memoized, because its parent renders on each step of the slider. */
export const AmountPresets = memo(function AmountPresets({
  options: { presets, maximumKopecks },
  selectedKopecks,
  onSelect,
}: AmountPresetsProps): ReactElement {
  const { t } = useTranslation('withdraw');
  const { formatVisibleMoney } = useFormatters();
  const { haptics } = useAppDependencies();

  function selectPreset(amount: Kopecks): void {
    haptics.playFeedback('selection');
    onSelect(amount);
  }

  return (
    <ChipGroup label={t('amount.presets')}>
      {[...presets, maximumKopecks].map((amount) => (
        <Chip
          key={amount}
          label={
            amount === maximumKopecks
              ? t('amount.maximum')
              : omitKopecks(formatVisibleMoney(amount))
          }
          isSelected={amount === selectedKopecks}
          onPress={() => selectPreset(amount)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
});

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.xs } });
