import { useEffect, useState } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '../../global/theme';

export interface OverlayTransition {
  isVisible: boolean;
  /** Remains true during the exit animation. */
  isMounted: boolean;
  /** 0 when closed and 1 when open. */
  progress: SharedValue<number>;
}

export function useOverlayTransition(isVisible: boolean): OverlayTransition {
  const durationMs = useReducedMotion() ? 0 : motion.overlayDurationMs;
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(
      withTiming(isVisible ? 1 : 0, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
    if (isVisible) return;
    const timer = setTimeout(() => setIsMounted(false), durationMs);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted, durationMs, progress]);

  return { isVisible, isMounted, progress };
}
