import type { ReactElement } from 'react';
import { colors } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Selectable, type SelectableProps } from '../Selectable/Selectable';

interface ChipProps extends SelectableProps {
  label: string;
  icon?: IconName;
}

export function Chip({ label, icon, ...selectableProps }: ChipProps): ReactElement {
  const color = selectableProps.isSelected ? 'primary' : 'text';
  return (
    <Selectable {...selectableProps}>
      {icon && <Icon name={icon} size={18} color={colors[color]} />}
      <AppText variant="labelStrong" color={color}>
        {label}
      </AppText>
    </Selectable>
  );
}
