import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { radii, shadows, spacing } from '../../global/theme';

interface StepCardProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function StepCard({ title, subtitle, children }: StepCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline" color="primary" align="center">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.signInCard, ...shadows.dialog },
  heading: { gap: spacing.xs, paddingTop: spacing.xs },
});
