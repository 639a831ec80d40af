import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Selectable, type SelectableProps } from '../Selectable/Selectable';

interface TileProps extends SelectableProps {
  label: string;
  caption?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Tile({
  label,
  caption,
  icon,
  trailing,
  style,
  ...selectableProps
}: TileProps): ReactElement {
  const color = selectableProps.isDisabled ? 'textSecondary' : 'primary';
  return (
    <Selectable {...selectableProps} style={[styles.tile, style]}>
      {icon && <Icon name={icon} color={colors[color]} />}
      <View style={styles.text}>
        <AppText variant="labelStrong" color={color}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 52, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
