import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { gradients, spacing } from '../../global/theme';

const FADE_WIDTH = 32;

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
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {group}
      </ScrollView>
      <LinearGradient
        colors={gradients.scrollEdge}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  singleLine: { paddingLeft: spacing.lg, paddingRight: FADE_WIDTH },
  multiline: { flexWrap: 'wrap' },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});
