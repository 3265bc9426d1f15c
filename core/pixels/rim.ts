import type { SkImage } from '@shopify/react-native-skia';

import { bendAt, type Bend, type Bends } from '../base/bends';
import { project, squareToQuad, startingAt, WHOLE_PHOTO, type Quad } from '../base/geometry';
import { probe } from './resample';
import { depthOf, liesOnFrame, readBand } from './sides/band';
import { sizeOf, type Pixels, type SkiaScope } from './skia';

/** Places along a side at which it is examined. */
const STATIONS = 48;
/** The spacing of the samples across a side, as a share of the sheet. */
const STEP = 0.001;
const STEPS_OUTSIDE = 4;
/** The widest sliver that is cut away. Beyond it, too much art would go along. */
const MAX_SLIVER_STEPS = 15;
const MAX_CORNER_GAP = 0.012;
const MAX_TRACED_STEPS = 3;
/** The deepest few slivers are tears, or strokes that run off the sheet. */
const STRAYS = 3;
const STEPS_INSIDE = 28;
/** The colour distance at which table and sheet can be told apart. */
const MIN_CONTRAST = 30;
/** The sheet's shadow leaves the table at least this share of its light. */
const SHADOW = 0.45;
/** The lens and the resampling filter smear an edge over about this many pixels. */
const BLUR_PIXELS = 2;

/** How many steps the table, lit or in the sheet's shadow, reaches into the outline at one station. */
function sliverAt({ data: samples, width }: Pixels, station: number): number {
  'worklet';
  const at = (step: number): number => 4 * ((STEPS_INSIDE - 1 - step) * width + station);
  const table = at(-STEPS_OUTSIDE);
  const levelOf = (sample: number): number => samples[sample] + samples[sample + 1] + samples[sample + 2] + 1;
  const fromTable = (sample: number, light: number): number =>
    Math.hypot(...[0, 1, 2].map((channel) => samples[sample + channel] - light * samples[table + channel]));
  const contrast = fromTable(at(STEPS_INSIDE - 1), 1);
  if (samples[table + 3] < 255 || contrast < MIN_CONTRAST) return 0;

  const isTable = (sample: number): boolean =>
    fromTable(sample, Math.min(1, Math.max(SHADOW, levelOf(sample) / levelOf(table)))) < 0.3 * contrast;
  let depth = 0;
  while (depth < STEPS_INSIDE && isTable(at(depth))) depth++;
  // A "shadow" with no end is a sheet of the table's hue.
  return depth === STEPS_INSIDE ? 0 : Math.min(depth, MAX_SLIVER_STEPS);
}

function clearOf(sliver: number, corners: Quad): number {
  'worklet';
  return (sliver + 1) * STEP + Math.min(BLUR_PIXELS / depthOf(corners), 0.01);
}

/** The share of the sheet to cut from the side between its first two corners. */
function trimOf(scope: SkiaScope, photo: SkImage, corners: Quad, bend: Bend | undefined): number {
  'worklet';
  if (liesOnFrame(corners, sizeOf(photo))) return 0;
  const band = readBand(scope, photo, {
    corners,
    curve: (along) => bendAt(bend ?? [], along),
    stations: STATIONS,
    step: STEP,
    inside: STEPS_INSIDE,
    outside: STEPS_OUTSIDE,
  });
  const slivers = Array.from({ length: STATIONS }, (_, station) => sliverAt(band, station));
  slivers.sort((one, other) => other - one);
  // A traced side is on the edge already, so a deep sliver along only a part of it is paint of the table's colour.
  const sliver = bend
    ? Math.max(slivers[STATIONS / 3], Math.min(slivers[STRAYS], MAX_TRACED_STEPS))
    : slivers[STRAYS];
  return clearOf(sliver, corners);
}

/** How far in from the first corner the paper begins, if it is rounded or dog-eared. */
function cornerGapOf(scope: SkiaScope, photo: SkImage, corners: Quad): number {
  'worklet';
  const toPhoto = squareToQuad(corners);
  const diagonal = WHOLE_PHOTO.map(({ x, y }) => {
    const depth = (y ? -STEPS_OUTSIDE : STEPS_INSIDE) * STEP;
    return project(toPhoto, { x: depth + (x - 0.5) * STEP, y: depth - (x - 0.5) * STEP });
  }) as Quad;
  const sliver = sliverAt(
    probe(scope, photo, diagonal, { width: 1, height: STEPS_INSIDE + STEPS_OUTSIDE }),
    0,
  );
  return sliver && Math.min(MAX_CORNER_GAP, clearOf(sliver, corners));
}

/** The shares of the sheet to leave out along each side and at each corner, so that no sliver of table is left. */
export interface Rim {
  sides: number[];
  corners: number[];
}

/** The corners are in pixels. */
export function rimOf(scope: SkiaScope, photo: SkImage, corners: Quad, bends: Bends | null): Rim {
  'worklet';
  const turns = corners.map((_, side) => startingAt(corners, side));
  return {
    sides: turns.map((turn, side) => trimOf(scope, photo, turn, bends?.[side])),
    corners: turns.map((turn) => cornerGapOf(scope, photo, turn)),
  };
}
