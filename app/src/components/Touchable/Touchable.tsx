import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../global/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it dims when pressed, and also scales unless motion is reduced. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const progress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function animateProgress(target: number): void {
    progress.set(withTiming(target, { duration: motion.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPressIn={() => animateProgress(1)}
      onPressOut={() => animateProgress(0)}
      style={[style, feedbackStyle]}
    />
  );
}
