import type { Size } from '../../base/geometry';
import type { Pixels } from '../skia';
import type { Mask } from './rings';

/** A small photo, divided into about a thousand patches that no edge runs through. */
export interface Patches extends Size {
  count: number;
  /** Each pixel's patch. */
  labels: Int32Array;
  area: Float32Array;
  x: Float32Array;
  y: Float32Array;
  /** The logarithm of the lightness, and two ratios of colour, which a shadow hardly moves. In hundredths. */
  light: Float32Array;
  red: Float32Array;
  yellow: Float32Array;
  /** How steeply the colour changes inside it. */
  grain: Float32Array;
  /** How many of its pixels lie on the photo's frame. */
  onFrame: Float32Array;
  borders: Borders;
}

/** Where two patches meet, listed from both sides. A patch's own run from `first[patch]` to `first[patch + 1]`. */
export interface Borders {
  first: Int32Array;
  from: Int32Array;
  to: Int32Array;
  length: Float32Array;
  /** How steeply the colour changes across it. */
  slope: Float32Array;
}

export const PATCHES_LONG_SIDE = 320;
const LEAST_AREA = 14;
/** Perfectly flat ground breaks along this grid, so that no patch can leak far through a gap in an edge. */
const GRID = 12;
const STEEPEST = 1023;
/** Added to each channel before a ratio is taken, since the colour of near-black is noise. */
const DARK = 24;

/** In thousandths of the lightness, so that an edge in a shadow counts as it would in the light. */
function slopesOf({ data, width, height }: Pixels): Int16Array {
  'worklet';
  const slopes = new Int16Array(width * height);
  const { sqrt } = Math;
  for (let y = 0, at = 0; y < height; y++) {
    const up = y > 0 ? -4 * width : 0;
    const down = y < height - 1 ? 4 * width : 0;
    for (let x = 0; x < width; x++, at++) {
      const here = 4 * at;
      const left = x > 0 ? here - 4 : here;
      const right = x < width - 1 ? here + 4 : here;
      const green = data[here + 1];
      const across = data[right + 1] - data[left + 1];
      const along = data[here + down + 1] - data[here + up + 1];
      const redAcross = data[right] - data[left] - across;
      const redAlong = data[here + down] - data[here + up] - along;
      const blueAcross = data[right + 2] - data[left + 2] - across;
      const blueAlong = data[here + down + 2] - data[here + up + 2] - along;
      // The thin shadow under the rim of pale paper has the same colour on both its sides.
      const lineAcross = data[right + 1] + data[left + 1] - 2 * green;
      const lineAlong = data[here + down + 1] + data[here + up + 1] - 2 * green;
      const tone = across * across + along * along + lineAcross * lineAcross + lineAlong * lineAlong;
      const hue =
        redAcross * redAcross + redAlong * redAlong + blueAcross * blueAcross + blueAlong * blueAlong;
      const slope = (2000 * sqrt(tone + 2 * hue)) / (data[here] + 2 * green + data[here + 2] + 10 * DARK);
      slopes[at] = slope > STEEPEST ? STEEPEST : slope;
    }
  }
  return slopes;
}

