import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, sizes, spacing } from '../../global/theme';

interface HeroProps {
  children: ReactNode;
  /** Cards that overlap the bottom edge, normally a `Grid` of `StatisticCard`. */
  overlap: ReactNode;
}

export function Hero({ children, overlap }: HeroProps): ReactElement {
  return (
    <View>
      {/* The gradient runs upwards, so that its top edge has the colour of the header. */}
      <LinearGradient colors={gradients.hero} start={[0, 1]} end={[0, 0]} style={styles.gradient}>
        {children}
      </LinearGradient>
      <View style={styles.overlap}>{overlap}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl + sizes.heroOverlap,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.primary,
  },
  overlap: { marginTop: -sizes.heroOverlap, paddingHorizontal: spacing.lg },
});
