import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps): ReactElement {
  const { text, tint, border } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tint, borderColor: border }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <AppText variant="captionStrong" style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width inside a column that stretches its children.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
