import type { Edges } from './edges';
import { COARSENESS } from './small-photo';

/** `across = offset + slope * along`. */
export interface Course {
  offset: number;
  slope: number;
}

/** Something that could be a side of the sheet. */
export interface Line extends Course {
  /** Where it crosses the middle of the photo. */
  middle: number;
  /** The photo's own border, which stands in for a side that is out of view. */
  isFrame: boolean;
  /** The weight of the edge points on it, summed up to each cut. */
  support: number[];
}

const ANGLES = 65;
const ANGLE_STEP = Math.PI / 2 / (ANGLES - 3);
const ANGLE_SPREAD = 4;
const LEVEL = (ANGLES - 1) / 2;
/** The most that a point's slope differs from its line's, squared. */
const SAME_WAY = 0.06;
const FEWEST_POINTS = 5;

/** Sides of a sheet are likelier towards the photo's rim, and lines of a drawing towards its middle. */
function outwardness({ offset, slope }: Course, { length, breadth }: Edges): number {
  'worklet';
  return 0.6 + Math.min(0.6, 2 * Math.abs((offset + (slope * length) / 2) / breadth - 0.5));
}

/** A Hough transform in which each point votes only for angles near its own. */
function vote(edges: Edges, wanted: number): Course[] {
  'worklet';
  const { length, breadth, count, along, across, slope, weight } = edges;
  const bins = (breadth >> 1) + 8;
  const slopes = new Float32Array(ANGLES).map((_, angle) => Math.tan((angle - LEVEL) * ANGLE_STEP));
  const votes = new Float32Array(ANGLES * bins);
  for (let point = 1; point < count; point++) {
    const influence = weight[point];
    if (influence < 0.2) continue;
    const own = (Math.atan(slope[point]) / ANGLE_STEP + LEVEL + 0.5) | 0;
    const arm = (along[point] - length / 2) / 2;
    const height = across[point] / 2 + 4;
    const last = own + ANGLE_SPREAD < ANGLES ? own + ANGLE_SPREAD : ANGLES - 1;
    for (let angle = own > ANGLE_SPREAD ? own - ANGLE_SPREAD : 0; angle <= last; angle++) {
      const exact = height - slopes[angle] * arm;
      if (exact < 0 || exact >= bins - 1) continue;
      const at = angle * bins + (exact | 0);
      const spill = (exact - (exact | 0)) * influence;
      votes[at] += influence - spill;
      votes[at + 1] += spill;
    }
  }
  const peaks: (Course & { merit: number })[] = [];
  for (let at = bins + 1, end = votes.length - bins - 1, least = length / 90; at < end; at++) {
    const total = votes[at];
    if (total < least || total <= votes[at - 1] || total < votes[at + 1]) continue;
    let highest = true;
    for (let step = bins - 1; highest && step <= bins + 1; step++)
      highest = total > votes[at - step] && total >= votes[at + step];
    if (!highest) continue;
    const lean = slopes[(at / bins) | 0];
    const peak = { offset: 2 * ((at % bins) - 4) - (lean * length) / 2, slope: lean, merit: total };
    peak.merit *= outwardness(peak, edges);
    peaks.push(peak);
  }
  return peaks.sort((a, b) => b.merit - a.merit).slice(0, wanted);
}

/** Lists the points that lie on a course and run its way. Returns how many. */
function gather(
  edges: Edges,
  { offset, slope }: Course,
  points: Uint16Array,
  from: number,
  to: number,
): number {
  'worklet';
  const { cuts, breadth, nearest, slope: slopes } = edges;
  let count = 0;
  const first = Math.max(0, from >> 1);
  const end = Math.min(cuts, to >> 1);
  for (
    let cut = first, across = offset + slope * (2 * first + 1) + 0.5;
    cut < end;
    cut++, across += 2 * slope
  ) {
    if (across < 0 || across >= breadth) continue;
    const point = nearest[cut * breadth + (across | 0)];
    if (point === 0) continue;
    const turn = slopes[point] - slope;
    if (turn * turn < SAME_WAY) points[count++] = point;
  }
  return count;
}

