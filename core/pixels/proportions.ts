import { distance, quadArea, squareToQuad, type Point, type Quad, type Size } from '../base/geometry';
import { CROP_FACTOR, fromLensAxis, sheetSeen, TYPICAL_FOCAL_LENGTH } from './camera';

/** How far focal lengths stray from the typical one, as a natural logarithm. */
const FOCAL_SPREAD = 0.3;
/** How far a found or dragged corner is off, as a share of the diagonal. */
const CORNER_ERROR = 0.002;
/** How far the lens's axis is from the middle, likewise: in a photo as taken, and in one that was cropped. */
const CENTRE_ERROR = { asTaken: 0.01, cropped: 0.08 };
const CAMERA_SHAPES = [4 / 3, 16 / 9];

/** The variance of the skew that errors in the corners and the centre would cause by themselves. */
function skewVariance(corners: Quad, focal: number, centreError: number): number {
  'worklet';
  const { skew } = sheetSeen(corners, focal);
  let variance = 0;
  for (const axis of ['x', 'y'] as const) {
    const nudges = corners.map((_, moved) =>
      corners.map((__, index) => (index === moved ? CORNER_ERROR : 0)),
    );
    for (const nudge of [...nudges, corners.map(() => centreError)]) {
      const nudged = corners.map((corner, index) => ({ ...corner, [axis]: corner[axis] + nudge[index] }));
      variance += (sheetSeen(nudged as Quad, focal).skew - skew) ** 2;
    }
  }
  return variance;
}

/**
 * The focal length that gives the sheet right angles. It can be read from the corners
 * only when the camera leans two ways at once, so it is weighed against a typical phone's.
 */
function focalLengthOf(centred: Quad, { width, height }: Size): number {
  'worklet';
  const shape = Math.max(width / height, height / width);
  const asTaken = CAMERA_SHAPES.some((usual) => Math.abs(shape / usual - 1) < 0.01);
  const typical = TYPICAL_FOCAL_LENGTH * (asTaken ? 1 : CROP_FACTOR);
  const variance = skewVariance(centred, typical, asTaken ? CENTRE_ERROR.asTaken : CENTRE_ERROR.cropped);

  let best = { cost: Infinity, focal: typical };
  // From an ultra-wide lens to a threefold zoom.
  for (let step = -80; step <= 120; step++) {
    const focal = typical * Math.exp(step / 100);
    const { skew } = sheetSeen(centred, focal);
    // A curled or torn sheet is no rectangle, so a large skew counts for little more than a small one.
    const cost = 2 * Math.log1p(skew ** 2 / variance) + (step / 100 / FOCAL_SPREAD) ** 2;
    if (cost < best.cost) best = { cost, focal };
  }
  return best.focal;
}

/** Where the camera was: over which point, in fractions of the sheet, and how many of its widths or heights up. */
export function viewpointOf(corners: Quad, photo: Size): { foot: Point; widths: number; heights: number } {
  'worklet';
  const centred = fromLensAxis(corners, photo);
  const focal = focalLengthOf(centred, photo);
  const m = squareToQuad(centred);
  const [across, down, origin] = [0, 1, 2].map((column) => [m[column], m[3 + column], focal * m[6 + column]]);
  const dot = (a: number[], b: number[]): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
  const [x, y] = [across, down].map((side) => -dot(side, origin) / dot(side, side));
  const above = Math.hypot(...origin.map((start, axis) => start + x * across[axis] + y * down[axis]));
  return { foot: { x, y }, widths: above / Math.hypot(...across), heights: above / Math.hypot(...down) };
}

/**
 * The size of the flattened sheet whose corners are given in pixels. It is never enlarged: it has no more pixels
 * than it covers in the photo, and no side longer than its longest there.
 */
export function sheetSize(corners: Quad, photo: Size): Size {
  'worklet';
  const centred = fromLensAxis(corners, photo);
  const { ratio } = sheetSeen(centred, focalLengthOf(centred, photo));
  const [a, b, c, d] = corners;
  const longest = Math.max(distance(a, b), distance(b, c), distance(c, d), distance(d, a));
  const height = Math.min(Math.sqrt(quadArea(corners) / ratio), longest / Math.max(1, ratio));
  return { width: height * ratio, height };
}
