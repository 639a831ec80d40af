/** The selectable values are `minimum`, `maximum` and the multiples of `step` between them. */
export interface SliderRange {
  minimum: number;
  maximum: number;
  step: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the position of `value` on the track, from 0 to 1. */
export function getProgress({ minimum, maximum }: SliderRange, value: number): number {
  'worklet';
  return clampValue((value - minimum) / Math.max(1, maximum - minimum), 0, 1);
}

export function getNearestValue({ minimum, maximum, step }: SliderRange, progress: number): number {
  'worklet';
  if (progress <= 0) return minimum;
  if (progress >= 1) return maximum;
  const value = minimum + progress * (maximum - minimum);
  return clampValue(Math.round(value / step) * step, minimum, maximum);
}

export function getAdjacentValue(
  { minimum, maximum, step }: SliderRange,
  value: number,
  direction: 1 | -1,
): number {
  const stepIndex = direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
  return clampValue((stepIndex + direction) * step, minimum, maximum);
}