/** Moves a course onto its points, by least squares that discount strays. */
export function refit(
  { along, across, weight }: Edges,
  course: Course,
  points: Uint16Array,
  count: number,
): void {
  'worklet';
  const { offset, slope } = course;
  let total = 0,
    sumAlong = 0,
    sumMiss = 0,
    squares = 0,
    products = 0;
  for (let index = 0; index < count; index++) {
    const point = points[index];
    const at = along[point];
    const miss = across[point] - offset - slope * at;
    const influence = weight[point] / (1 + 0.4 * miss * miss);
    total += influence;
    sumAlong += influence * at;
    sumMiss += influence * miss;
    squares += influence * at * at;
    products += influence * at * miss;
  }
  const turn = (total * products - sumAlong * sumMiss) / (total * squares - sumAlong * sumAlong);
  course.slope += turn;
  course.offset += (sumMiss - turn * sumAlong) / total;
}

/** Moves a course onto the points near a stretch of it, and lists them. Returns how many, or 0 if they are too few for a line. */
export function settle(edges: Edges, course: Course, points: Uint16Array, from: number, to: number): number {
  'worklet';
  let count = 0;
  for (let pass = 0; pass < 2; pass++) {
    count = gather(edges, course, points, from, to);
    if (count < FEWEST_POINTS) return 0;
    refit(edges, course, points, count);
  }
  return count;
}

/** The best distinct courses. An unbroken stretch counts most, which lets a small sheet compete with a long shelf. */
function bestCourses(edges: Edges, wanted: number): Course[] {
  'worklet';
  const { along, across, weight } = edges;
  const points = new Uint16Array(edges.cuts);
  const taken = new Uint8Array(edges.count);
  const kept: (Course & { merit: number })[] = [];
  for (const course of vote(edges, 4 * wanted)) {
    const count = settle(edges, course, points, 0, edges.length);
    if (count === 0) continue;
    let total = 0,
      fresh = 0,
      stretch = 0,
      longest = 0;
    for (let index = 0, last = 0; index < count; index++) {
      const point = points[index];
      const influence = weight[point];
      total += influence;
      if (taken[point] === 0) fresh += influence;
      stretch -= 0.12 * (along[point] - last);
      stretch = stretch > 0 ? stretch + influence : influence;
      if (stretch > longest) longest = stretch;
      last = along[point];
    }
    if (fresh < 0.35 * total) continue;
    const { offset, slope } = course;
    for (let index = 0; index < count; index++) {
      const miss = across[points[index]] - offset - slope * along[points[index]];
      if (miss * miss < 1.7) taken[points[index]] = 1;
    }
    kept.push({
      offset,
      slope,
      merit: (0.5 + fresh / total) * (longest + 0.25 * total) * outwardness(course, edges),
    });
  }
  return kept.sort((a, b) => b.merit - a.merit).slice(0, wanted);
}

/** The mean support between two places along a line. */
export function supportBetween({ support }: Line, from: number, to: number): number {
  'worklet';
  const cuts = support.length - 1;
  const first = from < 0 ? 0 : (from + 1) >> 1;
  const last = to < 2 * cuts - 1 ? (to + 1) >> 1 : cuts;
  return last > first ? (support[last] - support[first]) / (last - first) : 0;
}

export function toLine(edges: Edges, { offset, slope }: Course, isFrame: boolean): Line {
  'worklet';
  const { length, cuts, breadth, nearest, slope: slopes, weight } = edges;
  const support = [1e-9];
  for (let cut = 0, total = 0, across = offset + slope + 0.5; cut < cuts; cut++, across += 2 * slope) {
    const point = isFrame || across < 0 || across >= breadth ? 0 : nearest[cut * breadth + (across | 0)];
    const turn = slopes[point] - slope;
    if (turn * turn < SAME_WAY) total += weight[point];
    support[cut + 1] = total;
  }
  return { offset, slope, middle: offset + (slope * length) / 2, isFrame, support };
}

/** The candidate lines of one axis, in order across the photo, with its two borders first and last. */
export function findLines(fine: Edges, coarse: Edges, wanted: number): Line[] {
  'worklet';
  const apart = (a: Course, b: Course, share: number): boolean =>
    Math.abs(a.offset - b.offset + (a.slope - b.slope) * fine.length * share) > 2;
  const sharp = bestCourses(fine, wanted);
  const blurred = bestCourses(coarse, wanted >> 1)
    .map(({ offset, slope }) => ({ offset: offset * COARSENESS + 1 - slope, slope }))
    .filter((course) => sharp.every((other) => apart(course, other, 0.2) || apart(course, other, 0.8)))
    .slice(0, wanted >> 2);
  return [
    toLine(fine, { offset: -0.5, slope: 0 }, true),
    ...sharp
      .concat(blurred)
      .map((course) => toLine(fine, course, false))
      .sort((a, b) => a.middle - b.middle),
    toLine(fine, { offset: fine.breadth - 0.5, slope: 0 }, true),
  ];
}
