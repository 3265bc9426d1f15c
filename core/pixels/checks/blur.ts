import type { SkImage } from '@shopify/react-native-skia';

import {
  distance,
  project,
  scaleQuad,
  squareToQuad,
  WHOLE_PHOTO,
  type Point,
  type Quad,
} from '../../base/geometry';
import { probe } from '../resample';
import { sizeOf, type SkiaScope } from '../skia';
import { ACROSS, cellAt, DOWN, isSeen, PIECE_CELLS, type Glance } from './glance';

/** The piece is judged as if its long side had this many pixels. */
const JUDGED_SIDE = 900;
const REGIONS = 4;
const PATCH = 40;
/** An edge's whole rise is measured over this many pixels. */
const SPAN = 10;
/** Across, down and both diagonals, since a shaken photo stays sharp one way. */
const DIRECTIONS = [1, PATCH, PATCH + 1, PATCH - 1];
const EDGES_COUNTED = 3;
/** In summed red, green and blue. With no edge as strong as this, there is nothing to judge by. */
const FAINTEST_EDGE = 75;
const WIDEST_SHARP_EDGE = 3.5;

/** The strongest edge in each region, in fractions of the piece. Its own rim counts: that is sharp on the softest wash. */
function strongestEdges(glance: Glance): Point[] {
  'worklet';
  const strongest = Array.from({ length: REGIONS * REGIONS }, () => ({ contrast: -1, x: 0, y: 0 }));
  for (let row = 0; row <= PIECE_CELLS; row += 2) {
    const firstRegion = REGIONS * Math.floor((row * REGIONS) / (PIECE_CELLS + 1));
    for (let column = 0; column <= PIECE_CELLS; column += 2) {
      const at = cellAt(column - 1, row - 1);
      const [right, below] = [at + 2 * ACROSS, at + 2 * DOWN];
      if (!isSeen(glance, at) || !isSeen(glance, right) || !isSeen(glance, below)) continue;
      const contrast = Math.hypot(glance[right + 1] - glance[at + 1], glance[below + 1] - glance[at + 1]);
      const region = firstRegion + Math.floor((column * REGIONS) / (PIECE_CELLS + 1));
      if (contrast > strongest[region].contrast)
        strongest[region] = { contrast, x: (column + 0.5) / PIECE_CELLS, y: (row + 0.5) / PIECE_CELLS };
    }
  }
  return strongest.filter(({ contrast }) => contrast > 0);
}

/** The brightness around a point, or as near to it as the photo reaches. */
function readPatch(scope: SkiaScope, photo: SkImage, centre: Point, stride: number): Int16Array {
  'worklet';
  const side = PATCH * stride;
  const left = Math.floor(Math.max(0, Math.min(photo.width() - side, centre.x - side / 2)));
  const top = Math.floor(Math.max(0, Math.min(photo.height() - side, centre.y - side / 2)));
  const corners = WHOLE_PHOTO.map(({ x, y }) => ({ x: left + x * side, y: top + y * side })) as Quad;
  const { data } = probe(scope, photo, corners, { width: PATCH, height: PATCH });
  const light = new Int16Array(PATCH * PATCH);
  for (let at = 0; at < light.length; at++) light[at] = data[4 * at] + data[4 * at + 1] + data[4 * at + 2];
  return light;
}

/** In one direction, the largest change from pixel to pixel, and the largest over a whole span. */
function steepest(light: Int16Array, direction: number): { step: number; rise: number } {
  'worklet';
  const half = (SPAN / 2) * direction;
  let step = 0;
  let rise = 0;
  for (let row = SPAN / 2; row < PATCH - SPAN / 2; row++) {
    for (let at = row * PATCH + SPAN / 2, end = at + PATCH - SPAN; at < end; at++) {
      const near = light[at + direction] - light[at];
      const far = light[at + half] - light[at - half];
      if (near * near > step) step = near * near;
      if (far * far > rise) rise = far * far;
    }
  }
  return { step: Math.sqrt(step), rise: Math.sqrt(rise) };
}

function meanOfLargest(values: number[]): number {
  'worklet';
  const largest = values.sort((a, b) => b - a).slice(0, EDGES_COUNTED);
  return largest.reduce((sum, value) => sum + value / largest.length, 0);
}

/** Whether even the piece's hardest edges are smeared, as by a shaken or unfocused camera. */
export function isBlurred(scope: SkiaScope, photo: SkImage, quad: Quad, glance: Glance): boolean {
  'worklet';
  const corners = scaleQuad(quad, sizeOf(photo));
  const longSide = Math.max(distance(corners[0], corners[1]), distance(corners[1], corners[2]));
  const stride = Math.max(1, longSide / JUDGED_SIDE);
  const toPhoto = squareToQuad(corners);
  const patches = strongestEdges(glance).map((edge) =>
    readPatch(scope, photo, project(toPhoto, edge), stride),
  );
  const widths = DIRECTIONS.map((direction) => {
    const edges = patches.map((patch) => steepest(patch, direction));
    const rise = meanOfLargest(edges.map((edge) => edge.rise));
    return rise < FAINTEST_EDGE ? 0 : rise / meanOfLargest(edges.map((edge) => edge.step));
  });
  return Math.max(...widths) > WIDEST_SHARP_EDGE;
}
