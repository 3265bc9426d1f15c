import { EDGE_CUES, FLANK_CUES, IN_VIEW, readEdge, readFlank, STATION_GAP, type Flank } from './cues';
import type { Axis, Evidence } from './evidence';
import type { Line } from './lines';
import { MAIN_COLOURS } from './palette';

/** The colours of one flank. */
export interface Band {
  mean: number[];
  /** The square root of each main colour's share. */
  mix: number[];
}

/** A stretch of line taken as one side of the sheet. Many outlines share it. */
export interface Side {
  features: number[];
  line: Line;
  inView: boolean;
  inner: Band;
  outer: Band;
  /** At its first and last end: its support, whether it runs on nearby and further, and how each flank changes. */
  ends: number[][];
  /** How far off the best parallel line is, without and within. */
  borders: number[];
}

const CUTS_A_STATION = STATION_GAP / 2;

/** The mean support between two stations, which may lie beyond the photo. */
function supportOn({ support }: Line, from: number, to: number): number {
  'worklet';
  const cuts = support.length - 1;
  const first = from < 0 ? 0 : from * CUTS_A_STATION;
  const last = to * CUTS_A_STATION < cuts ? to * CUTS_A_STATION : cuts;
  return last > first ? (support[last] - support[first]) / (last - first) : 0;
}

/**
 * Lines that run beside this one, as margins, frames and stacks make them. Lists the best support close by, further
 * off and anywhere, first without and then within; how crowded the outside is; and the two `borders`.
 */
function rivalsOf({ lines, edges }: Axis, line: Line, outwards: number, from: number, to: number): number[] {
  'worklet';
  const rivals = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  const strongest = [0.3, 0.3];
  const along = ((from + to) * STATION_GAP) / 2;
  const size = Math.max(edges.length, edges.breadth);
  for (let index = 1; index < lines.length - 1; index++) {
    const other = lines[index];
    const turn = other.slope - line.slope;
    const gap = outwards * (other.offset - line.offset + turn * along);
    if (turn * turn > 0.04 || gap * gap < 3) continue;
    const support = supportOn(other, from, to);
    const apart = Math.abs(gap) / size;
    const slot = (gap > 0 ? 0 : 3) + (apart > 0.11 || turn * turn > 0.002 ? 2 : apart > 0.025 ? 1 : 0);
    if (support > rivals[slot]) rivals[slot] = support;
    if (gap > 0) rivals[6] += (1 - rivals[6]) * 0.3 * support;
    const within = gap > 0 ? 0 : 1;
    if (slot % 3 === 2 || support < strongest[within]) continue;
    strongest[within] = support;
    rivals[7 + within] = apart / (apart + 0.03);
  }
  return rivals;
}

function meanOf(sums: Float32Array, cues: number, from: number, to: number, count: number): number[] {
  'worklet';
  const means: number[] = [];
  for (let first = from * cues, last = to * cues, end = last + cues; last < end;)
    means.push((sums[last++] - sums[first++]) / count);
  return means;
}

function bandOf({ sums, colours }: Flank, from: number, to: number): Band {
  'worklet';
  const mix: number[] = Array(MAIN_COLOURS).fill(1e-9);
  const count = Math.max(1, to - from);
  for (let at = 2 * from, share = 0.5 / count; at < 2 * to; at++) mix[colours[at]] += share;
  for (let main = 0; main < mix.length; main++) mix[main] = Math.sqrt(mix[main]);
  return { mean: meanOf(sums, FLANK_CUES, from, to, count), mix };
}

/** How much a flank's colour changes from just before a station to just after it. */
function changeAt({ sums }: Flank, station: number): number {
  'worklet';
  if (station < 2 || (station + 3) * FLANK_CUES > sums.length) return 0;
  let change = 0;
  for (let at = station * FLANK_CUES, end = at + 3; at < end; at++)
    change += Math.abs(
      sums[at + 2 * FLANK_CUES] - sums[at + FLANK_CUES] - sums[at - FLANK_CUES] + sums[at - 2 * FLANK_CUES],
    );
  return change / (change + 0.12) - 0.5;
}

/** The judge isn't told which end is which, so a mirrored photo reads the same. */
function pushInOrder(list: number[], a: number, b: number): void {
  'worklet';
  list.push(a < b ? a : b, a < b ? b : a);
}

