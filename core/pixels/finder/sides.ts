import { readEdge, readFlank, STATION_GAP, type Flank } from './cues';
import type { Axis, Evidence } from './evidence';
import { blankFeatures, EDGE, FLANK, STRETCH } from './feature-names';
import type { Line } from './lines';
import { MAIN_COLOURS } from './palette';

/** The colours of one flank. */
export interface Band {
  mean: number[];
  /** The square root of each main colour's share. */
  mix: number[];
}

/** How a side ends. A sheet's edge stops at its corners. A table's edge, or the side of a larger sheet, runs on. */
interface End {
  support: number;
  runOn: number;
  longRunOn: number;
  innerChange: number;
  outerChange: number;
}

/** A stretch of line taken as one side of the sheet. Many outlines share it. */
export interface Side {
  /** Its `SIDE_FEATURES`. */
  features: number[];
  /** Clockwise from the top. */
  place: number;
  line: Line;
  /** The stations that it runs between, where it is in view. */
  from: number;
  to: number;
  inView: boolean;
  inner: Band;
  outer: Band;
  ends: End[];
  /** How far off the best parallel line is. */
  borderOutside: number;
  borderInside: number;
}

/** All that has been read along one line. Its flanks are in order across the photo. */
interface Reading {
  edge: Float32Array;
  flanks: Flank[];
  sides: Map<number, Side>;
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

/** Notes the lines that run beside this one, as margins, frames and stacks make them. */
function noteRivals(
  stretch: number[],
  { lines, edges }: Axis,
  line: Line,
  outwards: number,
  from: number,
  to: number,
): void {
  'worklet';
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
    const isBorder = apart <= 0.11 && turn * turn <= 0.002;
    const closest = gap > 0 ? STRETCH.closeRivalOutside : STRETCH.closeRivalInside;
    const slot = closest + (!isBorder ? 2 : apart > 0.025 ? 1 : 0);
    if (support > stretch[slot]) stretch[slot] = support;
    if (gap > 0) stretch[STRETCH.crowdedOutside] += (1 - stretch[STRETCH.crowdedOutside]) * 0.3 * support;
    const within = gap > 0 ? 0 : 1;
    if (!isBorder || support < strongest[within]) continue;
    strongest[within] = support;
    stretch[within ? STRETCH.borderInside : STRETCH.borderOutside] = apart / (apart + 0.03);
  }
}

/** The least support at any station but the ends. It is nothing where a side spans the gap between two pieces. */
function weakestSpot({ support }: Line, from: number, to: number): number {
  'worklet';
  const step = CUTS_A_STATION;
  let least = step;
  for (let cut = (from + 1) * step, end = (to - 2) * step; cut <= end; cut += step)
    if (support[cut + step] - support[cut] < least) least = support[cut + step] - support[cut];
  return least / step;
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
  const mix = blankFeatures(MAIN_COLOURS);
  const count = Math.max(1, to - from);
  for (let at = 2 * from, share = 0.5 / count; at < 2 * to; at++) mix[colours[at]] += share;
  for (let main = 0; main < mix.length; main++) mix[main] = Math.sqrt(mix[main]);
  return { mean: meanOf(sums, FLANK.count, from, to, count), mix };
}

/** How much a flank's colour changes from just before a station to just after it. */
function changeAt({ sums }: Flank, station: number): number {
  'worklet';
  if (station < 2 || (station + 3) * FLANK.count > sums.length) return 0;
  let change = 0;
  for (let at = station * FLANK.count + FLANK.light, end = at + 3; at < end; at++)
    change += Math.abs(
      sums[at + 2 * FLANK.count] -
        sums[at + FLANK.count] -
        sums[at - FLANK.count] +
        sums[at - 2 * FLANK.count],
    );
  return change / (change + 0.12) - 0.5;
}

/** Notes the lesser of two values at a place, and the greater after it. */
function noteBoth(stretch: number[], least: number, a: number, b: number): void {
  'worklet';
  stretch[least] = a < b ? a : b;
  stretch[least + 1] = a < b ? b : a;
}

function endAt(line: Line, inner: Flank, outer: Flank, station: number, isFirst: boolean): End {
  'worklet';
  return {
    support: isFirst ? supportOn(line, station, station + 2) : supportOn(line, station - 2, station),
    runOn: isFirst ? supportOn(line, station - 2, station - 1) : supportOn(line, station + 1, station + 2),
    longRunOn: isFirst
      ? supportOn(line, station - 6, station - 1)
      : supportOn(line, station + 1, station + 6),
    innerChange: changeAt(inner, station),
    outerChange: changeAt(outer, station),
  };
}

