import { fitInside, turnedSize, type Point, type Size } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import type { Reach } from '@/core/scanning/corners';

/** Keeps every handle clear of the system's edge gestures. */
const MARGIN = { x: 36, y: 24 };

/** The part of the screen in which corners can be placed: the photo, and any corner that lies outside it. */
export interface Stage extends Size {
  reach: Reach;
  /** The photo's size on screen, turned as its piece is. */
  photo: Size;
}

export function stageFor(
  { originalWidth, originalHeight, rotation }: Recipe,
  reach: Reach,
  room: Size,
): Stage {
  const shape = turnedSize({ width: originalWidth, height: originalHeight }, rotation);
  const [across, down] = [reach.right - reach.left, reach.bottom - reach.top];
  const { width, height } = fitInside(
    { width: shape.width * across, height: shape.height * down },
    { width: room.width - 2 * MARGIN.x, height: Math.max(1, room.height - 2 * MARGIN.y) },
  );
  return { width, height, reach, photo: { width: width / across, height: height / down } };
}

/** From fractions of the photo to points on the stage. */
export function onStage({ x, y }: Point, { reach, photo }: Stage): Point {
  'worklet';
  return { x: (x - reach.left) * photo.width, y: (y - reach.top) * photo.height };
}
