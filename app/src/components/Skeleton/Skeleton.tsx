import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../global/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  /** For use on a navy background. */
  isOnPrimary?: boolean;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.card,
  isOnPrimary = false,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  const backgroundColor = isOnPrimary ? colors.onPrimaryOverlay : colors.divider;
  return (
    <Animated.View style={[{ height, width, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}
