import { colors, tones } from '../../app/src/global/theme';

// Property names follow the Lottie specification: https://lottie.github.io/lottie-spec/

type Point = [x: number, y: number];
type Keyframe = [frame: number, ...value: number[]];

const SIZE = 120;
const FRAME_RATE = 60;
const FRAME_COUNT = 120;
const EASE_OUT = { o: { x: [0.3], y: [0] }, i: { x: [0.3], y: [1] } };

function createConstant(value: unknown): object {
  return { a: 0, k: value };
}

function createKeyframes(...keyframes: Keyframe[]): object {
  return { a: 1, k: keyframes.map(([t, ...s]) => ({ t, s, ...EASE_OUT })) };
}

function createScaleKeyframes(...keyframes: [frame: number, percent: number][]): object {
  return createKeyframes(
    ...keyframes.map(([frame, percent]): Keyframe => [frame, percent, percent]),
  );
}

function createPaint(hexColor: string): object {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  const color = [...channels.map((channel) => Number((channel / 255).toFixed(3))), 1];
  return { c: createConstant(color), o: createConstant(100) };
}

function createTransform(overrides: object): object {
  return {
    a: createConstant([0, 0]),
    p: createConstant([0, 0]),
    s: createConstant([100, 100]),
    r: createConstant(0),
    o: createConstant(100),
    ...overrides,
  };
}

function createGroup(items: object[], transform: object = {}): object {
  return { ty: 'gr', it: [...items, { ty: 'tr', ...createTransform(transform) }] };
}

function createDisc(hexColor: string): object {
  return createGroup([
    { ty: 'el', p: createConstant([0, 0]), s: createConstant([80, 80]) },
    { ty: 'fl', r: 1, ...createPaint(hexColor) },
  ]);
}

/** With `startFrame`, the line is drawn from its first point to its last, starting at that frame. */
function createLine(points: Point[], startFrame?: number): object {
  const tangents = points.map(() => [0, 0]);
  const path = { ty: 'sh', ks: createConstant({ c: false, v: points, i: tangents, o: tangents }) };
  const stroke = { ty: 'st', lc: 2, lj: 2, w: createConstant(7), ...createPaint(colors.onPrimary) };
  if (startFrame === undefined) return createGroup([path, stroke]);
  const end = createKeyframes([startFrame, 0], [startFrame + 18, 100]);
  return createGroup([
    path,
    { ty: 'tm', m: 1, s: createConstant(0), e: end, o: createConstant(0) },
    stroke,
  ]);
}

/** Earlier `shapes` are drawn above later ones. The origin is the centre of the canvas. */
function createAnimation(shapes: object[], transform: object): object {
  const timeRange = { ip: 0, op: FRAME_COUNT };
  const ks = createTransform({ p: createConstant([SIZE / 2, SIZE / 2]), ...transform });
  const layer = { ty: 4, ind: 1, nm: 'status', st: 0, ...timeRange, ks, shapes };
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ...timeRange,
    w: SIZE,
    h: SIZE,
    assets: [],
    layers: [layer],
  };
}

const ENTRANCE = { s: createScaleKeyframes([0, 0], [16, 112], [28, 100]) };

// prettier-ignore
export const ANIMATIONS = {
  success: createAnimation(
    [createLine([[-17, 1], [-5, 13], [18, -12]], 16), createDisc(tones.success.border)],
    ENTRANCE,
  ),
  failure: createAnimation(
    [
      createLine([[-13, -13], [13, 13]], 14),
      createLine([[13, -13], [-13, 13]], 24),
      createDisc(tones.danger.border),
    ],
    ENTRANCE,
  ),
  warning: createAnimation(
    [
      createLine([[0, -18], [0, 4]]),
      createLine([[0, 17], [0, 18]]),
      createDisc(tones.warning.border),
    ],
    { ...ENTRANCE, r: createKeyframes([24, 0], [32, -12], [42, 10], [52, -5], [62, 0]) },
  ),
  pending: createAnimation(
    [
      createGroup([createLine([[0, 0], [0, -22]])], { r: createKeyframes([0, 0], [FRAME_COUNT, 360]) }),
      createLine([[0, 0], [13, 8]]),
      createDisc(tones.processing.border),
    ],
    { s: createScaleKeyframes([0, 100], [FRAME_COUNT / 2, 108], [FRAME_COUNT, 100]) },
  ),
};
