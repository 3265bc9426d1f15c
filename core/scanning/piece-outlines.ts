import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';

import {
  invert,
  isConvex,
  partOf,
  project,
  squareToQuad,
  WHOLE_PHOTO,
  type Point,
  type Quad,
} from '../base/geometry';

export const centreOf = (quad: Quad): Point => ({ x: meanBy(quad, 'x'), y: meanBy(quad, 'y') });

/** Where a point of the photo lies on a sheet, in fractions of the sheet. */
const placeOn = (sheet: Quad, point: Point): Point => project(invert(squareToQuad(sheet)), point);

export function contains(quad: Quad, point: Point): boolean {
  const { x, y } = placeOn(quad, point);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** One outline round several: their outermost corners, widened until none is cut. Failing that, the whole photo. */
export function outlineRound(quads: Quad[]): Quad {
  const corners = quads.flat();
  const outermost = WHOLE_PHOTO.map(
    (towards) => maxBy(corners, ({ x, y }) => x * (towards.x - 0.5) + y * (towards.y - 0.5)) ?? towards,
  ) as Quad;
  if (!isConvex(outermost)) return WHOLE_PHOTO;
  const places = corners.map((corner) => placeOn(outermost, corner));
  const [xs, ys] = [places.map(({ x }) => x), places.map(({ y }) => y)];
  const widened = partOf(outermost, {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  });
  return isConvex(widened) && widened.every((corner) => contains(WHOLE_PHOTO, corner))
    ? widened
    : WHOLE_PHOTO;
}
