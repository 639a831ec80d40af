import type { Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { MoneyText } from '../MoneyText/MoneyText';
import { SplitRow } from '../SplitRow/SplitRow';

interface DetailRowProps {
  label: string;
  value: Kopecks | string | ReactElement;
  /** An explanation below the label. */
  caption?: string;
  icon?: IconName;
  /** For a total. */
  isEmphasized?: boolean;
  testID?: string;
}

function DetailValue({
  value,
  isEmphasized,
}: Pick<DetailRowProps, 'value' | 'isEmphasized'>): ReactElement {
  const variant = isEmphasized ? 'bodyStrong' : 'labelStrong';
  if (typeof value === 'number') return <MoneyText amount={value} variant={variant} />;
  if (typeof value !== 'string') return value;
  return (
    <AppText variant={variant} color="primary" align="right" style={styles.value}>
      {value}
    </AppText>
  );
}

export function DetailRow({
  label,
  value,
  caption,
  icon,
  isEmphasized = false,
  testID,
}: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row} testID={testID}>
      {icon && (
        <View style={styles.icon}>
          <Icon
            name={icon}
            size={18}
            color={isEmphasized ? colors.primary : colors.textSecondary}
          />
        </View>
      )}
      <SplitRow trailing={<DetailValue value={value} isEmphasized={isEmphasized} />}>
        <AppText
          variant={isEmphasized ? 'bodyStrong' : 'label'}
          color={isEmphasized ? 'primary' : 'text'}
        >
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 1 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
