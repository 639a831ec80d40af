import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../global/theme';
import { Touchable } from '../Touchable/Touchable';

export interface SelectableProps {
  onPress: () => void;
  /** When defined, the role is `radio`; otherwise it is `button`. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The outlined container that `Chip` and `Tile` share. */
export function Selectable({
  onPress,
  isSelected,
  style,
  children,
}: SelectableProps & { children: ReactNode }): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.container, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
