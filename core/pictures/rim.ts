import type { SkImage } from '@shopify/react-native-skia';

import { distance, partOf, startingAt, type Point, type Quad, type Size } from './geometry';
import { probe } from './resample';
import { sizeOf, type Bench } from './skia';

/** Places along a side at which it is examined. */
const STATIONS = 48;
/** The spacing of the samples across a side, as a share of the sheet. */
const STEP = 0.001;
const STEPS_OUTSIDE = 4;
/** The widest sliver that is cut away. Anything deeper is taken for art. */
const MAX_SLIVER_STEPS = 15;
const STEPS_INSIDE = 20;
/** The colour distance at which table and sheet can be told apart. */
const MIN_CONTRAST = 30;
/** The lens and the resampling filter smear an edge over about this many pixels. */
const BLUR_PIXELS = 2;

/** How many steps the table's colour reaches into the outline at one station. */
function sliverAt(samples: Uint8Array, station: number): number {
  'worklet';
  const at = (step: number): number => 4 * ((step + STEPS_OUTSIDE) * STATIONS + station);
  const apart = (a: number, b: number): number =>
    Math.hypot(samples[a] - samples[b], samples[a + 1] - samples[b + 1], samples[a + 2] - samples[b + 2]);
  const table = at(-STEPS_OUTSIDE);
  const sheet = at(STEPS_INSIDE - 1);
  const contrast = apart(table, sheet);
  if (samples[table + 3] < 255 || contrast < MIN_CONTRAST) return 0;
  if (apart(at(0), table) > 0.45 * contrast) return 0;
  // The sheet's shadow lies between the two, and goes with the table.
  for (let step = 1; step <= MAX_SLIVER_STEPS; step++) {
    if (apart(at(step), sheet) < 0.3 * contrast) return step;
  }
  return 0;
}

function liesOnFrame(a: Point, b: Point, { width, height }: Size): boolean {
  'worklet';
  const [left, right] = [Math.min(a.x, b.x), Math.max(a.x, b.x)];
  const [top, bottom] = [Math.min(a.y, b.y), Math.max(a.y, b.y)];
  return right < 0.5 || bottom < 0.5 || left > width - 0.5 || top > height - 0.5;
}

/** The share of the sheet to cut from the side between its first two corners. */
function trimOf(bench: Bench, photo: SkImage, corners: Quad): number {
  'worklet';
  const [a, b, c, d] = corners;
  if (liesOnFrame(a, b, sizeOf(photo))) return 0;
  const band = partOf(corners, {
    left: 0.02,
    right: 0.98,
    top: -STEPS_OUTSIDE * STEP,
    bottom: STEPS_INSIDE * STEP,
  });
  const { data } = probe(bench, photo, band, { width: STATIONS, height: STEPS_OUTSIDE + STEPS_INSIDE });
  const slivers = Array.from({ length: STATIONS }, (_, station) => sliverAt(data, station));
  // The deepest few are tears, or strokes that run off the sheet.
  const sliver = slivers.sort((one, other) => other - one)[3];
  const blur = BLUR_PIXELS / Math.min(distance(a, d), distance(b, c));
  return (sliver + 1) * STEP + Math.min(blur, 0.01);
}

/** The corners (in pixels), drawn in just enough that no sliver of table is left along any side. */
export function insideRim(bench: Bench, photo: SkImage, corners: Quad): Quad {
  'worklet';
  const [top, right, bottom, left] = corners.map((_, side) =>
    trimOf(bench, photo, startingAt(corners, side)),
  );
  return partOf(corners, { left, top, right: 1 - right, bottom: 1 - bottom });
}
