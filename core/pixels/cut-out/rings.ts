import type { Ring } from '../../base/cut-out';
import { distance, type Size } from '../../base/geometry';

/** How much of each pixel is covered, from 0 to 255. */
export interface Mask extends Size {
  cover: Uint8Array;
}

const HALF = 127.5;
/** Right, down, left and up. */
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
/** From a pixel's corner to the pixel ahead on the right, for each of those headings. */
const AHEAD_X = [0, -1, -1, 0];
const AHEAD_Y = [0, 0, -1, -1];

/** The lines along which a mask is half covered: clockwise round each part, and anticlockwise round each hole. */
export function traceRings({ cover, width, height }: Mask): Ring[] {
  'worklet';
  const coverAt = (x: number, y: number): number =>
    x < 0 || y < 0 || x >= width || y >= height ? 0 : cover[y * width + x];
  const traced = new Uint8Array(cover.length);
  const follow = (startX: number, startY: number): Ring => {
    const ring: Ring = [];
    let [x, y, heading] = [startX, startY, 0];
    do {
      const left = (heading + 3) % 4;
      const inX = x + AHEAD_X[heading];
      const inY = y + AHEAD_Y[heading];
      const inside = coverAt(inX, inY);
      const out = (inside - HALF) / (inside - coverAt(inX + STEP_X[left], inY + STEP_Y[left]));
      ring.push({ x: inX + 0.5 + out * STEP_X[left], y: inY + 0.5 + out * STEP_Y[left] });
      if (heading === 0) traced[y * width + x] = 1;
      x += STEP_X[heading];
      y += STEP_Y[heading];
      if (coverAt(x + AHEAD_X[left], y + AHEAD_Y[left]) > HALF) heading = left;
      else if (coverAt(x + AHEAD_X[heading], y + AHEAD_Y[heading]) < HALF) heading = (heading + 1) % 4;
    } while (x !== startX || y !== startY || heading !== 0);
    return ring;
  };
  const rings: Ring[] = [];
  for (let at = 0, end = cover.length; at < end; at++) {
    if (cover[at] > HALF && (at < width || cover[at - width] < HALF) && !traced[at])
      rings.push(follow(at % width, Math.floor(at / width)));
  }
  return rings;
}

/** Each pass moves every point halfway to between its neighbours. */
export function smoothed(ring: Ring, passes: number): Ring {
  'worklet';
  let points = ring;
  for (let pass = 0; pass < passes; pass++) {
    points = points.map(({ x, y }, index, all) => {
      const before = all[(index + all.length - 1) % all.length];
      const after = all[(index + 1) % all.length];
      return { x: (before.x + 2 * x + after.x) / 4, y: (before.y + 2 * y + after.y) / 4 };
    });
  }
  return points;
}

/** As few of the points as keep the ring within `tolerance` of where it was (Douglas and Peucker's method). */
export function simplified(ring: Ring, tolerance: number): Ring {
  'worklet';
  const kept = new Uint8Array(ring.length);
  const spans = [[0, ring.length]];
  kept[0] = 1;
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [start, end] = span;
    const a = ring[start];
    const b = ring[end % ring.length];
    const length = distance(a, b);
    let [furthest, most] = [-1, tolerance];
    for (let index = start + 1; index < end; index++) {
      const { x, y } = ring[index];
      const off = length
        ? Math.abs((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)) / length
        : distance(a, ring[index]);
      if (off > most) {
        furthest = index;
        most = off;
      }
    }
    if (furthest < 0) continue;
    kept[furthest] = 1;
    spans.push([start, furthest], [furthest, end]);
  }
  return ring.filter((_, index) => kept[index]);
}
