import type { IconName } from '@/components/ui/icon';
import type { Point, Quad } from '@/core/base/geometry';

/** Something to take hold of, and the corners that move with it. */
export interface Grip {
  name: string;
  corners: number[];
  /** A side is dragged only in or out. */
  only?: 'x' | 'y';
}

/** Corners come last, to lie on top where handles crowd together. */
export const GRIPS: Grip[] = [
  { name: 'Top edge', corners: [0, 1], only: 'y' },
  { name: 'Right edge', corners: [1, 2], only: 'x' },
  { name: 'Bottom edge', corners: [2, 3], only: 'y' },
  { name: 'Left edge', corners: [3, 0], only: 'x' },
  { name: 'Top left corner', corners: [0] },
  { name: 'Top right corner', corners: [1] },
  { name: 'Bottom right corner', corners: [2] },
  { name: 'Bottom left corner', corners: [3] },
];

export function centreOf({ corners }: Grip, quad: Quad): Point {
  'worklet';
  const first = quad[corners[0]];
  const last = quad[corners[corners.length - 1]];
  return { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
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
