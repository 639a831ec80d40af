import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Grid } from '../../components/Grid/Grid';
import { Hero } from '../../components/Hero/Hero';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { radii, sizes, spacing } from '../../global/theme';

export function HeroSkeleton(): ReactElement {
  const statistic = (
    <Card>
      <Skeleton height={20} width="75%" radius={radii.inset} />
      <Skeleton height={24} radius={radii.inset} />
    </Card>
  );
  return (
    <Hero
      overlap={
        <Grid>
          {statistic}
          {statistic}
          {statistic}
          {statistic}
        </Grid>
      }
    >
      <View style={styles.content}>
        <Skeleton height={20} width="45%" radius={radii.inset} isOnPrimary />
        <Skeleton height={40} width="70%" radius={radii.inset} isOnPrimary />
        <Skeleton height={sizes.button} radius={radii.control} isOnPrimary />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.md } });
