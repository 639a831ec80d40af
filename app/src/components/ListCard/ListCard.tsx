import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Card, type CardProps } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { SplitRow } from '../SplitRow/SplitRow';

interface ListCardProps extends Omit<CardProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** The right column: an amount, a badge, or both in a fragment. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Full-width content below the row. */
  children?: ReactNode;
}

export function ListCard({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  hasChevron = false,
  children,
  style,
  ...cardProps
}: ListCardProps): ReactElement {
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} />
        <SplitRow trailing={trailing} align="center">
          <AppText variant="labelStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </SplitRow>
        {hasChevron && <Icon name="chevron-right" size={20} color={colors.outline} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
