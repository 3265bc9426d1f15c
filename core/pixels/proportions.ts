import { distance, squareToQuad, type Quad, type Size } from '../base/geometry';

/** A phone's main camera (26 mm equivalent), as a share of the photo's diagonal. */
const TYPICAL_FOCAL_LENGTH = 0.6;
/** How far focal lengths stray from it, as a natural logarithm. */
const FOCAL_SPREAD = 0.3;
/** How far a found or dragged corner is off, as a share of the diagonal. */
const CORNER_ERROR = 0.002;
/** How far the lens's axis is from the middle, likewise: in a photo as taken, and in one that was cropped. */
const CENTRE_ERROR = { asTaken: 0.01, cropped: 0.08 };
/** Cropping shortens the diagonal and leaves the focal length as it was. */
const CROP_FACTOR = 1.2;
const CAMERA_SHAPES = [4 / 3, 16 / 9];

/**
 * The sheet that a camera of this focal length would see at these corners (measured from the lens's axis): its
 * width over its height, and the cosine of the angle between its sides.
 */
function sheetSeen(corners: Quad, focal: number): { ratio: number; skew: number } {
  'worklet';
  const [a, b, , d, e, , g, h] = squareToQuad(corners);
  const width = Math.hypot(a, d, focal * g);
  const height = Math.hypot(b, e, focal * h);
  return { ratio: width / height, skew: (a * b + d * e + focal * focal * g * h) / (width * height) };
}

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
 * The sheet's true width over its height. The focal length that gives it right angles can be read from the
 * corners only when the camera leans two ways at once, so it is weighed against a typical phone's.
 */
function trueRatio(corners: Quad, { width, height }: Size): number {
  'worklet';
  const diagonal = Math.hypot(width, height);
  const centred = corners.map(({ x, y }) => ({
    x: (x - width / 2) / diagonal,
    y: (y - height / 2) / diagonal,
  })) as Quad;
  const shape = Math.max(width / height, height / width);
  const asTaken = CAMERA_SHAPES.some((usual) => Math.abs(shape / usual - 1) < 0.01);
  const typical = TYPICAL_FOCAL_LENGTH * (asTaken ? 1 : CROP_FACTOR);
  const variance = skewVariance(centred, typical, asTaken ? CENTRE_ERROR.asTaken : CENTRE_ERROR.cropped);

  let best = { cost: Infinity, ratio: sheetSeen(centred, typical).ratio };
  // From an ultra-wide lens to a threefold zoom.
  for (let step = -80; step <= 120; step++) {
    const { ratio, skew } = sheetSeen(centred, typical * Math.exp(step / 100));
    // A curled or torn sheet is no rectangle, so a large skew counts for little more than a small one.
    const cost = 2 * Math.log1p(skew ** 2 / variance) + (step / 100 / FOCAL_SPREAD) ** 2;
    if (cost < best.cost) best = { cost, ratio };
  }
  return best.ratio;
}

/**
 * The size of the flattened sheet whose corners are given in pixels. It is never enlarged: it has no more pixels
 * than it covers in the photo, and no side longer than its longest there.
 */
export function sheetSize(corners: Quad, photo: Size): Size {
  'worklet';
  const ratio = trueRatio(corners, photo);
  const [a, b, c, d] = corners;
  const area = ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
  const longest = Math.max(distance(a, b), distance(b, c), distance(c, d), distance(d, a));
  const height = Math.min(Math.sqrt(area / ratio), longest / Math.max(1, ratio));
  return { width: height * ratio, height };
}
