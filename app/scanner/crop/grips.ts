import type { IconName } from '@/components/ui/icon';
import { pointOnSide } from '@/core/base/bends';
import type { Point } from '@/core/base/geometry';
import { bendSide, moveCorners, type Outline, type Reach } from '@/core/scanning/corners';

/** Something to take hold of, at a place along one side. */
export interface Grip {
  name: string;
  side: number;
  along: number;
  /** The corners that move with it. With none, it bends its side. */
  corners: number[];
  /** A side is dragged only in or out. */
  only?: 'x' | 'y';
}

const SIDES = [
  { name: 'Top', corner: 'Top left', halves: ['left', 'right'], only: 'y' },
  { name: 'Right', corner: 'Top right', halves: ['upper', 'lower'], only: 'x' },
  { name: 'Bottom', corner: 'Bottom right', halves: ['right', 'left'], only: 'y' },
  { name: 'Left', corner: 'Bottom left', halves: ['lower', 'upper'], only: 'x' },
] as const;

/** Corners come last, to lie on top where handles crowd together. */
export const CORNER_GRIPS: Grip[] = [
  ...SIDES.map(({ name, only }, side) => ({
    name: `${name} edge`,
    side,
    along: 0.5,
    corners: [side, (side + 1) % 4],
    only,
  })),
  ...SIDES.map(({ corner }, side) => ({ name: `${corner} corner`, side, along: 0, corners: [side] })),
];

/** Likewise each side's middle. */
export const BEND_GRIPS: Grip[] = SIDES.flatMap(({ name, halves: [first, second], only }, side) =>
  [
    { part: `${first} half`, along: 0.25 },
    { part: `${second} half`, along: 0.75 },
    { part: 'middle', along: 0.5 },
  ].map(({ part, along }) => ({ name: `${name} curve, ${part}`, side, along, corners: [], only })),
);

export function centreOf({ side, along }: Grip, { cropQuad, bends }: Outline): Point {
  'worklet';
  return pointOnSide(cropQuad, bends, side, along);
}

export function moveGrip(outline: Outline, grip: Grip, by: Point, reach: Reach): Outline {
  'worklet';
  const shift = { x: grip.only === 'y' ? 0 : by.x, y: grip.only === 'x' ? 0 : by.y };
  return grip.corners.length === 0
    ? bendSide(outline, grip, shift)
    : { ...outline, cropQuad: moveCorners(outline.cropQuad, grip.corners, shift, reach) };
}

/** One nudge, as a fraction of the photo. */
const STEP = 0.005;

export const DIRECTIONS = {
  left: { icon: 'arrow-back', shift: { x: -STEP, y: 0 } },
  up: { icon: 'arrow-up', shift: { x: 0, y: -STEP } },
  down: { icon: 'arrow-down', shift: { x: 0, y: STEP } },
  right: { icon: 'arrow-forward', shift: { x: STEP, y: 0 } },
} satisfies Record<string, { icon: IconName; shift: Point }>;

export type Direction = keyof typeof DIRECTIONS;

export const directionsOf = ({ only }: Grip): Direction[] =>
  (Object.keys(DIRECTIONS) as Direction[]).filter((name) => !only || DIRECTIONS[name].shift[only] !== 0);
