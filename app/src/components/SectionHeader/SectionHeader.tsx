import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** A badge, an amount or a link beside the title. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, subtitle, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="section" color="primary" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {subtitle ? (
        <AppText variant="label" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
