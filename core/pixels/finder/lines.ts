import type { Edges } from './edges';
import { COARSENESS } from './small-photo';

/** `across = offset + slope * along`. */
interface Course {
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
  support: Float32Array;
}

const ANGLES = 65;
const ANGLE_STEP = Math.PI / 2 / (ANGLES - 3);
const ANGLE_SPREAD = 4;
const LEVEL = (ANGLES - 1) / 2;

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
function gather(edges: Edges, { offset, slope }: Course, points: Uint16Array): number {
  'worklet';
  const { cuts, breadth, nearest, slope: slopes } = edges;
  let count = 0;
  for (let cut = 0, across = offset + slope + 0.5; cut < cuts; cut++, across += 2 * slope) {
    if (across < 0 || across >= breadth) continue;
    const point = nearest[cut * breadth + (across | 0)];
    if (point === 0) continue;
    const turn = slopes[point] - slope;
    if (turn * turn < 0.06) points[count++] = point;
  }
  return count;
}

/** Moves a course onto its points, by least squares that discount strays. */
function refit({ along, across, weight }: Edges, course: Course, points: Uint16Array, count: number): void {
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

/** The best distinct courses. An unbroken stretch counts most, which lets a small sheet compete with a long shelf. */
function bestCourses(edges: Edges, wanted: number): Course[] {
  'worklet';
  const { along, across, weight } = edges;
  const points = new Uint16Array(edges.cuts);
  const taken = new Uint8Array(edges.count);
  const kept: (Course & { merit: number })[] = [];
  for (const course of vote(edges, 4 * wanted)) {
    let count = 0;
    for (let pass = 0; pass < 2 && (count = gather(edges, course, points)) >= 5; pass++)
      refit(edges, course, points, count);
    if (count < 5) continue;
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

/** The candidate lines of one axis, in order across the photo, with its two borders first and last. */
export function findLines(fine: Edges, coarse: Edges, wanted: number): Line[] {
  'worklet';
  const { length, breadth, cuts, along, weight } = fine;
  const points = new Uint16Array(cuts);
  const toLine = (course: Course, isFrame: boolean): Line => {
    const { offset, slope } = course;
    const support = new Float32Array(cuts + 1);
    for (let index = isFrame ? 0 : gather(fine, course, points); index-- > 0;)
      support[(along[points[index]] + 1) >> 1] = weight[points[index]];
    for (let cut = 0; cut < cuts; cut++) support[cut + 1] += support[cut];
    return { offset, slope, middle: offset + (slope * length) / 2, isFrame, support };
  };
  const apart = (a: Course, b: Course, share: number): boolean =>
    Math.abs(a.offset - b.offset + (a.slope - b.slope) * length * share) > 2;
  const sharp = bestCourses(fine, wanted);
  const blurred = bestCourses(coarse, wanted >> 1)
    .map(({ offset, slope }) => ({ offset: offset * COARSENESS + 1 - slope, slope }))
    .filter((course) => sharp.every((other) => apart(course, other, 0.2) || apart(course, other, 0.8)))
    .slice(0, wanted >> 2);
  return [
    toLine({ offset: -0.5, slope: 0 }, true),
    ...sharp
      .concat(blurred)
      .map((course) => toLine(course, false))
      .sort((a, b) => a.middle - b.middle),
    toLine({ offset: breadth - 0.5, slope: 0 }, true),
  ];
}
