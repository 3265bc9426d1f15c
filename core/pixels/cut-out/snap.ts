import type { Ring } from '../../base/cut-out';
import type { Point } from '../../base/geometry';
import type { Pixels } from '../skia';
import type { Patches } from './patches';
import { smoothed, traceRings } from './rings';

/** How many steps a point may move, in or out, and how long a step is in pixels of the patches. */
const REACH = 5;
const STEP = 0.32;
/** The ring ends this many steps outside the edge, so that softening it takes nothing from the craft. */
const CLEARANCE = 0.8;
const PLACES = 2 * REACH + 1;
/** What a pixel's move costs against its neighbour's, and against staying, where the strongest edge in reach earns 1. */
const BEND_COST = 0.1;
const MOVE_COST = 0.05;
/** An edge well above this strength is as good as any, so a bold mark just inside can't draw the cut to itself. */
const CLEAR_EDGE = 40;

function outwardAt(ring: Ring, index: number, step: number): Point {
  'worklet';
  const before = ring[(index + ring.length - 2) % ring.length];
  const after = ring[(index + 2) % ring.length];
  const length = Math.hypot(after.x - before.x, after.y - before.y) / step || 1;
  return { x: (after.y - before.y) / length, y: (before.x - after.x) / length };
}

/** What each place on a line across the ring earns. */
function edgesAcross({ data, width, height }: Pixels, point: Point, outward: Point): Float32Array {
  'worklet';
  const pixels = new Int32Array(PLACES + 2).map((_, place) => {
    const x = Math.floor(point.x + (place - REACH - 1) * outward.x);
    const y = Math.floor(point.y + (place - REACH - 1) * outward.y);
    return 4 * ((y < 0 ? 0 : y < height ? y : height - 1) * width + (x < 0 ? 0 : x < width ? x : width - 1));
  });
  const edges = new Float32Array(PLACES);
  let strongest = 0;
  for (let place = 0; place < PLACES; place++) {
    const a = pixels[place];
    const b = pixels[place + 2];
    const jump = Math.hypot(data[a] - data[b], data[a + 1] - data[b + 1], data[a + 2] - data[b + 2]);
    edges[place] = jump / (jump + CLEAR_EDGE);
    if (edges[place] > strongest) strongest = edges[place];
  }
  return edges.map((edge, place) => edge / (strongest + BEND_COST) - MOVE_COST * Math.abs(place - REACH));
}

/** Moves a rough ring onto the smoothest strong edge beside it. */
function snapped(ring: Ring, photo: Pixels, step: number): Ring {
  'worklet';
  const outwards = ring.map((_, index) => outwardAt(ring, index, step));
  const cameFrom = new Uint8Array(ring.length * PLACES);
  let totals: Float32Array = new Float32Array(PLACES);
  for (let index = 0; index < ring.length; index++) {
    const next = edgesAcross(photo, ring[index], outwards[index]);
    for (let place = 0; place < PLACES; place++) {
      let best = -Infinity;
      for (let from = place < 2 ? 0 : place - 2; from <= place + 2 && from < PLACES; from++) {
        const total = totals[from] - BEND_COST * (from - place) * (from - place);
        if (total <= best) continue;
        best = total;
        cameFrom[index * PLACES + place] = from;
      }
      next[place] += best;
    }
    totals = next;
  }
  const moved = ring.slice();
  for (let index = ring.length - 1, place = totals.indexOf(Math.max(...totals)); index >= 0; index--) {
    const { x, y } = outwards[index];
    const out = place - REACH + CLEARANCE;
    moved[index] = { x: ring[index].x + out * x, y: ring[index].y + out * y };
    place = cameFrom[index * PLACES + place];
  }
  return moved;
}

/** The rings round the chosen patches, fitted to the edges in a larger copy of their photo. */
export function ringsRound({ labels, width, height }: Patches, chosen: Uint8Array, photo: Pixels): Ring[] {
  'worklet';
  const cover = new Uint8Array(labels.length);
  for (let at = 0, end = cover.length; at < end; at++) if (chosen[labels[at]]) cover[at] = 255;
  return traceRings({ cover, width, height }).map((ring) => {
    const rough = ring.map(({ x, y }) => ({ x: (x * photo.width) / width, y: (y * photo.height) / height }));
    return smoothed(snapped(smoothed(rough, 5), photo, (STEP * photo.width) / width), 3);
  });
}