/** Each pixel's link to the right (even) and down (odd), from the flattest to the steepest. */
function linksInOrder({ data, width, height }: Pixels, slopes: Int16Array): Int32Array {
  'worklet';
  const costs = new Int16Array(2 * width * height).fill(-1);
  const starts = new Int32Array(4 * STEEPEST);
  for (let way = 0; way < 2; way++) {
    const step = way ? width : 1;
    for (let y = 0; y < height - way; y++) {
      for (let x = 0, at = y * width; x < width - 1 + way; x++, at++) {
        const a = 4 * at;
        const b = a + 4 * step;
        const red = data[a] - data[b];
        const green = data[a + 1] - data[b + 1];
        const blue = data[a + 2] - data[b + 2];
        const jump = (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
        const cost = slopes[at] + slopes[at + step] + 2 * jump + ((way ? y : x) % GRID === 0 ? 2 : 0);
        costs[2 * at + way] = cost;
        starts[cost + 1]++;
      }
    }
  }
  for (let cost = 1; cost < starts.length; cost++) starts[cost] += starts[cost - 1];
  const links = new Int32Array(starts[starts.length - 1]);
  for (let link = 0, end = costs.length; link < end; link++)
    if (costs[link] >= 0) links[starts[costs[link]]++] = link;
  return links;
}

/** A watershed: pixels join across the flattest links first, until every patch is large enough. */
function labelsOf(photo: Pixels, slopes: Int16Array): { labels: Int32Array; count: number } {
  'worklet';
  const links = linksInOrder(photo, slopes);
  const { width } = photo;
  const pixels = slopes.length;
  // A root holds its patch's area, negated.
  const parents = new Int32Array(pixels).fill(-1);
  for (let index = 0, end = links.length; index < end; index++) {
    let a = links[index] >> 1;
    let b = a + (links[index] & 1 ? width : 1);
    while (parents[a] >= 0) a = parents[a];
    while (parents[b] >= 0) b = parents[b];
    if (a === b) continue;
    const large = parents[a] < parents[b] ? a : b;
    const small = a + b - large;
    if (-parents[small] >= LEAST_AREA) continue;
    parents[large] += parents[small];
    parents[small] = large;
  }
  const labels = new Int32Array(pixels).fill(-1);
  let count = 0;
  for (let at = 0; at < pixels; at++) {
    let root = at;
    while (parents[root] >= 0) root = parents[root];
    if (labels[root] < 0) labels[root] = count++;
    labels[at] = labels[root];
  }
  return { labels, count };
}

/** Also marks the pixels that lie along a border. */
function bordersOf(
  labels: Int32Array,
  count: number,
  width: number,
  slopes: Int16Array,
  rim: Uint8Array,
): Borders {
  'worklet';
  const met = Array.from({ length: count }, (): { to: number; length: number; slope: number }[] => []);
  const meet = (from: number, to: number, slope: number): void => {
    const known = met[from];
    let index = 0;
    while (index < known.length && known[index].to !== to) index++;
    if (index === known.length) known.push({ to, length: 0, slope: 0 });
    known[index].length++;
    known[index].slope += slope;
  };
  for (const step of [1, width]) {
    for (let at = 0, next = step, end = labels.length; next < end; at++, next++) {
      if (labels[at] === labels[next] || (step === 1 && next % width === 0)) continue;
      const slope = slopes[at] > slopes[next] ? slopes[at] : slopes[next];
      meet(labels[at], labels[next], slope);
      meet(labels[next], labels[at], slope);
      rim[at] = rim[next] = 1;
    }
  }
  const all = met.flat();
  const first = new Int32Array(count + 1);
  const from = new Int32Array(all.length);
  met.forEach((own, patch) => from.fill(patch, first[patch], (first[patch + 1] = first[patch] + own.length)));
  return {
    first,
    from,
    to: new Int32Array(all.map(({ to }) => to)),
    length: new Float32Array(all.map(({ length }) => length)),
    slope: new Float32Array(all.map(({ slope, length }) => slope / length)),
  };
}

/** A pixel on a border is a mixture of both sides, and says little about either. */
const RIM_WEIGHT = 0.05;

export function patchesOf(photo: Pixels): Patches {
  'worklet';
  const { data, width, height } = photo;
  const slopes = slopesOf(photo);
  const { labels, count } = labelsOf(photo, slopes);
  const rim = new Uint8Array(labels.length);
  const borders = bordersOf(labels, count, width, slopes, rim);
  const [area, xs, ys, reds, greens, blues, grains, weights, onFrame] = Array.from(
    { length: 9 },
    () => new Float32Array(count),
  );
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const patch = labels[at];
      const weight = rim[at] ? RIM_WEIGHT : 1;
      area[patch]++;
      xs[patch] += x;
      ys[patch] += y;
      weights[patch] += weight;
      reds[patch] += weight * data[4 * at];
      greens[patch] += weight * data[4 * at + 1];
      blues[patch] += weight * data[4 * at + 2];
      grains[patch] += weight * slopes[at];
      if (x === 0 || y === 0 || x === width - 1 || y === height - 1) onFrame[patch]++;
    }
  }
  const logOf = (sum: number, patch: number): number => 100 * Math.log(sum / weights[patch] + DARK);
  return {
    width,
    height,
    count,
    labels,
    area,
    onFrame,
    borders,
    x: xs.map((sum, patch) => sum / area[patch] + 0.5),
    y: ys.map((sum, patch) => sum / area[patch] + 0.5),
    light: greens.map((green, patch) => logOf((reds[patch] + 2 * green + blues[patch]) / 4, patch)),
    red: greens.map((green, patch) => logOf(reds[patch], patch) - logOf(green, patch)),
    yellow: greens.map(
      (green, patch) => logOf((reds[patch] + green) / 2, patch) - logOf(blues[patch], patch),
    ),
    grain: grains.map((sum, patch) => sum / weights[patch]),
  };
}

/** How much of each patch a mask of the same size covers, from 0 to 1. */
export function coverOf({ labels, area }: Patches, { cover }: Mask): Float32Array {
  'worklet';
  const sums = new Float32Array(area.length);
  for (let at = 0, end = labels.length; at < end; at++) sums[labels[at]] += cover[at];
  return sums.map((sum, patch) => sum / 255 / area[patch]);
}
