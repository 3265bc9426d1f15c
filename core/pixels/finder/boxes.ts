import type { Evidence } from './evidence';
import { crossing } from './guesses';
import type { Judges } from './judges';
import { supportBetween, type Line } from './lines';
import { outlineOf, type Outline } from './outlines';
import { overlapOf, toFractions } from './overlap';
import { findSegments, type Segment } from './segments';

/** The shortest side of a piece among others, as a share of the photo's long side. */
const SHORTEST = 0.06;
const LONGEST_SHAPE = 3.6;
/** As differences of slope. */
const MOST_TAPER = 0.3;
const MOST_SKEW = 0.4;
const LEAST_SUPPORT = 0.15;
/** The photo's border has no edge points, and counts for this much. */
const FRAME_SUPPORT = 0.3;
const RUN_ON = 10;
const MOST_SORTED = 600;
const MOST_LIKELY = 24;
/** The scout's verdict below which the judge isn't asked. */
const HOPELESS = -3.5;
const SAME_BOX = 0.88;

export interface BoxSearch {
  /** How many segments are kept on each axis, and how many of the boxes that they make the scout sees. */
  segments: number;
  boxes: number;
}

interface Box {
  lines: Line[];
  merit: number;
}

/** An upright segment between a top and a bottom, and where it meets each. */
interface Upright {
  line: Line;
  top: number;
  bottom: number;
  height: number;
  merit: number;
}

/** A side should be seen all along, however faintly, and should stop at its corners. */
function meritOfSide(line: Line, from: number, to: number): number {
  'worklet';
  const support = line.isFrame ? FRAME_SUPPORT : supportBetween(line, from, to);
  if (support < LEAST_SUPPORT) return -Infinity;
  const beyond = supportBetween(line, from - RUN_ON, from - 2) + supportBetween(line, to + 2, to + RUN_ON);
  const ends = supportBetween(line, from, from + RUN_ON) + supportBetween(line, to - RUN_ON, to);
  return (support + 0.15 * (ends - beyond)) / (support + 0.5);
}

function uprightsBetween(top: Line, bottom: Line, segments: Segment[], shortest: number): Upright[] {
  'worklet';
  const uprights: Upright[] = [];
  const slope = (top.slope + bottom.slope) / 2;
  for (let index = 0; index < segments.length; index++) {
    const { line, from, to } = segments[index];
    if (line.slope + slope > MOST_SKEW || line.slope + slope < -MOST_SKEW) continue;
    const start = crossing(top, line);
    if (start.y > to) continue;
    const end = crossing(bottom, line);
    const height = end.y - start.y;
    if (height < shortest || Math.min(to, end.y) - Math.max(from, start.y) < 0.3 * height) continue;
    const merit = meritOfSide(line, start.y, end.y);
    if (merit > 0) uprights.push({ line, top: start.x, bottom: end.x, height, merit });
  }
  return uprights;
}

function addBoxes(top: Segment, bottom: Segment, uprights: Upright[], shortest: number, boxes: Box[]): void {
  'worklet';
  for (const left of uprights) {
    for (const right of uprights) {
      const width = right.top - left.top;
      if (width < shortest || width > LONGEST_SHAPE * left.height || left.height > LONGEST_SHAPE * width)
        continue;
      if (Math.min(top.to, right.top) - Math.max(top.from, left.top) < 0.3 * width) continue;
      if (Math.min(bottom.to, right.bottom) - Math.max(bottom.from, left.bottom) < 0.3 * width) continue;
      const upper = meritOfSide(top.line, left.top, right.top);
      const lower = meritOfSide(bottom.line, left.bottom, right.bottom);
      const crooked =
        Math.abs(top.line.slope - bottom.line.slope) +
        Math.abs(left.line.slope - right.line.slope) +
        Math.abs(top.line.slope + bottom.line.slope + left.line.slope + right.line.slope) / 2;
      const merit =
        upper + lower + left.merit + right.merit - (1.5 * crooked) / (1 + top.line.slope * top.line.slope);
      if (merit > 0) boxes.push({ lines: [top.line, right.line, bottom.line, left.line], merit });
    }
  }
}

/** Four-sided shapes of any size, anywhere in the photo, best first. */
function findBoxes({ small, axes }: Evidence, wanted: BoxSearch): Outline[] {
  'worklet';
  const shortest = SHORTEST * Math.max(small.width, small.height);
  const [levels, uprights] = axes.map(({ edges, lines }) =>
    findSegments(edges, wanted.segments).concat(
      lines.filter(({ isFrame }) => isFrame).map((line) => ({ line, from: 0, to: edges.length })),
    ),
  );
  const boxes: Box[] = [];
  for (const top of levels) {
    for (const bottom of levels) {
      const from = top.from > bottom.from ? top.from : bottom.from;
      const to = top.to < bottom.to ? top.to : bottom.to;
      const taper = bottom.line.slope - top.line.slope;
      if (to < from || taper > MOST_TAPER || taper < -MOST_TAPER) continue;
      if (bottom.line.offset - top.line.offset + (taper * (from + to)) / 2 < shortest) continue;
      addBoxes(top, bottom, uprightsBetween(top.line, bottom.line, uprights, shortest), shortest, boxes);
    }
  }

  // Each use of a corner counts against the next box that has it, so that one clear piece can't fill the list.
  const uses = new Map<number, number>();
  const ranked: { outline: Outline; merit: number }[] = [];
  for (const { lines, merit } of boxes.sort((a, b) => b.merit - a.merit).slice(0, MOST_SORTED)) {
    if (lines.filter(({ isFrame }) => isFrame).length > 1) continue;
    const outline = outlineOf(lines);
    let used = 0;
    for (let corner = 0; corner < 4; corner++) {
      const { x, y } = outline.corners[corner];
      const key = ((x >> 2) * 256 + (y >> 2)) * 4 + corner;
      const count = uses.get(key) ?? 0;
      used += Math.sqrt(count);
      uses.set(key, count + 1);
    }
    ranked.push({ outline, merit: merit - 0.25 * used });
  }
  return ranked
    .sort((a, b) => b.merit - a.merit)
    .slice(0, wanted.boxes)
    .map(({ outline }) => outline);
}

/** The boxes that the scout takes for whole pieces, best first. */
export function likelyBoxes(evidence: Evidence, search: BoxSearch, scout: Judges['scout']): Outline[] {
  'worklet';
  const ranked = findBoxes(evidence, search)
    .map((outline) => ({
      outline,
      quad: toFractions(outline.corners, evidence.small),
      piece: scout(outline).piece,
    }))
    .filter(({ piece }) => piece > HOPELESS)
    .sort((a, b) => b.piece - a.piece);
  const kept: typeof ranked = [];
  ranked.forEach((box) => {
    if (kept.length < MOST_LIKELY && kept.every(({ quad }) => overlapOf(quad, box.quad) < SAME_BOX))
      kept.push(box);
  });
  return kept.map(({ outline }) => outline);
}
