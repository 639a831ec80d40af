import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Selectable, type SelectableProps } from '../Selectable/Selectable';

interface TileProps extends Omit<SelectableProps, 'style'> {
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
  ...selectableProps
}: TileProps): ReactElement {
  return (
    <Selectable {...selectableProps} style={styles.tile}>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText variant="labelStrong" color="primary">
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
