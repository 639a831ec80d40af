import { calculateBalance } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Chip } from '../../components/Chip/Chip';
import { ChipGroup } from '../../components/Chip/ChipGroup';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';
import { Slider } from '../../components/Slider/Slider';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';

const PRESET_PERCENTAGES = [10, 20, 30];
const STEP_PERCENTAGE = 5;

interface PercentageCardProps {
  account: Account;
  /** The percentage of the employer means that the personal limit is off. */
  selectedPct: number;
  onSelect: (percent: number) => void;
}

export function PercentageCard({
  account,
  selectedPct,
  onSelect,
}: PercentageCardProps): ReactElement {
  const { t } = useTranslation(['personalLimit', 'home']);
  const employerPct = account.employer.withdraw_limit_pct;
  const presets = [...PRESET_PERCENTAGES.filter((percent) => percent < employerPct), employerPct];

  return (
    <Card>
      <View>
        <AppText variant="display" color="primary" align="center">
          {selectedPct}%
        </AppText>
        <AppText variant="label" color="textSecondary" align="center">
          {t('valueCaption')}
        </AppText>
      </View>
      <Slider
        label={t('slider')}
        minimum={1}
        maximum={employerPct}
        step={STEP_PERCENTAGE}
        value={selectedPct}
        valueText={`${selectedPct}%`}
        onChange={onSelect}
      />
      <ChipGroup label={t('presets')}>
        {presets.map((percent) => (
          <Chip
            key={percent}
            label={percent < employerPct ? `${percent}%` : t('off')}
            isSelected={percent === selectedPct}
            onPress={() => onSelect(percent)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
      <Divider />
      <DetailRow label={t('home:available')} value={account.balance.availableKopecks} />
      {selectedPct !== account.limitPct && (
        <DetailRow
          isEmphasized
          label={t('preview', { percent: String(selectedPct) })}
          value={calculateBalance(account.employment, selectedPct).availableKopecks}
          testID="limit-preview"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.sm } });
