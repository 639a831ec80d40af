import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from '../../components/Touchable/Touchable';
import { useAppDependencies } from '../../global/AppDependencies';
import { colors, motion } from '../../global/theme';
import { SettingRow, type SettingRowProps } from './SettingRow';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends SettingRowProps {
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

/** The whole row is one switch. A native `Switch` inside it would be a second, nested control. */
export function SwitchRow({
  isChecked,
  isDisabled,
  onToggle,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { haptics } = useAppDependencies();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: motion.pressDurationMs }),
      },
    ],
  }));

  function handlePress(): void {
    haptics.playFeedback('selection');
    onToggle();
  }

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isChecked}
      accessibilityHint={rowProps.hint}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <SettingRow {...rowProps}>
        <View
          style={[styles.track, { backgroundColor: isChecked ? colors.primary : colors.outline }]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.surface,
  },
});
