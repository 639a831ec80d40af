import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../global/theme';
import { Touchable } from '../Touchable/Touchable';

export interface CardProps {
  children: ReactNode;
  /** `tinted` is for summaries and results. */
  variant?: 'elevated' | 'tinted';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'elevated',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  elevated: { backgroundColor: colors.surface, ...shadows.card },
  tinted: { backgroundColor: colors.primaryTint },
});
