import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';

interface ChipGroupProps {
  /** The accessible name of the group. */
  label: string;
  /** One horizontally scrolling line, for a parent without padding. By default, chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, isScrollable = false, children }: ChipGroupProps): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.singleLine : styles.multiline]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  singleLine: { paddingHorizontal: spacing.lg },
  multiline: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
