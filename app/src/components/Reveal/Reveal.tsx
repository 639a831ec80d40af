import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../global/theme';

const RISE_DISTANCE = 16;
/** Later siblings start together, so that a long list does not delay its last rows. */
const MAX_STAGGER_INDEX = 6;

interface RevealProps {
  /** The position among the siblings that enter together. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in and raises its children on mount. */
export function Reveal({ index = 0, style, children }: RevealProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGER_INDEX) * motion.staggerMs;
    const timing = { duration: motion.revealDurationMs, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [index, progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
