import mean from 'lodash/mean';
import range from 'lodash/range';

import { distance, type Point } from '@/core/base/geometry';
import type { Crop } from '@/core/base/recipe';
import { sheetIn } from '@/core/pixels/sheet';
import { open, withScope } from '@/core/pixels/skia';

import { nodeSkia } from '../node/pixels';
import type { BentPhoto } from './photo';

/** All are shares of the sheet. */
export interface Accuracy {
  /** How far out of place the worst mark is, against the sheet's long side. */
  misplaced: number;
  /** How much of the picture's outermost line is table. */
  table: number;
  /** How deep the sheet is cut into, on average round its edge. */
  trimmed: number;
  /** The error in its width over its height. */
  stretched: number;
}

const NUDGE = 1e-4;

/** The place on the sheet that a pixel shows, by Newton's method. */
function placeSeenAt({ seenAt }: BentPhoto, pixel: Point, guess: Point): Point {
  return range(8).reduce(({ x, y }) => {
    const [here, right, below] = [seenAt({ x, y }), seenAt({ x: x + NUDGE, y }), seenAt({ x, y: y + NUDGE })];
    const cross = (a: Point, b: Point): number =>
      (a.x - here.x) * (b.y - here.y) - (a.y - here.y) * (b.x - here.x);
    const scale = NUDGE / cross(right, below);
    return { x: x + cross(pixel, below) * scale, y: y + cross(right, pixel) * scale };
  }, guess);
}

/** Follows each point of the mesh that a crop is drawn with back to where it truly is on the sheet. */
export async function accuracyOf(photo: BentPhoto, crop: Crop): Promise<Accuracy> {
  const { mesh, size } = withScope(await nodeSkia(), (scope) =>
    sheetIn(scope, open(scope, photo.jpeg), crop),
  );
  const places = mesh.from.map((pixel, at) => placeSeenAt(photo, pixel, mesh.to[at]));
  const toScale = ({ x, y }: Point): Point => ({
    x: x * Math.min(1, photo.ratio),
    y: y * Math.min(1, 1 / photo.ratio),
  });
  const depthOf = ({ x, y }: Point): number => Math.min(x, y, 1 - x, 1 - y);
  const rim = places.filter((_, at) => depthOf(mesh.to[at]) === 0).map(depthOf);
  return {
    misplaced: Math.max(...places.map((place, at) => distance(toScale(place), toScale(mesh.to[at])))),
    table: mean(rim.map((depth) => +(depth < 0))),
    trimmed: mean(rim.map((depth) => Math.max(0, depth))),
    stretched: Math.abs(size.width / size.height / photo.ratio - 1),
  };
}
