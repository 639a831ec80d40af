import { expect, it } from '@jest/globals';
import { getAdjacentValue, getNearestValue, getProgress } from './sliderRange';

const RANGE = { minimum: 130, maximum: 1020, step: 100 };

it('reaches both bounds when they are not multiples of the step', () => {
  const values = [0, 0.001, 0.5, 0.999, 1].map((progress) => getNearestValue(RANGE, progress));
  expect(values).toEqual([130, 130, 600, 1000, 1020]);
});

it('moves to the adjacent multiple of the step and stops at the bounds', () => {
  const values = [130, 250, 1000, 1020, 5000];
  expect(values.map((value) => getAdjacentValue(RANGE, value, 1))).toEqual([
    200, 300, 1020, 1020, 1020,
  ]);
  expect(values.map((value) => getAdjacentValue(RANGE, value, -1))).toEqual([
    130, 200, 900, 1000, 1020,
  ]);
});

it('keeps the thumb on the track for a value outside the range and for an empty range', () => {
  expect([0, 5000].map((value) => getProgress(RANGE, value))).toEqual([0, 1]);
  expect(getProgress({ minimum: 500, maximum: 500, step: 1 }, 500)).toBe(0);
});
