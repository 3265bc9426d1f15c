import type { Evidence } from './evidence';
import { EDGE, FLANK } from './feature-names';
import type { Line } from './lines';
import { COARSENESS, type SmallPhoto } from './small-photo';

// Cues are read at stations along a line and kept as running sums, so the mean over any stretch is one subtraction.

export const STATION_GAP = 6;
const OPEN_GROUND = 0.3;

/** The strip of photo beside a line. */
export interface Flank {
  sums: Float32Array;
  /** For each station, the main colour close to the line and a little further from it. */
  colours: Uint8Array;
}

/** The difference between two pixels, from 0 to 1. */
export function contrast({ light, red, yellow }: SmallPhoto, a: number, b: number): number {
  'worklet';
  const l = light[a] - light[b];
  const r = red[a] - red[b];
  const y = yellow[a] - yellow[b];
  const gap = l * ((l >> 31) | 1) + r * ((r >> 31) | 1) + y * ((y >> 31) | 1);
  return gap / (gap + 80);
}

/** A slight change of lightness, with its sign: the sheet on top casts the shadow. Ink is too strong to count. */
function shading(change: number): number {
  'worklet';
  return (60 * change) / (900 + change * change);
}

function accumulate(sums: Float32Array, cues: number): Float32Array {
  'worklet';
  for (let at = cues, end = sums.length; at < end; at++) sums[at] += sums[at - cues];
  return sums;
}

/** What sort of edge the line is: straight or wobbly, a step or a stroke, a change of material or of light. */
export function readEdge(
  { small, axes }: Evidence,
  axis: number,
  { offset, slope, isFrame }: Line,
): Float32Array {
  'worklet';
  const { light, red, yellow } = small;
  const { edges, coarse } = axes[axis];
  const shrunk = COARSENESS;
  const cue = EDGE;
  const { breadth, alongStep, acrossStep, nearest } = edges;
  const stations = Math.floor(edges.length / STATION_GAP);
  const sums = new Float32Array((stations + 1) * cue.count);
  for (let station = 0, lastMiss = 9; station < stations && !isFrame; station++) {
    const along = station * STATION_GAP + 3;
    const exact = offset + slope * along;
    if (exact < 0.5 || exact >= breadth - 1.5) continue;
    const across = (exact + 0.5) | 0;
    const out = (station + 1) * cue.count;
    sums[out + cue.inView] = 1;

    const point = nearest[(along >> 1) * breadth + across];
    const turn = edges.slope[point] - slope;
    if (point > 0 && turn * turn < 0.08) {
      const miss = edges.across[point] - exact;
      sums[out + cue.onLine] = 1 / (1 + 2 * miss * miss);
      sums[out + cue.runsItsWay] = 1 / (1 + 200 * turn * turn);
      sums[out + cue.steady] = 1 / (1 + 25 * (miss - lastMiss) * (miss - lastMiss));
      sums[out + cue.strength] = edges.strength[point] / (edges.strength[point] + 600);
      sums[out + cue.unbroken] = edges.run[point] / (edges.run[point] + 20);
      lastMiss = miss;
    }
    const coarseCut = Math.min(coarse.cuts - 1, (along / (2 * shrunk)) | 0);
    const blur =
      coarse.nearest[coarseCut * coarse.breadth + Math.min(coarse.breadth - 1, (across / shrunk) | 0)];
    const blurMiss = coarse.across[blur] - (exact - 1) / shrunk;
    const blurTurn = coarse.slope[blur] - slope;
    sums[out + cue.blurredEdge] =
      coarse.weight[blur] / (1 + 2 * blurMiss * blurMiss + 30 * blurTurn * blurTurn);

    const on = along * alongStep + across * acrossStep;
    const before = on - (across > 1 ? 2 : 1) * acrossStep;
    const after = on + (across < breadth - 2 ? 2 : 1) * acrossStep;
    const darker = Math.min(light[before], light[after]);
    const lighter = light[before] + light[after] - darker;
    const dip = darker - Math.min(light[on - acrossStep], light[on], light[on + acrossStep], darker);
    const ridge = Math.max(light[on - acrossStep], light[on], light[on + acrossStep], lighter) - lighter;
    const dimBefore = 1 / (light[before] + 60);
    const dimAfter = 1 / (light[after] + 60);
    const hue =
      Math.abs(red[before] * dimBefore - red[after] * dimAfter) +
      Math.abs(yellow[before] * dimBefore - yellow[after] * dimAfter);
    const step = contrast(small, before, after);
    sums[out + cue.step] = step;
    sums[out + cue.noStep] = 1 / (1 + 40 * step * step);
    sums[out + cue.wideStep] = contrast(
      small,
      on - Math.min(6, across) * acrossStep,
      on + Math.min(6, breadth - 1 - across) * acrossStep,
    );
    sums[out + cue.hueStep] = hue / (hue + 0.08);
    sums[out + cue.hairline] = dip / (dip + 20);
    sums[out + cue.penStroke] = dip / (dip + 200);
    sums[out + cue.ridge] = ridge / (ridge + 100);
    sums[out + cue.lightStep] = (lighter - darker) / (lighter + 40);
    const rise = light[on + acrossStep] - light[on - acrossStep];
    const leap = Math.abs(rise);
    sums[out + cue.lighterOutwards] = rise / (leap + 20);
    sums[out + cue.inFocus] = Math.min(1.2, leap / (lighter - darker + 8));
  }
  return accumulate(sums, cue.count);
}

