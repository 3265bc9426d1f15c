import type { Edges } from './edges';
import type { Evidence } from './evidence';
import { toLine, type Course, type Line } from './lines';
import type { Outline } from './outlines';

/** How far from a side they are looked for, and how far they may lean from it, as shares of the photo's long side. */
const REACH = 0.085;
const LEAN = 0.05;
const BLOCKS = 12;
const LEAST_AGREEMENT = 0.2;
const MOST_A_SIDE = 3;

/** For each block of a strip along the course, and each offset across it, how often the photo gets lighter. */
function readStrip(
  light: Int16Array,
  edges: Edges,
  course: Course,
  from: number,
  to: number,
  reach: number,
): Float32Array {
  'worklet';
  const { breadth, alongStep, acrossStep } = edges;
  const span = 2 * reach + 1;
  const strip = new Float32Array(BLOCKS * span);
  for (let along = from, share = 2 / (to - from); along < to; along += 2) {
    const middle = Math.round(course.offset + course.slope * along);
    const first = Math.max(1, middle - reach);
    let out = (((BLOCKS * (along - from)) / (to - from)) | 0) * span + first - middle + reach;
    let at = along * alongStep + first * acrossStep;
    for (let left = Math.min(breadth - 2, middle + reach) - first; left >= 0; left--, at += acrossStep) {
      const rise = light[at + acrossStep] - light[at - acrossStep];
      strip[out++] += (share * rise) / (rise * ((rise >> 31) | 1) + 20);
    }
  }
  return strip;
}

/** The straight paths through a strip along which lightness changes the same way, best first. */
function steadyPaths(strip: Float32Array, mostLean: number): { place: number; lean: number }[] {
  'worklet';
  const blocks = BLOCKS;
  const span = strip.length / blocks;
  const paths: { place: number; lean: number; agreement: number }[] = [];
  for (let place = 0; place < span; place++) {
    const path = { place, lean: 0, agreement: LEAST_AGREEMENT };
    const most = 2 * Math.min(mostLean >> 1, place, span - 1 - place);
    for (let lean = -most; lean <= most; lean += 2) {
      const step = lean / blocks;
      let sum = 0;
      for (let block = 0, at = place + 0.5 + (step - lean) / 2; block < blocks; block++, at += span + step)
        sum += strip[at | 0];
      if (sum < 0) sum = -sum;
      if (sum <= path.agreement) continue;
      path.agreement = sum;
      path.lean = lean;
    }
    paths.push(path);
  }
  return paths
    .filter(
      ({ agreement }, at) => agreement > paths[at - 1]?.agreement && agreement >= paths[at + 1]?.agreement,
    )
    .sort((a, b) => b.agreement - a.agreement);
}

/**
 * More lines for one side of an outline. A page on other pages, or behind the wires of a spiral, makes no chain of
 * edge points, and shows only when the photo is averaged along the whole side.
 */
export function faintLinesNear({ small, axes }: Evidence, { lines, corners }: Outline, side: number): Line[] {
  'worklet';
  const axis = axes[side % 2];
  const ends = [corners[side], corners[(side + 1) % 4]].map(({ x, y }) => Math.round(side % 2 ? y : x));
  const from = Math.max(0, Math.min(ends[0], ends[1]));
  const to = Math.min(axis.edges.length, Math.max(ends[0], ends[1]));
  if (to - from < 2 * BLOCKS) return [];

  const size = Math.max(small.width, small.height);
  const reach = Math.round(REACH * size);
  const middle = (from + to) / 2;
  const { slope } = lines[lines[side].isFrame ? (side + 2) % 4 : side];
  const offset = lines[side].offset + (lines[side].slope - slope) * middle;
  const strip = readStrip(small.light, axis.edges, { offset, slope }, from, to, reach);
  const meet = (a: Course, b: Course, along: number): boolean =>
    Math.abs(a.offset - b.offset + (a.slope - b.slope) * along) < 1.6;
  const found: Line[] = [];
  steadyPaths(strip, Math.round(LEAN * size)).forEach(({ place, lean }) => {
    const turn = lean / (to - from);
    const course = { offset: offset + place - reach - turn * middle, slope: slope + turn };
    const same = (line: Line): boolean =>
      meet(line, course, (from + middle) / 2) && meet(line, course, (middle + to) / 2);
    if (found.length < MOST_A_SIDE && !axis.lines.some(same) && !found.some(same))
      found.push(toLine(axis.edges, course, false));
  });
  return found;
}
