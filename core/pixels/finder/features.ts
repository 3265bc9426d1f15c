import { distance, type Size } from '../../base/geometry';
import { CROP_FACTOR, fromLensAxis, sheetSeen, TYPICAL_FOCAL_LENGTH } from '../camera';
import type { Evidence } from './evidence';
import { blankFeatures, FLANK, RELATION, WHOLE } from './feature-names';
import type { Outline } from './outlines';
import { centreOf } from './overlap';
import { MAIN_COLOURS } from './palette';
import { CELLS, DETAIL, ENCLOSED, tallyInside } from './regions';
import { createSideReader, type Band, type Side } from './sides';

/** What the networks are told about an outline. */
export interface Description {
  sides: Side[];
  /** The `RELATION_FEATURES` of each side. */
  relations: number[][];
  /** Its `WHOLE_FEATURES`. */
  whole: number[];
}

/** Lengths in the small photo are given as shares of this many pixels. */
const FULL_SIZE = 320;

function likeness(a: number[], b: number[]): number {
  'worklet';
  let sum = 0;
  for (let main = 0; main < a.length; main++) sum += a[main] * b[main];
  return sum;
}

function sameColour({ mean: a }: Band, { mean: b }: Band): number {
  'worklet';
  const light = a[FLANK.light] - b[FLANK.light];
  const red = a[FLANK.red] - b[FLANK.red];
  const yellow = a[FLANK.yellow] - b[FLANK.yellow];
  return 1 / (1 + 25 * light * light + 200 * (red * red + yellow * yellow));
}

/** A frame or a margin is as wide on one side as on the next. */
function sameWidth(a: number, b: number): number {
  'worklet';
  return a > 0.01 && b > 0.01 ? 0.5 / (1 + 300 * (a - b) * (a - b)) : 0;
}

/** The features of an outline's shape and place. A camera sees no rectangle with much skew. */
function describeShape({ lines, corners }: Outline, small: Size): number[] {
  'worklet';
  const centred = fromLensAxis(corners, small);
  const { ratio, skew, tilt } = sheetSeen(centred, TYPICAL_FOCAL_LENGTH * CROP_FACTOR);
  const { x, y } = centreOf(corners);
  const frames = lines.filter(({ isFrame }) => isFrame).length;
  const whole = blankFeatures(WHOLE.count);
  whole[WHOLE.skew] = Math.abs(skew) / (Math.abs(skew) + 0.06);
  whole[WHOLE.tilt] = tilt;
  whole[WHOLE.elongation] = Math.max(0, Math.min(1.4, Math.abs(Math.log(ratio)) - 0.4));
  whole[WHOLE.diagonal] = distance(centred[0], centred[2]);
  whole[WHOLE.offCentre] = 3 * distance({ x: x / small.width, y: y / small.height }, { x: 0.5, y: 0.5 });
  whole[WHOLE.wholePhoto] = frames === 4 ? 1 : 0;
  whole[WHOLE.oneSideInView] = frames === 3 ? 1 : 0;
  whole[WHOLE.allSidesInView] = frames === 0 ? 1 : 0;
  whole[WHOLE.fineness] = Math.max(small.width, small.height) / FULL_SIZE;
  return whole;
}

function relate(sides: Side[], index: number, inside: number[], outside: number[]): number[] {
  'worklet';
  const { inner, outer, line, inView, borderOutside, borderInside } = sides[index];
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
  const relation = blankFeatures(RELATION.count);
  relation[RELATION.innerLikeOuter] = likeness(inner.mix, outer.mix);
  relation[RELATION.innerLikeInside] = likeness(inner.mix, inside);
  relation[RELATION.innerLikeOutside] = likeness(inner.mix, outside);
  relation[RELATION.outerLikeInside] = likeness(outer.mix, inside);
  relation[RELATION.outerLikeOutside] = likeness(outer.mix, outside);
  relation[RELATION.innerLikeAnInner] = innerToInner;
  relation[RELATION.innerLikeAnOuter] = innerToOuter;
  relation[RELATION.outerLikeAnInner] = outerToInner;
  relation[RELATION.outerLikeAnOuter] = outerToOuter;
  relation[RELATION.innerLikeAllInners] = allInner;
  relation[RELATION.outerLikeAllOuters] = allOuter;
  relation[RELATION.skew] = skew / (skew + 0.15);
  relation[RELATION.taper] = taper / (taper + 0.08);
  relation[RELATION.neighboursArrive] = (first.support + second.support) / 2;
  relation[RELATION.neighboursRunOn] = Math.min(first.runOn, second.runOn);
  relation[RELATION.neighboursRunFar] = Math.min(first.longRunOn, second.longRunOn);
  relation[RELATION.neighboursChange] = (first.innerChange + second.innerChange) / 2;
  relation[RELATION.evenBorderOutside] =
    sameWidth(borderOutside, before.borderOutside) + sameWidth(borderOutside, after.borderOutside);
  relation[RELATION.evenBorderInside] =
    sameWidth(borderInside, before.borderInside) + sameWidth(borderInside, after.borderInside);
  relation[RELATION.toOppositeSide] = Math.abs(line.middle - sides[index ^ 2].line.middle) / FULL_SIZE;
  return relation;
}

export function createDescriber(evidence: Evidence): (outline: Outline) => Description {
  'worklet';
  const { small, regions } = evidence;
  const all = regions.whole;
  const readSide = createSideReader(evidence);
  return (outline) => {
    const { lines, corners } = outline;
    const sides = [
      readSide(0, lines[0], corners[0].x, corners[1].x),
      readSide(1, lines[1], corners[1].y, corners[2].y),
      readSide(2, lines[2], corners[2].x, corners[3].x),
      readSide(3, lines[3], corners[3].y, corners[0].y),
    ];
    const tally = tallyInside(regions, corners);
    const cellsInside = tally[CELLS] + 1;
    const cellsOutside = all[CELLS] - tally[CELLS] + 1;
    const inside: number[] = [];
    const outside: number[] = [];
    for (let main = 0, count = MAIN_COLOURS; main < count; main++) {
      inside.push(Math.sqrt(tally[main] / cellsInside));
      outside.push(Math.sqrt((all[main] - tally[main] + 1e-5) / cellsOutside));
    }
    const area = tally[CELLS] / all[CELLS];
    const whole = describeShape(outline, small);
    whole[WHOLE.area] = area;
    whole[WHOLE.smallness] = 0.1 / (area + 0.1);
    whole[WHOLE.insideLikeOutside] = likeness(inside, outside);
    whole[WHOLE.shareOfDetail] = tally[DETAIL] / (all[DETAIL] + 1);
    whole[WHOLE.detailInside] = tally[DETAIL] / cellsInside;
    whole[WHOLE.detailOutside] = (all[DETAIL] - tally[DETAIL]) / cellsOutside;
    whole[WHOLE.shareOfEnclosed] = tally[ENCLOSED] / (all[ENCLOSED] + 1);
    whole[WHOLE.enclosedInside] = tally[ENCLOSED] / cellsInside;
    whole[WHOLE.enclosedOutside] = (all[ENCLOSED] - tally[ENCLOSED]) / cellsOutside;
    return { sides, relations: sides.map((_, index) => relate(sides, index, inside, outside)), whole };
  };
}
