import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../global/theme';
import { Icon, type IconName } from '../Icon/Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, tone = 'info', size = 40 }: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
