import { distance, squareToQuad, type Quad, type Size } from '../../base/geometry';
import type { Evidence } from './evidence';
import { MAIN_COLOURS } from './palette';
import { CELLS, DETAIL, tallyInside } from './regions';
import { createSideReader, type Band, type Side } from './sides';

/** All that the judge is told about an outline. Every number is roughly between -1 and 1. */
export interface Description {
  sides: Side[];
  /** For each side, how it sits with the rest of the outline. */
  relations: number[][];
  whole: number[];
  /** Comes off the judge's score. */
  handicap: number;
}

/** A phone's main camera, as a share of the photo's long side. */
const FOCAL_LENGTH = 0.9;

function likeness(a: number[], b: number[]): number {
  'worklet';
  let sum = 0;
  for (let main = 0; main < a.length; main++) sum += a[main] * b[main];
  return sum;
}

function sameColour({ mean: a }: Band, { mean: b }: Band): number {
  'worklet';
  const light = a[0] - b[0];
  const red = a[1] - b[1];
  const yellow = a[2] - b[2];
  return 1 / (1 + 25 * light * light + 200 * (red * red + yellow * yellow));
}

/** A frame or a margin is as wide on one side as on the next. */
function sameWidth(a: number, b: number): number {
  'worklet';
  return a > 0 && b > 0 ? 0.5 / (1 + 300 * (a - b) * (a - b)) : 0;
}

/** Whether a camera could see a rectangle like this: how far from square its angles would be, its tilt, and its shape. */
function plausibility(corners: Quad, { width, height }: Size): number[] {
  'worklet';
  const focal = FOCAL_LENGTH * Math.max(width, height);
  const m = squareToQuad(
    corners.map(({ x, y }) => ({ x: (x - width / 2) / focal, y: (y - height / 2) / focal })) as Quad,
  );
  const across = Math.sqrt(m[0] * m[0] + m[3] * m[3] + m[6] * m[6]);
  const down = Math.sqrt(m[1] * m[1] + m[4] * m[4] + m[7] * m[7]);
  const skew = Math.abs(m[0] * m[1] + m[3] * m[4] + m[6] * m[7]) / (across * down);
  const tilt = Math.abs(m[6]) / across + Math.abs(m[7]) / down;
  return [
    skew / (skew + 0.06),
    tilt,
    Math.max(0, Math.abs(Math.log(across / down)) - 0.4),
    distance(corners[0], corners[2]) / focal / 2,
  ];
}

function handicapOf(frames: number, skew: number): number {
  'worklet';
  // Keeping the whole photo never loses any art, so it wins close calls.
  if (frames === 4) return -1;
  // The judge seldom meets a clear shape that no rectangle could make, and would trust one.
  return frames === 0 ? 30 * Math.max(0, skew - 0.72) : 0;
}

function relate(sides: Side[], index: number, inside: number[], outside: number[]): number[] {
  'worklet';
  const { inner, outer, line, inView, borders } = sides[index];
  const before = sides[(index + 3) & 3];
  const after = sides[(index + 1) & 3];
  const end = index === 0 || index === 3 ? 0 : 1;
  const first = before.ends[end];
  const second = after.ends[end];
  let innerToInner = 0,
    innerToOuter = 0,
    outerToInner = 0,
    outerToOuter = 0,
    allInner = 0,
    allOuter = 0,
    skew = 0,
    taper = 0;
  for (let step = 1; step < 4; step++) {
    const other = sides[(index + step) & 3];
    const within = sameColour(inner, other.inner);
    innerToInner = Math.max(innerToInner, within);
    allInner += within / 3;
    if (other.inView) innerToOuter = Math.max(innerToOuter, sameColour(inner, other.outer));
    if (inView) outerToInner = Math.max(outerToInner, sameColour(outer, other.inner));
    if (!inView || !other.inView) continue;
    outerToOuter = Math.max(outerToOuter, sameColour(outer, other.outer));
    allOuter += likeness(outer.mix, other.outer.mix) / 3;
    if (step === 2) taper = Math.abs(line.slope - other.line.slope);
    else skew += Math.abs(line.slope + other.line.slope);
  }
  return [
    likeness(inner.mix, outer.mix),
    likeness(inner.mix, inside),
    likeness(inner.mix, outside),
    likeness(outer.mix, inside),
    likeness(outer.mix, outside),
    innerToInner,
    innerToOuter,
    outerToInner,
    outerToOuter,
    allInner,
    allOuter,
    skew / (skew + 0.15),
    taper / (taper + 0.08),
    // How the two neighbours end where they meet this side.
    (first[0] + second[0]) / 2,
    Math.min(first[1], second[1]),
    Math.min(first[2], second[2]),
    (first[3] + second[3]) / 2,
    sameWidth(borders[0], before.borders[0]) + sameWidth(borders[0], after.borders[0]),
    sameWidth(borders[1], before.borders[1]) + sameWidth(borders[1], after.borders[1]),
  ];
}

export function createDescriber(evidence: Evidence): (picks: number[], corners: Quad) => Description {
  'worklet';
  const { small, regions } = evidence;
  const { whole } = regions;
  const readSide = createSideReader(evidence);
  return (picks, corners) => {
    const [a, b, c, d] = corners;
    const sides = [
      readSide(0, picks[0], a.x, b.x),
      readSide(1, picks[1], b.y, c.y),
      readSide(2, picks[2], c.x, d.x),
      readSide(3, picks[3], d.y, a.y),
    ];
    const tally = tallyInside(regions, corners);
    const cellsInside = tally[CELLS] + 1;
    const cellsOutside = whole[CELLS] - tally[CELLS] + 1;
    const inside: number[] = [];
    const outside: number[] = [];
    for (let main = 0, count = MAIN_COLOURS; main < count; main++) {
      inside.push(Math.sqrt(tally[main] / cellsInside));
      outside.push(Math.sqrt((whole[main] - tally[main] + 1e-5) / cellsOutside));
    }
    const frames = sides.filter(({ line }) => line.isFrame).length;
    const area = tally[CELLS] / whole[CELLS];
    const centre = {
      x: (a.x + b.x + c.x + d.x) / 4 / small.width,
      y: (a.y + b.y + c.y + d.y) / 4 / small.height,
    };
    const shape = plausibility(corners, small);
    return {
      handicap: handicapOf(frames, shape[0]),
      sides,
      relations: sides.map((_, index) => relate(sides, index, inside, outside)),
      whole: shape.concat([
        area,
        0.1 / (area + 0.1),
        3 * distance(centre, { x: 0.5, y: 0.5 }),
        frames === 4 ? 1 : 0,
        frames === 3 ? 1 : 0,
        frames === 0 ? 1 : 0,
        likeness(inside, outside),
        tally[DETAIL] / (whole[DETAIL] + 1),
        tally[DETAIL] / cellsInside,
        (whole[DETAIL] - tally[DETAIL]) / cellsOutside,
      ]),
    };
  };
}
