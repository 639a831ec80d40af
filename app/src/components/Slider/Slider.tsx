import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, motion, shadows, sizes, tones } from '../../global/theme';
import { getAdjacentValue, getNearestValue, getProgress, type SliderRange } from './sliderRange';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
/** Less than the 5 points at which the back gesture of the stack activates. */
const ACTIVATION_DISTANCE = 3;
const SCROLL_DISTANCE = 12;
const TIMING = { duration: motion.pressDurationMs };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS: Record<string, 1 | -1> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface SliderProps extends SliderRange {
  value: number;
  /** The accessible name. */
  label: string;
  /** `value` as a screen reader announces it. */
  valueText: string;
  /** Must be memoized. During a drag it runs only when the stepped value changes. */
  onChange: (value: number) => void;
}

export function Slider({
  minimum,
  maximum,
  step,
  value,
  label,
  valueText,
  onChange,
}: SliderProps): ReactElement {
  const range = useMemo(() => ({ minimum, maximum, step }), [minimum, maximum, step]);
  const travelDistance = useSharedValue(0);
  const progress = useSharedValue(getProgress(range, value));
  /** The value last reported by the current drag, or null between drags. */
  const draggedValue = useSharedValue<number | null>(null);

  useEffect(() => {
    if (draggedValue.get() === null) progress.set(withTiming(getProgress(range, value), TIMING));
  }, [draggedValue, progress, range, value]);

  const gesture = useMemo(() => {
    function getTouchProgress(x: number): number {
      'worklet';
      return clamp((x - THUMB_SIZE / 2) / Math.max(1, travelDistance.get()), 0, 1);
    }
    const pan = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .onUpdate(({ x }) => {
        progress.set(getTouchProgress(x));
        const nearestValue = getNearestValue(range, progress.get());
        if (nearestValue === draggedValue.get()) return;
        draggedValue.set(nearestValue);
        scheduleOnRN(onChange, nearestValue);
      })
      .onFinalize(() => {
        const finalValue = draggedValue.get();
        if (finalValue !== null) progress.set(withTiming(getProgress(range, finalValue), TIMING));
        draggedValue.set(null);
      });
    const tap = Gesture.Tap()
      .maxDistance(SCROLL_DISTANCE)
      .onStart(({ x }) => {
        scheduleOnRN(onChange, getNearestValue(range, getTouchProgress(x)));
      });
    return Gesture.Race(pan, tap);
  }, [draggedValue, onChange, progress, range, travelDistance]);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * travelDistance.get() - THUMB_SIZE / 2 }],
    opacity: travelDistance.get() > 0 ? 1 : 0,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travelDistance.get() }],
  }));

  function applyAction(actionOrKey: string): void {
    const direction = DIRECTIONS[actionOrKey];
    if (direction) onChange(getAdjacentValue(range, value, direction));
  }

  // `ViewProps` does not declare the key events of a hardware keyboard.
  const keyboardProps = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) => applyAction(event.nativeEvent.key),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={clamp(value, minimum, maximum)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
        {...keyboardProps}
        onLayout={({ nativeEvent }) => travelDistance.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: tones.info.border,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 7,
    borderColor: colors.primary,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