function describeSide(
  axis: Axis,
  place: number,
  line: Line,
  { edge, flanks }: Reading,
  from: number,
  to: number,
): Side {
  'worklet';
  const { length, breadth } = axis.edges;
  const leading = place === 0 || place === 3;
  const innerFlank = flanks[leading ? 1 : 0];
  const outerFlank = flanks[leading ? 0 : 1];
  // A straight line is in view for one unbroken stretch, and only there has it an outside.
  const seenBefore = edge[from * EDGE.count + EDGE.inView];
  const seen = (edge[to * EDGE.count + EDGE.inView] - seenBefore) | 0;
  let firstSeen = from;
  while (seen > 0 && edge[(firstSeen + 1) * EDGE.count + EDGE.inView] === seenBefore) firstSeen++;
  const inner = bandOf(innerFlank, from, to);
  const outer = bandOf(outerFlank, firstSeen, firstSeen + seen);
  const onEdge = meanOf(edge, EDGE.count, from, to, Math.max(1, seen));
  if (leading) onEdge[EDGE.lighterOutwards] *= -1;

  const first = endAt(line, innerFlank, outerFlank, from, true);
  const last = endAt(line, innerFlank, outerFlank, to, false);
  const third = Math.ceil((to - from) / 3);
  const across = (line.offset + (line.slope * (from + to) * STATION_GAP) / 2 + 0.5) / breadth;
  const margin = Math.max(0, leading ? across : 1 - across);
  const lighter = seen > 0 ? inner.mean[FLANK.light] - outer.mean[FLANK.light] : 0;
  const stretch = blankFeatures(STRETCH.count);
  noteRivals(stretch, axis, line, leading ? -1 : 1, from, to);
  noteBoth(stretch, STRETCH.leastThird, supportOn(line, from, from + third), supportOn(line, to - third, to));
  noteBoth(stretch, STRETCH.leastAtCorner, first.support, last.support);
  noteBoth(stretch, STRETCH.leastRunOn, first.runOn, last.runOn);
  noteBoth(stretch, STRETCH.leastLongRunOn, first.longRunOn, last.longRunOn);
  noteBoth(stretch, STRETCH.leastInnerChange, first.innerChange, last.innerChange);
  noteBoth(stretch, STRETCH.leastOuterChange, first.outerChange, last.outerChange);
  stretch[STRETCH.support] = supportOn(line, firstSeen, firstSeen + seen);
  stretch[STRETCH.weakestSpot] = weakestSpot(line, firstSeen, firstSeen + seen);
  stretch[STRETCH.lighterInside] = lighter / (Math.abs(lighter) + 0.05);
  stretch[STRETCH.isFrame] = line.isFrame ? 1 : 0;
  stretch[STRETCH.length] = ((to - from) * STATION_GAP) / length;
  stretch[STRETCH.margin] = 2 * margin;
  stretch[STRETCH.hasMargin] = margin / (margin + 0.03);
  stretch[STRETCH.slant] = Math.sqrt(Math.abs(line.slope));
  return {
    features: onEdge.concat(inner.mean, outer.mean, stretch),
    place,
    line,
    from: firstSeen,
    to: seen > 0 ? firstSeen + seen : to,
    inView: seen > 0,
    inner,
    outer,
    ends: [first, last],
    borderOutside: stretch[STRETCH.borderOutside],
    borderInside: stretch[STRETCH.borderInside],
  };
}

/** Describes a side given its line and its two ends, reading each line and each stretch only once. */
export function createSideReader(
  evidence: Evidence,
): (place: number, line: Line, start: number, end: number) => Side {
  'worklet';
  const readings = new Map<Line, Reading>();
  return (place, line, start, end) => {
    let reading = readings.get(line);
    if (!reading) {
      const flanks = (place % 2 ? [3, 1] : [0, 2]).map((towards) => readFlank(evidence, towards, line));
      readings.set(line, (reading = { edge: readEdge(evidence, place % 2, line), flanks, sides: new Map() }));
    }
    const axis = evidence.axes[place % 2];
    const stations = Math.floor(axis.edges.length / STATION_GAP);
    const from =
      Math.max(0, Math.min(stations - 1, Math.round((Math.min(start, end) + 1) / STATION_GAP))) | 0;
    const to =
      Math.max(from + 1, Math.min(stations, Math.round((Math.max(start, end) - 1) / STATION_GAP))) | 0;
    const key = (place * 128 + from) * 128 + to;
    let side = reading.sides.get(key);
    if (!side) reading.sides.set(key, (side = describeSide(axis, place, line, reading, from, to)));
    return side;
  };
}