function describeSide(
  axis: Axis,
  side: number,
  line: Line,
  cues: { edge: Float32Array; flanks: Flank[] },
  from: number,
  to: number,
): Side {
  'worklet';
  const { length, breadth } = axis.edges;
  const { edge, flanks } = cues;
  const leading = side === 0 || side === 3;
  const innerFlank = flanks[leading ? 1 : 0];
  const outerFlank = flanks[leading ? 0 : 1];
  // A straight line is in view for one unbroken stretch, and only there has it an outside.
  const seen = edge[to * EDGE_CUES + IN_VIEW] - edge[from * EDGE_CUES + IN_VIEW];
  let firstSeen = from;
  while (seen > 0 && edge[(firstSeen + 1) * EDGE_CUES + IN_VIEW] === edge[from * EDGE_CUES + IN_VIEW])
    firstSeen++;
  const inner = bandOf(innerFlank, from, to);
  const outer = bandOf(outerFlank, firstSeen, (firstSeen + seen) | 0);
  const rivals = rivalsOf(axis, line, leading ? -1 : 1, from, to);
  const features = meanOf(edge, EDGE_CUES, from, to, Math.max(1, seen)).concat(
    inner.mean,
    outer.mean,
    rivals,
  );
  features[IN_VIEW] = seen / (to - from);

  // A sheet's edge stops at its corners. A table's edge, or the side of a larger sheet, runs on.
  const ends = [
    [
      supportOn(line, from, from + 2),
      supportOn(line, from - 2, from - 1),
      supportOn(line, from - 6, from - 1),
      changeAt(innerFlank, from),
      changeAt(outerFlank, from),
    ],
    [
      supportOn(line, to - 2, to),
      supportOn(line, to + 1, to + 2),
      supportOn(line, to + 1, to + 6),
      changeAt(innerFlank, to),
      changeAt(outerFlank, to),
    ],
  ];

  const third = Math.ceil((to - from) / 3);
  pushInOrder(features, supportOn(line, from, from + third), supportOn(line, to - third, to));
  ends[0].forEach((value, index) => pushInOrder(features, value, ends[1][index]));

  const place = (line.offset + (line.slope * (from + to) * STATION_GAP) / 2 + 0.5) / breadth;
  const margin = Math.max(0, leading ? place : 1 - place);
  const lighter = seen > 0 ? inner.mean[0] - outer.mean[0] : 0;
  features.push(
    supportOn(line, firstSeen, firstSeen + seen),
    lighter / (Math.abs(lighter) + 0.05),
    line.isFrame ? 1 : 0,
    ((to - from) * STATION_GAP) / length,
    2 * margin,
    margin / (margin + 0.03),
    Math.sqrt(Math.abs(line.slope)),
  );
  return { features, line, inView: seen > 0, inner, outer, ends, borders: rivals.slice(-2) };
}

/** Describes a side given its line and its two ends, reading each line and each stretch only once. */
export function createSideReader(
  evidence: Evidence,
): (side: number, pick: number, start: number, end: number) => Side {
  'worklet';
  const lineCues = new Map<Line, { edge: Float32Array; flanks: Flank[] }>();
  const sides = new Map<number, Side>();
  return (side, pick, start, end) => {
    const axis = evidence.axes[side % 2];
    const stations = Math.floor(axis.edges.length / STATION_GAP);
    const from = Math.max(0, Math.min(stations - 1, Math.round((Math.min(start, end) + 1) / STATION_GAP)));
    const to = Math.max(from + 1, Math.min(stations, Math.round((Math.max(start, end) - 1) / STATION_GAP)));
    const key = (((side * 64 + pick) * 128 + from) * 128 + to) | 0;
    const known = sides.get(key);
    if (known) return known;
    const line = axis.lines[pick];
    const cues = lineCues.get(line) ?? {
      edge: readEdge(evidence, side % 2, line),
      flanks: (side % 2 ? [3, 1] : [0, 2]).map((towards) => readFlank(evidence, towards, line)),
    };
    const described = describeSide(axis, side, line, cues, from | 0, to | 0);
    lineCues.set(line, cues);
    sides.set(key, described);
    return described;
  };
}
