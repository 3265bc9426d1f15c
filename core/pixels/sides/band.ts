import type { SkImage } from '@shopify/react-native-skia';

import { BEND_STEPS } from '../../base/bends';
import { distance, project, squareToQuad, type Quad, type Size } from '../../base/geometry';
import { drawMesh } from '../mesh';
import { FILTER, MIPMAP, readDrawing, TILE, type Pixels, type SkiaScope } from '../skia';

/** How far a line lies outside a side, in fractions of the sheet, from 0 at its first corner to 1 at its second. */
export type Curve = (along: number) => number;

/** A strip of the photo that follows the side between the first two corners. */
export interface Strip {
  corners: Quad;
  curve: Curve;
  /** Places along the side. */
  stations: number;
  /** The spacing of the samples across it, as a share of the sheet, and how many lie on each side of the curve. */
  step: number;
  inside: number;
  outside: number;
}

/** The strip made straight: a column for each station, the innermost sample first. Transparent beyond the photo. */
export function readBand(scope: SkiaScope, photo: SkImage, strip: Strip): Pixels {
  'worklet';
  const { corners, curve, stations, step, inside, outside } = strip;
  const toPhoto = squareToQuad(corners);
  const places = Array.from({ length: BEND_STEPS + 1 }, (_, index) => index / BEND_STEPS);
  const rows = [-inside, 0, outside];
  const from = rows.flatMap((row) =>
    places.map((along) => project(toPhoto, { x: along, y: -curve(along) - row * step })),
  );
  const to = rows.flatMap((row) => places.map((along) => ({ x: along * stations, y: row + inside })));
  const shader = photo.makeShaderOptions(TILE.decal, TILE.decal, FILTER.linear, MIPMAP.none);
  return readDrawing(scope, { width: stations, height: inside + outside }, (canvas) =>
    drawMesh(scope, canvas, shader, { columns: places.length, from, to }),
  );
}

/** Whether the side between the first two corners is the photo's own edge, or lies beyond it. */
export function liesOnFrame([a, b]: Quad, { width, height }: Size): boolean {
  'worklet';
  const [left, right] = [Math.min(a.x, b.x), Math.max(a.x, b.x)];
  const [top, bottom] = [Math.min(a.y, b.y), Math.max(a.y, b.y)];
  return right < 0.5 || bottom < 0.5 || left > width - 0.5 || top > height - 0.5;
}

/** The distance from the side between the first two corners to the opposite one, where that is least. */
export function depthOf([a, b, c, d]: Quad): number {
  'worklet';
  return Math.min(distance(a, d), distance(b, c));
}
