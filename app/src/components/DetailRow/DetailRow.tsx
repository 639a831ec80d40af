import type { Kopecks } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, typography } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { useFontScale } from '../AppText/useFontScale';
import { Icon, type IconName } from '../Icon/Icon';
import { MoneyText } from '../MoneyText/MoneyText';
import { SplitRow } from '../SplitRow/SplitRow';

const ICON_SIZE = 18;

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
    <AppText variant={variant} color="primary" style={styles.value}>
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
  const lineHeight = typography.label.lineHeight * useFontScale();
  return (
    <View accessible style={styles.container} testID={testID}>
      <View style={styles.row}>
        {icon && (
          <View style={[styles.icon, { height: lineHeight }]}>
            <Icon
              name={icon}
              size={ICON_SIZE}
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
        </SplitRow>
      </View>
      {caption ? (
        <AppText variant="caption" color="textSecondary" style={icon && styles.indentedCaption}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  indentedCaption: { paddingLeft: ICON_SIZE + spacing.sm },
});
