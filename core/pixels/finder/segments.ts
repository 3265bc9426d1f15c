import type { Edges } from './edges';
import { refit, toLine, type Course, type Line } from './lines';

/** A line that is seen only between two places along its axis. */
export interface Segment {
  line: Line;
  from: number;
  to: number;
}

/** In points, which are two pixels apart. */
const SHORTEST_SEED = 4;
const SHORTEST_SEGMENT = 6;
const LONGEST_GAP = 5;

/** Adds the points on a course to a list, walking one way from a cut until they give out. Returns the new count. */
function follow(
  edges: Edges,
  { offset, slope }: Course,
  start: number,
  way: number,
  points: Uint16Array,
  listed: number,
): number {
  'worklet';
  const { cuts, breadth, nearest, across, slope: slopes } = edges;
  // On a slanting line, the same error in distance or in angle is a larger one in offset or in slope.
  const slack = 1 + slope * slope;
  let kept = listed;
  for (
    let cut = start, count = listed, missing = 0;
    cut >= 0 && cut < cuts && missing <= LONGEST_GAP;
    cut += way
  ) {
    const exact = offset + slope * (2 * cut + 1);
    const point = exact < 0 || exact > breadth - 1 ? 0 : nearest[cut * breadth + ((exact + 0.5) | 0)];
    const miss = across[point] - exact;
    const turn = slopes[point] - slope;
    if (point === 0 || miss * miss > 1.5 * slack || turn * turn > 0.08 * slack * slack) missing++;
    else {
      points[count++] = point;
      missing = missing > 2 ? missing - 2 : 0;
      if (missing === 0) kept = count;
    }
  }
  return kept;
}

/** Grows each chain of edge points into a straight segment. A small piece's sides are too short to win a vote. */
export function findSegments(edges: Edges, wanted: number): Segment[] {
  'worklet';
  const { along, across, run, chain, weight } = edges;
  const passed = new Uint16Array(edges.count);
  const seeds: number[] = [];
  for (let point = 1; point < edges.count; point++)
    if (run[point] >= SHORTEST_SEED && passed[chain[point]]++ === run[point] >> 1) seeds.push(point);

  const points = new Uint16Array(edges.cuts);
  const taken = new Uint8Array(edges.count);
  const found: { course: Course; from: number; to: number; merit: number }[] = [];
  for (const seed of seeds.sort((a, b) => run[b] - run[a] || a - b)) {
    if (taken[seed]) continue;
    const slope = (across[seed] - across[chain[seed]]) / (along[seed] - along[chain[seed]]);
    const course = { offset: across[seed] - slope * along[seed], slope };
    const cut = along[seed] >> 1;
    let count = SHORTEST_SEED;
    for (let pass = 0; pass < 3 && count >= SHORTEST_SEED; pass++) {
      count = follow(edges, course, cut - 1, -1, points, follow(edges, course, cut, 1, points, 0));
      if (count >= SHORTEST_SEED) refit(edges, course, points, count);
    }
    if (count < SHORTEST_SEGMENT) continue;
    const segment = { course, from: edges.length, to: 0, merit: 0 };
    for (let index = 0; index < count; index++) {
      const point = points[index];
      if (along[point] < segment.from) segment.from = along[point];
      if (along[point] > segment.to) segment.to = along[point];
      if (!taken[point]) segment.merit += 1 + weight[point];
      taken[point] = 1;
    }
    if (segment.merit > 0.6 * count) found.push(segment);
  }
  return found
    .sort((a, b) => b.merit - a.merit)
    .slice(0, wanted)
    .map(({ course, from, to }) => ({ line: toLine(edges, course, false), from, to }));
}
