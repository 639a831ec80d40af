import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon, type IconName } from '../../components/Icon/Icon';
import { colors, sizes, spacing } from '../../global/theme';

export interface SettingRowProps {
  icon: IconName;
  label: string;
  hint?: string;
}

/** `children` is the control. It moves to its own line when it does not fit beside the label. */
export function SettingRow({
  icon,
  label,
  hint,
  children,
}: PropsWithChildren<SettingRowProps>): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={colors.textSecondary} />
      <View style={hint ? styles.wrappingText : styles.text}>
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flexGrow: 1 },
  wrappingText: { flex: 1 },
});