/** What lies beside the line, towards one side of the photo: paper, paint or table. */
export function readFlank(
  { small, axes, palette, regions }: Evidence,
  towards: number,
  { offset, slope }: Line,
): Flank {
  'worklet';
  const { light, red, yellow } = small;
  const { length, breadth, alongStep, acrossStep } = axes[towards % 2].edges;
  const { middle, rim, paper, binAt, mainOf } = palette;
  const { busy, depth, enclosed, columns } = regions;
  const cue = FLANK;
  const ownRim = palette.rims[towards];
  const way = towards === 0 || towards === 3 ? -1 : 1;
  const paperLight = paper[0] + 60;
  const paperRed = paper[1] / paperLight;
  const paperYellow = paper[2] / paperLight;
  const stations = Math.floor(length / STATION_GAP);
  const sums = new Float32Array((stations + 1) * cue.count);
  const colours = new Uint8Array(2 * stations);
  for (let station = 0, previous = -1; station < stations; station++) {
    const along = station * STATION_GAP + 3;
    const exact = (offset + slope * along + 0.5) | 0;
    const across = exact < 0 ? 0 : exact < breadth ? exact : breadth - 1;
    const room = way < 0 ? across : breadth - 1 - across;
    const on = along * alongStep + across * acrossStep;
    const reach = way * (room < 7 ? room : 7);
    const near = on + way * (room < 2 ? room : 2) * acrossStep;
    const between = on + way * (room < 4 ? room : 4) * acrossStep;
    const far = on + reach * acrossStep;
    const cell =
      towards % 2
        ? (along >> 2) * columns + ((across + reach) >> 2)
        : ((across + reach) >> 2) * columns + (along >> 2);
    const out = (station + 1) * cue.count;
    sums[out + cue.light] = light[near] / 1020;
    sums[out + cue.red] = red[near] / (light[near] + 200);
    sums[out + cue.yellow] = yellow[near] / (light[near] + 200);
    for (let further = 0; further < 2; further++) {
      const at = further ? far : near;
      const level = light[at] + 60;
      const bin = binAt(at);
      const redder = red[at] / level - paperRed;
      const yellower = yellow[at] / level - paperYellow;
      const dimmer = level < paperLight ? 1 - level / paperLight : 0;
      // The nearest side of the rim is left out, or everything close to the rim would resemble it.
      const onRim = rim[bin] - ownRim[bin];
      sums[out + (further ? cue.farLikePaper : cue.likePaper)] =
        1 / (1 + 120 * (redder * redder + yellower * yellower) + 14 * dimmer * dimmer);
      sums[out + (further ? cue.farLikeRim : cue.likeRim)] = onRim / (onRim + 0.06);
      sums[out + (further ? cue.farLikeMiddle : cue.likeMiddle)] = middle[bin] / (middle[bin] + 0.03);
      colours[2 * station + further] = mainOf(bin);
    }
    sums[out + cue.changeToFar] = contrast(small, near, far);
    sums[out + cue.changeBeyondFar] = contrast(small, near, on + way * (room < 16 ? room : 16) * acrossStep);
    sums[out + cue.changeToRim] = contrast(small, near, on + way * room * acrossStep);
    sums[out + cue.changeAlong] = previous < 0 ? 0 : contrast(small, near, previous);
    sums[out + cue.grain] = contrast(small, far, far + 2 * alongStep);
    sums[out + cue.holes] = contrast(small, between - alongStep, between + 2 * alongStep);
    sums[out + cue.nearShading] = shading(light[near] - light[between]);
    sums[out + cue.farShading] = shading(light[between] - light[far]);
    sums[out + cue.farLight] = light[far] / 1020;
    sums[out + cue.colourful] = (Math.abs(red[near]) + Math.abs(yellow[near])) / (light[near] + 400);
    sums[out + cue.likeWood] =
      red[near] > 0.1 * light[near] && yellow[near] > 0.7 * red[near] && yellow[near] < 2.5 * red[near]
        ? 1
        : 0;
    sums[out + cue.busy] = busy[cell];
    sums[out + cue.depth] = depth[cell] / (depth[cell] + 1);
    sums[out + cue.enclosed] = enclosed[cell];
    sums[out + cue.open] = enclosed[cell] < OPEN_GROUND ? 1 : 0;
    previous = near;
  }
  return { sums: accumulate(sums, cue.count), colours };
}
