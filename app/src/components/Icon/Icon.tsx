import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../global/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or the adjacent text provides the accessible name. */
export function Icon({ name, size = 22, color = colors.primary }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color}
        selectable={false}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
