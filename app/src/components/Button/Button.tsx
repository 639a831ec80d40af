import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  gradients,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorName,
} from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

/** `accent` is only for a navy background. */
export type ButtonVariant =
  'primary' | 'accent' | 'destructive' | 'outlined' | 'text' | 'destructiveText';

interface Appearance {
  labelColor: ColorName;
  gradient?: readonly [string, string];
  container?: ViewStyle;
}

const APPEARANCES: Record<ButtonVariant, Appearance> = {
  primary: {
    labelColor: 'onPrimary',
    gradient: gradients.button,
    container: { backgroundColor: colors.primary, ...shadows.button },
  },
  accent: { labelColor: 'primary', container: { backgroundColor: colors.accent } },
  destructive: {
    labelColor: 'onPrimary',
    gradient: gradients.destructive,
    container: { backgroundColor: colors.danger },
  },
  outlined: {
    labelColor: 'primary',
    container: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.primary },
  },
  text: { labelColor: 'primary' },
  destructiveText: { labelColor: 'danger' },
};

function getAppearance(variant: ButtonVariant, isDisabled: boolean): Appearance {
  const appearance = APPEARANCES[variant];
  if (!isDisabled) return appearance;
  if (variant === 'accent') {
    return {
      labelColor: 'onPrimarySecondary',
      container: { backgroundColor: colors.onPrimaryOverlay },
    };
  }
  return {
    labelColor: 'onDisabled',
    container: appearance.container && { backgroundColor: colors.disabled },
  };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { labelColor, gradient, container } = getAppearance(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, container, style]}
    >
      {gradient && (
        <LinearGradient colors={gradient} start={[0, 0]} end={[1, 0]} style={styles.gradient} />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={colors[labelColor]} />}
      <AppText variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
