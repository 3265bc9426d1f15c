import { bendAt, bendFrom, bendsFrom, pointOnSide, STRAIGHT, type Bend } from '../base/bends';
import {
  distance,
  invert,
  isConvex,
  project,
  squareToQuad,
  startingAt,
  turnPoint,
  WHOLE_PHOTO,
  type Point,
  type Quad,
  type Rotation,
} from '../base/geometry';
import type { Crop } from '../base/recipe';

export type Outline = Pick<Crop, 'cropQuad' | 'bends'>;

/** A box in fractions of the photo. */
export interface Reach {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** How near a corner may come to the line between its neighbours, as a fraction of the photo. */
const LEAST_DEPTH = 0.03;
const HALVINGS = 10;

/** The same outline on a photo that has been turned clockwise, again starting from the top left. */
export function turnQuad(quad: Quad, rotation: Rotation): Quad {
  return startingAt(quad, 4 - rotation / 90).map((corner) => turnPoint(corner, rotation)) as Quad;
}

export function turnOutline({ cropQuad, bends }: Outline, rotation: Rotation): Outline {
  return { cropQuad: turnQuad(cropQuad, rotation), bends: bends && startingAt(bends, 4 - rotation / 90) };
}

/** The photo, widened to take in any corner that lies outside it. */
export function reachOf(quads: Quad[]): Reach {
  const corners = [WHOLE_PHOTO, ...quads].flat();
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

function shallowestCorner(quad: Quad): number {
  'worklet';
  const depths = quad.map((corner, index) => {
    const before = quad[(index + 3) % 4];
    const after = quad[(index + 1) % 4];
    const area = (corner.x - before.x) * (after.y - corner.y) - (corner.y - before.y) * (after.x - corner.x);
    return area / distance(before, after);
  });
  return Math.min(depths[0], depths[1], depths[2], depths[3]);
}

/** Moves some corners by `shift`, or as far that way as they can go without crossing or leaving `reach`. */
export function moveCorners(quad: Quad, indexes: number[], shift: Point, reach: Reach): Quad {
  'worklet';
  const leastDepth = Math.min(LEAST_DEPTH, shallowestCorner(quad));
  let best = quad;
  let share = 1;
  for (let halving = 1; halving <= HALVINGS && share <= 1; halving++) {
    const moved = quad.slice() as Quad;
    for (const index of indexes) {
      moved[index] = {
        x: Math.min(Math.max(quad[index].x + shift.x * share, reach.left), reach.right),
        y: Math.min(Math.max(quad[index].y + shift.y * share, reach.top), reach.bottom),
      };
    }
    const allowed = isConvex(moved) && shallowestCorner(moved) >= leastDepth;
    if (allowed) best = moved;
    share += (allowed ? 1 : -1) / 2 ** halving;
  }
  return best;
}

export function withBend({ cropQuad, bends }: Outline, side: number, bend: Bend): Outline {
  'worklet';
  return {
    cropQuad,
    bends: bendsFrom((bends ?? STRAIGHT).map((old, index) => (index === side ? bend : old))),
  };
}

/** Pulls a side in or out. Its middle arches the whole of it, and a quarter point curls only that half. */
export function bendSide(outline: Outline, at: { side: number; along: number }, shift: Point): Outline {
  'worklet';
  const { cropQuad, bends } = outline;
  const bend = bends?.[at.side] ?? [];
  const toSheet = invert(squareToQuad(startingAt(cropQuad, at.side)));
  const held = pointOnSide(cropQuad, bends, at.side, at.along);
  const pull = project(toSheet, held).y - project(toSheet, { x: held.x + shift.x, y: held.y + shift.y }).y;
  const share = (along: number): number => {
    if (at.along === 0.5) return 4 * along * (1 - along);
    const fromCorner = Math.min(1, 2 * (at.along < 0.5 ? along : 1 - along));
    return 8 * fromCorner * (1 - fromCorner) ** 2;
  };
  return withBend(
    outline,
    at.side,
    bendFrom((along) => bendAt(bend, along) + pull * share(along)),
  );
}
