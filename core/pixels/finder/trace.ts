import { distance, scaleQuad, type Point, type Quad } from '../../base/geometry';
import type { Pixels } from '../skia';

const STATIONS = 36;
/** How far from a side its real edge may be, as a share of the sheet's diagonal: it is bent, has moved or was a loose fit. */
const REACH = { bent: 0.028, moved: 0.05, loose: 0.11 };
/** A stronger edge beside a bent side is its cover or its shadow, so it counts for little more than the side's own. */
const MOST_OVER_OWN = 1.2;
/** What a path pays for leaving the straight side by the whole reach. Inwards risks the art, and costs more. */
const INWARD_COST = 0.7;
const OUTWARD_COST = 0.25;
const BEND_COST = 0.7;
/** The share of a side that places the corner at its end. */
const END_SHARE = 0.3;
/** Beyond the photo there is no evidence either way. */
const UNSEEN = 0.3;

/** The contrast across a side at each station, from `reach` pixels inside it to `reach` outside. */
function readContrasts({ data, width, height }: Pixels, from: Point, to: Point, reach: number): Float32Array {
  'worklet';
  const length = distance(from, to);
  const outX = (to.y - from.y) / length;
  const outY = (from.x - to.x) / length;
  const besideX = Math.round(-2 * outY);
  const besideY = Math.round(2 * outX);
  const beside = (4 * (besideY * width + besideX)) | 0;
  const [marginX, marginY] = [Math.abs(besideX), Math.abs(besideY)];
  const span = 2 * reach + 1;
  const contrasts = new Float32Array(STATIONS * span).fill(-1);
  const colours = new Int16Array(3 * (span + 2));
  const [right, bottom] = [width - marginX, height - marginY];
  for (let station = 0; station < STATIONS; station++) {
    const share = (station + 0.5) / STATIONS;
    let x = from.x + (to.x - from.x) * share - outX * (reach + 1);
    let y = from.y + (to.y - from.y) * share - outY * (reach + 1);
    for (let step = 0, slot = 0, inView = 0; step < span + 2; step++, slot += 3, x += outX, y += outY) {
      inView = x < marginX || y < marginY || x >= right || y >= bottom ? 0 : inView + 1;
      if (inView === 0) continue;
      for (let channel = 0, at = 4 * ((y | 0) * width + (x | 0)); channel < 3; channel++, at++)
        colours[slot + channel] = data[at - beside] + data[at] + data[at + beside];
      if (inView < 3) continue;
      const red = colours[slot] - colours[slot - 6];
      const green = colours[slot + 1] - colours[slot - 5];
      const blue = colours[slot + 2] - colours[slot - 4];
      const change = Math.abs(red + green + blue) / 3 + Math.abs(red - green) + Math.abs(green - blue);
      contrasts[station * span + step - 2] = change / (change + 90);
    }
  }
  return contrasts;
}

/** Holds every contrast down to about what is usual on the side itself. */
function capContrasts(contrasts: Float32Array, reach: number): void {
  'worklet';
  const own: number[] = [];
  for (let at = reach; at < contrasts.length; at += 2 * reach + 1)
    if (contrasts[at] >= 0)
      own.push(
        Math.max(contrasts[at - 2], contrasts[at - 1], contrasts[at], contrasts[at + 1], contrasts[at + 2]),
      );
  const most = MOST_OVER_OWN * (own.sort((a, b) => a - b)[own.length >> 1] ?? 1);
  for (let at = 0; at < contrasts.length; at++) if (contrasts[at] > most) contrasts[at] = most;
}

/** The smooth path with the most contrast, by dynamic programming: its place at each station. */
function bestPath(contrasts: Float32Array, reach: number, stationGap: number): number[] {
  'worklet';
  const span = 2 * reach + 1;
  const jump = Math.max(1, Math.round(0.2 * stationGap));
  const totals = new Float32Array((STATIONS + 1) * span);
  const cameFrom = new Int16Array(STATIONS * span);
  const bend = BEND_COST / stationGap;
  for (let at = 0, place = 0; at < contrasts.length; at++, place = place + 1 < span ? place + 1 : 0) {
    let best = -Infinity;
    for (let move = place < jump ? -place : -jump; move <= jump && place + move < span; move++) {
      const total = totals[at + move] - bend * (move < 0 ? -move : move);
      if (total <= best) continue;
      best = total;
      cameFrom[at] = place + move;
    }
    const straying = ((place - reach) * (place < reach ? -INWARD_COST : OUTWARD_COST)) / reach;
    totals[at + span] = best + (contrasts[at] >= 0 ? contrasts[at] : UNSEEN) - straying;
  }
  const last = totals.subarray(-span);
  const path = [last.indexOf(Math.max(...last))];
  for (let station = STATIONS - 1; station > 0; station--) path.unshift(cameFrom[station * span + path[0]]);
  return path;
}

/** Where the path is heading at one end (0 or 1), by a line fitted to that end with strays discounted. */
function offsetAtEnd(offsets: number[], weights: number[], end: number, reach: number): number {
  'worklet';
  let offset = 0;
  let slope = 0;
  for (let pass = 0; pass < 3; pass++) {
    let total = 0,
      sumAway = 0,
      sumOffset = 0,
      squares = 0,
      products = 0;
    for (let station = 0; station < STATIONS; station++) {
      const away = ((station + 0.5) / STATIONS - end) / END_SHARE;
      const miss = pass === 0 ? 0 : (6 * (offsets[station] - offset - slope * away)) / reach;
      const influence = (weights[station] * Math.exp(-2 * away * away)) / (1 + miss * miss);
      total += influence;
      sumAway += influence * away;
      sumOffset += influence * offsets[station];
      squares += influence * away * away;
      products += influence * away * offsets[station];
    }
    slope = (total * products - sumAway * sumOffset) / (total * squares - sumAway * sumAway);
    offset = (sumOffset - slope * sumAway) / total;
  }
  return offset;
}

/** How far each end of a side must move to sit on the real edge. */
function traceSide(pixels: Pixels, from: Point, to: Point, reach: number, why: keyof typeof REACH): Point[] {
  'worklet';
  const length = distance(from, to);
  const contrasts = readContrasts(pixels, from, to, reach);
  if (why === 'bent') capContrasts(contrasts, reach);
  const path = bestPath(contrasts, reach, length / STATIONS);
  const offsets = path.map((place) => place - reach);
  const weights = path.map(
    (place, station) => 0.03 + Math.max(0, contrasts[station * (2 * reach + 1) + place]),
  );
  return [0, 1].map((end) => {
    const out = offsetAtEnd(offsets, weights, end, reach) / length;
    return { x: (to.y - from.y) * out, y: (from.x - to.x) * out };
  });
}

/** Follows each side's real edge, which curled paper bends, and moves the corners to where the edges meet. */
export function traceOutline(pixels: Pixels, quad: Quad, isFrame: boolean[], why: keyof typeof REACH): Quad {
  'worklet';
  const corners = scaleQuad(quad, pixels);
  const reach = Math.max(3, Math.round(REACH[why] * distance(corners[0], corners[2])));
  const still = { x: 0, y: 0 };
  const moves = corners.map((from, side) =>
    isFrame[side] ? [still, still] : traceSide(pixels, from, corners[(side + 1) % 4], reach, why),
  );
  return corners.map(({ x, y }, side) => {
    const [leaving, arriving] = [moves[side][0], moves[(side + 3) % 4][1]];
    return {
      x: (x + leaving.x + arriving.x) / pixels.width,
      y: (y + leaving.y + arriving.y) / pixels.height,
    };
  }) as Quad;
}
