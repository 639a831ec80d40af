import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { useFontScale } from '../AppText/useFontScale';

/** Fits a 12-letter word at font size 14. */
const MIN_LEADING_WIDTH = 100;

interface SplitRowProps {
  children: ReactNode;
  trailing: ReactNode;
  align?: 'flex-start' | 'center';
}

/** Two columns. `trailing` moves to its own line when `children` would become too narrow. */
export function SplitRow({
  children,
  trailing,
  align = 'flex-start',
}: SplitRowProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.row, { alignItems: align }]}>
      <View style={[styles.leading, { flexBasis: MIN_LEADING_WIDTH * fontScale }]}>{children}</View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',

    columnGap: spacing.sm,
    rowGap: 2,
  },
  leading: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs },
});
